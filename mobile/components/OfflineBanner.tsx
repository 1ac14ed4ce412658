import type { ReactElement } from 'react';
import { useConnection } from '../api/connection';
import { reclaimSession } from '../api/socket';
import { Button, Strip, StripMessage } from './ui';

/** Says why the app has no connection to the server. */
export function OfflineBanner(): ReactElement {
  const replaced = useConnection((connection) => connection.replaced);
  return replaced ? (
    <Strip ground="accentTint">
      <StripMessage icon="warning" tone="accent" message="Voice Match is open in another tab." />
      <Button compact variant="quiet" label="Use here" onPress={reclaimSession} />
    </Strip>
  ) : (
    <Strip ground="accentTint">
      <StripMessage icon="cloud-offline" tone="accent" message="You’re offline. Reconnecting…" />
    </Strip>
  );
}

import type { ReactElement } from 'react';
import { useActivity } from '../../stores/activity';
import { selectEndingMessage } from '../../stores/searchEnding';
import { dismissWaitingBanner, useWaiting } from '../../stores/waiting';
import { IconButton, Strip } from '../ui';
import { SearchEnded } from './SearchEnded';
import { WaitingOffer } from './WaitingOffer';

/**
 * Tells a member who isn't on the Match tab that someone is waiting, or that their search ended.
 * With `minimised`, its Start leaves them on the screen that they are on.
 */
export function IdleBanner({ minimised }: { minimised?: boolean }): ReactElement | null {
  const interrupt = useWaiting((notice) => notice.interrupt);
  const ending = useActivity(selectEndingMessage);
  if (interrupt) {
    return (
      <Strip ground="successTint">
        <WaitingOffer minimised={minimised} />
        <IconButton icon="close" label="Not now" onPress={dismissWaitingBanner} />
      </Strip>
    );
  }
  if (!ending) return null;
  return (
    <Strip ground="accentTint">
      <SearchEnded message={ending} />
    </Strip>
  );
}

import type { ReactElement } from 'react';
import { EmptyState, Screen } from '../ui';

/** Stands in for the Match tab of a paused account. It says neither who reported nor why. */
export function UnderReview(): ReactElement {
  return (
    <Screen>
      <EmptyState
        icon="pause-circle-outline"
        tone="accent"
        title="We’re looking at your account"
        message="Searching and calling are paused until a moderator has decided, which should take less than a day. You can still use the board and write to friends."
      />
    </Screen>
  );
}

import type { ReactElement } from 'react';
import { dismissCause } from '../../stores/actions';
import { useActivity } from '../../stores/activity';
import { selectEndingMessage } from '../../stores/searchEnding';
import { dismissWaitingBanner, useWaiting } from '../../stores/waiting';
import { IconButton, Strip, StripMessage } from '../ui';
import { WaitingOffer } from './WaitingOffer';

/** Tells a member who is on another screen that someone is waiting, or that their search ended. */
export function IdleBanner(): ReactElement | null {
  const interrupt = useWaiting((notice) => notice.interrupt);
  const ending = useActivity(selectEndingMessage);
  if (interrupt) {
    return (
      <Strip ground="successTint">
        <WaitingOffer minimised />
        <IconButton icon="close" label="Not now" onPress={dismissWaitingBanner} />
      </Strip>
    );
  }
  if (!ending) return null;
  return (
    <Strip ground="accentTint">
      <StripMessage icon="search" tone="accent" message={ending} />
      <IconButton icon="close" label="Dismiss" onPress={dismissCause} />
    </Strip>
  );
}

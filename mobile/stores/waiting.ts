import type { ServerEvents } from '@voicematch/protocol';
import { create } from 'zustand';
import { useConnection } from '../api/connection';
import { onConnected, onServerEvent, sendOnce } from '../api/socket';
import { useActivity } from './activity';
import { useAlertChoices } from './alertChoices';

const NOBODY: ServerEvents['match.waiting'] = { waiting: false, interrupt: false };

export const SOMEONE_WAITING = 'Someone is waiting to talk';

/**
 * Whether a search for anyone would find someone now. The Match tab shows `waiting`. Only
 * `interrupt`, which the server keeps rare, may raise a banner or a notification.
 */
export const useWaiting = create(() => NOBODY);

export function dismissWaitingBanner(): void {
  useWaiting.setState({ interrupt: false });
}

/** Follows the server's notices, until the returned function is called. */
export function startWaitingSync(): () => void {
  const clear = (): void => useWaiting.setState(NOBODY);
  const tellChoice = (): void =>
    sendOnce('match.notices', { enabled: useAlertChoices.getState().waiting });
  const unsubscribes = [
    // It may have changed since the handshake was written.
    onConnected(tellChoice),
    onServerEvent('match.waiting', (notice) => {
      // A notice can cross the member's turning them off.
      if (useAlertChoices.getState().waiting) useWaiting.setState(notice);
    }),
    // Without a socket, the server could not withdraw it.
    useConnection.subscribe(({ online }) => online || clear()),
    useActivity.subscribe(({ activity }) => activity.state === 'idle' || clear()),
    useAlertChoices.subscribe(({ waiting }, before) => {
      if (waiting === before.waiting) return;
      tellChoice();
      clear();
    }),
  ];
  return () => {
    for (const unsubscribe of unsubscribes) unsubscribe();
    clear();
  };
}

import type { Handshake } from '@voicematch/protocol';
import { onConnected, openSocket, sendOnce } from '../api/socket';
import { ticketIdOf, useActivity } from './activity';
import { startActivitySync } from './activitySync';
import { useAlertChoices } from './alertChoices';
import { memberPresence, watchMemberPresence } from './presence';
import { startWaitingSync } from './waiting';

function describeDevice(): Partial<Handshake> {
  const presence = memberPresence();
  return {
    away: presence === 'away',
    hidden: presence === 'hidden',
    notices: useAlertChoices.getState().waiting,
    ticketId: ticketIdOf(useActivity.getState().activity),
  };
}

/** Opens the socket and keeps the stores in step with it, until the returned function is called. */
export function startServerSync(): () => void {
  const stops = [
    startActivitySync(),
    startWaitingSync(),
    watchMemberPresence((state) => sendOnce('presence', { state })),
    // Either may have changed since the handshake was written.
    onConnected(() => {
      sendOnce('presence', { state: memberPresence() });
      sendOnce('match.notices', { enabled: useAlertChoices.getState().waiting });
    }),
    openSocket(describeDevice),
  ];
  return () => stops.forEach((stop) => stop());
}

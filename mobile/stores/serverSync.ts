import type { Handshake } from '@voicematch/protocol';
import { openSocket } from '../api/socket';
import { ticketIdOf, useActivity } from './activity';
import { startActivitySync } from './activitySync';
import { useAlertChoices } from './alertChoices';
import { presenceForHandshake, startPresenceSync } from './presence';
import { startWaitingSync } from './waiting';

function describeDevice(): Partial<Handshake> {
  const presence = presenceForHandshake();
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
    startPresenceSync(),
    openSocket(describeDevice),
  ];
  return () => stops.forEach((stop) => stop());
}

import type { ServerEvent, ServerEvents } from '@voicematch/protocol';

/** All of a member's sockets, or only one device's, or one socket. */
export interface Address {
  userId: string;
  deviceId?: string;
  socketId?: string;
  /** The server that holds that socket. Without it, the event is offered to every server. */
  serverId?: string;
}

/** An event on its way to a member. */
export type OutboundEvent = {
  [E in ServerEvent]: { to: Address; event: E; payload: ServerEvents[E] };
}[ServerEvent];

/** Sends events to members' sockets, on whichever server. `session.ended` also closes them. */
export type Emit = (events: OutboundEvent[]) => void;

/** Has all of a member's devices fetch the account again. */
export function accountChanged(userId: string): OutboundEvent {
  return { to: { userId }, event: 'account.changed', payload: {} };
}

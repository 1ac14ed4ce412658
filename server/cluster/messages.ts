import type { OutboundEvent } from '../members/outboundEvents';
import type { Command, Outcome } from '../switchboard/steps/commands';

export const HEARTBEAT_MS = 300;

/** What servers say to each other. A term is one spell as leader; later ones are higher. */
export type Message =
  /** The leader's heartbeat, with the servers whose sockets it knows. */
  | { type: 'lead'; term: number; known: string[] }
  | { type: 'alive' }
  | { type: 'leaving' }
  /** A server joins a term: its list of connections replaces whatever the leader knew of its sockets. */
  | { type: 'hello'; term: number; connectionCommands: Command[] }
  | { type: 'command'; term: number; id: number; command: Command }
  | { type: 'outcome'; term: number; to: string; id: number; outcome: Outcome }
  /** With a term, the events are the switchboard's, and worthless once that term is over. */
  | { type: 'events'; term?: number; events: OutboundEvent[] };

import type { Letter } from '../socket/letters';
import type { Command, Outcome } from '../switchboard/commands';

export const HEARTBEAT_MS = 300;

/** What servers say to each other. A term is one spell as leader; later ones are higher. */
export type Message =
  /** The leader's heartbeat, with the servers whose sockets it knows. */
  | { type: 'lead'; term: number; known: string[] }
  | { type: 'alive' }
  | { type: 'leaving' }
  /** A server joins a term: its roll call replaces whatever the leader knew of its sockets. */
  | { type: 'hello'; term: number; rollCall: Command[] }
  | { type: 'command'; term: number; id: number; command: Command }
  | { type: 'outcome'; term: number; to: string; id: number; outcome: Outcome }
  /** With a term, the letters are the switchboard's, and worthless once that term is over. */
  | { type: 'letters'; term?: number; letters: Letter[] };

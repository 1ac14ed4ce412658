import type { Letter } from '../socket/letters';
import type { Command, Outcome } from '../switchboard/commands';

export const HEARTBEAT_MS = 300;

/** What servers say to each other. A term is one server's one spell as the leader. */
export type Message =
  /** The leader's heartbeat, with the servers whose sockets it knows. */
  | { type: 'lead'; term: string; known: string[] }
  | { type: 'alive' }
  /** A server joins a term: its roll call replaces whatever the leader knew of its sockets. */
  | { type: 'hello'; term: string; rollCall: Command[] }
  | { type: 'command'; term: string; id: number; command: Command }
  | { type: 'outcome'; to: string; id: number; outcome: Outcome }
  /** With a term, the letters are the switchboard's, and worthless once that term is over. */
  | { type: 'letters'; term?: string; letters: Letter[] };

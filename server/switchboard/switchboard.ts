import type { EventEmitter } from 'node:events';
import type { Answer, CommandFields, CommandKind, DomainEvent } from './steps/commands';

/** How the rest of the server reaches the switchboard, on whichever server it runs. */
export interface Switchboard {
  /** Resolves once the command's effects are on disk. Rejects with a `Refusal`. */
  send<K extends CommandKind>(command: { kind: K } & CommandFields[K]): Promise<Answer<K>>;
}

export type DomainEvents = EventEmitter<{ [E in DomainEvent as E['kind']]: [E] }>;

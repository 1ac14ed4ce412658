import { randomUUIDv7 } from 'node:crypto';
import type { Db } from '../db/tables';
import type { OutboundEvent } from '../members/outboundEvents';
import { readSnapshots } from './snapshots';
import { WAVES } from './steps/audience';
import {
  ABOUT_CONNECTIONS,
  type Command,
  type Connection,
  type DomainEvent,
  type Outcome,
} from './steps/commands';
import type { MemberSnapshot } from './steps/model';
import { nextBatchAt, readsFor, type Reads } from './steps/reads';
import { readsToRestore, restore, rowsOf } from './steps/rows';
import { SwitchboardState, type Rules } from './steps/state';
import { applySnapshots, flush, step } from './steps/step';
import { readLiveRows, type WriteRows } from './store';

export interface Batch {
  commands: Command[];
  now: number;
}

export interface Committed {
  outcomes: Outcome[];
  events: OutboundEvent[];
  domainEvents: DomainEvent[];
  /** Later than the batch's own time if the system's time was set back while no server ran. */
  now: number;
  /** When a batch is due even if no command arrives. */
  nextAt: number | null;
}

export interface Failed {
  error: unknown;
  /** What the commands came to, if it was the commit that failed. */
  outcomes?: Outcome[];
}

/** Takes one batch at a time, and never rejects. */
export type ApplyBatch = (batch: Batch) => Promise<Committed | Failed>;

export interface ApplierSettings extends Pick<Rules, 'relay' | 'directFriendCalls'> {
  termsVersion: string;
}

interface ApplierParts extends ApplierSettings {
  db: Db;
  write: WriteRows;
}

/**
 * Holds the switchboard's state. For each batch it reads the members named, takes the steps in order
 * and commits their rows. After any failure it rebuilds the state from the tables.
 */
export class BatchApplier {
  #state: SwitchboardState | null = null;
  readonly #connections = new Map<string, readonly Connection[]>();

  constructor(private readonly parts: ApplierParts) {}

  readonly apply: ApplyBatch = async ({ commands, now: given }) => {
    const undoConnections = this.#saveConnections(commands);
    let outcomes: Outcome[] | undefined;
    try {
      const state = (this.#state ??= await this.#rebuild(given));
      const now = Math.max(given, state.now);
      const reads = readsFor(state, commands);
      if (reads.userIds.length > 0) applySnapshots(state, await this.#read(reads, now), now);
      outcomes = commands.map((command) => step(state, command, now));
      const output = flush(state);
      await this.parts.write(rowsOf(output));
      const { events, domainEvents } = output;
      const nextAt = nextBatchAt(state);
      return { outcomes, events, domainEvents, now, nextAt: nextAt < Infinity ? nextAt : null };
    } catch (error) {
      undoConnections();
      this.#state = null;
      return { error, outcomes };
    }
  };

  /**
   * Connections aren't in the tables, so a failed batch's changes to them are undone by hand. Its
   * commands then give the same events when they are applied again.
   */
  #saveConnections(commands: Command[]): () => void {
    const connections = this.#connections;
    const userIds = commands.flatMap((command) => {
      if (command.kind === 'serverLost') return [...connections.keys()];
      return ABOUT_CONNECTIONS.has(command.kind) && 'userId' in command ? command.userId : [];
    });
    const saved = userIds.map((userId) => [userId, connections.get(userId)] as const);
    return () => {
      for (const [userId, before] of saved) {
        if (before) connections.set(userId, before);
        else connections.delete(userId);
      }
    };
  }

  #read(reads: Reads, now: number): Promise<Map<string, MemberSnapshot>> {
    const { db, termsVersion, directFriendCalls } = this.parts;
    return readSnapshots(db, { ...reads, withFriends: directFriendCalls, termsVersion, now });
  }

  /** What restoring changes is committed with the batch that follows. */
  async #rebuild(given: number): Promise<SwitchboardState> {
    const { db, relay, directFriendCalls } = this.parts;
    const rows = await readLiveRows(db);
    let now = given;
    for (const { createdAt } of [...rows.tickets, ...rows.proposals])
      now = Math.max(now, createdAt);
    for (const { startedAt } of rows.calls) now = Math.max(now, startedAt);
    // Ids in order of time go to the end of their indexes, so a commit writes fewer pages.
    const rules = { relay, directFriendCalls, waves: WAVES, newId: randomUUIDv7 };
    const state = new SwitchboardState(rules, this.#connections);
    restore(state, rows, await this.#read(readsToRestore(rows), now), now);
    return state;
  }
}

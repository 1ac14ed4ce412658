import { SECOND } from '@voicematch/protocol';
import { setImmediate as nextTurn, setTimeout as sleep } from 'node:timers/promises';
import type { BaseContext } from '../baseContext';
import type { Commit } from '../db/commits';
import type { Emit } from '../members/outboundEvents';
import { Refusal } from '../utils/refusal';
import { readSnapshots } from './snapshots';
import type { Command, CommandKind, Connection, Outcome } from './steps/commands';
import type { MemberSnapshot } from './steps/model';
import { nextBatchAt, readsFor, type Reads } from './steps/reads';
import { readsToRestore, restore, rowsOf } from './steps/rows';
import { SwitchboardState, type Rules } from './steps/state';
import { applySnapshots, flush, step } from './steps/step';
import { createUpserts, readLiveRows } from './store';
import type { DomainEvents } from './switchboard';

export interface RunnerParts extends Pick<BaseContext, 'db' | 'clock' | 'log' | 'legal'> {
  domainEvents: DomainEvents;
  emit: Emit;
  commit: Commit;
  rules: Rules;
  /** Rejects if another server has taken over. A commit shows that too, but not every batch writes. */
  confirm?(): Promise<unknown>;
}

interface Queued {
  command: Command;
  finish(outcome: Outcome): void;
}

const BATCH_SIZE = 500;
/** After a batch of this many, the next gathers for a few milliseconds: a commit is the main cost. */
const BUSY_BATCH = 6;
const GATHER_MS = 2;
const RETRY_MS = SECOND / 2;
export const FAILED: Outcome = { refused: new Refusal('try_again').body };

/** No client retries these, so they are kept through a database failure instead of being refused. */
const ABOUT_CONNECTIONS = new Set<CommandKind>(['connect', 'disconnect', 'serverLost', 'presence']);
/** These change nothing, so they are answered even while nothing can be committed. */
const QUESTIONS = new Set<CommandKind>(['whoIsOnline', 'whoCanBeRung', 'census']);

const waitsForRebuild = ({ kind }: Command): boolean =>
  ABOUT_CONNECTIONS.has(kind) || QUESTIONS.has(kind);

/**
 * The one writer. It applies commands in order, commits each batch in one transaction, and only then
 * sends the batch's events and answers. After any failure it rebuilds its state from the tables.
 */
export class Runner {
  #state: SwitchboardState | null = null;
  readonly #connections = new Map<string, readonly Connection[]>();
  #queue: Queued[] = [];
  #working: Promise<void> | null = null;
  #timer = { at: Infinity, cancel: (): void => {} };
  #retry: NodeJS.Timeout | undefined;
  #stopped = false;
  #gatherUntil = 0;

  readonly #upserts;

  constructor(private readonly parts: RunnerParts) {
    this.#upserts = createUpserts(parts.db);
  }

  run(command: Command): Promise<Outcome> {
    if (this.#stopped || (this.#retry && !waitsForRebuild(command))) return Promise.resolve(FAILED);
    return new Promise((finish) => {
      this.#queue.push({ command, finish });
      this.#working ??= this.#work();
    });
  }

  /** Finishes what is queued. Searches and calls stay in the tables, for the next runner. */
  async stop(): Promise<void> {
    this.#stopped = true;
    await this.#working;
    this.#timer.cancel();
    clearTimeout(this.#retry);
    for (const { finish } of this.#queue.splice(0)) finish(FAILED);
  }

  async #work(): Promise<void> {
    while (this.#queue.length > 0) {
      // Lets every socket that has data add its command, so that they share one commit.
      const gatherMs = this.#gatherUntil - performance.now();
      await (gatherMs > 0 ? sleep(gatherMs) : nextTurn());
      if (this.#retry) break;
      const batch = this.#queue.splice(0, BATCH_SIZE);
      const undoConnections = this.#saveConnections(batch);
      try {
        await this.#apply(batch);
      } catch (error) {
        undoConnections();
        this.#fail(batch, error);
      }
      const busy = batch.length >= BUSY_BATCH && batch.length < BATCH_SIZE;
      this.#gatherUntil = busy ? performance.now() + GATHER_MS : 0;
    }
    this.#working = null;
  }

  async #apply(batch: Queued[]): Promise<void> {
    const { clock, emit, commit, confirm, domainEvents } = this.parts;
    const state = (this.#state ??= await this.#rebuild());
    const commands = batch.map(({ command }) => command);
    const reads = readsFor(state, commands);
    if (reads.userIds.length > 0) applySnapshots(state, await this.#read(reads), clock.now());
    const outcomes = commands.map((command) => step(state, command, clock.now()));
    const output = flush(state);
    batch.forEach(({ command, finish }, index) => {
      if (QUESTIONS.has(command.kind)) finish(outcomes[index] as Outcome);
    });
    const statements = this.#upserts(rowsOf(output));
    await (statements.length > 0 ? commit(statements) : confirm?.());

    if (output.events.length > 0) emit(output.events);
    batch.forEach(({ finish }, index) => finish(outcomes[index] as Outcome));
    for (const domainEvent of output.domainEvents)
      domainEvents.emit(domainEvent.kind, domainEvent as never);
    this.#setTimer(nextBatchAt(state));
  }

  /**
   * Connections aren't in the tables, so a failed batch's changes to them are undone by hand. Its
   * commands then give the same events when they are applied again.
   */
  #saveConnections(batch: Queued[]): () => void {
    const connections = this.#connections;
    const userIds = batch.flatMap(({ command }) => {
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

  #read(reads: Reads): Promise<Map<string, MemberSnapshot>> {
    const { db, clock, legal, rules } = this.parts;
    return readSnapshots(db, {
      ...reads,
      withFriends: rules.directFriendCalls,
      termsVersion: legal.termsVersion,
      now: clock.now(),
    });
  }

  /** What restoring changes is committed with the batch that follows. */
  async #rebuild(): Promise<SwitchboardState> {
    const { db, clock, rules } = this.parts;
    const rows = await readLiveRows(db);
    // The system's time may have been set back while no server ran.
    for (const { createdAt } of [...rows.tickets, ...rows.proposals]) clock.notBefore(createdAt);
    for (const { startedAt } of rows.calls) clock.notBefore(startedAt);
    const state = new SwitchboardState(rules, this.#connections);
    restore(state, rows, await this.#read(readsToRestore(rows)), clock.now());
    return state;
  }

  #fail(batch: Queued[], error: unknown): void {
    this.parts.log.error({ err: error }, 'the switchboard could not commit, and will rebuild');
    this.#state = null;
    // A question gets one try, so that it fails soon if the database can't even be read.
    const kept = new Set([
      ...batch.filter(({ command }) => ABOUT_CONNECTIONS.has(command.kind)),
      ...this.#queue.filter(({ command }) => waitsForRebuild(command)),
    ]);
    for (const queued of [...batch, ...this.#queue]) if (!kept.has(queued)) queued.finish(FAILED);
    this.#queue = [...kept];
    this.#retry = setTimeout(() => {
      this.#retry = undefined;
      void this.run({ kind: 'tick' });
    }, RETRY_MS);
  }

  /** A timer that is already set for earlier is left alone: firing early costs one idle tick. */
  #setTimer(at: number): void {
    if (at >= this.#timer.at) return;
    this.#timer.cancel();
    const cancel = this.parts.clock.at(at, () => {
      this.#timer.at = Infinity;
      void this.run({ kind: 'tick' });
    });
    this.#timer = { at, cancel };
  }
}

import { SECOND } from '@voicematch/protocol';
import { setImmediate as nextTurn, setTimeout as sleep } from 'node:timers/promises';
import type { BaseContext } from '../baseContext';
import type { Emit } from '../members/outboundEvents';
import { Refusal } from '../utils/refusal';
import type { ApplyBatch, Committed, Failed } from './batches';
import { ABOUT_CONNECTIONS, type Command, type CommandKind, type Outcome } from './steps/commands';
import type { DomainEvents } from './switchboard';

export interface RunnerParts extends Pick<BaseContext, 'clock' | 'log'> {
  apply: ApplyBatch;
  domainEvents: DomainEvents;
  emit: Emit;
}

interface Queued {
  command: Command;
  finish(outcome: Outcome): void;
}

const BATCH_SIZE = 500;
/** Batches of this many begin a few milliseconds apart at least, since a commit is the main cost. */
const BUSY_BATCH = 6;
const BUSY_PERIOD_MS = 8;
const RETRY_MS = SECOND / 2;
export const FAILED: Outcome = { refused: new Refusal('try_again').body };

/** These change nothing, so they are answered even while nothing can be committed. */
const QUESTIONS = new Set<CommandKind>(['whoIsOnline', 'whoCanBeRung', 'census']);

const waitsForRebuild = ({ kind }: Command): boolean =>
  ABOUT_CONNECTIONS.has(kind) || QUESTIONS.has(kind);

/**
 * Gathers commands into batches, and has them applied one batch at a time. It sends a batch's events
 * and answers only once that is committed.
 */
export class Runner {
  #queue: Queued[] = [];
  #working: Promise<void> | null = null;
  #announcing: Promise<void> | undefined;
  #timer = { at: Infinity, cancel: (): void => {} };
  #retry: NodeJS.Timeout | undefined;
  #stopped = false;

  constructor(private readonly parts: RunnerParts) {}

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
    await this.#announcing;
    this.#timer.cancel();
    clearTimeout(this.#retry);
    for (const { finish } of this.#queue.splice(0)) finish(FAILED);
  }

  async #work(): Promise<void> {
    const { apply, clock } = this.parts;
    // Lets every socket that has data add its command, so that they share one commit.
    await nextTurn();
    while (this.#queue.length > 0 && !this.#retry) {
      const batch = this.#queue.splice(0, BATCH_SIZE);
      const commands = batch.map(({ command }) => command);
      const began = performance.now();
      const result = await apply({ commands, now: clock.now() });
      if ('error' in result) this.#fail(batch, result);
      // By the next turn the next batch is under way, and it is applied while this one is sent.
      else this.#announcing = nextTurn().then(() => this.#announce(batch, result));

      const busy = batch.length >= BUSY_BATCH && batch.length < BATCH_SIZE;
      const gatherMs = began + BUSY_PERIOD_MS - performance.now();
      if (busy && gatherMs > 0) await sleep(gatherMs);
    }
    this.#working = null;
  }

  #announce(batch: Queued[], committed: Committed): void {
    const { clock, emit, domainEvents } = this.parts;
    const { outcomes, events, now, nextAt } = committed;
    clock.notBefore(now);
    if (events.length > 0) emit(events);
    batch.forEach(({ finish }, index) => finish(outcomes[index] as Outcome));
    for (const domainEvent of committed.domainEvents)
      domainEvents.emit(domainEvent.kind, domainEvent as never);
    if (nextAt !== null) this.#setTimer(nextAt);
  }

  #fail(batch: Queued[], { error, outcomes }: Failed): void {
    this.parts.log.error({ err: error }, 'the switchboard could not commit, and will rebuild');
    // A question gets one try, so that it fails soon if the database can't even be read.
    batch.forEach(({ command, finish }, index) => {
      if (QUESTIONS.has(command.kind)) finish(outcomes?.[index] ?? FAILED);
    });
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

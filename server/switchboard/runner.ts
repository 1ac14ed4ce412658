import { SECOND } from '@voicematch/protocol';
import { setImmediate as nextTurn, setTimeout as sleep } from 'node:timers/promises';
import type { Context } from '../context';
import { Refusal } from '../refusal';
import { Board, type Rules } from './board';
import type { Command, CommandKind, Line, Outcome } from './commands';
import { nextDue } from './deadlines';
import { readFacts } from './facts';
import type { Facts } from './model';
import { membersIn, restore, rowsOf } from './rows';
import { flush, learn, membersToRead, step } from './step';
import { commit, readLiveRows } from './store';

export interface RunnerParts extends Pick<
  Context,
  'db' | 'clock' | 'log' | 'legal' | 'happenings' | 'post'
> {
  rules: Rules;
  /** Rejects if another server has taken over. A commit shows that too, but not every batch writes. */
  confirm?(): Promise<unknown>;
}

interface Job {
  command: Command;
  finish(outcome: Outcome): void;
}

const BATCH_SIZE = 500;
/** After a batch of this many, the next gathers for a few milliseconds: a commit is the main cost. */
const CROWD = 6;
const GATHER_MS = 5;
const RETRY_MS = SECOND / 2;
export const FAILED: Outcome = { refused: new Refusal('try_again').body };

/** Nobody sends these twice, so they wait out a database failure instead of being refused. */
const ABOUT_LINES = new Set<CommandKind>(['connect', 'disconnect', 'serverLost', 'presence']);

/**
 * The one writer. It applies commands in order, commits each batch in one transaction, and only then
 * sends the batch's events and answers. After any failure it rebuilds its state from the tables.
 */
export class Runner {
  #board: Board | null = null;
  readonly #lines = new Map<string, readonly Line[]>();
  #queue: Job[] = [];
  #working: Promise<void> | null = null;
  #alarm = { at: Infinity, callOff: (): void => {} };
  #retry: NodeJS.Timeout | undefined;
  #stopped = false;
  #gatherUntil = 0;

  constructor(private readonly parts: RunnerParts) {}

  run(command: Command): Promise<Outcome> {
    const resting = this.#retry !== undefined && !ABOUT_LINES.has(command.kind);
    if (this.#stopped || resting) return Promise.resolve(FAILED);
    return new Promise((finish) => {
      this.#queue.push({ command, finish });
      this.#working ??= this.#work();
    });
  }

  /** Finishes what is queued. Searches and calls stay in the tables, for the next runner. */
  async stop(): Promise<void> {
    this.#stopped = true;
    await this.#working;
    this.#alarm.callOff();
    clearTimeout(this.#retry);
    for (const { finish } of this.#queue.splice(0)) finish(FAILED);
  }

  async #work(): Promise<void> {
    while (this.#queue.length > 0) {
      // Lets every socket that has data add its command, so that they share one commit.
      const gatherMs = this.#gatherUntil - performance.now();
      await (gatherMs > 0 ? sleep(gatherMs) : nextTurn());
      if (this.#retry) break;
      const jobs = this.#queue.splice(0, BATCH_SIZE);
      try {
        await this.#apply(jobs);
      } catch (error) {
        this.#fail(jobs, error);
      }
      const crowded = jobs.length >= CROWD && jobs.length < BATCH_SIZE;
      this.#gatherUntil = crowded ? performance.now() + GATHER_MS : 0;
    }
    this.#working = null;
  }

  async #apply(jobs: Job[]): Promise<void> {
    const { db, clock, post, happenings } = this.parts;
    const board = (this.#board ??= await this.#rebuild());
    const commands = jobs.map(({ command }) => command);
    const userIds = [...new Set(commands.flatMap(membersToRead))];
    const ticketIds = commands.flatMap((command) => (command.kind === 'start' ? command.id : []));
    if (userIds.length > 0) learn(board, await this.#read(userIds, ticketIds), clock.now());
    const outcomes = commands.map((command) => step(board, command, clock.now()));
    const output = flush(board);
    if (!(await commit(db, rowsOf(output)))) await this.parts.confirm?.();

    if (output.letters.length > 0) post(output.letters);
    jobs.forEach(({ finish }, index) => finish(outcomes[index] as Outcome));
    for (const happening of output.happenings) happenings.emit(happening.kind, happening as never);
    this.#setAlarm(nextDue(board)?.wakeAt ?? Infinity);
  }

  #read(userIds: string[], ticketIds: string[]): Promise<Map<string, Facts>> {
    const { db, clock, legal } = this.parts;
    return readFacts(db, {
      userIds,
      ticketIds,
      termsVersion: legal.termsVersion,
      now: clock.now(),
    });
  }

  /** What restoring changes is committed with the batch that follows. */
  async #rebuild(): Promise<Board> {
    const { db, clock, rules } = this.parts;
    const rows = await readLiveRows(db);
    const board = new Board(rules, this.#lines);
    restore(board, rows, await this.#read(membersIn(rows), []), clock.now());
    return board;
  }

  #fail(jobs: Job[], error: unknown): void {
    this.parts.log.error({ err: error }, 'the switchboard could not commit, and will rebuild');
    this.#board = null;
    const waiting = [...jobs, ...this.#queue];
    this.#queue = waiting.filter(({ command }) => ABOUT_LINES.has(command.kind));
    for (const { command, finish } of waiting) if (!ABOUT_LINES.has(command.kind)) finish(FAILED);
    this.#retry = setTimeout(() => {
      this.#retry = undefined;
      void this.run({ kind: 'tick' });
    }, RETRY_MS);
  }

  /** An alarm that is already set for earlier is left alone: ringing early costs one idle tick. */
  #setAlarm(at: number): void {
    if (at >= this.#alarm.at) return;
    this.#alarm.callOff();
    const callOff = this.parts.clock.at(at, () => {
      this.#alarm.at = Infinity;
      void this.run({ kind: 'tick' });
    });
    this.#alarm = { at, callOff };
  }
}

import { SECOND } from '@voicematch/protocol';
import type { Command, Outcome } from '../switchboard/commands';
import { FAILED } from '../switchboard/runner';
import type { Message } from './messages';

/** Longer than it takes to replace a leader. */
const PATIENCE_MS = 6 * SECOND;
const HELLO_AGAIN_MS = SECOND;

interface Pending {
  command: Command;
  finish(outcome: Outcome): void;
}

/** Sends commands to the leader, and again to each new leader, until they are answered. */
export class Uplink {
  term: string | null = null;
  #lastId = 0;
  #greetedAt = -Infinity;
  readonly #pending = new Map<number, Pending>();

  constructor(
    private readonly publish: (message: Message) => void,
    private readonly rollCall: () => Command[],
  ) {}

  run(command: Command): Promise<Outcome> {
    const id = ++this.#lastId;
    return new Promise((resolve) => {
      const timer = setTimeout(() => this.answer(id, FAILED), PATIENCE_MS);
      const finish = (outcome: Outcome): void => {
        clearTimeout(timer);
        resolve(outcome);
      };
      this.#pending.set(id, { command, finish });
      if (this.term) this.publish({ type: 'command', term: this.term, id, command });
    });
  }

  answer(id: number, outcome: Outcome): void {
    this.#pending.get(id)?.finish(outcome);
    this.#pending.delete(id);
  }

  /** On each of the leader's heartbeats. `known` is whether it counts this server in. */
  follow(term: string, known: boolean): void {
    const now = performance.now();
    if (term === this.term && (known || now - this.#greetedAt < HELLO_AGAIN_MS)) return;
    this.term = term;
    this.#greetedAt = now;
    this.publish({ type: 'hello', term, rollCall: this.rollCall() });
    for (const [id, { command }] of this.#pending)
      this.publish({ type: 'command', term, id, command });
  }

  /** Stops following, and has `run` answer whatever is waiting. */
  handOver(run: (command: Command) => Promise<Outcome>): void {
    this.term = null;
    for (const { command, finish } of this.#pending.values()) void run(command).then(finish);
    this.#pending.clear();
  }
}

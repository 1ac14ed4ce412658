import { SECOND } from '@voicematch/protocol';
import { FAILED } from '../switchboard/runner';
import type { Command, CommandKind, Outcome } from '../switchboard/steps/commands';
import type { Message } from './messages';

/** Longer than it takes to replace a leader. */
const TIMEOUT_MS = 6 * SECOND;
const HELLO_AGAIN_MS = SECOND;

/** A second signal would reach the partner, and a second `end` could end a later search. */
const AT_MOST_ONCE = new Set<CommandKind>(['signal', 'end']);

interface Pending {
  command: Command;
  sent: boolean;
  finish(outcome: Outcome): void;
}

/** Sends commands to the leader, and again to each new leader, until they are answered. */
export class LeaderClient {
  term: number | null = null;
  #lastId = 0;
  #greetedAt = -Infinity;
  readonly #pending = new Map<number, Pending>();

  constructor(
    private readonly publish: (message: Message) => void,
    private readonly connectionCommands: () => Command[],
  ) {}

  run(command: Command): Promise<Outcome> {
    const id = ++this.#lastId;
    return new Promise((resolve) => {
      // A block or a ban is stored by now, so it must take effect even if nobody waits any more.
      const giveUp = (): void =>
        command.kind === 'membersChanged' ? resolve(FAILED) : this.answer(id, FAILED);
      const timer = setTimeout(giveUp, TIMEOUT_MS);
      const finish = (outcome: Outcome): void => {
        clearTimeout(timer);
        resolve(outcome);
      };
      this.#pending.set(id, { command, sent: this.term !== null, finish });
      if (this.term) this.publish({ type: 'command', term: this.term, id, command });
    });
  }

  answer(id: number, outcome: Outcome): void {
    this.#pending.get(id)?.finish(outcome);
    this.#pending.delete(id);
  }

  /** On each of the leader's heartbeats. `known` is whether it counts this server in. */
  follow(term: number, known: boolean): void {
    const now = performance.now();
    if (term === this.term && (known || now - this.#greetedAt < HELLO_AGAIN_MS)) return;
    this.term = term;
    this.#greetedAt = now;
    this.publish({ type: 'hello', term, connectionCommands: this.connectionCommands() });
    this.#refuseUnrepeatable();
    for (const [id, pending] of this.#pending) {
      pending.sent = true;
      this.publish({ type: 'command', term, id, command: pending.command });
    }
  }

  /** Stops following, and has `run` answer whatever is waiting. */
  handOver(run: (command: Command) => Promise<Outcome>): void {
    this.term = null;
    this.#refuseUnrepeatable();
    for (const { command, finish } of this.#pending.values()) void run(command).then(finish);
    this.#pending.clear();
  }

  #refuseUnrepeatable(): void {
    for (const [id, { command, sent }] of this.#pending) {
      if (sent && AT_MOST_ONCE.has(command.kind)) this.answer(id, FAILED);
    }
  }
}

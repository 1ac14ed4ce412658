import { SECOND } from '@voicematch/protocol';
import { FAILED } from '../switchboard/runner';
import type { Command, CommandKind, Outcome } from '../switchboard/steps/commands';

/** Longer than it takes to replace a leader. */
const TIMEOUT_MS = 6 * SECOND;

/** How long commands gather, at most, while the leader is busy with the ones before them. */
const GATHER_MS = 20;

/** A new leader can't tell that it is a repeat: a second `end` could end a later search. */
const AT_MOST_ONCE = new Set<CommandKind>(['signal', 'end']);

/** Sends commands to one leader. `answer` is never called if that leader is lost first. */
export type SendCommands = (commands: Command[], answer: (outcomes: Outcome[]) => void) => void;

interface Pending {
  command: Command;
  sent: boolean;
  finish(outcome: Outcome): void;
}

/** Sends commands to the leader, and again to each new leader, until they are answered. */
export class LeaderClient {
  #send: SendCommands | null = null;
  #flush: NodeJS.Immediate | null = null;
  /** Set while the last message is unanswered. Each message costs the leader more than a command. */
  #gathering: NodeJS.Timeout | undefined;
  readonly #pending = new Set<Pending>();

  run(command: Command): Promise<Outcome> {
    return new Promise((resolve) => {
      const finish = (outcome: Outcome): void => {
        clearTimeout(timer);
        this.#pending.delete(pending);
        resolve(outcome);
      };
      // A block or a ban is stored by now, so it must take effect even if nobody waits any more.
      const timer = setTimeout(
        command.kind === 'membersChanged' ? resolve : finish,
        TIMEOUT_MS,
        FAILED,
      );
      const pending = { command, sent: false, finish };
      this.#pending.add(pending);
      // The commands of one turn of the event loop travel together.
      if (!this.#gathering) this.#flush ??= setImmediate(() => this.#sendUnsent());
    });
  }

  /** Sends whatever is unanswered to a new leader, in order. Null while there is no leader. */
  sendTo(send: SendCommands | null): void {
    this.#send = send;
    for (const pending of this.#pending) {
      if (pending.sent && AT_MOST_ONCE.has(pending.command.kind)) pending.finish(FAILED);
      pending.sent = false;
    }
    this.#sendUnsent();
  }

  #sendUnsent(): void {
    this.#flush = null;
    clearTimeout(this.#gathering);
    this.#gathering = undefined;
    if (!this.#send) return;
    const batch = [...this.#pending].filter(({ sent }) => !sent);
    if (batch.length === 0) return;
    for (const pending of batch) pending.sent = true;
    this.#gathering = setTimeout(() => this.#sendUnsent(), GATHER_MS);
    this.#send(
      batch.map(({ command }) => command),
      (outcomes) => {
        batch.forEach(({ finish }, index) => finish(outcomes[index] as Outcome));
        this.#sendUnsent();
      },
    );
  }
}

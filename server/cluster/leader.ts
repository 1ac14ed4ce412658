import { sql } from 'kysely';
import type { Command, Outcome } from '../switchboard/commands';
import { Runner, type RunnerParts } from '../switchboard/runner';
import type { Letter } from '../socket/letters';
import type { Message } from './messages';

export interface LeaderParts extends Omit<RunnerParts, 'post'> {
  term: number;
  post(letters: Letter[], term: number): void;
  publish(message: Message): void;
}

/** One term of running the switchboard for every server. */
export class Leader {
  readonly #runner: Runner;
  /** Servers that have said hello, and of whose messages none was lost since. */
  readonly #inStep = new Set<string>();

  constructor(private readonly parts: LeaderParts) {
    this.#runner = new Runner({
      ...parts,
      post: (letters) => parts.post(letters, parts.term),
      confirm: () => sql`select 1`.execute(parts.db),
    });
    this.beat();
  }

  run(command: Command): Promise<Outcome> {
    return this.#runner.run(command);
  }

  beat(): void {
    this.parts.publish({ type: 'lead', term: this.parts.term, known: [...this.#inStep] });
  }

  receive(message: Message, from: string): void {
    const { term, publish } = this.parts;
    if (message.type === 'hello' && message.term === term) {
      this.#inStep.add(from);
      for (const command of message.rollCall) void this.run(command);
    }
    if (message.type !== 'command' || message.term !== term || !this.#inStep.has(from)) return;
    void this.run(message.command).then((outcome) =>
      publish({ type: 'outcome', term, to: from, id: message.id, outcome }),
    );
  }

  /** Its later commands would overtake the lost ones, so it must say hello and send them all again. */
  missed(serverId: string): void {
    this.#inStep.delete(serverId);
  }

  lose(serverId: string): void {
    this.#inStep.delete(serverId);
    void this.run({ kind: 'serverLost', serverId });
  }

  stop(): Promise<void> {
    return this.#runner.stop();
  }
}

import { sql } from 'kysely';
import type { OutboundEvent } from '../members/outboundEvents';
import { Runner, type RunnerParts } from '../switchboard/runner';
import type { Command, Outcome } from '../switchboard/steps/commands';
import type { Message } from './messages';

export interface LeaderParts extends Omit<RunnerParts, 'emit'> {
  term: number;
  emit(events: OutboundEvent[], term: number): void;
  publish(message: Message): void;
}

/** One term of running the switchboard for every server. */
export class Leader {
  readonly #runner: Runner;
  /** Servers that have said hello, and of whose messages none was lost since. */
  readonly #synced = new Set<string>();

  constructor(private readonly parts: LeaderParts) {
    this.#runner = new Runner({
      ...parts,
      emit: (events) => parts.emit(events, parts.term),
      confirm: () => sql`select 1`.execute(parts.db),
    });
    this.beat();
  }

  run(command: Command): Promise<Outcome> {
    return this.#runner.run(command);
  }

  beat(): void {
    this.parts.publish({ type: 'lead', term: this.parts.term, known: [...this.#synced] });
  }

  receive(message: Message, from: string): void {
    const { term, publish } = this.parts;
    if (message.type === 'hello' && message.term === term) {
      this.#synced.add(from);
      for (const command of message.connectionCommands) void this.run(command);
    }
    if (message.type !== 'command' || message.term !== term || !this.#synced.has(from)) return;
    void this.run(message.command).then((outcome) =>
      publish({ type: 'outcome', term, to: from, id: message.id, outcome }),
    );
  }

  /** A server's message was lost. Its later commands would overtake the lost ones, so it must say hello and send them all again. */
  missed(serverId: string): void {
    this.#synced.delete(serverId);
  }

  lose(serverId: string): void {
    this.#synced.delete(serverId);
    void this.run({ kind: 'serverLost', serverId });
  }

  stop(): Promise<void> {
    return this.#runner.stop();
  }
}

import { randomUUID } from 'node:crypto';
import type { Command, Outcome } from '../switchboard/commands';
import { Runner, type RunnerParts } from '../switchboard/runner';
import type { Letter } from '../socket/letters';
import type { Message } from './messages';

/** A server that misses this many of the leader's heartbeats has lost its sockets. */
const LOST_AFTER_BEATS = 8;

export interface LeaderParts extends Omit<RunnerParts, 'post'> {
  post(letters: Letter[], term: string): void;
  publish(message: Message): void;
}

/** One term of running the switchboard for every server. */
export class Leader {
  readonly term = randomUUID();
  readonly #runner: Runner;
  readonly #followers = new Map<string, { silentBeats: number; inStep: boolean }>();

  constructor(private readonly parts: LeaderParts) {
    this.#runner = new Runner({ ...parts, post: (letters) => parts.post(letters, this.term) });
    this.beat();
  }

  run(command: Command): Promise<Outcome> {
    return this.#runner.run(command);
  }

  beat(): void {
    for (const [serverId, follower] of this.#followers) {
      if (++follower.silentBeats < LOST_AFTER_BEATS) continue;
      this.#followers.delete(serverId);
      void this.run({ kind: 'serverLost', serverId });
    }
    const known = [...this.#followers].flatMap(([serverId, { inStep }]) =>
      inStep ? serverId : [],
    );
    this.parts.publish({ type: 'lead', term: this.term, known });
  }

  receive(message: Message, from: string): void {
    if (message.type === 'hello' && message.term === this.term) {
      this.#followers.set(from, { silentBeats: 0, inStep: true });
      for (const command of message.rollCall) void this.run(command);
    }
    const follower = this.#followers.get(from);
    if (!follower) return;
    follower.silentBeats = 0;
    if (message.type !== 'command' || message.term !== this.term || !follower.inStep) return;
    void this.run(message.command).then((outcome) =>
      this.parts.publish({ type: 'outcome', to: from, id: message.id, outcome }),
    );
  }

  /** Its later commands would overtake the lost ones, so it must say hello and send them all again. */
  missed(serverId: string): void {
    const follower = this.#followers.get(serverId);
    if (follower) follower.inStep = false;
  }

  stop(): Promise<void> {
    return this.#runner.stop();
  }
}

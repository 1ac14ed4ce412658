import type { OutboundEvent } from '../members/outboundEvents';
import { Runner, type RunnerParts } from '../switchboard/runner';
import type { Command, Outcome } from '../switchboard/steps/commands';
import type { FollowerSocket, Introduction } from './channel';

export interface LeaderParts extends Omit<RunnerParts, 'emit'> {
  /** Sends events to the sockets that this server holds. */
  deliver(events: OutboundEvent[]): void;
  resync(): void;
}

/** Runs the switchboard for every server, and passes events between them, while the lock is held. */
export class Leader {
  readonly #runner: Runner;
  readonly #followers = new Map<string, FollowerSocket>();

  constructor(private readonly parts: LeaderParts) {
    this.#runner = new Runner({ ...parts, emit: (events) => this.emit(events) });
  }

  runAll(commands: Command[]): Promise<Outcome[]> {
    return Promise.all(commands.map((command) => this.#runner.run(command)));
  }

  /** An event goes to the server that it names, or else to all but the one that it came from. */
  emit(events: OutboundEvent[], fromId?: string): void {
    for (const [serverId, follower] of this.#followers) {
      const theirs = events.filter(({ to }) => (to.serverId ?? serverId) === serverId);
      if (theirs.length > 0 && serverId !== fromId) follower.emit('events', theirs);
    }
    this.parts.deliver(events);
  }

  accept(follower: FollowerSocket): void {
    const { serverId, rejoining } = follower.handshake.auth as Introduction;
    this.#followers.get(serverId)?.disconnect(true);
    this.#followers.set(serverId, follower);
    if (rejoining) this.#resyncAll();
    follower.on('commands', (commands, answer) => void this.runAll(commands).then(answer));
    follower.on('events', (events) => this.emit(events, serverId));
    follower.on('disconnect', (reason) => {
      if (!this.#followers.delete(serverId)) return;
      void this.#runner.run({ kind: 'serverLost', serverId });
      if (reason === 'client namespace disconnect') return;
      // It may have stored a ban or a message, and died before sending the event.
      this.parts.log.warn({ serverId, reason }, 'another server was lost');
      this.#resyncAll();
    });
  }

  /** Followers are cut off first, so that they keep their unanswered commands for the next leader. */
  stop(): Promise<void> {
    const followers = [...this.#followers.values()];
    this.#followers.clear();
    for (const follower of followers) follower.disconnect(true);
    return this.#runner.stop();
  }

  #resyncAll(): void {
    this.parts.resync();
    for (const follower of this.#followers.values()) follower.emit('resync');
  }
}

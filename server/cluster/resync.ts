import { SECOND } from '@voicematch/protocol';
import { requireAccess } from '../members/access';
import { findCaller } from '../members/sessions';
import type { MemberSocket } from '../socket/memberSocket';
import { Refusal } from '../utils/refusal';
import type { DispatcherParts } from './dispatcher';

/**
 * Makes up for events that may never have come. It checks each socket's token again, and has the
 * apps fetch their lists and chats. Taking one socket at a time spreads that load.
 */
export class Resync {
  #due = false;
  #working: Promise<void> | null = null;
  #retry: NodeJS.Timeout | undefined;
  #stopped = false;

  constructor(private readonly parts: DispatcherParts) {}

  request(): void {
    // Has handshakes under way check their tokens once more.
    this.parts.localSockets.revocations++;
    this.#due = true;
    this.#working ??= this.#work().finally(() => (this.#working = null));
  }

  async stop(): Promise<void> {
    this.#stopped = true;
    await this.#working;
    clearTimeout(this.#retry);
  }

  async #work(): Promise<void> {
    try {
      do {
        await new Promise(setImmediate);
        this.#due = false;
        for (const socket of this.parts.localSockets.all())
          if (!this.#stopped) await this.#check(socket);
      } while (this.#due);
    } catch {
      clearTimeout(this.#retry);
      this.#retry = setTimeout(() => this.request(), SECOND);
    }
  }

  async #check({ id, data }: MemberSocket): Promise<void> {
    const { parts } = this;
    const to = { userId: data.caller.userId, socketId: id };
    try {
      requireAccess(parts, await findCaller(parts, data.token), 'member');
      parts.localSockets.deliver([{ to, event: 'friends.changed', payload: {} }]);
    } catch (error) {
      if (!(error instanceof Refusal)) throw error;
      parts.localSockets.deliver([{ to, event: 'session.ended', payload: { cause: 'revoked' } }]);
    }
  }
}

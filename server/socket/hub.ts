import type { Command } from '../switchboard/commands';
import type { Address, Letter } from './letters';
import type { MemberSocket } from './memberSocket';
import { Pulse } from './pulse';

/** The sockets that this server holds. */
export class Hub {
  /** How many times sockets were closed for a revoked token. */
  revocations = 0;
  readonly #byMember = new Map<string, MemberSocket[]>();
  readonly #pulse = new Pulse();

  socketsOf(userId: string): readonly MemberSocket[] {
    return this.#byMember.get(userId) ?? [];
  }

  all(): MemberSocket[] {
    return [...this.#byMember.values()].flat();
  }

  add(socket: MemberSocket): void {
    const { userId } = socket.data.caller;
    this.#byMember.set(userId, [...this.socketsOf(userId), socket]);
  }

  remove(socket: MemberSocket): void {
    const { userId } = socket.data.caller;
    const rest = this.socketsOf(userId).filter((other) => other !== socket);
    if (rest.length > 0) this.#byMember.set(userId, rest);
    else this.#byMember.delete(userId);
    this.#pulse.release(socket);
  }

  /** Hands over those of the letters whose sockets are here. */
  deliver(letters: readonly Letter[]): void {
    for (const letter of letters) {
      const { userId, deviceId, socketId } = letter.to;
      if (letter.event === 'session.ended') this.revocations++;
      for (const socket of this.socketsOf(userId)) {
        if (socketId && socketId !== socket.id) continue;
        if (deviceId && deviceId !== socket.data.caller.deviceId) continue;
        this.#handOver(socket, letter);
      }
    }
  }

  /** Whether the address is that of one socket, and it is here. */
  holdsSocket({ userId, socketId }: Address): boolean {
    return this.socketsOf(userId).some(({ id }) => id === socketId);
  }

  /** The commands that tell a switchboard exactly who is connected here. */
  rollCall(serverId: string): Command[] {
    const sockets = this.all();
    return [
      ...sockets.map(({ data }): Command => ({
        kind: 'connect',
        userId: data.caller.userId,
        line: data.line,
      })),
      { kind: 'serverLost', serverId, except: sockets.map(({ id }) => id) },
    ];
  }

  #handOver(socket: MemberSocket, { event, payload }: Letter): void {
    socket.emit(event, payload);
    if (event === 'session.ended') socket.disconnect(true);
    if (event !== 'activity.changed') return;
    if (payload.state === 'idle' || payload.elsewhere) this.#pulse.release(socket);
    else this.#pulse.watch(socket);
  }
}

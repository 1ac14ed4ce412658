import type { OutboundEvent } from '../members/outboundEvents';
import type { Command } from '../switchboard/steps/commands';
import { Heartbeat } from './heartbeat';
import type { MemberSocket } from './memberSocket';

/** The sockets that this server holds. */
export class LocalSockets {
  /** How many times sockets were closed for a revoked token. */
  revocations = 0;
  readonly #byMember = new Map<string, MemberSocket[]>();
  readonly #heartbeat = new Heartbeat();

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
    this.#heartbeat.release(socket);
  }

  /** Hands over those of the events whose sockets are here. */
  deliver(events: readonly OutboundEvent[]): void {
    for (const outbound of events) {
      const { userId, deviceId, socketId } = outbound.to;
      if (outbound.event === 'session.ended') this.revocations++;
      for (const socket of this.socketsOf(userId)) {
        if (socketId && socketId !== socket.id) continue;
        if (deviceId && deviceId !== socket.data.caller.deviceId) continue;
        this.#send(socket, outbound);
      }
    }
  }

  /** The commands that tell a switchboard exactly who is connected here. */
  connectionCommands(serverId: string): Command[] {
    const sockets = this.all();
    return [
      ...sockets.map(({ data }): Command => ({
        kind: 'connect',
        userId: data.caller.userId,
        connection: data.connection,
        resync: true,
      })),
      { kind: 'serverLost', serverId, except: sockets.map(({ id }) => id) },
    ];
  }

  #send(socket: MemberSocket, { event, payload }: OutboundEvent): void {
    socket.emit(event, payload);
    if (event === 'session.ended') socket.disconnect(true);
    if (event !== 'activity.changed') return;
    if (payload.state === 'idle' || payload.elsewhere) this.#heartbeat.release(socket);
    else this.#heartbeat.watch(socket);
  }
}

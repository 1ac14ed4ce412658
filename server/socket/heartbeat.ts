import { PING_MS, SILENCE_MS } from '@voicematch/protocol';
import type { MemberSocket } from './memberSocket';

/** Engine.IO has one ping rate for all sockets, and keeps the means to send one more private. */
interface Pingable {
  sendPacket(type: 'ping'): void;
}

interface Watch {
  timer: NodeJS.Timeout;
  onAnswer(): void;
}

/**
 * Notices a silently dead socket within seconds, by pinging it often. Only sockets in a search or a
 * call are watched, so idle members cost no battery or CPU. Every Socket.IO client answers these
 * pings by itself, also while its timers are frozen.
 */
export class Heartbeat {
  readonly #watched = new Map<MemberSocket, Watch>();

  watch(socket: MemberSocket): void {
    if (this.#watched.has(socket)) return;
    // Counting beats rather than time means that a stall of our own drops nobody.
    let missed = 0;
    const onAnswer = (): void => void (missed = 0);
    // A timer for each socket spreads the pings out, where one for all would stall the server.
    const timer = setInterval(() => {
      if (++missed * PING_MS > SILENCE_MS) socket.conn.close(true);
      else (socket.conn as unknown as Pingable).sendPacket('ping');
    }, PING_MS).unref();
    socket.conn.on('heartbeat', onAnswer);
    this.#watched.set(socket, { timer, onAnswer });
  }

  release(socket: MemberSocket): void {
    const watch = this.#watched.get(socket);
    if (!watch) return;
    clearInterval(watch.timer);
    socket.conn.off('heartbeat', watch.onAnswer);
    this.#watched.delete(socket);
  }
}

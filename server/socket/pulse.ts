import { PULSE_MS, SILENCE_MS } from '@voicematch/protocol';
import type { MemberSocket } from './memberSocket';

/** Engine.IO has one ping rate for all sockets, and keeps the means to send one more private. */
interface Pingable {
  sendPacket(type: 'ping'): void;
}

interface Watch {
  missed: number;
  onAnswer(): void;
}

/**
 * Notices a silently dead socket within seconds, by pinging it often. Only sockets in a search or a
 * call are watched, so idle members cost no battery or CPU. Every Socket.IO client answers these
 * pings by itself, also while its timers are frozen.
 */
export class Pulse {
  readonly #watched = new Map<MemberSocket, Watch>();
  readonly #timer = setInterval(() => this.#beat(), PULSE_MS).unref();

  watch(socket: MemberSocket): void {
    if (this.#watched.has(socket)) return;
    const watch: Watch = { missed: 0, onAnswer: () => void (watch.missed = 0) };
    socket.conn.on('heartbeat', watch.onAnswer);
    this.#watched.set(socket, watch);
  }

  release(socket: MemberSocket): void {
    const watch = this.#watched.get(socket);
    if (!watch) return;
    socket.conn.off('heartbeat', watch.onAnswer);
    this.#watched.delete(socket);
  }

  stop(): void {
    clearInterval(this.#timer);
  }

  /** Counts beats rather than time, so that a stall of our own drops nobody. */
  #beat(): void {
    for (const [socket, watch] of this.#watched) {
      if (++watch.missed * PULSE_MS > SILENCE_MS) socket.conn.close(true);
      else (socket.conn as unknown as Pingable).sendPacket('ping');
    }
  }
}

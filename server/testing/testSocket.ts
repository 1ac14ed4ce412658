import type {
  Ack,
  Activity,
  ClientEvent,
  ClientPayload,
  Handshake,
  ServerEvent,
  ServerEvents,
} from '@voicematch/protocol';
import { io, type Socket } from 'socket.io-client';

/** A real socket that keeps what it receives, so that a test can't miss an event. */
export class TestSocket {
  readonly received: { event: string; payload: unknown }[] = [];
  readonly #taken = new Set<object>();

  private constructor(readonly raw: Socket) {
    raw.onAny((event: string, payload: unknown) => this.received.push({ event, payload }));
  }

  /** Resolves once the first activity has come. Rejects with the refusal's `{code, message}`. */
  static async connect(url: string, auth: Partial<Handshake>): Promise<TestSocket> {
    const raw = io(url, { auth, transports: ['websocket'], reconnection: false, forceNew: true });
    const socket = new TestSocket(raw);
    await new Promise((resolve, reject) => {
      raw.once('activity.changed', resolve);
      raw.once('connect_error', (error) => {
        raw.close();
        reject('data' in error ? error.data : error);
      });
    });
    return socket;
  }

  send<E extends ClientEvent>(event: E, payload: ClientPayload<E>): Promise<Ack<E>> {
    return this.raw.emitWithAck(event, payload);
  }

  /** Every payload of this event so far. */
  all<E extends ServerEvent>(event: E): ServerEvents[E][] {
    return this.received.flatMap((entry) =>
      entry.event === event ? [entry.payload as ServerEvents[E]] : [],
    );
  }

  /** The first such event that no earlier call has returned, waiting for it if need be. */
  async next<E extends ServerEvent>(event: E): Promise<ServerEvents[E]> {
    for (;;) {
      const entry = this.received.find((one) => one.event === event && !this.#taken.has(one));
      if (entry) {
        this.#taken.add(entry);
        return entry.payload as ServerEvents[E];
      }
      await new Promise((resolve) => this.raw.once(event as string, resolve));
    }
  }

  /** The activity, once every event that the server has already decided on has arrived. */
  async activity(): Promise<Activity> {
    await this.send('ticket.cancel', { id: '00000000-0000-0000-0000-000000000000' });
    return this.all('activity.changed').at(-1) as Activity;
  }

  close(): void {
    this.raw.close();
  }
}

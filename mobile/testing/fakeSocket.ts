import type {
  Ack,
  ClientEvent,
  ErrorBody,
  Handshake,
  ServerEvent,
  ServerEvents,
} from '@voicematch/protocol';
import type { Connect, ConnectionListener } from '../api/transport';

type Answers = { [E in ClientEvent]?: (payload: never) => Ack<E> | Promise<Ack<E>> };

/** Stands in for `api/transport` in every Jest test, and replays the events that a test scripts. */
class FakeSocket {
  /** Everything that the app has sent. */
  sent: { event: ClientEvent; payload: unknown }[] = [];
  handshakes: Handshake[] = [];
  /** Events without an answer here are acknowledged with `ok`. */
  answers: Answers = {};
  private reachable = true;
  private listener: ConnectionListener | null = null;
  private unanswered: (() => void)[] = [];

  readonly connect: Connect = (handshake, listener) => {
    this.handshakes.push(handshake);
    this.listener = listener;
    if (this.reachable) void Promise.resolve().then(listener.opened);
    return {
      send: (event, payload) =>
        new Promise((resolve, reject) => {
          this.sent.push({ event, payload });
          this.unanswered.push(() => reject(new Error('The connection closed')));
          void Promise.resolve(this.answers[event]?.(payload as never) ?? { ok: true }).then(
            (ack) => resolve(ack as never),
          );
        }),
      close: () => this.unanswered.splice(0).forEach((fail) => fail()),
    };
  };

  emit<E extends ServerEvent>(event: E, payload: ServerEvents[E]): void {
    this.listener?.received(event, payload);
  }

  ping(): void {
    this.listener?.pinged();
  }

  /** Closes the connection, and leaves new ones unanswered until `restore`. */
  cut(refusal?: ErrorBody): void {
    this.reachable = false;
    this.listener?.closed(refusal);
  }

  /** Lets the attempt under way, and later ones, through. */
  restore(): void {
    this.reachable = true;
    this.listener?.opened();
  }

  /** The payloads sent under one event. */
  sentAs(event: ClientEvent): unknown[] {
    return this.sent.filter((one) => one.event === event).map(({ payload }) => payload);
  }

  reset(): void {
    Object.assign(this, { sent: [], handshakes: [], answers: {}, reachable: true });
  }
}

export const fakeSocket = new FakeSocket();

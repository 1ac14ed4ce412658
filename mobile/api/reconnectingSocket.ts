import {
  REQUEST_TIMEOUT_MS,
  SECOND,
  SILENCE_MS,
  type ErrorBody,
  type Handshake,
  type ServerEvent,
} from '@voicematch/protocol';
import { awakeTimeout } from '../utils/awakeTimeout';
import type { Connect, Connection } from './transport';

/** During a search or call the server waits only ten seconds, so attempts are short and frequent. */
const RETRY_TIMING = {
  busy: { attemptMs: 3 * SECOND, longestWaitMs: 0.5 * SECOND },
  idle: { attemptMs: REQUEST_TIMEOUT_MS, longestWaitMs: 10 * SECOND },
};
const FIRST_WAIT_MS = 200;

export interface SocketOwner {
  handshake(): Handshake;
  opened(): void;
  /** The owner calls `stop` if trying again can't help. */
  closed(refusal?: ErrorBody): void;
  received(event: ServerEvent, payload: unknown): void;
}

/** Keeps one connection to the server open: notices when it dies silently, and connects again. */
export class ReconnectingSocket {
  private connection: Connection | null = null;
  private isOpen = false;
  private stopped = false;
  private busy = false;
  private failures = 0;
  /** One thing is awaited at a time: the next attempt, its outcome, or the next ping. */
  private cancelWait = (): void => {};

  constructor(
    private readonly connect: Connect,
    private readonly owner: SocketOwner,
  ) {}

  get openConnection(): Connection | null {
    return this.isOpen ? this.connection : null;
  }

  /** Connects now, in place of any connection, attempt or wait. */
  reconnect(): void {
    if (this.stopped) return;
    const wasOpen = this.isOpen;
    this.release();
    if (wasOpen) this.owner.closed();

    const current = (): boolean => this.connection === connection;
    const connection: Connection = this.connect(this.owner.handshake(), {
      opened: () => {
        if (!current()) return;
        this.isOpen = true;
        this.failures = 0;
        this.awaitPing();
        this.owner.opened();
      },
      closed: (refusal) => current() && this.lost(refusal),
      pinged: () => current() && this.awaitPing(),
      received: (event, payload) => {
        if (!current()) return;
        this.awaitPing();
        this.owner.received(event, payload);
      },
    });
    this.connection = connection;
    this.wait(() => this.lost(), this.timing.attemptMs);
  }

  /** The server pings a busy device often, so silence then means a drop. */
  setBusy(busy: boolean): void {
    if (this.busy === busy) return;
    this.busy = busy;
    this.awaitPing();
  }

  stop(): void {
    this.stopped = true;
    this.release();
  }

  private get timing(): (typeof RETRY_TIMING)['busy'] {
    return this.busy ? RETRY_TIMING.busy : RETRY_TIMING.idle;
  }

  private awaitPing(): void {
    if (!this.isOpen) return;
    if (this.busy) this.wait(() => this.lost(), SILENCE_MS);
    else this.cancelWait();
  }

  private lost(refusal?: ErrorBody): void {
    const urgent = this.isOpen && this.busy;
    this.release();
    this.owner.closed(refusal);
    if (this.stopped) return;
    // Retry without a timer: Android may have frozen timers in the background.
    if (urgent) return this.reconnect();

    const ceiling = Math.min(FIRST_WAIT_MS * 2 ** this.failures++, this.timing.longestWaitMs);
    const jittered = ceiling * (0.5 + Math.random() / 2);
    this.wait(() => this.reconnect(), Math.max(jittered, refusal?.retryAfterMs ?? 0));
  }

  private wait(then: () => void, ms: number): void {
    this.cancelWait();
    this.cancelWait = awakeTimeout(then, ms);
  }

  private release(): void {
    const { connection } = this;
    this.cancelWait();
    this.connection = null;
    this.isOpen = false;
    connection?.close();
  }
}

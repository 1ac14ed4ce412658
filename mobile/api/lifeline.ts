import {
  REQUEST_TIMEOUT_MS,
  SECOND,
  SILENCE_MS,
  type ErrorBody,
  type Handshake,
  type ServerEvent,
} from '@voicematch/protocol';
import { steadyTimeout } from '../utils/steadyTimeout';
import type { Dial, Line } from './transport';

/** While a search or call hangs on the line, every attempt has to fit in its ten seconds. */
const PACE = {
  busy: { attemptMs: 3 * SECOND, longestWaitMs: 0.5 * SECOND },
  idle: { attemptMs: REQUEST_TIMEOUT_MS, longestWaitMs: 10 * SECOND },
};
const FIRST_WAIT_MS = 200;

export interface LifelineOwner {
  handshake(): Handshake;
  opened(): void;
  /** The owner calls `stop` if trying again can't help. */
  closed(refusal?: ErrorBody): void;
  received(event: ServerEvent, payload: unknown): void;
}

/** Keeps one line to the server open: notices when it dies silently, and dials again. */
export class Lifeline {
  private line: Line | null = null;
  private isOpen = false;
  private stopped = false;
  private busy = false;
  private failures = 0;
  /** One thing is awaited at a time: the next attempt, its outcome, or the next ping. */
  private cancelWait = (): void => {};

  constructor(
    private readonly dial: Dial,
    private readonly owner: LifelineOwner,
  ) {}

  get openLine(): Line | null {
    return this.isOpen ? this.line : null;
  }

  /** Dials now, in place of any line, attempt or wait. */
  redial(): void {
    if (this.stopped) return;
    const wasOpen = this.isOpen;
    this.release();
    if (wasOpen) this.owner.closed();

    const current = (): boolean => this.line === line;
    const line: Line = this.dial(this.owner.handshake(), {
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
    this.line = line;
    this.wait(() => this.lost(), this.pace.attemptMs);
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

  private get pace(): (typeof PACE)['busy'] {
    return this.busy ? PACE.busy : PACE.idle;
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
    // No timer stands before this attempt: Android may have frozen them.
    if (urgent) return this.redial();

    const ceiling = Math.min(FIRST_WAIT_MS * 2 ** this.failures++, this.pace.longestWaitMs);
    const jittered = ceiling * (0.5 + Math.random() / 2);
    this.wait(() => this.redial(), Math.max(jittered, refusal?.retryAfterMs ?? 0));
  }

  private wait(then: () => void, ms: number): void {
    this.cancelWait();
    this.cancelWait = steadyTimeout(then, ms);
  }

  private release(): void {
    const { line } = this;
    this.cancelWait();
    this.line = null;
    this.isOpen = false;
    line?.close();
  }
}

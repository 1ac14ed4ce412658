import { RECONNECT_MS, SILENCE_MS } from '@voicematch/protocol';
import type { CallStatus } from './types';

type PhaseStatus = Pick<CallStatus, 'phase' | 'liveSince' | 'giveUpAt'>;

/**
 * Whether a call is connecting, live or reconnecting. A single `RECONNECT_MS` countdown covers
 * every kind of trouble: it starts with the first, and stops only when audio, our socket and the
 * partner's socket are all back.
 */
export class PhaseTracker {
  online = true;
  /** While the partner's socket is down: when the server will end the call. */
  partnerDeadline: number | null = null;

  private liveSince: number | null = null;
  private heardAt: number | null = null;
  private silent = true;
  private troubleSince: number | null;

  /** `elapsedMs` is how long the call had run before this device rejoined it. */
  constructor(
    now: number,
    private readonly elapsedMs: number,
  ) {
    this.troubleSince = now;
  }

  get needsRepair(): boolean {
    return this.silent;
  }

  /** Takes one reading. Silence is judged only here, so time spent suspended doesn't count as it. */
  observe(heard: boolean, now: number): void {
    if (heard) {
      this.heardAt = now;
      this.liveSince ??= now - this.elapsedMs;
    }
    this.silent = this.heardAt === null || now - this.heardAt >= SILENCE_MS;
  }

  status(now: number): PhaseStatus {
    const { liveSince, partnerDeadline } = this;
    const troubled = this.silent || !this.online || partnerDeadline !== null;
    this.troubleSince = troubled ? (this.troubleSince ?? now) : null;
    if (this.troubleSince === null) return { phase: 'live', liveSince, giveUpAt: null };
    return {
      phase: liveSince === null ? 'connecting' : 'reconnecting',
      liveSince,
      giveUpAt: Math.min(this.troubleSince + RECONNECT_MS, partnerDeadline ?? Infinity),
    };
  }
}

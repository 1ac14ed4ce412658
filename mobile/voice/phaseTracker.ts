import { RECONNECT_MS, SILENCE_MS } from '@voicematch/protocol';
import type { CallStatus, SoundTime } from './types';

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

  private heardAt: number | null = null;
  private silent = true;
  private heardLastTime = false;
  private troubleSince: number | null;

  /** `talkedMs` is the call's time with sound. It starts above zero on a device that rejoins. */
  constructor(
    now: number,
    private talkedMs: number,
  ) {
    this.troubleSince = now;
  }

  get needsRepair(): boolean {
    return this.silent;
  }

  /** Takes one reading. Silence is judged only here, so time spent suspended doesn't count as it. */
  observe(heard: boolean, now: number): void {
    if (heard) {
      if (!this.silent) this.talkedMs += now - (this.heardAt ?? now);
      this.heardAt = now;
    }
    this.heardLastTime = heard;
    this.silent = this.heardAt === null || now - this.heardAt >= SILENCE_MS;
  }

  /** Sound that was there at the last reading counts until now, also if the app was suspended. */
  soundTime(now: number): SoundTime {
    const sinceReading = this.heardLastTime ? now - (this.heardAt ?? now) : 0;
    return { talkedMs: this.talkedMs + sinceReading, flowing: !this.silent };
  }

  status(now: number): PhaseStatus {
    const { heardAt, partnerDeadline } = this;
    const liveSince = heardAt === null ? null : heardAt - this.talkedMs;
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

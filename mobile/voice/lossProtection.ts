import { SECOND } from '@voicematch/protocol';
import type { NetworkQuality } from './statsMonitor';

/** What this device does about lost packets. */
export interface Protection {
  /** Each packet also carries the one before it (RED, RFC 2198), at this Opus bit rate. */
  redundantBitrate: number | null;
  /** Asks the partner for lost packets again. */
  retransmission: boolean;
  /** Plays this much later, so that those packets arrive in time. */
  jitterBufferMs: number | null;
}

export const NO_PROTECTION: Protection = {
  redundantBitrate: null,
  retransmission: false,
  jitterBufferMs: null,
};

/** A run of four lost packets and a 100 ms round trip fit in this, with room for a lost request. */
const RETRANSMISSION_BUFFER_MS = 240;

/** Two copies at this rate take about as much as a default WebRTC call. */
const REDUNDANT_BITRATE = 20_000;
/** Two copies at this rate, with their retransmissions, fit in 64 kbit/s. */
const CONGESTED_BITRATE = 12_000;

const START_LOSS = 0.04;
const KEEP_LOSS = 0.015;
const HOLD_MS = 10 * SECOND;

/** A queue this long, or loss this heavy, means that we send more than the link can carry. */
const CONGESTED_QUEUE_MS = 100;
const CONGESTED_LOSS = 0.5;
const CONGESTED_HOLD_MS = 60 * SECOND;

/** Whether one direction is lossy. Quick to say yes and slow to say no, so that it doesn't flap. */
class LossDetector {
  private lossyUntil = -Infinity;

  /** `loss` is null during silence, which is no sign that the link has recovered. */
  update(loss: number | null, now: number): boolean {
    const wasLossy = now < this.lossyUntil;
    const lossy = loss === null ? wasLossy : loss >= (wasLossy ? KEEP_LOSS : START_LOSS);
    if (lossy) this.lossyUntil = now + HOLD_MS;
    return now < this.lossyUntil;
  }
}

/** Turns protection on when loss appears, and off when it has gone. */
export class LossController {
  private readonly incoming = new LossDetector();
  private readonly outgoing = new LossDetector();
  private congestedUntil = -Infinity;

  update(quality: NetworkQuality, now: number): Protection {
    const { incomingLoss, outgoingLoss, queueMs, hasAskedAgain } = quality;
    const incomingLossy = this.incoming.update(incomingLoss, now);
    const outgoingLossy = this.outgoing.update(outgoingLoss, now);
    if (queueMs >= CONGESTED_QUEUE_MS || (outgoingLoss ?? 0) >= CONGESTED_LOSS)
      this.congestedUntil = now + CONGESTED_HOLD_MS;
    const bitrate = now < this.congestedUntil ? CONGESTED_BITRATE : REDUNDANT_BITRATE;
    return {
      // A link that is bad one way is usually bad both ways, and the partner's report takes 5 s.
      redundantBitrate: incomingLossy || outgoingLossy ? bitrate : null,
      retransmission: incomingLossy,
      // Firefox never asks for sound again, so there the delay would buy nothing.
      jitterBufferMs: incomingLossy && hasAskedAgain ? RETRANSMISSION_BUFFER_MS : null,
    };
  }
}

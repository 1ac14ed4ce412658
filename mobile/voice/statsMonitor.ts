import { SECOND } from '@voicematch/protocol';

const LOSS_WINDOW_MS = 3 * SECOND;
/** Silence suppression sends few packets, and a share of so few says nothing. */
const MIN_PACKETS = 15;
const WEAK_LOSS = 0.08;
const WEAK_ROUND_TRIP_S = 0.7;
const SILENT_MICROPHONE_MS = 6 * SECOND;
/** The quietest sound that moves the halo, in decibels below full scale. */
const LEVEL_FLOOR_DB = 50;

interface Sample {
  at: number;
  received: number;
  lost: number;
  /** Everything that shows the route is alive, including when the partner sends no audio. */
  traffic: number;
  level: number;
  roundTrip: number;
  /** Null where the platform does not report it. */
  microphoneEnergy: number | null;
}

export interface Reading {
  /** Audio has arrived on this connection. */
  hasSound: boolean;
  /** Something arrived since the last reading. */
  alive: boolean;
  partnerLevel: number;
  weak: boolean;
  silentMicrophone: boolean;
}

function toSample(report: RTCStatsReport, at: number): Sample {
  const sample: Sample = {
    at,
    received: 0,
    lost: 0,
    traffic: 0,
    level: 0,
    roundTrip: 0,
    microphoneEnergy: null,
  };
  report.forEach((stat) => {
    if (stat.type === 'inbound-rtp') {
      sample.received += stat.packetsReceived ?? 0;
      sample.lost += stat.packetsLost ?? 0;
      sample.level = Math.max(sample.level, stat.audioLevel ?? 0);
    } else if (stat.type === 'candidate-pair') {
      sample.traffic += (stat.requestsReceived ?? 0) + (stat.responsesReceived ?? 0);
      if (stat.nominated) sample.roundTrip = stat.currentRoundTripTime ?? 0;
    } else if (stat.type === 'media-source') {
      sample.microphoneEnergy = stat.totalAudioEnergy ?? null;
    }
  });
  sample.traffic += sample.received;
  return sample;
}

function loudness(level: number): number {
  const share = 1 + (20 * Math.log10(level)) / LEVEL_FLOOR_DB;
  return Math.round(Math.max(0, share) * 20) / 20;
}

/** Turns one connection's statistics, read again and again, into what the call needs to know. */
export class StatsMonitor {
  private recent: Sample[] = [];
  private microphoneHeardAt = 0;

  read(report: RTCStatsReport, now: number, muted: boolean): Reading {
    const sample = toSample(report, now);
    const last = this.recent.at(-1);
    this.recent = [...this.recent.filter(({ at }) => now - at <= LOSS_WINDOW_MS), sample];
    const first = this.recent[0] ?? sample;
    const lost = sample.lost - first.lost;
    const expected = lost + sample.received - first.received;

    const energy = sample.microphoneEnergy;
    if (muted || energy === null || energy !== last?.microphoneEnergy) this.microphoneHeardAt = now;

    return {
      hasSound: sample.received > 0,
      alive: sample.traffic > (last?.traffic ?? 0),
      partnerLevel: loudness(sample.level),
      weak:
        (expected >= MIN_PACKETS && lost / expected > WEAK_LOSS) ||
        sample.roundTrip > WEAK_ROUND_TRIP_S,
      silentMicrophone: now - this.microphoneHeardAt >= SILENT_MICROPHONE_MS,
    };
  }
}

import { SECOND } from '@voicematch/protocol';

const LOSS_WINDOW_MS = 3 * SECOND;
/** Silence suppression sends few packets, and a share of so few says nothing. */
const MIN_PACKETS = 15;
const WEAK_LOSS = 0.08;
const WEAK_ROUND_TRIP_MS = 700;
const SILENT_MICROPHONE_MS = 6 * SECOND;
/** The quietest sound that moves the halo, in decibels below full scale. */
const LEVEL_FLOOR_DB = 50;

/** The counters of one report, each since the connection began. */
interface Sample {
  at: number;
  partnerSsrc?: number;
  received: number;
  /** A packet that arrives on a second try is taken off this count. */
  lost: number;
  /** How often we asked for lost packets again. */
  requests: number;
  /** Without those that were sent again. */
  sent: number;
  resent: number;
  /** The share of our packets that the partner last reported as lost. */
  reportedLoss: number;
  /** Everything that shows the route is alive, including when the partner sends no audio. */
  traffic: number;
  level: number;
  roundTripMs: number | null;
  /** Null where the platform does not report it. */
  microphoneEnergy: number | null;
}

export interface NetworkQuality {
  /** The share of recent packets that were lost on their first try, or null during silence. */
  incomingLoss: number | null;
  outgoingLoss: number | null;
  /** This device has asked for a lost packet again. */
  hasAskedAgain: boolean;
  /** How much longer a round trip takes now than at its quickest. */
  queueMs: number;
}

export interface Reading extends NetworkQuality {
  /** Audio has arrived on this connection. */
  hasSound: boolean;
  /** The id of the partner's stream, once it has arrived. */
  partnerSsrc?: number;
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
    requests: 0,
    sent: 0,
    resent: 0,
    reportedLoss: 0,
    traffic: 0,
    level: 0,
    roundTripMs: null,
    microphoneEnergy: null,
  };
  let selectedPairId: string | undefined;
  report.forEach((stat) => {
    if (stat.type === 'inbound-rtp') {
      sample.partnerSsrc = stat.ssrc;
      sample.received += stat.packetsReceived ?? 0;
      sample.lost += stat.packetsLost ?? 0;
      sample.requests += stat.nackCount ?? 0;
      sample.level = Math.max(sample.level, stat.audioLevel ?? 0);
    } else if (stat.type === 'outbound-rtp') {
      sample.resent = stat.retransmittedPacketsSent ?? 0;
      sample.sent = (stat.packetsSent ?? 0) - sample.resent;
    } else if (stat.type === 'remote-inbound-rtp') {
      sample.reportedLoss = stat.fractionLost ?? 0;
    } else if (stat.type === 'candidate-pair') {
      sample.traffic += (stat.requestsReceived ?? 0) + (stat.responsesReceived ?? 0);
      if (stat.nominated) selectedPairId ??= stat.id;
    } else if (stat.type === 'transport') {
      selectedPairId = stat.selectedCandidatePairId ?? selectedPairId;
    } else if (stat.type === 'media-source') {
      sample.microphoneEnergy = stat.totalAudioEnergy ?? null;
    }
  });
  const roundTrip = selectedPairId && report.get(selectedPairId)?.currentRoundTripTime;
  if (roundTrip) sample.roundTripMs = roundTrip * SECOND;
  sample.traffic += sample.received;
  return sample;
}

function share(part: number, packets: number): number | null {
  return packets < MIN_PACKETS ? null : part / packets;
}

function loudness(level: number): number {
  const fraction = 1 + (20 * Math.log10(level)) / LEVEL_FLOOR_DB;
  return Math.round(Math.max(0, fraction) * 20) / 20;
}

/** Turns one connection's statistics, read again and again, into what the call needs to know. */
export class StatsMonitor {
  private recent: Sample[] = [];
  private microphoneHeardAt = 0;
  private quickestRoundTripMs = Infinity;

  read(report: RTCStatsReport, now: number, muted: boolean): Reading {
    const sample = toSample(report, now);
    const last = this.recent.at(-1);
    // The incoming counters start again when a new description replaces the stream.
    const restarted = sample.received < (last?.received ?? 0);
    if (restarted) this.recent = [];
    this.recent = [...this.recent.filter(({ at }) => now - at <= LOSS_WINDOW_MS), sample];
    const quality = this.quality(this.recent[0] ?? sample, sample);

    const energy = sample.microphoneEnergy;
    if (muted || energy === null || energy !== last?.microphoneEnergy) this.microphoneHeardAt = now;

    return {
      ...quality,
      hasSound: sample.received > 0,
      partnerSsrc: sample.partnerSsrc,
      alive: restarted ? sample.received > 0 : sample.traffic > (last?.traffic ?? 0),
      partnerLevel: loudness(sample.level),
      weak:
        (quality.incomingLoss ?? 0) > WEAK_LOSS || (sample.roundTripMs ?? 0) > WEAK_ROUND_TRIP_MS,
      silentMicrophone: now - this.microphoneHeardAt >= SILENT_MICROPHONE_MS,
    };
  }

  private quality(first: Sample, latest: Sample): NetworkQuality {
    const lost = latest.lost - first.lost;
    const expected = lost + latest.received - first.received;
    // A request stands for at least one lost packet, which may have been made good since.
    const missed = Math.max(lost, latest.requests - first.requests);
    const resent = share(latest.resent - first.resent, latest.sent - first.sent);
    const { roundTripMs } = latest;
    this.quickestRoundTripMs = Math.min(this.quickestRoundTripMs, roundTripMs ?? Infinity);
    return {
      incomingLoss: share(missed, expected),
      outgoingLoss: resent === null ? null : Math.max(resent, latest.reportedLoss),
      hasAskedAgain: latest.requests > 0,
      queueMs: roundTripMs === null ? 0 : roundTripMs - this.quickestRoundTripMs,
    };
  }
}

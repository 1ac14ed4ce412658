import type { CallView, ChannelView, Signal } from '@voicematch/protocol';
import { SPEAKER_AT_FIRST } from '../platform/audioSession';
import type { MicrophoneProblem } from '../platform/mediaTypes';
import { clockNow } from '../utils/clock';
import { LocalAudio } from './localAudio';
import { LossController } from './lossProtection';
import { Negotiator } from './negotiator';
import type { PeerSession } from './peerSession';
import { PhaseTracker } from './phaseTracker';
import { StatsMonitor, type Reading } from './statsMonitor';
import type { CallStatus, Signalling, SoundTime } from './types';

const TICK_MS = 200;

export const FIRST_STATUS: CallStatus = {
  phase: 'connecting',
  liveSince: null,
  giveUpAt: null,
  microphoneDeadline: null,
  muted: false,
  interrupted: false,
  paused: false,
  speaker: SPEAKER_AT_FIRST,
  route: SPEAKER_AT_FIRST ? 'speaker' : 'earpiece',
  partnerLevel: 0,
  weak: false,
  silentMicrophone: false,
};

export interface EngineHost extends Signalling {
  changed(status: Partial<CallStatus>): void;
  microphoneFailed(problem: MicrophoneProblem): void;
  /** The call could not connect, or reconnect, within `RECONNECT_MS`. */
  gaveUp(): void;
}

/** The audio and the WebRTC connection of one proposal, from its preview to the end of its call. */
export class CallEngine {
  readonly channelName: string;
  readonly sound: LocalAudio;

  private readonly negotiator: Negotiator;
  private readonly lossController = new LossController();
  private previewed = false;
  private bothAgreed = false;
  private repairOnUpdate = false;
  /** Null until the call is ready. */
  private tracker: PhaseTracker | null = null;
  private monitored: { session: PeerSession; monitor: StatsMonitor } | null = null;
  private timer: ReturnType<typeof setTimeout> | undefined;
  private closed = false;

  constructor(
    { channelName, offerer, ice }: ChannelView,
    private readonly host: EngineHost,
  ) {
    this.channelName = channelName;
    this.sound = new LocalAudio(SPEAKER_AT_FIRST, {
      changed: host.changed,
      opened: () => this.enableAudio(),
      failed: host.microphoneFailed,
    });
    this.negotiator = new Negotiator({
      offerer,
      ice,
      signalling: host,
      onFailure: () => this.repair(),
      onPartnerTrack: (track) => this.sound.play(track),
    });
  }

  preview({ connectEarly }: ChannelView): void {
    if (this.previewed) return;
    this.previewed = true;
    if (connectEarly) this.negotiator.connect();
  }

  /** Both have said Call. Sound starts now, or as soon as the microphone is open. */
  startSound(): Promise<void> {
    this.bothAgreed = true;
    return this.enableAudio();
  }

  /**
   * Takes each view of the call that the server sends. The first starts the call, and resolves
   * without waiting for the partner.
   */
  async begin(call: CallView): Promise<void> {
    this.negotiator.setIce(call.ice);
    if (this.repairOnUpdate) this.repair();
    this.repairOnUpdate = false;
    if (this.tracker) return;
    this.tracker = new PhaseTracker(clockNow(), this.previewed ? 0 : call.talkedMs);
    if (call.talkedMs > 0) this.sound.waitsForMicrophone = true;
    const { session } = this.negotiator;
    // Queued first, so that a new connection is two-way from its first offer.
    const enabling = this.startSound();
    if (this.previewed && !call.connectEarly) this.negotiator.connect();
    else if (!this.previewed || session?.failed) this.negotiator.repair();
    else this.negotiator.startAudioWait();
    this.timer = setTimeout(() => void this.tick(), TICK_MS / 2);
    this.publish();
    await enabling;
  }

  /** Null until the call is ready. */
  get soundTime(): SoundTime | null {
    return this.tracker?.soundTime(clockNow()) ?? null;
  }

  receive(signal: Signal): void {
    if (signal.channelName === this.channelName) this.negotiator.receive(signal);
  }

  /** A socket that dropped usually means a new network or a restarted relay, so ICE restarts. */
  setOnline(online: boolean): void {
    if (!this.tracker || this.tracker.online === online) return;
    this.tracker.online = online;
    // The server's first message brings new relay credentials, which saves asking for them.
    this.repairOnUpdate = online;
    this.publish();
  }

  setPartnerDeadline(deadline: number | null): void {
    if (!this.tracker) return;
    const returned = deadline === null && this.tracker.partnerDeadline !== null;
    this.tracker.partnerDeadline = deadline;
    if (returned) this.repair();
    this.publish();
  }

  close(): void {
    this.closed = true;
    clearTimeout(this.timer);
    this.negotiator.close();
    this.sound.close();
  }

  private get canSignal(): boolean {
    return !!this.tracker?.online && this.tracker.partnerDeadline === null;
  }

  private repair(): void {
    if (this.canSignal) this.negotiator.repair();
  }

  private async enableAudio(): Promise<void> {
    const { track } = this.sound;
    if (!this.bothAgreed || !track) return;
    this.sound.startSession();
    await this.negotiator.enableAudio(track);
  }

  private async tick(): Promise<void> {
    const reading = await this.read();
    const { tracker } = this;
    if (this.closed || !tracker) return;

    tracker.observe(!!reading?.hasSound && reading.alive, clockNow());
    const giveUpAt = this.publish({
      partnerLevel: reading?.partnerLevel ?? 0,
      weak: reading?.weak ?? false,
      silentMicrophone: reading?.silentMicrophone ?? false,
    });
    if (giveUpAt !== null && clockNow() >= giveUpAt) return this.host.gaveUp();
    if (reading?.partnerSsrc) this.negotiator.namePartnerStream(reading.partnerSsrc);
    if (reading) this.negotiator.protect(this.lossController.update(reading, clockNow()));
    if (tracker.needsRepair && this.canSignal) this.negotiator.repairIfOverdue();
    this.timer = setTimeout(() => void this.tick(), TICK_MS);
  }

  private async read(): Promise<Reading | null> {
    const { session } = this.negotiator;
    if (!session) return null;
    if (this.monitored?.session !== session)
      this.monitored = { session, monitor: new StatsMonitor() };
    const { monitor } = this.monitored;
    const report = await session.stats();
    return report && monitor.read(report, clockNow(), this.sound.silenced);
  }

  private publish(more?: Partial<CallStatus>): number | null {
    if (!this.tracker || this.closed) return null;
    const status = this.tracker.status(clockNow());
    this.host.changed({ ...status, ...more });
    return status.giveUpAt;
  }
}

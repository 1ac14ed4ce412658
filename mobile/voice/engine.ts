import type { CallView, ChannelView, Signal } from '@voicematch/protocol';
import { SPEAKER_AT_FIRST } from '../platform/audioSession';
import type { Link } from './link';
import { Meter, type Reading } from './meter';
import { Negotiator } from './negotiator';
import { Progress } from './progress';
import { Sound } from './sound';
import type { CallStatus, MicrophoneProblem, Signalling } from './types';

const TICK_MS = 200;

export const FIRST_STATUS: CallStatus = {
  phase: 'connecting',
  liveSince: null,
  giveUpAt: null,
  muted: false,
  interrupted: false,
  speaker: SPEAKER_AT_FIRST,
  route: SPEAKER_AT_FIRST ? 'speaker' : 'earpiece',
  partnerLevel: 0,
  weak: false,
  silentMicrophone: false,
};

export interface EngineHost extends Signalling {
  changed(status: Partial<CallStatus>): void;
  microphoneFailed(problem: MicrophoneProblem): void;
  /** The window has run out. */
  gaveUp(): void;
}

/** One channel's voice, from its preview to the end of its call. */
export class CallEngine {
  readonly channelName: string;
  readonly sound: Sound;

  private readonly negotiator: Negotiator;
  private previewed = false;
  /** Null until the call is ready. */
  private progress: Progress | null = null;
  private metered: { link: Link; meter: Meter } | null = null;
  private timer: ReturnType<typeof setTimeout> | undefined;
  private closed = false;

  constructor(
    { channelName, offerer, ice }: ChannelView,
    private readonly host: EngineHost,
  ) {
    this.channelName = channelName;
    this.sound = new Sound(SPEAKER_AT_FIRST, {
      changed: host.changed,
      opened: () => this.speak(),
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

  preview({ connectEarly, ice }: ChannelView): void {
    if (this.previewed) return;
    this.previewed = true;
    if (connectEarly) this.negotiator.connect(ice);
  }

  /** Both have said Call. Resolves once this side has done all it can without the partner. */
  async begin(call: CallView): Promise<void> {
    if (this.progress) return;
    this.progress = new Progress(Date.now(), this.previewed ? 0 : call.elapsedMs);
    const { link } = this.negotiator;
    // Queued first, so that a new connection is two-way from its first offer.
    const speaking = this.speak();
    if (this.previewed && !call.connectEarly) this.negotiator.connect(call.ice);
    else if (!this.previewed || link?.failed) this.negotiator.repair();
    else this.negotiator.awaitSound();
    this.timer = setTimeout(() => void this.tick(), TICK_MS / 2);
    this.publish();
    await speaking;
  }

  receive(signal: Signal): void {
    if (signal.channelName === this.channelName) this.negotiator.receive(signal);
  }

  /** A socket that dropped usually means a new network or a restarted relay, so ICE restarts. */
  setOnline(online: boolean): void {
    if (!this.progress || this.progress.online === online) return;
    this.progress.online = online;
    this.repair();
    this.publish();
  }

  setPartnerDeadline(deadline: number | null): void {
    if (!this.progress) return;
    const returned = deadline === null && this.progress.partnerDeadline !== null;
    this.progress.partnerDeadline = deadline;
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
    return !!this.progress?.online && this.progress.partnerDeadline === null;
  }

  private repair(): void {
    if (this.canSignal) this.negotiator.repair();
  }

  private async speak(): Promise<void> {
    const { track } = this.sound;
    if (!this.progress || !track) return;
    this.sound.startSession();
    await this.negotiator.speak(track);
  }

  private async tick(): Promise<void> {
    const reading = await this.read();
    const { progress } = this;
    if (this.closed || !progress) return;

    progress.observe(!!reading?.hasSound && reading.alive, Date.now());
    const giveUpAt = this.publish({
      partnerLevel: reading?.partnerLevel ?? 0,
      weak: reading?.weak ?? false,
      silentMicrophone: reading?.silentMicrophone ?? false,
    });
    if (giveUpAt !== null && Date.now() >= giveUpAt) return this.host.gaveUp();
    if (progress.needsRepair && this.canSignal) this.negotiator.keepTrying();
    this.timer = setTimeout(() => void this.tick(), TICK_MS);
  }

  private async read(): Promise<Reading | null> {
    const { link } = this.negotiator;
    if (!link) return null;
    if (this.metered?.link !== link) this.metered = { link, meter: new Meter() };
    const { meter } = this.metered;
    const report = await link.stats();
    return report && meter.read(report, Date.now(), this.sound.silenced);
  }

  private publish(more?: Partial<CallStatus>): number | null {
    if (!this.progress || this.closed) return null;
    const standing = this.progress.standing(Date.now());
    this.host.changed({ ...standing, ...more });
    return standing.giveUpAt;
  }
}

import { RECONNECT_MS } from '@voicematch/protocol';
import { startAudioSession } from '../platform/audioSession';
import { holdCallService } from '../platform/foregroundService';
import type { AudioSession, Microphone, MicrophoneProblem } from '../platform/mediaTypes';
import { openMicrophone } from '../platform/microphone';
import { clockNow } from '../utils/clock';
import type { CallStatus } from './types';

const MICROPHONE_RETRY_MS = 500;

export interface LocalAudioListener {
  changed(status: Partial<CallStatus>): void;
  /** The microphone is open: for the first time, or again after it was unplugged. */
  opened(): Promise<void>;
  failed(problem: MicrophoneProblem): void;
}

/** A call's microphone, audio session and foreground service, each acquired and released once. */
export class LocalAudio {
  private microphone: Microphone | null = null;
  private opening: Promise<void> | null = null;
  private session: AudioSession | null = null;
  private releaseService: (() => void) | null = null;
  private muted = false;
  private interrupted = false;
  private paused = false;
  private partner: MediaStreamTrack | null = null;
  private closed = false;
  /** While the microphone is missing from a call: until when it is waited for. */
  private microphoneDeadline: number | null = null;
  private retry: ReturnType<typeof setTimeout> | undefined;
  /** A call under way waits for a missing microphone. One that hasn't begun fails at once. */
  waitsForMicrophone = false;

  constructor(
    private speaker: boolean,
    private readonly listener: LocalAudioListener,
  ) {}

  get track(): MediaStreamTrack | null {
    return this.microphone?.track ?? null;
  }

  get silenced(): boolean {
    return this.muted || this.interrupted || this.paused || this.microphoneDeadline !== null;
  }

  async open(): Promise<void> {
    if (this.microphone || this.closed) return;
    await (this.opening ??= this.acquire());
  }

  private async acquire(): Promise<void> {
    const result = await openMicrophone();
    this.opening = null;
    if (typeof result === 'string') return this.closed ? undefined : this.retryOrFail(result);
    if (this.closed) return result.release();

    this.microphone = result;
    if (this.microphoneDeadline !== null) this.setMicrophoneDeadline(null);
    this.applyMute();
    result.track.onended = () => {
      this.releaseMicrophone();
      this.waitsForMicrophone = true;
      void this.open();
    };
    // Now, while the member is looking: Android refuses the service once the screen is locked.
    this.releaseService ??= holdCallService();
    await this.listener.opened();
  }

  private retryOrFail(problem: MicrophoneProblem): void {
    const deadline = this.microphoneDeadline ?? clockNow() + RECONNECT_MS;
    if (!this.waitsForMicrophone || clockNow() >= deadline) return this.listener.failed(problem);
    if (this.microphoneDeadline === null) this.setMicrophoneDeadline(deadline);
    clearTimeout(this.retry);
    this.retry = setTimeout(() => void this.open(), MICROPHONE_RETRY_MS);
  }

  private setMicrophoneDeadline(microphoneDeadline: number | null): void {
    this.microphoneDeadline = microphoneDeadline;
    this.listener.changed({ microphoneDeadline });
  }

  startSession(): void {
    if (this.session || this.closed) return;
    this.session = startAudioSession({
      routed: (route) => this.listener.changed({ route }),
      interrupted: (interrupted) => {
        this.interrupted = interrupted;
        this.applyMute();
        if (!interrupted) this.session?.setSpeaker(this.speaker);
        this.listener.changed({ interrupted });
      },
    });
    this.session.setSpeaker(this.speaker);
  }

  play(partner: MediaStreamTrack): void {
    this.partner = partner;
    this.applyMute();
    this.session?.play(partner);
  }

  /** Stops the sound both ways and keeps the connection. The member's own mute is left as it is. */
  setPaused(paused: boolean): void {
    this.paused = paused;
    this.applyMute();
    this.listener.changed({ paused });
  }

  setMuted(muted: boolean): void {
    this.muted = muted;
    this.applyMute();
    this.listener.changed({ muted });
  }

  setSpeaker(speaker: boolean): void {
    this.speaker = speaker;
    this.session?.setSpeaker(speaker);
    this.listener.changed({ speaker });
  }

  close(): void {
    if (this.closed) return;
    this.closed = true;
    clearTimeout(this.retry);
    this.releaseMicrophone();
    this.session?.stop();
    this.session = null;
    this.releaseService?.();
  }

  /** The track stays attached, because iOS puts an app that stops recording to sleep. */
  private applyMute(): void {
    if (this.microphone) this.microphone.track.enabled = !this.silenced;
    if (this.partner) this.partner.enabled = !this.paused;
  }

  private releaseMicrophone(): void {
    if (!this.microphone) return;
    this.microphone.track.onended = null;
    this.microphone.release();
    this.microphone = null;
  }
}

import type { IceSettings, Signal } from '@voicematch/protocol';
import type { AudioRoute } from '../platform/mediaTypes';

/** How one channel's engine reaches the server. After a lost signal, the engine offers again. */
export interface Signalling {
  send(signal: Omit<Signal, 'channelName'>): void;
  refreshIce(): Promise<IceSettings>;
}

export interface CallStatus {
  phase: 'connecting' | 'live' | 'reconnecting';
  /** What the timer counts from: the partner's first sound, moved on by each gap in it. */
  liveSince: number | null;
  /** While connecting or reconnecting: when the call ends as `network`. */
  giveUpAt: number | null;
  /** While the microphone is unplugged or busy: when the call ends for lack of it. */
  microphoneDeadline: number | null;
  muted: boolean;
  interrupted: boolean;
  /** Sound is stopped both ways, as while the member writes a report. */
  paused: boolean;
  speaker: boolean;
  route: AudioRoute;
  /** The loudness of the partner's voice, from 0 to 1. */
  partnerLevel: number;
  weak: boolean;
  /** The microphone is on, yet nothing at all has come from it for a while. */
  silentMicrophone: boolean;
}

export interface SoundTime {
  /** The call's length: the time in which the partner's sound has been arriving. */
  talkedMs: number;
  /** Whether it is arriving now. */
  flowing: boolean;
}

import type { IceSettings, Signal } from '@voicematch/protocol';

/** The part of a peer connection that browsers and react-native-webrtc have in common. */
export type Peer = Pick<
  RTCPeerConnection,
  | 'addIceCandidate'
  | 'addTransceiver'
  | 'close'
  | 'connectionState'
  | 'getStats'
  | 'getTransceivers'
  | 'localDescription'
  | 'onconnectionstatechange'
  | 'onicecandidate'
  | 'restartIce'
  | 'setConfiguration'
  | 'setLocalDescription'
  | 'setRemoteDescription'
>;

/** `insecure` is a web page that is neither on HTTPS nor on this computer. */
export type MicrophoneProblem = 'denied' | 'missing' | 'insecure';

export interface Microphone {
  track: MediaStreamTrack;
  release(): void;
}

export type AudioRoute = 'earpiece' | 'speaker' | 'wired' | 'bluetooth';

export interface AudioSessionListener {
  routed(route: AudioRoute): void;
  /** Another app, such as a cellular call, took the audio or gave it back. */
  interrupted(interrupted: boolean): void;
}

/** The device's audio, held for one call. */
export interface AudioSession {
  play(partner: MediaStreamTrack): void;
  setSpeaker(on: boolean): void;
  stop(): void;
}

/** How one channel's engine reaches the server. After a lost signal, the engine offers again. */
export interface Signalling {
  send(signal: Omit<Signal, 'channelName'>): void;
  refreshIce(): Promise<IceSettings>;
}

export interface CallStatus {
  phase: 'connecting' | 'live' | 'reconnecting';
  /** When the partner's sound first arrived. */
  liveSince: number | null;
  /** While connecting or reconnecting: when the call ends as `network`. */
  giveUpAt: number | null;
  muted: boolean;
  interrupted: boolean;
  speaker: boolean;
  route: AudioRoute;
  /** The loudness of the partner's voice, from 0 to 1. */
  partnerLevel: number;
  weak: boolean;
  /** The microphone is on, yet nothing at all has come from it for a while. */
  silentMicrophone: boolean;
}

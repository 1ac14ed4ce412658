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

/**
 * `busy` is a microphone that another program holds. `insecure` is a web page that is neither on
 * HTTPS nor on this computer.
 */
export type MicrophoneProblem = 'denied' | 'missing' | 'busy' | 'insecure';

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

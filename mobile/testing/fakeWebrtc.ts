// Stands in for react-native-webrtc: it keeps the signalling states and counts what is left open.

interface Description {
  type: string;
  sdp: string;
}

class FakeTrack {
  enabled = true;
  onended: (() => void) | null = null;
}

class FakeTransceiver {
  receiver = { track: new FakeTrack() };
  sender = {
    track: null as FakeTrack | null,
    replaceTrack: async (track: FakeTrack): Promise<void> => void (this.sender.track = track),
  };
  constructor(public direction: string) {}
}

export const webrtc = {
  peers: [] as RTCPeerConnection[],
  /** Microphones that are open. */
  tracks: new Set<FakeTrack>(),
  permitted: true,
  /** Whether the partner's packets are arriving. */
  flowing: true,
  reset: (): void =>
    void Object.assign(webrtc, { peers: [], tracks: new Set(), permitted: true, flowing: true }),
};

export const sdpFor = (direction: string): string =>
  `v=0\r\nm=audio 9 UDP/TLS/RTP/SAVPF 111\r\na=${direction}\r\na=rtpmap:111 opus/48000/2\r\na=fmtp:111 minptime=10\r\n`;

export class RTCPeerConnection {
  connectionState = 'new';
  localDescription: Description | null = null;
  remoteDescription: Description | null = null;
  candidates: { candidate: string }[] = [];
  onicecandidate: (event: { candidate: object | null }) => void = () => {};
  onconnectionstatechange = (): void => {};
  restarts = 0;
  readonly transceivers: FakeTransceiver[] = [];
  private offered = false;
  private packets = 0;

  constructor(public configuration: RTCConfiguration) {
    webrtc.peers.push(this);
  }

  addTransceiver(_: string, { direction }: { direction: string }): void {
    this.transceivers.push(new FakeTransceiver(direction));
  }

  getTransceivers(): FakeTransceiver[] {
    return this.transceivers;
  }

  async setLocalDescription(): Promise<void> {
    const sdp = sdpFor(this.transceivers[0]?.direction ?? 'inactive');
    this.localDescription = { type: this.offered ? 'answer' : 'offer', sdp };
    this.offered = false;
  }

  async setRemoteDescription(description: Description): Promise<void> {
    const offeredSilence = this.localDescription?.sdp.includes('a=inactive');
    if (description.type === 'answer' && offeredSilence && !description.sdp.includes('a=inactive'))
      throw new Error('The answer does not fit the offer');
    this.remoteDescription = description;
    this.offered = description.type === 'offer';
    if (this.connectionState === 'new') this.connectionState = 'connected';
    if (this.transceivers.length === 0) this.addTransceiver('audio', { direction: 'recvonly' });
  }

  async addIceCandidate(candidate: { candidate: string }): Promise<void> {
    if (!this.remoteDescription) throw new Error('No remote description');
    this.candidates.push(candidate);
  }

  async getStats(): Promise<Map<string, object>> {
    const twoWay = [this.localDescription, this.remoteDescription].every((one) =>
      one?.sdp.includes('a=sendrecv'),
    );
    if (twoWay && webrtc.flowing) this.packets += 10;
    return new Map([
      ['in', { type: 'inbound-rtp', packetsReceived: this.packets, audioLevel: 0.1 }],
    ]);
  }

  setConfiguration(configuration: RTCConfiguration): void {
    this.configuration = configuration;
  }

  restartIce(): void {
    this.restarts++;
  }

  close(): void {
    this.connectionState = 'closed';
  }
}

export const permissions = { request: async (): Promise<boolean> => webrtc.permitted };

export const mediaDevices = {
  async getUserMedia(): Promise<object> {
    if (!webrtc.permitted) throw { name: 'SecurityError' };
    const track = new FakeTrack();
    webrtc.tracks.add(track);
    return { getAudioTracks: () => [track], release: () => webrtc.tracks.delete(track) };
  },
};

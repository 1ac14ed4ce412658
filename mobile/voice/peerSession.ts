import type { Description, IceSettings, Signal } from '@voicematch/protocol';
import type { Peer } from '../platform/mediaTypes';
import { createPeer } from '../platform/webrtc';
import { NO_PROTECTION, type Protection } from './lossProtection';
import { asTwoWay, isTwoWay, tuneAudio, withSource } from './sdp';
import type { Signalling } from './types';

function configuration({ iceServers, iceTransportPolicy }: IceSettings): RTCConfiguration {
  // react-native-webrtc rewrites the servers that it is given.
  const servers = iceServers.map((server) => ({ ...server }));
  return { iceServers: servers, iceTransportPolicy, bundlePolicy: 'max-bundle' };
}

/**
 * One peer connection. It carries no audio either way until `enableAudio`. Its methods must not
 * overlap; the negotiator queues them.
 */
export class PeerSession {
  /** The latest offer, counted from 0. */
  round = -1;
  /** The latest round whose description from the partner is in place. */
  settledRound = -1;
  /** A step went wrong, so only a new connection will do. */
  broken = false;
  /** Names the partner's stream, once the statistics have shown it. */
  partnerSsrc: number | undefined;

  private readonly peer: Peer;
  private remote: Description | null = null;
  private protection = NO_PROTECTION;
  private closed = false;
  private abandon: (() => void) | undefined;

  constructor(
    readonly name: string | undefined,
    ice: IceSettings,
    private readonly signalling: Signalling,
    onFailure: () => void,
  ) {
    this.peer = createPeer(configuration(ice));
    this.peer.onicecandidate = ({ candidate: found }) => {
      if (!found?.candidate) return;
      const { candidate, sdpMid, sdpMLineIndex } = found;
      this.send({ candidate: { candidate, sdpMid, sdpMLineIndex } });
    };
    this.peer.onconnectionstatechange = () => {
      if (!this.closed && this.failed) onFailure();
    };
  }

  get failed(): boolean {
    return this.broken || this.peer.connectionState === 'failed';
  }

  get connected(): boolean {
    return this.peer.connectionState === 'connected';
  }

  /** The latest offer has its answer. */
  get settled(): boolean {
    return this.round >= 0 && this.settledRound === this.round;
  }

  get partnerTrack(): MediaStreamTrack | undefined {
    return this.peer.getTransceivers()[0]?.receiver.track;
  }

  /** The first offer, or an ICE restart. With a microphone, a first offer is two-way at once. */
  async offer(ice: IceSettings, microphone: MediaStreamTrack | null): Promise<void> {
    if (++this.round === 0) {
      this.peer.addTransceiver('audio', { direction: 'inactive' });
    } else {
      this.peer.setConfiguration(configuration(ice));
      this.peer.restartIce();
    }
    await this.setDirection(microphone);
    await this.sendDescription('offer');
  }

  async answer(
    offer: Description,
    round: number,
    ice: IceSettings,
    microphone: MediaStreamTrack | null,
  ): Promise<void> {
    if (this.remote) this.peer.setConfiguration(configuration(ice));
    this.round = round;
    await this.accept(offer);
    await this.setDirection(microphone);
    await this.sendDescription('answer');
  }

  async accept({ type, sdp }: Description): Promise<void> {
    this.remote = { type, sdp: tuneAudio(sdp, this.protection) };
    await this.peer.setRemoteDescription(this.remote);
    this.settledRound = this.round;
  }

  async addCandidate(candidate: NonNullable<Signal['candidate']>): Promise<void> {
    // A stale or malformed candidate only means one route fewer.
    await this.peer.addIceCandidate(candidate).catch(() => {});
  }

  /** Makes a settled connection two-way, with the given protection, without a round trip. */
  async enableAudio(microphone: MediaStreamTrack, wanted: Protection): Promise<void> {
    this.protection = this.setJitterBuffer(wanted);
    // The connection runs its operations in order. Waiting for each would let drawing get between.
    await Promise.all([this.setDirection(microphone), this.replayExchange()]);
  }

  stats(): Promise<RTCStatsReport | null> {
    return this.unlessClosed(this.peer.getStats()).catch(() => null);
  }

  close(): void {
    if (this.closed) return;
    this.closed = true;
    this.peer.close();
    this.abandon?.();
  }

  /** A browser never settles what a closed connection was doing, which would stall the polling. */
  private unlessClosed<T>(work: Promise<T>): Promise<T | null> {
    return new Promise((resolve, reject) => {
      this.abandon = () => resolve(null);
      work.then(resolve, reject);
    });
  }

  /**
   * Returns the protection that this device can give. react-native-webrtc can't deepen the buffer,
   * so packets sent again would come too late, while hiding the loss from Opus's error correction.
   */
  private setJitterBuffer(wanted: Protection): Protection {
    const receiver = this.peer.getTransceivers()[0]?.receiver;
    if (receiver?.jitterBufferTarget === undefined) return { ...wanted, retransmission: false };
    receiver.jitterBufferTarget = wanted.jitterBufferMs;
    return wanted;
  }

  /** Applies the last offer and answer again, as though the partner had asked for what we want. */
  private async replayExchange(): Promise<void> {
    const { peer, remote } = this;
    if (!remote) return;
    const sdp = withSource(tuneAudio(asTwoWay(remote.sdp), this.protection), this.partnerSsrc);
    if (sdp === remote.sdp && isTwoWay(peer.localDescription?.sdp ?? '')) return;

    this.remote = { type: remote.type, sdp };
    await Promise.all(
      remote.type === 'offer'
        ? [peer.setRemoteDescription(this.remote), peer.setLocalDescription()]
        : [peer.setLocalDescription(), peer.setRemoteDescription(this.remote)],
    );
  }

  /** `sendrecv` without a track would start a phone's microphone and play what the partner sends. */
  private async setDirection(microphone: MediaStreamTrack | null): Promise<void> {
    const transceivers = this.peer.getTransceivers();
    for (const [index, transceiver] of transceivers.entries())
      transceiver.direction = microphone && index === 0 ? 'sendrecv' : 'inactive';

    const sender = transceivers[0]?.sender;
    if (!microphone || !sender || sender.track === microphone) return;
    await sender.replaceTrack(microphone);
    // react-native-webrtc swallows the error.
    if (sender.track !== microphone) throw new Error('The microphone was not attached');
  }

  /** Sent at once: candidates follow as they are found. */
  private async sendDescription(type: Description['type']): Promise<void> {
    await this.peer.setLocalDescription();
    this.send({ description: { type, sdp: tuneAudio(this.peer.localDescription?.sdp ?? '') } });
  }

  private send(signal: Pick<Signal, 'description' | 'candidate'>): void {
    if (!this.closed) this.signalling.send({ ...signal, connection: this.name, round: this.round });
  }
}

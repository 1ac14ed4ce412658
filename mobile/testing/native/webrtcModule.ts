// Stands in for react-native-webrtc's native module, after its WebRTCModule.java and its
// Objective-C twin, with the browser's peer connection in place of libwebrtc's. It has only the
// methods that the app needs, so the library throws if the app comes to need another.
import { onNativeThread, plain, sendEvent, system } from './bridge';
import * as shapes from './webrtcShapes';

interface Connection {
  peer: RTCPeerConnection;
  /** libwebrtc plays whatever it receives, without being asked. */
  player: HTMLAudioElement;
  /** A partner's track is known here only once a description has let it arrive. */
  remoteTracks: Map<string, MediaStreamTrack>;
}

/** Stands in place of a connection's id for a track of this device. */
const LOCAL = -1;

const connections = new Map<number, Connection>();
const microphones = new Map<string, MediaStreamTrack>();
let nextOrder = 0;

function peerOf(pcId: number): RTCPeerConnection {
  const connection = connections.get(pcId);
  if (!connection) throw new Error('PeerConnection not found');
  return connection.peer;
}

function transceiverOf(pcId: number, senderId: string): RTCRtpTransceiver {
  const found = peerOf(pcId)
    .getTransceivers()
    .find(({ sender }) => shapes.idOf(sender) === senderId);
  if (!found) throw new Error('Could not get transceiver');
  return found;
}

const added = (pcId: number, transceiver: RTCRtpTransceiver): object => ({
  transceiverOrder: nextOrder++,
  transceiver: shapes.transceiverShape(pcId, transceiver),
});

function announceStates(
  pcId: number,
  { connectionState, signalingState }: RTCPeerConnection,
): void {
  sendEvent('peerConnectionStateChanged', { pcId, connectionState });
  sendEvent('peerConnectionSignalingStateChanged', { pcId, signalingState });
}

function observe(pcId: number, { peer, player, remoteTracks }: Connection): void {
  const send = (event: string, more: object): void => sendEvent(event, { pcId, ...more });
  const sdp = (): object => peer.localDescription ?? {};
  peer.onconnectionstatechange = () =>
    send('peerConnectionStateChanged', { connectionState: peer.connectionState });
  peer.onsignalingstatechange = () =>
    send('peerConnectionSignalingStateChanged', { signalingState: peer.signalingState });
  peer.oniceconnectionstatechange = () =>
    send('peerConnectionIceConnectionChanged', { iceConnectionState: peer.iceConnectionState });
  peer.onicegatheringstatechange = () =>
    send('peerConnectionIceGatheringChanged', {
      iceGatheringState: peer.iceGatheringState,
      sdp: sdp(),
    });
  peer.onicecandidate = ({ candidate: found }) => {
    if (!found?.candidate) return;
    const { candidate, sdpMid, sdpMLineIndex } = found;
    const details = { candidate: { candidate, sdpMid, sdpMLineIndex }, sdp: sdp() };
    send('peerConnectionGotICECandidate', details);
  };
  peer.ontrack = ({ track, receiver, transceiver }) => {
    remoteTracks.set(track.id, track);
    player.srcObject = new MediaStream([track]);
    send('peerConnectionOnTrack', {
      ...added(pcId, transceiver),
      receiver: shapes.endShape(pcId, receiver),
      streams: [],
    });
  };
}

/** These hold JavaScript until they return. */
const blocking = {
  addListener() {},
  removeListeners() {},
  peerConnectionInit(configuration: RTCConfiguration, pcId: number) {
    const player = Object.assign(document.body.appendChild(new Audio()), { autoplay: true });
    const peer = new RTCPeerConnection(plain(configuration));
    const connection = { peer, player, remoteTracks: new Map() };
    connections.set(pcId, connection);
    observe(pcId, connection);
    return true;
  },
  peerConnectionAddTransceiver: (pcId: number, { type, init }: { type: string; init: object }) =>
    plain(added(pcId, peerOf(pcId).addTransceiver(type, plain(init)))),
};

const negotiating = onNativeThread({
  peerConnectionSetConfiguration: (configuration: RTCConfiguration, pcId: number) =>
    connections.get(pcId)?.peer.setConfiguration(configuration),
  peerConnectionRestartIce: (pcId: number) => connections.get(pcId)?.peer.restartIce(),
  peerConnectionCreateOffer: async (pcId: number) =>
    shapes.negotiatedShape(peerOf(pcId), await peerOf(pcId).createOffer()),
  peerConnectionCreateAnswer: async (pcId: number) =>
    shapes.negotiatedShape(peerOf(pcId), await peerOf(pcId).createAnswer()),
  async peerConnectionSetLocalDescription(pcId: number, local: RTCSessionDescriptionInit | null) {
    const peer = peerOf(pcId);
    await peer.setLocalDescription(local ?? undefined);
    return shapes.negotiatedShape(peer, peer.localDescription);
  },
  async peerConnectionSetRemoteDescription(pcId: number, remote: RTCSessionDescriptionInit) {
    // The Java doesn't check that the connection is still there.
    if (system === 'android' && !connections.has(pcId)) reportError(new Error('The app crashed'));
    const peer = peerOf(pcId);
    const before = peer.getTransceivers();
    await peer.setRemoteDescription(remote);
    const created = peer.getTransceivers().filter((each) => !before.includes(each));
    return {
      ...shapes.negotiatedShape(peer, peer.remoteDescription),
      newTransceivers: created.map((each) => added(pcId, each)),
    };
  },
  async peerConnectionAddICECandidate(pcId: number, candidate: RTCIceCandidateInit) {
    await peerOf(pcId).addIceCandidate(candidate);
    return peerOf(pcId).remoteDescription;
  },
  async peerConnectionGetStats(pcId: number) {
    const peer = connections.get(pcId)?.peer;
    return peer ? shapes.statsShape(await peer.getStats()) : '[]';
  },
  peerConnectionClose(pcId: number) {
    const connection = connections.get(pcId);
    if (!connection) return;
    connection.peer.close();
    connection.player.remove();
    // Unlike a browser, libwebrtc reports its own closing. The library disposes of it on that cue.
    announceStates(pcId, connection.peer);
  },
  peerConnectionDispose: (pcId: number) => void connections.delete(pcId),
  transceiverSetDirection(pcId: number, senderId: string, direction: RTCRtpTransceiverDirection) {
    transceiverOf(pcId, senderId).direction = direction;
  },
  // A track that it doesn't know is taken as none, and reported as a success.
  senderReplaceTrack: (pcId: number, senderId: string, trackId: string) =>
    transceiverOf(pcId, senderId).sender.replaceTrack(microphones.get(trackId) ?? null),
});

const capturing = onNativeThread({
  requestPermission: () => true,
  async getUserMedia(_constraints: object, succeed: (id: string, tracks: object[]) => void) {
    const stream = await navigator.mediaDevices.getUserMedia({ audio: true });
    for (const track of stream.getTracks()) microphones.set(track.id, track);
    succeed(stream.id, stream.getTracks().map(shapes.trackShape));
  },
  mediaStreamTrackSetEnabled(pcId: number, trackId: string, enabled: boolean) {
    const tracks = pcId === LOCAL ? microphones : connections.get(pcId)?.remoteTracks;
    const track = tracks?.get(trackId);
    if (track) track.enabled = enabled;
  },
  mediaStreamTrackRelease(trackId: string) {
    microphones.get(trackId)?.stop();
    microphones.delete(trackId);
  },
  mediaStreamRemoveTrack() {},
  mediaStreamRelease() {},
});

export const WebRTCModule = { ...blocking, ...negotiating, ...capturing };

/** How many connections and microphones the native side still holds in memory. */
export const heldNatively = (): number => connections.size + microphones.size;

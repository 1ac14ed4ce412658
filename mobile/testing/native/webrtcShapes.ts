// The browser's objects, in the shapes of react-native-webrtc's SerializeUtils.
import { system } from './bridge';

const ids = new WeakMap<object, string>();

/** Natively a sender and a receiver each have an id, and a transceiver goes by its sender's. */
export function idOf(part: RTCRtpSender | RTCRtpReceiver): string {
  const id = ids.get(part) ?? crypto.randomUUID();
  ids.set(part, id);
  return id;
}

export function trackShape({ id, kind, enabled, readyState }: MediaStreamTrack): object {
  return { id, kind, enabled, readyState, remote: false, settings: {} };
}

function parametersShape(part: RTCRtpSender | RTCRtpReceiver): object {
  // A browser gives a receiver neither encodings nor RTCP settings.
  return Object.assign({ encodings: [], rtcp: {} }, part.getParameters());
}

export function endShape(peerConnectionId: number, part: RTCRtpSender | RTCRtpReceiver): object {
  return {
    id: idOf(part),
    peerConnectionId,
    track: part.track ? { ...trackShape(part.track), peerConnectionId, remote: true } : undefined,
    rtpParameters: parametersShape(part),
  };
}

export function transceiverShape(peerConnectionId: number, transceiver: RTCRtpTransceiver): object {
  const { sender, receiver, mid, direction, currentDirection } = transceiver;
  return {
    id: idOf(sender),
    peerConnectionId,
    mid,
    direction,
    currentDirection: currentDirection ?? undefined,
    isStopped: direction === 'stopped',
    sender: endShape(peerConnectionId, sender),
    receiver: endShape(peerConnectionId, receiver),
  };
}

/** The reply to a step of negotiation. */
export function negotiatedShape(
  peer: RTCPeerConnection,
  description: RTCSessionDescriptionInit | null,
): object {
  return {
    sdpInfo: description ?? {},
    transceiversInfo: peer.getTransceivers().map((transceiver) => ({
      transceiverId: idOf(transceiver.sender),
      mid: transceiver.mid,
      currentDirection: transceiver.currentDirection ?? undefined,
      isStopped: transceiver.direction === 'stopped',
      senderRtpParameters: parametersShape(transceiver.sender),
      receiverRtpParameters: parametersShape(transceiver.receiver),
    })),
  };
}

/** Statistics cross as one string, in which iOS writes true and false as 1 and 0. */
export function statsShape(report: RTCStatsReport): string {
  const entries: [string, unknown][] = [];
  report.forEach((stat, id) => entries.push([id, stat]));
  return JSON.stringify(entries, (_key, value) =>
    system === 'ios' && typeof value === 'boolean' ? Number(value) : value,
  );
}

import type { Peer } from './mediaTypes';

export function createPeer(configuration: RTCConfiguration): Peer {
  return new RTCPeerConnection(configuration);
}

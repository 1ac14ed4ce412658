import type { Peer } from '../voice/types';

export function createPeer(configuration: RTCConfiguration): Peer {
  return new RTCPeerConnection(configuration);
}

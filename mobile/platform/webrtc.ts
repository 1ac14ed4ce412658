import { RTCPeerConnection } from 'react-native-webrtc';
import type { Peer } from './mediaTypes';

type NativeConfiguration = ConstructorParameters<typeof RTCPeerConnection>[0];

/** The library follows the standard for all that `Peer` lists, but declares its own classes. */
export function createPeer(configuration: RTCConfiguration): Peer {
  return new RTCPeerConnection(configuration as NativeConfiguration) as unknown as Peer;
}

import NetInfo, { type NetInfoState } from '@react-native-community/netinfo';
import { serverUrl } from './serverUrl';

export interface NetworkListener {
  /** The device has no network at all. */
  lost(): void;
  /** The device is on another network, so connections made on the old one are dead. */
  moved(): void;
  /** The server answers again. */
  reachable(): void;
}

function nameOf({ isConnected, type, details }: NetInfoState): string | null {
  if (isConnected === false) return null;
  return `${type} ${details && 'ipAddress' in details ? details.ipAddress : ''}`;
}

export function watchNetwork(listener: NetworkListener): () => void {
  // Its own default asks a third party.
  NetInfo.configure({
    reachabilityUrl: `${serverUrl}/healthz`,
    reachabilityMethod: 'GET',
    reachabilityTest: async (response) => response.ok,
    useNativeReachability: false,
  });
  let last: NetInfoState | undefined;
  return NetInfo.addEventListener((state) => {
    const before = last;
    last = state;
    if (!before) return;
    const name = nameOf(state);
    if (name !== nameOf(before)) return name === null ? listener.lost() : listener.moved();
    if (state.isInternetReachable && before.isInternetReachable === false) listener.reachable();
  });
}

import { onlineManager } from '@tanstack/react-query';
import {
  RECONNECT_MS,
  type AckData,
  type ClientEvent,
  type ClientPayload,
  type PlatformName,
  type ServerEvent,
  type ServerEvents,
  type Handshake,
} from '@voicematch/protocol';
import { Platform } from 'react-native';
import { watchNetwork } from '../platform/network';
import { overruleOtherTab } from '../platform/tabLock';
import { devicePresence, watchPresence } from '../platform/presence';
import { clockNow } from '../utils/clock';
import { createListeners } from '../utils/listeners';
import { deviceTimeZone } from '../utils/timeZone';
import { ApiError, OFFLINE, TIMEOUT } from './ApiError';
import { useConnection } from './connection';
import { handleRefusal } from './http';
import { ReconnectingSocket } from './reconnectingSocket';
import { currentToken } from './session';
import { connectToServer, type Connection } from './transport';

const received = createListeners<{ event: ServerEvent; payload: unknown }>();
const connected = createListeners();
let socket: ReconnectingSocket | null = null;
let describeDevice = (): Partial<Handshake> => ({});

/** Each returns a function that unsubscribes. */
export const onConnected = connected.add;

export function onServerEvent<E extends ServerEvent>(
  name: E,
  handle: (payload: ServerEvents[E]) => void,
): () => void {
  return received.add(({ event, payload }) => event === name && handle(payload as ServerEvents[E]));
}

function setOnline(online: boolean): void {
  useConnection.setState({ online });
  onlineManager.setOnline(online);
}

function connect(): void {
  socket?.stop();
  useConnection.setState({ replaced: false });
  const own: ReconnectingSocket = new ReconnectingSocket(connectToServer, {
    handshake: () => ({
      token: currentToken() ?? '',
      timeZone: deviceTimeZone(),
      platform: Platform.OS as PlatformName,
      ...describeDevice(),
    }),
    opened() {
      setOnline(true);
      connected.emit();
    },
    closed(refusal) {
      setOnline(false);
      // A refusal that signs the member out, or shows a notice, also closes the socket for good.
      if (refusal) handleRefusal(refusal);
    },
    received: (event, payload) => received.emit({ event, payload }),
  });
  socket = own;
  own.reconnect();
}

/** Takes the sign-in back from the tab that took it. */
export function reclaimSession(): void {
  overruleOtherTab();
  connect();
}

/** Keeps a socket open, until the returned function is called. `describe` adds to each handshake. */
export function openSocket(describe: typeof describeDevice): () => void {
  describeDevice = describe;
  const reconnectIfClosed = (): void => void (socket?.openConnection || socket?.reconnect());
  const restart = (): void => socket?.reconnect();
  const unsubscribes = [
    watchPresence(() => devicePresence() !== 'away' && reconnectIfClosed()),
    watchNetwork({ lost: restart, moved: restart, reachable: reconnectIfClosed }),
    onServerEvent('activity.changed', (activity) =>
      socket?.setBusy(activity.state !== 'idle' && !activity.elsewhere),
    ),
    // After `revoked`, the next handshake's refusal says why.
    onServerEvent('session.ended', ({ cause }) => {
      if (cause !== 'replaced') return;
      socket?.stop();
      useConnection.setState({ online: false, replaced: true });
    }),
  ];
  connect();
  return () => {
    for (const unsubscribe of unsubscribes) unsubscribe();
    socket?.stop();
    socket = null;
    setOnline(true);
  };
}

/** Sends an event once, if the socket is open, for when a late copy would do more harm than good. */
export function sendOnce<E extends ClientEvent>(event: E, payload: ClientPayload<E>): void {
  socket?.openConnection?.send(event, payload).catch(() => {});
}

function waitForConnection(deadline: number): Promise<Connection> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(() => {
      unsubscribe();
      reject(new ApiError(OFFLINE));
    }, deadline - clockNow());
    const unsubscribe = onConnected(() => {
      unsubscribe();
      clearTimeout(timer);
      resolve(socket?.openConnection as Connection);
    });
  });
}

/**
 * Sends an event and resolves to its acknowledgement. An event whose answer was lost in a short
 * drop is sent again. It rejects only with an `ApiError`.
 */
export async function command<E extends ClientEvent>(
  event: E,
  payload: ClientPayload<E>,
): Promise<AckData<E>> {
  const token = currentToken();
  const deadline = clockNow() + RECONNECT_MS;
  for (;;) {
    const connection = socket?.openConnection ?? (await waitForConnection(deadline));
    // What one account asked for must not be sent as the next.
    if (token !== currentToken()) throw new ApiError(OFFLINE);
    const ack = await connection.send(event, payload).catch(() => null);
    if (ack?.ok) return ack;
    if (ack) throw handleRefusal(ack);
    if (connection === socket?.openConnection) {
      socket.reconnect();
      throw new ApiError(TIMEOUT);
    }
  }
}

import type {
  Ack,
  ClientEvent,
  ClientPayload,
  ErrorBody,
  Handshake,
  ServerEvent,
} from '@voicematch/protocol';
import { REQUEST_TIMEOUT_MS } from '@voicematch/protocol';
import { io } from 'socket.io-client';
import { serverUrl } from '../platform/serverUrl';
import { isOtherTabBusy } from '../platform/tabLock';

export interface ConnectionListener {
  opened(): void;
  /** The connection dropped, or never opened. `refusal` is the server's reason, if it gave one. */
  closed(refusal?: ErrorBody): void;
  pinged(): void;
  received(event: ServerEvent, payload: unknown): void;
}

/** One connection to the server. It does not come back once closed. */
export interface Connection {
  /** Rejects when the connection closes first, or the answer takes too long. */
  send<E extends ClientEvent>(event: E, payload: ClientPayload<E>): Promise<Ack<E>>;
  close(): void;
}

export type Connect = (handshake: Handshake, listener: ConnectionListener) => Connection;

export const connectToServer: Connect = (handshake, listener) => {
  // Socket.IO's own retries can't be hurried, and stop for good at a refusal that would pass.
  const socket = io(serverUrl, {
    auth: handshake,
    transports: ['websocket'],
    forceNew: true,
    reconnection: false,
    autoConnect: false,
  });
  let closed = false;
  // The newer socket of a sign-in replaces the older, so this one would take the other tab's call.
  void isOtherTabBusy().then((busy) => {
    if (closed) return;
    if (busy) listener.received('session.ended', { cause: 'replaced' });
    else socket.connect();
  });
  socket.on('connect', listener.opened);
  socket.on('connect_error', (error: Error & { data?: ErrorBody }) => listener.closed(error.data));
  socket.on('disconnect', () => listener.closed());
  socket.io.on('ping', listener.pinged);
  socket.onAny(listener.received);
  return {
    send: (event, payload) => socket.timeout(REQUEST_TIMEOUT_MS).emitWithAck(event, payload),
    close() {
      closed = true;
      socket.disconnect();
      // That leaves a WebSocket that is still opening, behind which a browser queues the next.
      socket.io.engine?.transport.close();
    },
  };
};

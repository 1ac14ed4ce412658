import { SECOND } from '@voicematch/protocol';
import type { EngineSocket } from './engineSocket';

/** The most that may wait for a client to read it. Setting up a call takes about 5 KB. */
const UNREAD_BYTES = 1024 * 1024;
/** What a packet counts for besides its text, since an empty one takes memory and time too. */
const PACKET_BYTES = 200;
const RECEIVED_BYTES = 2 * 1024 * 1024;
const RECEIVED_WINDOW_MS = 10 * SECOND;

/**
 * Cuts off a client that sends far more than any app does, or stops reading. It watches the
 * connection below Socket.IO, so it also covers clients that never sign in. `ws` itself bounds the
 * unread answers to WebSocket pings.
 */
export function guardAgainstFloods(engineSocket: EngineSocket): void {
  const tcp = engineSocket.request.socket;
  // Engine.IO queues packets until the ones before them have been written.
  let queued = 0;
  let received = 0;
  let windowEndsAt = 0;
  engineSocket.on('flush', () => (queued = 0));
  engineSocket.on('packetCreate', ({ data }: { data?: string }) => {
    queued += PACKET_BYTES + (data?.length ?? 0);
    // A polite close would wait for the client to read it.
    if (queued + tcp.writableLength > UNREAD_BYTES) tcp.destroy();
  });
  const receive = (bytes: number): void => {
    const now = performance.now();
    if (now >= windowEndsAt) [received, windowEndsAt] = [0, now + RECEIVED_WINDOW_MS];
    received += bytes;
    if (received > RECEIVED_BYTES) tcp.destroy();
  };
  tcp.on('data', ({ length }) => receive(length));
  engineSocket.on('packet', () => receive(PACKET_BYTES));
}

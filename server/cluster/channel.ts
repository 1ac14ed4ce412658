// The connection from each server to the leader: Socket.IO, which keeps messages in order and says
// when the other end is gone. It runs over TLS with a key that only the database's users know.
import { SECOND } from '@voicematch/protocol';
import { once } from 'node:events';
import { Agent, createServer } from 'node:https';
import { isIPv6, type AddressInfo } from 'node:net';
import { Server, type Socket } from 'socket.io';
import { io, type Socket as ClientSocket } from 'socket.io-client';
import type { OutboundEvent } from '../members/outboundEvents';
import { joinWrites } from '../socket/joinWrites';
import type { Command, Outcome } from '../switchboard/steps/commands';

interface ToLeader {
  commands(commands: Command[], answer: (outcomes: Outcome[]) => void): void;
  /** For members' sockets on the other servers. */
  events(events: OutboundEvent[]): void;
}

interface ToFollower {
  events(events: OutboundEvent[]): void;
  /** Some server's events may have been lost. */
  resync(): void;
}

export interface Introduction {
  serverId: string;
  /** It has been running without a leader, so it may have events that it couldn't pass on. */
  rejoining: boolean;
}

export type FollowerSocket = Socket<ToLeader, ToFollower>;
export type LeaderSocket = ClientSocket<ToFollower, ToLeader>;

const TLS = { ciphers: 'ECDHE-PSK-CHACHA20-POLY1305', maxVersion: 'TLSv1.2' } as const;
const PING_MS = SECOND / 2;
const SILENCE_MS = 2 * SECOND;
/** A joining server lists all its connections in one message. */
const MESSAGE_BYTES = 256 * 1024 * 1024;

export interface Listener {
  /** `host:port`. */
  address: string;
  close(): Promise<void>;
}

export async function listenForFollowers(
  { host, port }: { host: string; port: number },
  secret: string,
  accept: (follower: FollowerSocket) => void,
): Promise<Listener> {
  const https = createServer({ ...TLS, pskCallback: () => Buffer.from(secret) });
  const server = new Server<ToLeader, ToFollower>(https, {
    transports: ['websocket'],
    serveClient: false,
    pingInterval: PING_MS,
    pingTimeout: SILENCE_MS,
    maxHttpBufferSize: MESSAGE_BYTES,
  });
  server.engine.on('connection', joinWrites);
  server.on('connection', accept);
  await once(https.listen(port, host), 'listening').catch(({ code }: NodeJS.ErrnoException) => {
    throw new Error(`Can't listen at CLUSTER_HOST ${host}, CLUSTER_PORT ${port}: ${code}.`);
  });
  return {
    address: `${isIPv6(host) ? `[${host}]` : host}:${(https.address() as AddressInfo).port}`,
    async close() {
      // A frozen follower would hold up `server.close()`.
      for (const { conn } of server.sockets.sockets.values()) conn.request.socket.destroy();
      server.engine.close();
      https.close().closeAllConnections();
    },
  };
}

export function connectToLeader(address: string, secret: string, auth: Introduction): LeaderSocket {
  const agent = new Agent({
    ...TLS,
    pskCallback: () => ({ psk: Buffer.from(secret), identity: 'voicematch' }),
    // There is no certificate: the shared key is what proves the leader.
    checkServerIdentity: () => undefined,
  });
  return io(`wss://${address}`, {
    auth,
    // The library's types leave out Node's agent, which its documentation allows.
    agent: agent as never,
    transports: ['websocket'],
    forceNew: true,
    reconnection: false,
    timeout: SILENCE_MS,
  });
}

import { SECOND } from '@voicematch/protocol';
import { createSocket, type Socket as DatagramSocket } from 'node:dgram';
import { once } from 'node:events';
import { createServer, type Address, type Server } from 'turn-server';
import { relayPassword } from './credentials';

export interface TrialRelayOptions {
  /** An IPv4 address to listen on. */
  host: string;
  port: number;
  secret: string;
  log: { warn(details: object, message: string): void };
}

export interface TrialRelay {
  port: number;
  /** A free port on loopback, chosen at each start. */
  tcpPort: number;
  close(): Promise<void>;
}

/**
 * The address that allocations are said to have, from a range that is reserved for documentation.
 * Firefox discards an allocation on a loopback address. No packet is ever sent to this one.
 */
export const ALLOCATION_IP = '198.51.100.1';
/** As `user-quota` in the shipped coturn settings. */
export const MEMBER_QUOTA = 64;

type Verdict = (allowed: boolean) => void;

/** Hands packets from one allocation to another in memory, and to nowhere else. */
function connectAllocations(turn: Server): void {
  const sockets = new Map<number, DatagramSocket>();
  turn.on('allocate', (client) => {
    const socket = client.context.relaySocket as DatagramSocket;
    const { port } = socket.address();
    sockets.set(port, socket);
    socket.on('close', () => sockets.get(port) === socket && sockets.delete(port));
    const send = (packet: Buffer, _offset: number, _length: number, toPort: number): void =>
      void sockets.get(toPort)?.emit('message', packet, { address: ALLOCATION_IP, port });
    Object.assign(socket, { send });
  });
  const ownAddress = ({ peer }: { peer: Address }, verdict: Verdict): void =>
    verdict(peer.ip === ALLOCATION_IP);
  turn.on('beforePermission', ownAddress);
  turn.on('beforeChannelBind', ownAddress);
  turn.on('beforeConnect', (_request: unknown, verdict: Verdict) => verdict(false));
}

/**
 * Reads a name, `EXPIRY:MEMBER`, as coturn does: the expiry limits only new allocations, and the
 * quota counts by member. The library's own check would cut off a call whose credential expires.
 */
function checkCredentials(turn: Server, secret: string): void {
  const holders = new Map<object, string | undefined>();
  const memberOf = (username: string | null): string | undefined => username?.split(':')[1];
  turn.on('authenticate', (username, _realm, reply) => reply(relayPassword(secret, username)));
  turn.on('beforeAllocate', ({ username }: { username: string }, verdict: Verdict) =>
    verdict(parseInt(username) * SECOND > Date.now()),
  );
  turn.on('allocate', (client, { username }) => holders.set(client, memberOf(username)));
  turn.on('allocate:expired', (client) => holders.delete(client));
  turn.on('quota', (username: string, verdict: Verdict) => {
    const held = [...holders.values()].filter((member) => member === memberOf(username));
    verdict(held.length < MEMBER_QUOTA);
  });
}

/** Listens on a free port of loopback, and resolves to that port. */
function listenOnTcp(turn: Server): Promise<number> {
  return new Promise((resolve, reject) => {
    turn.on('listening', (listener) => resolve(listener.port));
    turn.on('error', reject);
    // As text, since the library reads the number 0 as 3478.
    turn.listen([{ transport: 'tcp', address: '127.0.0.1', port: '0' as never }]);
  });
}

/** A TURN relay inside this process. It carries packets only between its own clients. */
export async function startTrialRelay(options: TrialRelayOptions): Promise<TrialRelay> {
  const { host, port, secret, log } = options;
  await using opened = new AsyncDisposableStack();
  // The package reads port 0 as 3478 and reports a busy port late, so the socket is bound here.
  const socket = opened.use(createSocket('udp4'));
  await once(socket.bind({ address: host, port, exclusive: true }), 'listening');

  const turn = createServer({
    socket,
    auth: { mechanism: 'long-term', realm: 'voicematch' },
    relay: { ip: '127.0.0.1', externalIp: ALLOCATION_IP },
  });
  opened.defer(() => turn.stop());
  checkCredentials(turn, secret);
  connectAllocations(turn);
  const tcpPort = await listenOnTcp(turn);

  const warn = (err: NodeJS.ErrnoException): void => {
    // A browser that closes resets its connection.
    if (err.code !== 'ECONNRESET') log.warn({ err }, 'The trial relay met an error');
  };
  turn.on('error', warn);
  socket.on('error', warn);
  socket.on('message', (packet, sender) => {
    try {
      turn.handlePacket(packet, sender);
    } catch (error) {
      warn(error as Error);
    }
  });

  const running = opened.move();
  return { port: socket.address().port, tcpPort, close: () => running.disposeAsync() };
}

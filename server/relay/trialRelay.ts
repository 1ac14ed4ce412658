import { createSocket } from 'node:dgram';
import { once } from 'node:events';
import { createServer, type Address } from 'turn-server';

export interface TrialRelayOptions {
  /** An IPv4 address to listen on. */
  host: string;
  port: number;
  secret: string;
  log: { warn(details: object, message: string): void };
}

export interface TrialRelay {
  port: number;
  close(): Promise<void>;
}

type Verdict = (allowed: boolean) => void;

/** A TURN relay over UDP, inside this process. It carries packets only between its own clients. */
export async function startTrialRelay(options: TrialRelayOptions): Promise<TrialRelay> {
  const { host, secret, log } = options;
  // The package reads port 0 as 3478 and reports a busy port late, so the socket is bound here.
  const socket = createSocket('udp4');
  try {
    await once(socket.bind({ address: host, port: options.port, exclusive: true }), 'listening');
  } catch (error) {
    socket.close();
    throw error;
  }

  // Allocations only ever talk to each other, so their address need not be reachable from outside.
  const relayIp = host === '0.0.0.0' ? '127.0.0.1' : host;
  const turn = createServer({
    socket,
    auth: { mechanism: 'long-term', realm: 'voicematch', secret },
    relay: { ip: relayIp },
    allowLoopback: true,
  });

  const ports = new Set<number>();
  turn.on('allocate', (_client, { relayAddress }) => ports.add(relayAddress.port));
  turn.on('allocate:expired', (_client, { relayAddress }) => ports.delete(relayAddress.port));

  const ownHost = ({ peer }: { peer: Address }, verdict: Verdict): void =>
    verdict(peer.ip === relayIp);
  const ownAllocation = ({ peer }: { peer: Address }, verdict: Verdict): void =>
    verdict(peer.ip === relayIp && ports.has(peer.port));
  // A permission names a host and no port, so each packet is checked as well.
  turn.on('beforePermission', ownHost);
  turn.on('beforeChannelBind', ownHost);
  turn.on('beforeRelay', ownAllocation);
  turn.on('beforeData', ownAllocation);
  turn.on('beforeConnect', (_request: unknown, verdict: Verdict) => verdict(false));

  const warn = (err: unknown): void => log.warn({ err }, 'The trial relay met an error');
  turn.on('error', warn);
  socket.on('error', warn);
  socket.on('message', (packet, sender) => {
    try {
      turn.handlePacket(packet, sender);
    } catch (error) {
      warn(error);
    }
  });

  return {
    port: socket.address().port,
    async close() {
      turn.stop();
      await once(socket.close(), 'close');
    },
  };
}

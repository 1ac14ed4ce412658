import { createSocket, Socket as DatagramSocket } from 'node:dgram';
import { lookup } from 'node:dns/promises';
import { EventEmitter, once } from 'node:events';
import { connect as connectTcp, isIP, type Socket as StreamSocket } from 'node:net';
import { connect as connectTls } from 'node:tls';
import { Socket, wire, type Address, type ParsedUri, type SocketOptions } from 'turn-server';

/** Over UDP, a request with no answer by now is sent again. */
const RESEND_MS = 400;

/** The relay answered a request with an error, whose STUN code is `status`. */
export class TurnRefusal extends Error {
  constructor(
    readonly status: number,
    reason = '',
  ) {
    super(`${status} ${reason}`.trim());
  }
}

interface Reply {
  getAttribute(type: number): unknown;
}

type Transport = DatagramSocket | StreamSocket;

/** Opened here, since the library's own sockets hide a closed UDP port and can't be aborted. */
async function openTransport(uri: ParsedUri, signal: AbortSignal): Promise<Transport> {
  const { host, port } = uri;
  if (uri.transport === 'udp') {
    const { address, family } = await lookup(host);
    signal.throwIfAborted();
    const socket = createSocket({ type: family === 6 ? 'udp6' : 'udp4', signal });
    socket.connect(port, address);
    await once(socket, 'connect', { signal });
    return socket;
  }
  const options = { host, port, signal };
  const socket = uri.secure
    ? connectTls({ ...options, servername: isIP(host) ? undefined : host })
    : connectTcp(options);
  // An abort is reported as an error, also when nobody is waiting any more.
  socket.on('error', () => {});
  await once(socket, uri.secure ? 'secureConnect' : 'connect');
  return socket;
}

/** Enough of a TURN client to test a relay. Aborting `signal` closes it, and rejects what waits. */
export class TurnClient {
  readonly #socket: Socket;
  readonly #events = new EventEmitter();
  #lastSent: Uint8Array | undefined;

  private constructor(
    private readonly transport: Transport,
    { username, credential }: { username: string; credential: string },
    private readonly signal: AbortSignal,
  ) {
    const datagrams = transport instanceof DatagramSocket;
    this.#socket = new Socket({
      transport,
      transportType: datagrams ? 'udp' : 'tcp',
      send: (bytes) => this.#write((this.#lastSent = bytes)),
      authMech: 'long-term',
      username,
      password: credential,
    } as SocketOptions);
    const fail = (error: Error): void => {
      if (this.#events.listenerCount('error') > 0) this.#events.emit('error', error);
    };
    this.#socket.on('success', (reply: Reply) => this.#events.emit('success', reply));
    this.#socket.on('data', (_peer, data: Uint8Array) => this.#events.emit('data', data));
    this.#socket.on('error', fail);
    this.#socket.on('error_response', (_reply, error?: { code: number; reason?: string }) =>
      fail(new TurnRefusal(error?.code ?? 0, error?.reason)),
    );
    signal.addEventListener('abort', () => this.#socket.close());
  }

  static async connect(
    url: string,
    credential: { username: string; credential: string },
    signal: AbortSignal,
  ): Promise<TurnClient> {
    const uri = wire.parseUri(url);
    if (!uri) throw new Error(`${url} is not a relay address`);
    return new TurnClient(await openTransport(uri, signal), credential, signal);
  }

  /** Resolves to the address at which other clients of the relay reach this one. */
  async allocate(): Promise<Address> {
    const reply = await this.#request(() => this.#socket.allocate());
    return reply.getAttribute(wire.ATTR.XOR_RELAYED_ADDRESS as number) as Address;
  }

  async permit(peer: Address): Promise<void> {
    await this.#request(() => this.#socket.createPermission(peer));
  }

  /** Keeps the allocation for this many seconds more. Zero releases it. */
  async refresh(seconds: number): Promise<void> {
    // The library's types say `{lifetime}`, but its code takes the number.
    await this.#request(() => this.#socket.refresh(seconds as never));
  }

  send(peer: Address, text: string): void {
    this.#socket.send(peer, Buffer.from(text));
  }

  async nextText(): Promise<string> {
    const [data] = await once(this.#events, 'data', { signal: this.signal });
    return Buffer.from(data).toString();
  }

  async #request(start: () => void): Promise<Reply> {
    const answered = once(this.#events, 'success', { signal: this.signal });
    start();
    const resend = (): void => this.#lastSent && this.#write(this.#lastSent);
    const timer = this.transport instanceof DatagramSocket ? setInterval(resend, RESEND_MS) : 0;
    const [reply] = await answered.finally(() => clearInterval(timer));
    return reply;
  }

  #write(bytes: Uint8Array): void {
    if (this.signal.aborted) return;
    if (this.transport instanceof DatagramSocket) this.transport.send(bytes);
    else this.transport.write(bytes);
  }
}

import { createSocket, type Socket as Datagrams } from 'node:dgram';
import { once } from 'node:events';
import { connect, createServer, type AddressInfo, type Socket } from 'node:net';
import { SeededRandom } from './seededRandom';

const HOST = '127.0.0.1';

export interface ProxyTargets {
  port: number;
  turnPort?: number;
  /** The loopback address that the server and the relay see this device come from. */
  from?: string;
}

/** One device's way to the server (TCP) and to the relay (UDP), which can be made a bad one. */
export class FaultProxy implements AsyncDisposable {
  /** Added in each direction. */
  delayMs = 0;
  /** Of UDP packets, in each direction. */
  lossPercent = 0;
  /** UDP traffic so far, both ways, without IP and UDP headers. */
  readonly relayed = { packets: 0, bytes: 0 };
  /** Sees each UDP packet as it is handed to the device. */
  onDelivered?: (packet: Buffer) => void;
  #isCut = false;
  #refusing = false;
  readonly #random = new SeededRandom(1);
  readonly #streams = new Set<Socket>();
  readonly #dead = new WeakSet<Socket>();
  readonly #routes = new Map<string, Datagrams>();
  readonly #tcp = createServer({ noDelay: true }, (device) => this.#carryStream(device));
  readonly #udp = createSocket('udp4');
  #closed = false;

  private constructor(private readonly targets: ProxyTargets) {}

  static async start(targets: ProxyTargets): Promise<FaultProxy> {
    const proxy = new FaultProxy(targets);
    await once(proxy.#tcp.listen(0, HOST), 'listening');
    await once(proxy.#udp.bind(0, HOST), 'listening');
    proxy.#udp.on('message', (packet, device) => proxy.#carryPacket(packet, device));
    return proxy;
  }

  get url(): string {
    return `http://${HOST}:${(this.#tcp.address() as AddressInfo).port}`;
  }

  get turnUrl(): string {
    return `turn:${HOST}:${this.#udp.address().port}?transport=udp`;
  }

  /** Drops everything in silence. A TCP connection that meets the cut never works again. */
  cut(): void {
    this.#isCut = true;
    for (const stream of this.#streams) this.#dead.add(stream);
  }

  /** Breaks every TCP connection at once, and refuses new ones, as a program that has stopped does. */
  refuse(): void {
    this.#refusing = true;
    for (const stream of this.#streams) stream.destroy();
  }

  restore(): void {
    this.#refusing = false;
    this.#isCut = false;
  }

  async [Symbol.asyncDispose](): Promise<void> {
    this.#closed = true;
    for (const stream of this.#streams) stream.destroy();
    for (const socket of [this.#udp, ...this.#routes.values()]) socket.close();
    await once(this.#tcp.close(), 'close');
  }

  #later(pass: () => void): void {
    if (this.delayMs === 0) pass();
    else setTimeout(() => this.#closed || pass(), this.delayMs);
  }

  #carryStream(device: Socket): void {
    if (this.#refusing) return void device.destroy();
    const { port, from } = this.targets;
    const server = connect({ host: HOST, port, localAddress: from, noDelay: true });
    for (const [source, sink] of [
      [device, server],
      [server, device],
    ] as const) {
      const pass = (act: () => void): void => void (this.#dead.has(source) || this.#later(act));
      if (this.#isCut) this.#dead.add(source);
      this.#streams.add(source);
      source.on('data', (bytes) => pass(() => sink.write(bytes)));
      source.on('error', () => {});
      source.on('close', () => {
        this.#streams.delete(source);
        pass(() => sink.end());
      });
    }
  }

  #passPacket(packet: Buffer, send: () => void): void {
    if (this.#isCut || this.#random.chance(this.lossPercent)) return;
    this.relayed.packets++;
    this.relayed.bytes += packet.length;
    this.#later(send);
  }

  #carryPacket(packet: Buffer, device: { address: string; port: number }): void {
    const name = `${device.address}:${device.port}`;
    const route =
      this.#routes.get(name) ??
      createSocket('udp4')
        .bind(0, this.targets.from ?? HOST)
        .on('message', (reply) =>
          this.#passPacket(reply, () => {
            this.#udp.send(reply, device.port, device.address);
            this.onDelivered?.(reply);
          }),
        );
    this.#routes.set(name, route);
    this.#passPacket(packet, () => route.send(packet, this.targets.turnPort, HOST));
  }
}

import { createSocket, type Socket as Datagrams } from 'node:dgram';
import { once } from 'node:events';
import { connect, createServer, type AddressInfo, type Socket } from 'node:net';
import { badLink, type LinkFaults, type PacketFate } from './badLink';

const HOST = '127.0.0.1';

/** `up` is from the device. */
export type Direction = 'up' | 'down';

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
  /** UDP traffic so far, both ways, without IP and UDP headers. */
  readonly relayed = { packets: 0, bytes: 0 };
  /** Sees each UDP packet as it is handed to the device. */
  onDelivered?: (packet: Buffer) => void;
  /** Sees each UDP packet before the link has a chance to drop it. */
  onOffered?: (direction: Direction, packet: Buffer) => void;
  #isCut = false;
  #refusing = false;
  #fates: Record<Direction, PacketFate> = { up: () => 0, down: () => 0 };
  readonly #streams = new Set<Socket>();
  readonly #dead = new WeakSet<Socket | Datagrams>();
  readonly #routes = new Map<string, Datagrams>();
  readonly #tcp = createServer({ noDelay: true }, (device) => this.#carryStream(device));
  readonly #udp = createSocket('udp4');
  #closed = false;

  private constructor(private targets: ProxyTargets) {}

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

  /** Loses or holds up UDP packets from now on, in both directions. `{}` makes the link clean. */
  degrade(faults: LinkFaults, seed = 1): void {
    this.#fates = { up: badLink(faults, 2 * seed), down: badLink(faults, 2 * seed + 1) };
  }

  /** Gives the device another address. Every socket that it had falls silent for good. */
  moveTo(address: string): void {
    this.targets = { ...this.targets, from: address };
    for (const socket of [...this.#streams, ...this.#routes.values()]) this.#dead.add(socket);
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

  #later(pass: () => void, heldMs = 0): void {
    const waitMs = this.delayMs + heldMs;
    if (waitMs === 0) pass();
    else setTimeout(() => this.#closed || pass(), waitMs);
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

  #passPacket(direction: Direction, route: Datagrams, packet: Buffer, send: () => void): void {
    this.onOffered?.(direction, packet);
    if (this.#isCut || this.#dead.has(route)) return;
    const heldMs = this.#fates[direction](packet.length);
    if (heldMs === null) return;
    this.relayed.packets++;
    this.relayed.bytes += packet.length;
    this.#later(() => this.#dead.has(route) || send(), heldMs);
  }

  #carryPacket(packet: Buffer, device: { address: string; port: number }): void {
    const name = `${device.address}:${device.port}`;
    const route: Datagrams =
      this.#routes.get(name) ??
      createSocket('udp4')
        .bind(0, this.targets.from ?? HOST)
        .on('message', (reply) =>
          this.#passPacket('down', route, reply, () => {
            this.#udp.send(reply, device.port, device.address);
            this.onDelivered?.(reply);
          }),
        );
    this.#routes.set(name, route);
    this.#passPacket('up', route, packet, () => route.send(packet, this.targets.turnPort, HOST));
  }
}

import { createAdapter } from '@socket.io/postgres-adapter';
import { DAY } from '@voicematch/protocol';
import pg from 'pg';
import type { Logger } from 'pino';
import { openPool } from '../db/postgres';
import type { SocketServer } from '../socket/memberSocket';

/** The adapter would pass anything over 8,000 bytes through a table, and out of order. */
const PIECE_LENGTH = 7000;

interface Piece {
  from: string;
  number: number;
  first: boolean;
  last: boolean;
  base64: string;
}

export interface BusListener<Message> {
  received(message: Message, from: string): void;
  /** Something that this server sent never arrived. */
  missed(from: string): void;
}

/** Messages to every other server, over Socket.IO's PostgreSQL adapter: in order, or known lost. */
export class Bus<Message> {
  #outbox: Message[] = [];
  #sent = 0;
  #closed = false;
  readonly #senders = new Map<string, { next: number; unfinished: string | null }>();
  /** One connection, so that pieces leave in order. They needn't wait for the disk. */
  readonly #publisher: pg.Pool;

  constructor(
    private readonly parts: { io: SocketServer; url: string; serverId: string; log: Logger },
    private readonly listener: BusListener<Message>,
  ) {
    const { io, url, log } = parts;
    this.#publisher = openPool(url, log, { max: 1, options: '-c synchronous_commit=off' });
    const connections = {
      query: this.#publisher.query.bind(this.#publisher),
      connect: () => this.#listen(),
    };
    io.adapter(createAdapter(connections as unknown as pg.Pool, { cleanupInterval: 20 * DAY }));
    io.on('piece', (piece: Piece) => this.#receive(piece));
  }

  publish(message: Message): void {
    if (this.#outbox.push(message) === 1) setImmediate(() => this.#flush());
  }

  async close(): Promise<void> {
    this.#flush();
    this.#closed = true;
    await this.parts.io.sockets.adapter.close();
    // Waits for what is queued.
    await this.#publisher.query('select 1').catch(() => {});
    await this.#publisher.end();
  }

  /** The adapter never gives a lost connection back, so a pool would run dry. */
  async #listen(): Promise<pg.Client> {
    const client = new pg.Client({
      connectionString: this.parts.url,
      keepAlive: true,
      connectionTimeoutMillis: 5000,
    });
    client.on('error', () => {});
    const failure = await client.connect().then(
      () => null,
      (error: unknown) => error,
    );
    if (this.#closed) return client.end().then(() => new Promise(() => {}));
    if (failure) throw failure;
    return Object.assign(client, { release: () => void client.end() });
  }

  #flush(): void {
    const messages = this.#outbox.splice(0);
    if (this.#closed || messages.length === 0) return;
    const whole = Buffer.from(JSON.stringify(messages)).toString('base64');
    for (let start = 0; start < whole.length; start += PIECE_LENGTH) {
      const end = start + PIECE_LENGTH;
      const place = { number: this.#sent++, first: start === 0, last: end >= whole.length };
      const piece: Piece = { from: this.parts.serverId, ...place, base64: whole.slice(start, end) };
      this.parts.io.serverSideEmit('piece', piece);
    }
  }

  #receive({ from, number, first, last, base64 }: Piece): void {
    const sender = this.#senders.get(from) ?? { next: number, unfinished: null };
    this.#senders.set(from, sender);
    if (number !== sender.next) {
      sender.unfinished = null;
      this.listener.missed(from);
    }
    sender.next = number + 1;
    if (first) sender.unfinished = '';
    if (sender.unfinished === null) return;
    sender.unfinished += base64;
    if (!last) return;
    const messages: Message[] = JSON.parse(Buffer.from(sender.unfinished, 'base64').toString());
    sender.unfinished = null;
    for (const message of messages) this.listener.received(message, from);
  }
}

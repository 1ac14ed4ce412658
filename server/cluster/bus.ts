import { createAdapter } from '@socket.io/postgres-adapter';
import { DAY, SECOND } from '@voicematch/protocol';
import pg from 'pg';
import type { Logger } from 'pino';
import { endWhenSilent, limitWaiting, openPool } from '../db/postgres';
import type { SocketServer } from '../socket/memberSocket';

/** The adapter would pass anything over 8,000 bytes through a table, and out of order. */
const PIECE_LENGTH = 7000;

/** Counted in our own heartbeats rather than in time, so that a stall of ours loses nobody. */
const SILENT_BEATS = 8;

interface Piece {
  from: string;
  number: number;
  first: boolean;
  last: boolean;
  base64: string;
}

export interface BusListener<Message> {
  received(message: Message, from: string): void;
  /** Something that that server sent never arrived. */
  missed(from: string): void;
  /** That server has died, frozen or been cut off. */
  silent(from: string): void;
}

interface Sender {
  next: number;
  unfinished: string | null;
  silentBeats: number;
}

/** Messages to every other server, over Socket.IO's PostgreSQL adapter: in order, or known lost. */
export class Bus<Message> {
  #outbox: Message[] = [];
  #sent = 0;
  #closed = false;
  readonly #senders = new Map<string, Sender>();
  #flushing: Promise<void> | null = null;
  #published: Promise<unknown> = Promise.resolve();
  /** One connection, so that pieces leave in order. They needn't wait for the disk. */
  readonly #publisher: pg.Pool;

  constructor(
    private readonly parts: { io: SocketServer; url: string; serverId: string; log: Logger },
    private readonly listener: BusListener<Message>,
  ) {
    const { io, url, log } = parts;
    this.#publisher = limitWaiting(
      openPool(url, log, { max: 1, options: '-c synchronous_commit=off' }),
    );
    const connections = {
      query: (text: string, values: unknown[]) => {
        const result = this.#publisher.query(text, values);
        this.#published = result.catch(() => {});
        return result;
      },
      connect: () => this.#listen(),
    };
    io.adapter(createAdapter(connections as unknown as pg.Pool, { cleanupInterval: 20 * DAY }));
    io.on('piece', (piece: Piece) => this.#receive(piece));
  }

  publish(message: Message): void {
    if (this.#closed) return;
    this.#outbox.push(message);
    this.#flushing ??= this.#flush();
  }

  /** Call on every heartbeat. */
  countSilence(): void {
    for (const [from, sender] of this.#senders) {
      if (++sender.silentBeats === SILENT_BEATS) this.listener.silent(from);
    }
  }

  /** For a server that said it was leaving, so that its silence is no news. */
  forget(serverId: string): void {
    this.#senders.delete(serverId);
  }

  async close(): Promise<void> {
    this.#closed = true;
    await this.#flushing;
    await this.parts.io.sockets.adapter.close();
    await this.#published;
    await this.#publisher.end();
  }

  /** The adapter never gives a lost connection back, so a pool would run dry. */
  async #listen(): Promise<pg.Client> {
    const client = new pg.Client({
      connectionString: this.parts.url,
      connectionTimeoutMillis: 5000,
    });
    client.on('error', () => {});
    const failure = await client.connect().then(
      () => null,
      (error: unknown) => error,
    );
    if (this.#closed) return client.end().then(() => new Promise(() => {}));
    if (failure) throw failure;
    endWhenSilent(client);
    const keepBusy = setInterval(
      () => client.query('select 1').catch(() => {}),
      3 * SECOND,
    ).unref();
    client.connection.stream.once('close', () => clearInterval(keepBusy));
    return Object.assign(client, { release: () => void client.end() });
  }

  /** Whatever is published while one batch goes out forms the next, so no queue builds up. */
  async #flush(): Promise<void> {
    while (this.#outbox.length > 0) {
      await new Promise(setImmediate);
      await this.#send(this.#outbox.splice(0));
    }
    this.#flushing = null;
  }

  async #send(messages: Message[]): Promise<void> {
    const whole = Buffer.from(JSON.stringify(messages)).toString('base64');
    for (let start = 0; start < whole.length; start += PIECE_LENGTH) {
      const end = start + PIECE_LENGTH;
      const place = { number: this.#sent++, first: start === 0, last: end >= whole.length };
      const piece: Piece = { from: this.parts.serverId, ...place, base64: whole.slice(start, end) };
      this.parts.io.serverSideEmit('piece', piece);
      await this.#published;
    }
  }

  #receive({ from, number, first, last, base64 }: Piece): void {
    const sender = this.#senders.get(from) ?? { next: 0, unfinished: null, silentBeats: 0 };
    // The adapter can come out of an outage with two listening connections.
    if (this.#closed || number < sender.next) return;
    this.#senders.set(from, sender);
    sender.silentBeats = 0;
    if (number > sender.next) {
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

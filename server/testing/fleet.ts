import { randomUUID } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';
import { spawnServer, type CommandOptions, type ServerProcess } from './commandLine';
import { FaultProxy } from './faultProxy';
import { search } from './matchmaking';
import { openSeeding, seedMember, type Seeded, type Seeding, type Traits } from './seed';
import { createTestDatabase } from './testDatabase';
import { TestSocket } from './testSocket';

export interface Fleet extends AsyncDisposable {
  /** The first one leads. */
  servers: ServerProcess[];
  /** Reaches the database directly. */
  seeding: Seeding;
  /** The servers' way to the database. */
  databaseLink: FaultProxy;
  connect(server: number, token: string): Promise<TestSocket>;
  member(server: number, traits?: Traits): Promise<Seeded & { socket: TestSocket }>;
}

/** Three server processes on one new PostgreSQL database. */
export async function startFleet(
  settings: Record<string, string> = {},
  program?: CommandOptions['program'],
): Promise<Fleet> {
  const opened = new AsyncDisposableStack();
  const database = await createTestDatabase(true);
  opened.defer(database.drop);
  const seeding = await openSeeding(database.env);
  opened.defer(() => seeding.db.destroy());
  const address = new URL(database.env.DATABASE_URL as string);
  const databaseLink = opened.use(await FaultProxy.start({ port: Number(address.port || 5432) }));
  address.host = new URL(databaseLink.url).host;

  const env = { ...database.env, DATABASE_URL: address.href, ...settings };
  const spawn = async (): Promise<ServerProcess> =>
    opened.adopt(
      await spawnServer({ env, program }),
      async (server) => void (await server.stop('SIGKILL')),
    );
  const servers = [await spawn(), ...(await Promise.all([spawn(), spawn()]))];
  const connect: Fleet['connect'] = async (server, token) =>
    opened.adopt(await TestSocket.connect(servers[server]?.url ?? '', { token }), (socket) =>
      socket.close(),
    );
  return {
    servers,
    seeding,
    databaseLink,
    connect,
    async member(server, traits) {
      const seeded = await seedMember(seeding, traits);
      return { ...seeded, socket: await connect(server, seeded.token) };
    },
    [Symbol.asyncDispose]: () => opened.disposeAsync(),
  };
}

export interface Churn {
  /** Each acknowledged Start. */
  started: { id: string; at: number }[];
  refusals: string[];
  stop(): Promise<void>;
}

/**
 * Keeps the switchboard busy: each socket starts a search that fits nobody, cancels it, and repeats.
 * A member who has used up their burst of Starts slows down to the pace that is allowed.
 */
export function churn(sockets: TestSocket[], pauseMs = 25): Churn {
  const seen: Omit<Churn, 'stop'> = { started: [], refusals: [] };
  let going = true;
  const loops = sockets.map(async (socket, index) => {
    await sleep((pauseMs * index) / sockets.length);
    while (going) {
      const id = randomUUID();
      const start = await search(socket, { id, types: ['ESTJ'] });
      if (!start.ok && start.code === 'rate_limited') {
        await sleep(start.retryAfterMs);
        continue;
      }
      if (start.ok) seen.started.push({ id, at: performance.now() });
      for (const ack of [start, await socket.send('ticket.cancel', { id })])
        if (!ack.ok) seen.refusals.push(ack.code);
      await sleep(pauseMs);
    }
  });
  return {
    ...seen,
    async stop() {
      going = false;
      await Promise.all(loops);
    },
  };
}

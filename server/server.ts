import type { Access, ClientEvent } from '@voicematch/protocol';
import { sql } from 'kysely';
import { randomUUID } from 'node:crypto';
import { EventEmitter } from 'node:events';
import type { AddressInfo } from 'node:net';
import type { Logger } from 'pino';
import { startChores, type Chore } from './chores';
import type { Settings } from './cli/settings';
import { systemClock, type Clock } from './clock';
import { openClusterExchange } from './cluster/exchange';
import { openSharedLimits } from './cluster/sharedLimits';
import type { Context } from './context';
import { claimSqlite } from './db/claim';
import { openStorage } from './db/storage';
import type { Doors } from './doors';
import { features } from './features';
import { createContentFilter } from './filter/contentFilter';
import { createHttp, guardHttp } from './http/door';
import { routeAdder } from './http/routes';
import { serveWebApp } from './http/webApp';
import { publishLegal } from './legal/publish';
import { addSecurityHeaders } from './operations/headers';
import { createLog } from './operations/log';
import { serveMetrics } from './operations/metrics';
import { describeRoutes } from './operations/openApi';
import { createRateLimit, inMemory } from './rateLimits';
import { openRelay } from './relay/open';
import { createSocketServer, guardSockets } from './socket/door';
import { EventTable } from './socket/events';
import { Hub } from './socket/hub';
import type { Happenings } from './switchboard/commands';
import { openSoloExchange } from './switchboard/exchange';

export interface RunningServer {
  port: number;
  /** The trial relay's port, if one runs. */
  turnPort?: number;
  metricsPort?: number;
  context: Context;
  /** Everything that the server answers. */
  served: { routes: { method: string; url: string; access: Access }[]; events: ClientEvent[] };
  close(): Promise<void>;
}

export async function startServer(
  settings: Settings,
  clock: Clock = systemClock,
  log: Logger = createLog(settings.logLevel),
): Promise<RunningServer> {
  const opened = new AsyncDisposableStack();
  try {
    return await assemble(settings, clock, log, opened);
  } catch (error) {
    await opened.disposeAsync();
    throw error;
  }
}

/** Leaves on `opened` the way to undo each step. */
async function assemble(
  settings: Settings,
  clock: Clock,
  log: Logger,
  opened: AsyncDisposableStack,
): Promise<RunningServer> {
  const { database } = settings;
  if (database.kind === 'sqlite' && database.file !== ':memory:')
    opened.use(claimSqlite(database.file));
  const storage = await openStorage(database, log);
  const { db } = storage;
  opened.defer(() => db.destroy());
  const basics = { ...storage, settings, clock, log, happenings: new EventEmitter() as Happenings };
  const legal = await publishLegal(basics);
  const relay = await openRelay(basics);
  opened.defer(relay.close);

  const http = createHttp(basics);
  const io = createSocketServer(http.server);
  const hub = new Hub();
  const serverId = randomUUID();
  opened.defer(async () => {
    io.engine.close();
    await http.close();
  });
  const parts = { ...basics, legal, relay: relay.access, hub, io, serverId };
  const exchange = await (database.kind === 'postgres'
    ? openClusterExchange({ ...parts, url: database.url })
    : openSoloExchange(parts));
  opened.defer(exchange.stop);
  const limitStore = storage.pool ? await openSharedLimits(storage.pool) : inMemory;

  const context: Context = {
    ...basics,
    legal,
    filter: createContentFilter(settings),
    switchboard: exchange,
    post: exchange.post,
    rateLimit: (rule) => createRateLimit(limitStore, rule),
  };
  const events = new EventTable(context);
  const routes: RunningServer['served']['routes'] = [];
  const chores: Chore[] = [];
  const doors: Doors = {
    http,
    route: routeAdder(http),
    event: events.add,
    chore: (chore) => void chores.push(chore),
  };
  await addSecurityHeaders(http, settings);
  guardHttp(http, context);
  guardSockets(context, { io, hub, events, serverId });
  await serveWebApp(http, settings.webDir);
  // From here on: the web app's files are all public, and too many to list.
  http.addHook('onRoute', ({ method, url, config }) => {
    routes.push({ method: String(method), url, access: config?.access ?? 'member' });
  });
  await describeRoutes(http);
  doors.route('GET /healthz', async () => {
    await sql`select 1`.execute(db);
    return { ok: true };
  });
  for (const feature of features) await feature(doors, context);

  const metrics = settings.metrics && (await serveMetrics(context, settings.metrics));
  opened.defer(() => metrics?.close());
  await http.listen({ host: settings.host, port: settings.port });
  opened.defer(startChores(context, chores));
  return {
    port: (http.server.address() as AddressInfo).port,
    turnPort: relay.port,
    metricsPort: metrics?.port,
    context,
    served: { routes, events: events.names },
    close: () => opened.disposeAsync(),
  };
}

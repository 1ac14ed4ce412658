import type { Access, ClientEvent } from '@voicematch/protocol';
import { randomUUID } from 'node:crypto';
import { EventEmitter } from 'node:events';
import type { AddressInfo } from 'node:net';
import type { Logger } from 'pino';
import { allFeatures } from './allFeatures';
import { openClusterDispatcher } from './cluster/clusterDispatcher';
import { openSoloDispatcher } from './cluster/dispatcher';
import { openSharedLimits } from './cluster/sharedLimits';
import type { Settings } from './config/settings';
import { claimSqlite } from './db/claim';
import { openStorage } from './db/storage';
import type { Context } from './features/context';
import { publishLegal } from './features/legal/publish';
import type { Eraser, FeatureRegistry } from './features/registry';
import { oldestOpenReportAt } from './features/safety/queue';
import { createContentFilter } from './filter/contentFilter';
import { routeAdder } from './http/routes';
import { createHttp, guardHttp } from './http/server';
import { serveWebApp } from './http/webApp';
import { addSecurityHeaders } from './operations/headers';
import { requireHealthy } from './operations/health';
import { startJobs, type Job } from './operations/jobs';
import { createLog } from './operations/log';
import { serveMetrics } from './operations/metrics';
import { describeRoutes } from './operations/openApi';
import { RelayMonitor } from './relay/monitor';
import { openRelay } from './relay/open';
import { EventTable } from './socket/events';
import { LocalSockets } from './socket/localSockets';
import { createSocketServer, guardSockets } from './socket/server';
import type { DomainEvents } from './switchboard/switchboard';
import { systemClock, type Clock } from './utils/clock';
import { createRateLimit, inMemory } from './utils/rateLimits';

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

/** Starts each part, and adds its clean-up to `opened`. */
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
  const basics = {
    ...storage,
    settings,
    clock,
    log,
    domainEvents: new EventEmitter() as DomainEvents,
  };
  const legal = await publishLegal(basics);
  const relay = await openRelay(basics);
  opened.defer(relay.close);
  const relayMonitor = new RelayMonitor(relay, basics);
  opened.defer(() => relayMonitor.stop());
  await relayMonitor.start();

  const http = createHttp(basics);
  const io = createSocketServer(http.server);
  const localSockets = new LocalSockets();
  const serverId = randomUUID();
  opened.defer(async () => {
    io.engine.close();
    await http.close();
  });
  const parts = { ...basics, legal, relay: relay.access, localSockets, serverId };
  const dispatcher = await (database.kind === 'postgres' && storage.pool
    ? openClusterDispatcher({ ...parts, pool: storage.pool, url: database.url })
    : openSoloDispatcher(parts));
  opened.defer(dispatcher.stop);
  const limitStore = storage.pool ? await openSharedLimits(storage.pool) : inMemory;

  const context: Context = {
    ...basics,
    legal,
    filter: createContentFilter(settings),
    relayMonitor,
    switchboard: dispatcher,
    emit: dispatcher.emit,
    rateLimit: (rule) => createRateLimit(limitStore, rule),
  };
  const events = new EventTable(context);
  const routes: RunningServer['served']['routes'] = [];
  const jobs: Job[] = [];
  const erasers: Eraser[] = [];
  const registry: FeatureRegistry = {
    http,
    route: routeAdder(http),
    event: events.add,
    job: (job) => void jobs.push(job),
    onDeletion: (eraser) => void erasers.push(eraser),
    erasers,
  };
  await addSecurityHeaders(http, settings);
  guardHttp(http, context);
  guardSockets(context, { io, localSockets, events, serverId, switchboard: dispatcher });
  await serveWebApp(http, settings.webDir);
  // From here on: the web app's files are all public, and too many to list.
  http.addHook('onRoute', ({ method, url, config }) => {
    routes.push({ method: String(method), url, access: config?.access ?? 'member' });
  });
  await describeRoutes(http);
  registry.route('GET /healthz', async () => {
    await requireHealthy(context);
    return { ok: true };
  });
  for (const feature of allFeatures) await feature(registry, context);

  const metrics =
    settings.metrics &&
    (await serveMetrics(
      { ...context, oldestOpenReportAt: () => oldestOpenReportAt(db) },
      settings.metrics,
    ));
  opened.defer(() => metrics?.close());
  await http.listen({ host: settings.host, port: settings.port });
  opened.defer(startJobs(context, jobs));
  return {
    port: (http.server.address() as AddressInfo).port,
    turnPort: relay.port,
    metricsPort: metrics?.port,
    context,
    served: { routes, events: events.names },
    close: () => opened.disposeAsync(),
  };
}

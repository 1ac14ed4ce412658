import { SECOND } from '@voicematch/protocol';
import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { collectDefaultMetrics, Counter, Gauge, Histogram, Registry } from 'prom-client';
import type { BaseContext } from '../baseContext';
import type { RelayMonitor } from '../relay/monitor';
import type { DomainEvents, Switchboard } from '../switchboard/switchboard';

interface Sources extends Pick<BaseContext, 'clock' | 'log'> {
  domainEvents: DomainEvents;
  relayMonitor: RelayMonitor;
  switchboard: Switchboard;
  oldestOpenReportAt(): Promise<number | undefined>;
}

const END_REASONS = ['hangup', 'network', 'report', 'never_connected'];

const CENSUS = {
  online: 'Members who are connected',
  waiting: 'Members who are searching',
  previews: 'Previews and rings that are open',
  calls: 'Calls under way',
} as const;

/** Starts counting. Returns a function that reads every metric. */
function measure({
  clock,
  domainEvents,
  relayMonitor,
  switchboard,
  oldestOpenReportAt,
}: Sources): () => Promise<string> {
  const registry = new Registry();
  const named = (
    name: string,
    help: string,
  ): { name: string; help: string; registers: Registry[] } => ({
    name: `voicematch_${name}`,
    help,
    registers: [registry],
  });
  collectDefaultMetrics({ register: registry });

  const waits = new Histogram({
    ...named('time_to_match_seconds', 'How long a search waited for a proposal'),
    buckets: [0.1, 1, 2, 5, 10, 30, 60, 120, 300],
  });
  domainEvents.on('proposed', ({ waitedMs }) => waits.observe(waitedMs / SECOND));

  const ended = new Counter({
    ...named('calls_ended_total', 'Calls that ended, by reason'),
    labelNames: ['reason'],
  });
  for (const reason of END_REASONS) ended.inc({ reason }, 0);
  domainEvents.on('callEnded', ({ reason }) => ended.inc({ reason }));

  const gauges = Object.entries(CENSUS).map(
    ([name, help]) => [name as keyof typeof CENSUS, new Gauge(named(name, help))] as const,
  );
  const reportAge = new Gauge(
    named('oldest_open_report_age_seconds', 'Age of the oldest open report, or 0 if none is open'),
  );
  const relayUp = new Gauge({
    ...named('relay_up', 'Whether a packet passed through this relay address at its last test'),
    labelNames: ['url'],
  });

  return async () => {
    for (const [url, fault] of relayMonitor.faults) relayUp.set({ url }, fault ? 0 : 1);
    const census = await switchboard.send({ kind: 'census' });
    for (const [name, gauge] of gauges) gauge.set(census[name]);
    const now = clock.now();
    reportAge.set((now - ((await oldestOpenReportAt()) ?? now)) / SECOND);
    return registry.metrics();
  };
}

/** Serves Prometheus metrics on a port of their own, so that the public proxy never reaches them. */
export async function serveMetrics(
  context: Sources,
  address: { host: string; port: number },
): Promise<{ port: number; close(): void }> {
  const read = measure(context);
  const server = createServer((request, response) => {
    if (request.url !== '/metrics') return void response.writeHead(404).end('See /metrics.\n');
    read().then(
      (text) => response.setHeader('content-type', Registry.PROMETHEUS_CONTENT_TYPE).end(text),
      (error: unknown) => {
        context.log.warn({ err: error }, 'metrics could not be read');
        response.writeHead(503).end();
      },
    );
  });
  await once(server.listen(address), 'listening');
  return {
    port: (server.address() as AddressInfo).port,
    close: () => server.close().closeAllConnections(),
  };
}

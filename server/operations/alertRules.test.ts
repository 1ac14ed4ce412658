import { REPORT_TARGET_MS, REPORT_URGENT_MS, SECOND } from '@voicematch/protocol';
import { readFileSync } from 'node:fs';
import { expect, test } from 'vitest';
import { serverForTest } from '../testing/serverForTest';

const rules = readFileSync(new URL('../../deploy/alerts.yml', import.meta.url), 'utf8');

test('the alert rules name metrics that are served, and the hours that the app shows', async () => {
  const server = await serverForTest({ env: { METRICS_PORT: '0' } });
  const served = await (
    await fetch(`http://127.0.0.1:${server.running.metricsPort}/metrics`)
  ).text();
  for (const metric of rules.match(/voicematch_\w+(\{.*?\})?/g))
    expect(served).toContain(`\n${metric}`);
  expect(rules.match(/(?<=report_age_seconds\) > )\d+/g).map((age) => age * SECOND)).toEqual([
    REPORT_URGENT_MS,
    REPORT_TARGET_MS,
  ]);
});

import { randomUUID } from 'node:crypto';
import type { Settings } from '../config/settings';
import { openExistingStorage } from '../db/storage';
import { createLog } from '../operations/log';
import { relaySecret, trialUrls } from '../relay/open';
import { probeRelay } from '../relay/probe';
import { startTrialRelay } from '../relay/trialRelay';
import type { Check, Finding } from './doctorTypes';

const log = createLog('silent');

function probeEach(urls: string[], secret: string): Promise<Finding[]> {
  return Promise.all(
    urls.map(async (url) => {
      const cause = await probeRelay(url, secret);
      const detail = cause ?? 'a packet passed between two allocations';
      return { subject: `Relay ${url}`, ok: cause === null, detail };
    }),
  );
}

/** The trial relay runs inside the server, so one is started here unless the server has its port. */
async function checkTrialRelay(settings: Settings): Promise<Finding[]> {
  const { host, turnPort } = settings;
  const secret = randomUUID();
  try {
    const relay = await startTrialRelay({ host, port: turnPort, secret, log });
    return await probeEach(trialUrls(host, relay), secret).finally(relay.close);
  } catch (error) {
    if ((error as NodeJS.ErrnoException).code !== 'EADDRINUSE') throw error;
  }
  const { db } = await openExistingStorage(settings.database, log);
  const serversSecret = await relaySecret(settings, db).finally(() => db.destroy());
  return probeEach(trialUrls(host, { port: turnPort }), serversSecret);
}

export const checkRelay: Check = async (settings) => {
  const { turnUrls, turnSecret, turnPort } = settings;
  if (turnUrls && turnSecret) return probeEach(turnUrls, turnSecret);
  return checkTrialRelay(settings).catch((error: Error) => [
    {
      subject: 'Trial relay',
      ok: false,
      detail: `it can't start on port ${turnPort}. Set TURN_PORT to a free port (${error.message})`,
    },
  ]);
};

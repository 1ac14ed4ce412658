import type { Logger } from 'pino';
import type { Settings } from '../config/settings';
import { storedSecret } from '../db/secrets';
import type { Db } from '../db/tables';
import type { RelayAccess } from './credentials';
import { startTrialRelay } from './trialRelay';

export interface OpenRelay {
  access: RelayAccess;
  /** Where this machine reaches the relay, to test it. */
  probeUrls: string[];
  /** The trial relay's port, if one runs. */
  port?: number;
  close(): Promise<void>;
}

/** Where the trial relay is reached: from the local network if `lanAddress` is given. */
export function trialUrls(
  host: string,
  { port, tcpPort }: { port: number; tcpPort?: number },
  lanAddress?: string,
): string[] {
  const address = host === '0.0.0.0' ? (lanAddress ?? '127.0.0.1') : host;
  const udp = `turn:${address}:${port}?transport=udp`;
  // Firefox reaches a relay on loopback only by name, and only over TCP.
  return tcpPort && address === '127.0.0.1'
    ? [udp, `turn:localhost:${tcpPort}?transport=tcp`]
    : [udp];
}

export async function relaySecret(settings: Settings, db: Db): Promise<string> {
  return settings.turnSecret ?? (await storedSecret(db, 'relay'));
}

/** The operator's relay if the settings name one, or else a trial relay in this process. */
export async function openRelay({
  settings,
  db,
  log,
}: {
  settings: Settings;
  db: Db;
  log: Logger;
}): Promise<OpenRelay> {
  const secret = await relaySecret(settings, db);
  const { turnUrls, host, lanAddress } = settings;
  if (turnUrls)
    return { access: { urls: turnUrls, secret }, probeUrls: turnUrls, close: async () => {} };
  const trial = await startTrialRelay({ host, port: settings.turnPort, secret, log });
  return {
    access: { urls: trialUrls(host, trial, lanAddress), secret, trial: true },
    probeUrls: trialUrls(host, trial),
    port: trial.port,
    close: trial.close,
  };
}

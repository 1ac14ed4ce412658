import type { Logger } from 'pino';
import type { Settings } from '../config/settings';
import { storedSecret } from '../db/secrets';
import type { Db } from '../db/tables';
import type { RelayAccess } from './credentials';
import { startTrialRelay } from './trialRelay';

export interface OpenRelay {
  access: RelayAccess;
  /** The trial relay's port, if one runs. */
  port?: number;
  close(): Promise<void>;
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
  const secret = settings.turnSecret ?? (await storedSecret(db, 'relay'));
  if (settings.turnUrls)
    return { access: { urls: settings.turnUrls, secret }, close: async () => {} };
  const { port, close } = await startTrialRelay({
    host: settings.host,
    port: settings.turnPort,
    secret,
    log,
  });
  const address =
    settings.host === '0.0.0.0' ? (settings.lanAddress ?? '127.0.0.1') : settings.host;
  return { access: { urls: [`turn:${address}:${port}?transport=udp`], secret }, port, close };
}

import type { Context } from '../context';
import { keptSecret } from '../db/secrets';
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
}: Pick<Context, 'settings' | 'db' | 'log'>): Promise<OpenRelay> {
  const secret = settings.turnSecret ?? (await keptSecret(db, 'relay'));
  if (settings.turnUrls)
    return { access: { urls: settings.turnUrls, secret }, close: async () => {} };
  const { port, close } = await startTrialRelay({
    host: settings.host,
    port: settings.turnPort,
    secret,
    log,
  });
  return { access: { urls: [`turn:${settings.host}:${port}?transport=udp`], secret }, port, close };
}

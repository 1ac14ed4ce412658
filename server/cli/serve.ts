import { SECOND } from '@voicematch/protocol';
import { existsSync } from 'node:fs';
import { builtSwitchboard, builtWebApp } from '../config/installation';
import type { Settings } from '../config/settings';
import { startServer } from '../server';
import { explainListenFailure, welcome } from './announce';

/** How long slow clients may hold up a stop. Short, so that a restart fits in a call's 10 s window. */
const GRACE_MS = 3 * SECOND;

const ifBuilt = (path: string): string | undefined => (existsSync(path) ? path : undefined);

/** Serves until the process is told to stop. */
export async function serve(given: Settings): Promise<never> {
  const settings = {
    ...given,
    webDir: ifBuilt(builtWebApp),
    switchboardScript: ifBuilt(builtSwitchboard),
  };
  // Ctrl-C arrives more than once: from the terminal, and again from npm.
  const told = new Promise((stop) => process.on('SIGINT', stop).on('SIGTERM', stop));
  const server = await startServer(settings).catch((error: unknown) => {
    throw explainListenFailure(error, settings);
  });
  const { log } = server.context;
  // Node's own report prints all of an error's fields, and a database error's may hold a row.
  process.on('uncaughtException', (error) => {
    log.fatal({ err: error }, 'crashed');
    process.exit(1);
  });
  if (settings.publicUrl) log.info({ url: settings.publicUrl, port: server.port }, 'listening');
  else console.log(welcome(settings, server.port));
  if (settings.publicUrl && settings.trustProxy.length === 0) {
    log.warn('TRUST_PROXY is not set, so everyone behind your proxy shares one rate limit');
  }

  log.info({ signal: await told }, 'stopping');
  setTimeout(() => {
    log.warn('stopped without waiting for slow connections');
    process.exit(0);
  }, GRACE_MS);
  await server.close();
  process.exit(0);
}

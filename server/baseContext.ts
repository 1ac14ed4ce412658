import type { Logger } from 'pino';
import type { Settings } from './config/settings';
import type { Storage } from './db/storage';
import type { Clock } from './utils/clock';

/** What every layer above the database is given. Features get more: see `features/context.ts`. */
export interface BaseContext extends Storage {
  settings: Settings;
  clock: Clock;
  log: Logger;
  legal: { termsVersion: string };
}

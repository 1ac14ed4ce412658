import type { Logger } from 'pino';
import type { Settings } from './cli/settings';
import type { Clock } from './clock';
import type { Storage } from './db/storage';
import type { ContentFilter } from './filter/contentFilter';
import type { Legal } from './legal/publish';
import type { RateLimit, RateRule } from './rateLimits';
import type { Letter } from './socket/letters';
import type { Happenings, Switchboard } from './switchboard/commands';

/** What every feature may use. */
export interface Context extends Storage {
  settings: Settings;
  clock: Clock;
  log: Logger;
  filter: ContentFilter;
  legal: Legal;
  switchboard: Switchboard;
  /** Emits on the server that runs the switchboard. */
  happenings: Happenings;
  /** Sends events to members' sockets, on whichever server. `session.ended` also closes them. */
  post(letters: Letter[]): void;
  /** Call once for each rule, when the feature is set up. */
  rateLimit(rule: RateRule): RateLimit;
}

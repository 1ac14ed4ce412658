import type { FastifyInstance } from 'fastify';
import type { Chore } from './chores';
import type { Context } from './context';
import type { AddRoute } from './http/routes';
import type { AddEvent } from './socket/events';

/** Where a feature plugs in. All of it is closed to anyone but members unless it says otherwise. */
export interface Doors {
  route: AddRoute;
  event: AddEvent;
  /** For routes that aren't JSON. They name their access in `config.access`. */
  http: FastifyInstance;
  /** Housekeeping, run at boot and hourly, on every server. */
  chore(chore: Chore): void;
}

export type Feature = (doors: Doors, context: Context) => void | Promise<void>;

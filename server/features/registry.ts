import type { FastifyInstance } from 'fastify';
import type { Db } from '../db/tables';
import type { AddRoute } from '../http/routes';
import type { Job } from '../operations/jobs';
import type { AddEvent } from '../socket/events';
import type { MemberChange } from './changeMembers';
import type { Context } from './context';

/** What a feature erases when an account is deleted. */
export interface Eraser {
  /** Runs first in the deletion's transaction, while the account is still whole. */
  prepare?(userId: string, change: MemberChange): Promise<void>;
  /** Runs in the deletion's transaction. */
  erase?(userId: string, change: MemberChange): Promise<void>;
  /**
   * Runs afterwards in `db`, a transaction, once the switchboard has ended the member's search or
   * call. It must be safe to repeat: it runs again hourly for a week, and after a crash. What can be
   * large is erased here, `limit` rows at a time; resolve to the count, to be called until it falls short.
   */
  finish?(userId: string, batch: { db: Db; limit: number }): Promise<number> | Promise<void>;
}

/** Where a feature plugs in. All of it is closed to anyone but members unless it says otherwise. */
export interface FeatureRegistry {
  route: AddRoute;
  event: AddEvent;
  /** For routes that aren't JSON. They name their access in `config.access`. */
  http: FastifyInstance;
  /** Housekeeping, run at boot and hourly, on every server. */
  job(job: Job): void;
  /** Erasers run in the order of `allFeatures`. */
  onDeletion(eraser: Eraser): void;
  erasers: readonly Eraser[];
}

export type Feature = (registry: FeatureRegistry, context: Context) => void | Promise<void>;

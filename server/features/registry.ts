import type { FastifyInstance } from 'fastify';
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
  /** Runs afterwards, once the switchboard has ended the member's search or call. */
  finish?(userId: string): Promise<void>;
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

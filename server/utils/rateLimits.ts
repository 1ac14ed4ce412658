import { createHash } from 'node:crypto';
import { RateLimiterMemory, RateLimiterRes, type RateLimiterAbstract } from 'rate-limiter-flexible';
import { Refusal } from './refusal';

export interface RateRule {
  name: string;
  max: number;
  perMs: number;
  /** What to say when the limit is reached. */
  message?: string;
}

export interface RateLimit {
  /** Counts one use, and throws a refusal if it is one too many. */
  take(key: string): Promise<void>;
  /** Takes back one use, for a limit that counts only failures. */
  giveBack(key: string): Promise<void>;
  /** Forgets the uses so far. */
  clear(key: string): Promise<void>;
}

/** Where the uses are counted. */
export type LimitStore = (options: {
  keyPrefix: string;
  points: number;
  duration: number;
}) => RateLimiterAbstract;

export const inMemory: LimitStore = (options) => new RateLimiterMemory(options);

export function createRateLimit(
  store: LimitStore,
  { name, max, perMs, message }: RateRule,
): RateLimit {
  const limiter = store({ keyPrefix: name, points: max, duration: perMs / 1000 });
  const disguise = (key: string): string => createHash('sha256').update(key).digest('base64url');
  return {
    async take(key) {
      try {
        await limiter.consume(disguise(key));
      } catch (outcome) {
        if (!(outcome instanceof RateLimiterRes)) throw outcome;
        throw new Refusal('rate_limited', message, { retryAfterMs: outcome.msBeforeNext });
      }
    },
    giveBack: async (key) => void (await limiter.reward(disguise(key))),
    clear: async (key) => void (await limiter.delete(disguise(key))),
  };
}

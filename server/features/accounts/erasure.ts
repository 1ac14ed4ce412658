import { HOUR, REPORTABLE_MS } from '@voicematch/protocol';
import { setImmediate } from 'node:timers/promises';
import { inBatches } from '../../db/batches';
import { updateAccount } from '../../members/accounts';
import type { Context } from '../context';
import type { Eraser } from '../registry';

/** By then nothing is spared for reports, even if another server's clock ran a little ahead. */
const ERASING_MS = REPORTABLE_MS + HOUR;

/**
 * Erases what is too large for a deletion's own transaction. `users.erasingSince` marks the accounts
 * that may have some left, so the work goes on after a crash. None of its methods rejects.
 */
export class Erasure {
  readonly #stopping = new AbortController();
  readonly #running = new Set<Promise<void>>();

  constructor(
    private readonly context: Context,
    readonly erasers: readonly Eraser[],
  ) {}

  /** Resolves once the account's data is gone from the database's files. */
  finish(userId: string): Promise<void> {
    return this.#run(() => this.#erase(userId));
  }

  /** Takes up interrupted erasures, and erases what was spared until now. */
  resume(): Promise<void> {
    const { db, clock } = this.context;
    return this.#run(async () => {
      const accounts = await db
        .selectFrom('users')
        .select(['id', 'erasingSince'])
        .where('erasingSince', 'is not', null)
        .execute();
      for (const { id, erasingSince } of accounts) {
        const lastTime = Number(erasingSince) + ERASING_MS <= clock.now();
        await this.#erase(id);
        if (lastTime) await updateAccount(db, id, { erasingSince: null });
        // An account with nothing left takes no pause of its own.
        await setImmediate();
      }
    });
  }

  async stop(): Promise<void> {
    this.#stopping.abort();
    await Promise.all(this.#running);
  }

  #erase(userId: string): Promise<void> {
    const batch = (limit: number): Promise<number> =>
      this.context.db.transaction().execute(async (db) => {
        let erased = 0;
        for (const eraser of this.erasers) {
          if (erased >= limit) break;
          erased += (await eraser.finish?.(userId, { db, limit: limit - erased })) ?? 0;
        }
        return erased;
      });
    return inBatches(batch, this.#stopping.signal);
  }

  #run(work: () => Promise<void>): Promise<void> {
    const { scrub, log } = this.context;
    const running = work()
      .finally(scrub)
      .catch((err: unknown) => {
        if (!this.#stopping.signal.aborted)
          log.error({ err }, 'erasing failed; it resumes within an hour');
      })
      .finally(() => this.#running.delete(running));
    this.#running.add(running);
    return running;
  }
}

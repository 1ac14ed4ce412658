import { HOUR } from '@voicematch/protocol';
import type { BaseContext } from '../baseContext';

/** A long job must heed `signal`, since the server waits for it before stopping. */
export type Job = (signal: AbortSignal) => Promise<void>;

/** Runs housekeeping now and then hourly. Returns a function that stops it. */
export function startJobs({ clock, log }: BaseContext, jobs: Job[]): () => Promise<void> {
  const stopping = new AbortController();
  const { signal } = stopping;
  let cancel = (): void => {};
  const runAll = async (): Promise<void> => {
    for (const job of jobs) {
      await job(signal).catch((error: unknown) => {
        if (error !== signal.reason) log.error({ err: error }, 'housekeeping failed');
      });
    }
    cancel = clock.at(clock.now() + HOUR, () => void (round = runAll()));
  };
  let round = runAll();
  return async () => {
    stopping.abort();
    await round;
    cancel();
  };
}

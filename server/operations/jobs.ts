import { HOUR } from '@voicematch/protocol';
import type { BaseContext } from '../baseContext';

export type Job = () => Promise<void>;

/** Runs housekeeping now and then hourly. Resolves to a function that stops it. */
export function startJobs({ clock, log }: BaseContext, jobs: Job[]): () => Promise<void> {
  let cancel = (): void => {};
  const runAll = async (): Promise<void> => {
    for (const job of jobs) {
      await job().catch((error: unknown) => log.error({ err: error }, 'housekeeping failed'));
    }
    cancel = clock.at(clock.now() + HOUR, () => void (round = runAll()));
  };
  let round = runAll();
  return async () => {
    await round;
    cancel();
  };
}

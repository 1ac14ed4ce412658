import { HOUR } from '@voicematch/protocol';
import type { Context } from './context';

export type Chore = () => Promise<void>;

/** Runs housekeeping now and then hourly. Resolves to a function that stops it. */
export function startChores({ clock, log }: Context, chores: Chore[]): () => Promise<void> {
  let callOff = (): void => {};
  const runAll = async (): Promise<void> => {
    for (const chore of chores) {
      await chore().catch((error: unknown) => log.error({ err: error }, 'housekeeping failed'));
    }
    callOff = clock.at(clock.now() + HOUR, () => void (round = runAll()));
  };
  let round = runAll();
  return async () => {
    await round;
    callOff();
  };
}

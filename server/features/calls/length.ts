import type { Tables } from '../../db/tables';

type Timed = Pick<Tables['calls'], 'startedAt' | 'endedAt' | 'talkedMs'>;

/** A call's time with sound. Where no device reported on the sound, the whole call counts. */
export function lengthOf({ startedAt, endedAt, talkedMs }: Timed, now: number): number {
  return talkedMs ?? (endedAt ?? now) - startedAt;
}

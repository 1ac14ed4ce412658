import { SECOND } from '@voicematch/protocol';
import type { BaseContext } from '../baseContext';

/**
 * A `voicematch` command reaches a running server only through the database. This has `announce`
 * look there every second. Returns a function that stops it.
 */
export function watchOperatorChanges(
  { log }: BaseContext,
  announce: () => Promise<void>,
): () => Promise<void> {
  let round: Promise<void> | undefined;
  const timer = setInterval(() => {
    round ??= announce()
      .catch((error: unknown) => log.warn({ err: error }, "an operator's change was not announced"))
      .finally(() => (round = undefined));
  }, SECOND).unref();
  return async () => {
    clearInterval(timer);
    await round;
  };
}

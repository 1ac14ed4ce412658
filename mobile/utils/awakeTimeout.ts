import { SECOND } from '@voicematch/protocol';
import { clockNow } from './clock';

/**
 * A timeout that starts over when it fires long after it was due. The app was asleep then, and
 * what it waits for may be queued right behind it. Returns a function that cancels it.
 */
export function awakeTimeout(expire: () => void, ms: number): () => void {
  let timer: ReturnType<typeof setTimeout>;
  const arm = (): void => {
    const due = clockNow() + ms;
    timer = setTimeout(() => (clockNow() - due > 2 * SECOND ? arm() : expire()), ms);
  };
  arm();
  return () => clearTimeout(timer);
}

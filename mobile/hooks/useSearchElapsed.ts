import { useActivity } from '../stores/activity';
import { stopwatch } from '../utils/stopwatch';
import { useNow } from './useNow';

/** How long the search has run, as `1:07`. */
export function useSearchElapsed(): string {
  const now = useNow();
  return stopwatch(now - (useActivity((state) => state.since) ?? now));
}

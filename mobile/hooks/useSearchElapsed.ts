import { TICKET_MS } from '@voicematch/protocol';
import { useActivity } from '../stores/activity';
import { stopwatch } from '../utils/stopwatch';
import { useNow } from './useNow';

/** How long the search has run, as `1:07`. */
export function useSearchElapsed(): string {
  const now = useNow();
  const since = useActivity((state) => state.since) ?? now;
  // A device that slept through the search's end shows it until the server has answered.
  return stopwatch(Math.min(now - since, TICKET_MS));
}

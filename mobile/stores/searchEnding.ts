import type { SearchEnding } from '@voicematch/protocol';
import { hasFilter } from '../utils/describeFilters';
import type { ActivityState } from './activity';

const MESSAGES: Record<SearchEnding, string> = {
  no_match: 'No one found this time. Try again in a while.',
  away: 'Your search ran out while it was paused.',
  unanswered: 'Your search ran out after you missed two previews.',
  dropped: 'Your search ended when the connection dropped.',
  ended_elsewhere: 'Your search was ended on another device.',
  not_allowed: 'Your search was stopped. Press Start to see why.',
};

/** Why the last search ended, if the member didn't end it and hasn't dismissed the notice. */
export function selectEndingMessage({ activity, lastTicket }: ActivityState): string | null {
  const cause = activity.state === 'idle' ? activity.cause : undefined;
  if (!cause || cause === 'unavailable') return null;
  if (cause === 'no_match' && lastTicket && hasFilter(lastTicket))
    return 'No one found, try wider filters';
  return MESSAGES[cause];
}

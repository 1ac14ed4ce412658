import type { TicketView } from '@voicematch/protocol';
import type { ReactElement } from 'react';
import { useSearchPhase, type SearchPhase } from '../../hooks/useSearchPhase';
import { describeFilters } from '../../utils/describeFilters';
import { Card, Text } from '../ui';
import { SearchOutlook } from './SearchOutlook';

const pauses: Record<Exclude<SearchPhase, 'searching'>, string> = {
  offline: 'Nobody can be found until the connection is back.',
  away: 'Your search waits while you’re away, writing a report or fixing your microphone.',
  unanswered: 'You missed two previews in a row, so your search is paused. You’ve kept your place.',
};

/** Whom a search is for and how it is going, or else why it stands still. */
export function SearchDetails({ ticket }: { ticket: TicketView }): ReactElement {
  const phase = useSearchPhase(ticket);
  if (phase !== 'searching') {
    return (
      <Card style={{ alignSelf: 'stretch' }}>
        <Text aria-live="polite" center>
          {pauses[phase]}
        </Text>
      </Card>
    );
  }
  return (
    <>
      <Text variant="subtitle" center>
        Searching for {describeFilters(ticket)}
      </Text>
      <SearchOutlook ticket={ticket} />
    </>
  );
}

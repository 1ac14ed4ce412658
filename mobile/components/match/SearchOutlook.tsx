import { useMutation } from '@tanstack/react-query';
import type { Outlook, TicketView } from '@voicematch/protocol';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '../../constants';
import { useOutlook } from '../../hooks/useOutlook';
import { widenSearch } from '../../stores/actions';
import { hasFilter } from '../../utils/describeFilters';
import { LatestCallAgain } from '../live/CallAgain';
import { Button, Card, ErrorNotice, Text } from '../ui';

const outlooks: Record<Outlook, string> = {
  alone: 'Nobody else is searching right now.',
  wider_filters: 'Someone is searching now, outside your filters.',
  met_everyone: 'You’ve already met everyone who is searching today.',
  others_filters: 'Others are searching, but for someone else.',
};
const TOLD = 'We’ve told people online that someone is waiting.';

function Widening({
  ticket,
  wouldMatch,
}: {
  ticket: TicketView;
  wouldMatch: boolean;
}): ReactElement {
  const widen = useMutation({ mutationFn: widenSearch });
  return (
    <>
      <View style={styles.row}>
        {/* Keeps the gender filter, which the member has paid for. */}
        {ticket.types.length > 0 && ticket.gender !== null && (
          <Button
            compact
            variant="secondary"
            label="Any type"
            disabled={widen.isPending}
            onPress={() => widen.mutate('gender')}
            style={styles.grow}
          />
        )}
        <Button
          compact
          variant={wouldMatch ? 'primary' : 'secondary'}
          label="Search for anyone"
          disabled={widen.isPending}
          onPress={() => widen.mutate(undefined)}
          style={styles.grow}
        />
      </View>
      <ErrorNotice error={widen.error} />
    </>
  );
}

/** Why a running search has found nobody yet, and what the member can do about it. */
export function SearchOutlook({ ticket }: { ticket: TicketView }): ReactElement {
  const data = useOutlook(ticket);
  const words = data
    ? [outlooks[data.outlook], ...(data.told ? [TOLD] : [])].join(' ')
    : 'You’ll see who it is first, and can call or skip.';

  return (
    <Card style={styles.card}>
      <Text aria-live="polite" variant="small" center>
        {words}
      </Text>
      {hasFilter(ticket) && (
        <Widening ticket={ticket} wouldMatch={data?.outlook === 'wider_filters'} />
      )}
      {data?.outlook === 'met_everyone' && <LatestCallAgain />}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { alignSelf: 'stretch', padding: space.md },
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  grow: { flexGrow: 1 },
});

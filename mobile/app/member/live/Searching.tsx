import { useMutation, useQuery } from '@tanstack/react-query';
import { SECOND, type Outlook, type TicketView } from '@voicematch/protocol';
import type { ReactElement } from 'react';
import { useConnection } from '../../../api/connection';
import { useOwnProfile } from '../../../api/me';
import { queryKeys } from '../../../api/queryKeys';
import { ClockText, LiveFrame } from '../../../components/live/LiveFrame';
import { SearchRing, usePortraitSize } from '../../../components/live/Rings';
import { Avatar, Button, Card, ErrorNotice, Text } from '../../../components/ui';
import { useNow } from '../../../hooks/useNow';
import { useStayAwake } from '../../../hooks/useStayAwake';
import { useTapGuard } from '../../../hooks/useTapGuard';
import { cancelSearch, fetchOutlook, widenSearch } from '../../../stores/actions';
import { useActivity } from '../../../stores/activity';
import { describeFilters } from '../../../utils/describeFilters';
import { stopwatch } from '../../../utils/stopwatch';

const outlooks: Record<Outlook, string> = {
  alone: 'Nobody else is searching right now. We’ll ring as soon as someone does.',
  wider_filters: 'Someone is searching now, outside your filters.',
  met_everyone:
    'You’ve already met everyone who is searching today. We’ll ring when someone new arrives.',
  others_filters: 'Others are searching, but for someone else. We’ll ring when someone fits.',
};

function Elapsed(): ReactElement {
  const now = useNow();
  return <ClockText>{stopwatch(now - (useActivity((state) => state.since) ?? now))}</ClockText>;
}

interface Props {
  ticket: TicketView;
  /** A preview has just closed. Nobody is told why, so the words fit every cause. */
  resumed: boolean;
}

export function Searching({ ticket, resumed }: Props): ReactElement {
  useStayAwake();
  const { nickname, avatarUrl } = useOwnProfile();
  const size = usePortraitSize();
  const online = useConnection((connection) => connection.online);
  const tapsBlocked = useTapGuard();
  const filters = `Searching for ${describeFilters(ticket)}`;
  const widen = useMutation({ mutationFn: widenSearch });
  const { data: outlook } = useQuery({
    queryKey: queryKeys.outlook(ticket.id, ticket),
    queryFn: () => fetchOutlook(),
    enabled: online,
    refetchInterval: 4 * SECOND,
    gcTime: 0,
  });

  return (
    <LiveFrame
      status={online ? 'Looking for someone' : 'Reconnecting…'}
      clock={<Elapsed />}
      footer={
        <>
          <ErrorNotice error={widen.error} />
          <Text aria-live="polite" variant="small" tone="quiet" center>
            {resumed
              ? 'No call this time. You’ve kept your place.'
              : 'Nobody hears you until you both press Call.'}
          </Text>
          <Button
            label="Cancel"
            variant="secondary"
            disabled={tapsBlocked}
            onPress={cancelSearch}
          />
        </>
      }
    >
      <SearchRing size={size}>
        <Avatar nickname={nickname} url={avatarUrl} size={size} />
      </SearchRing>
      <Text variant="subtitle" center>
        {filters}
      </Text>
      <Card style={{ alignSelf: 'stretch' }}>
        <Text aria-live="polite" variant="small" center>
          {outlook && online
            ? outlooks[outlook]
            : 'You’ll see who it is first, and can call or skip.'}
        </Text>
        {outlook === 'wider_filters' && online && (
          <Button
            compact
            label="Search for anyone"
            loading={widen.isPending}
            onPress={widen.mutate}
          />
        )}
      </Card>
    </LiveFrame>
  );
}

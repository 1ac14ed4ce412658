import { useIsFocused } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import type { TicketView } from '@voicematch/protocol';
import type { ReactElement } from 'react';
import { useMe } from '../../api/me';
import { FilterForm } from '../../components/match/FilterForm';
import { MatchHeader } from '../../components/match/MatchHeader';
import { SearchDetails } from '../../components/match/SearchDetails';
import { UnderReview } from '../../components/safety/UnderReview';
import { Button, EmptyState, ErrorNotice, IconDisc, Screen } from '../../components/ui';
import { space } from '../../constants';
import { useIsShortScreen } from '../../hooks/useIsShortScreen';
import { useStartSearch } from '../../hooks/useStartSearch';
import { endElsewhere, expandSearch } from '../../stores/actions';
import { useActivity, selectMinimisedTicket } from '../../stores/activity';

function Elsewhere({ calling, id }: { calling: boolean; id: string }): ReactElement {
  const end = useMutation({ mutationFn: () => endElsewhere(id) });
  return (
    <Screen
      footer={
        <>
          <ErrorNotice error={end.error} />
          <Button
            label={calling ? 'End that call' : 'End that search'}
            variant="danger"
            loading={end.isPending}
            onPress={end.mutate}
          />
        </>
      }
    >
      <EmptyState
        icon="phone-portrait-outline"
        title="Active on another device"
        message="You can search or call on one device at a time. End it there to start here."
      />
    </Screen>
  );
}

function SearchRunning({ ticket }: { ticket: TicketView }): ReactElement {
  // The tab stays mounted behind the others, where it should ask the server nothing.
  const focused = useIsFocused();
  const short = useIsShortScreen();
  return (
    <Screen
      contentStyle={{ alignItems: 'center', justifyContent: 'center' }}
      footer={<Button label="Back to your search" onPress={expandSearch} />}
    >
      {!short && <IconDisc name="search" />}
      {focused && <SearchDetails ticket={ticket} />}
    </Screen>
  );
}

export function MatchTab(): ReactElement {
  // Only this, so that the tab isn't drawn again beneath a call that is starting its sound.
  const elsewhere = useActivity(({ activity }) =>
    activity.state !== 'idle' && activity.elsewhere ? activity : null,
  );
  const minimised = useActivity(selectMinimisedTicket);
  const { start, starting, obstacle, error } = useStartSearch();
  const short = useIsShortScreen();
  if (useMe().user.underReview) return <UnderReview />;
  if (elsewhere)
    return <Elsewhere calling={elsewhere.state === 'in_call'} id={elsewhere.activityId} />;
  if (minimised) return <SearchRunning ticket={minimised} />;

  return (
    <Screen
      contentStyle={short && { paddingTop: 0, paddingBottom: space.sm, gap: space.sm }}
      footer={
        <>
          <ErrorNotice error={error} />
          <Button
            label="Start"
            icon="mic"
            loading={starting}
            disabled={obstacle !== null}
            onPress={start}
          />
        </>
      }
    >
      <MatchHeader />
      <FilterForm />
    </Screen>
  );
}

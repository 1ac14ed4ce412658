import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { FilterForm } from '../../components/match/FilterForm';
import { TypeCircle } from '../../components/match/TypeCircle';
import { Button, EmptyState, ErrorNotice, IconButton, Notice, Screen } from '../../components/ui';
import { useStartSearch } from '../../hooks/useStartSearch';
import { endElsewhere } from '../../stores/actions';
import { useActivity } from '../../stores/activity';

export function RecentCallsButton(): ReactElement {
  const { navigate } = useNavigation();
  return (
    <IconButton icon="time-outline" label="Recent calls" onPress={() => navigate('RecentCalls')} />
  );
}

function Elsewhere({ calling }: { calling: boolean }): ReactElement {
  const end = useMutation({ mutationFn: endElsewhere });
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

export function MatchTab(): ReactElement {
  const activity = useActivity((state) => state.activity);
  const { start, starting, obstacle, error } = useStartSearch();
  if (activity.state !== 'idle' && activity.elsewhere)
    return <Elsewhere calling={activity.state === 'in_call'} />;

  const cause = activity.state === 'idle' && activity.cause;
  return (
    <Screen
      footer={
        <>
          {cause === 'no_match' && (
            <Notice tone="accent" icon="search" message="No one found, try wider filters" />
          )}
          {cause === 'dropped' && (
            <Notice tone="accent" message="Your search ended when the connection dropped." />
          )}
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
      <TypeCircle />
      <FilterForm />
    </Screen>
  );
}

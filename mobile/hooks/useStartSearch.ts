import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { useConnection } from '../api/connection';
import type { ApiError } from '../api/http';
import { refreshMe, useOwnProfile } from '../api/me';
import { dismissLastCall, startSearch } from '../stores/actions';
import { toFilters, useFilters } from '../stores/filters';

interface Starter {
  start: () => void;
  starting: boolean;
  disabled: boolean;
  error: ApiError | null;
}

/** Starts a search with the remembered filters. Past the free limit, it opens Premium instead. */
export function useStartSearch(): Starter {
  const navigation = useNavigation();
  const { type } = useOwnProfile();
  const choices = useFilters();
  const online = useConnection((connection) => connection.online);
  const { mutate, isPending, error } = useMutation({
    mutationFn: () => startSearch(toFilters(choices, type)),
    onSettled(started, refusal) {
      // The account may have changed, as with new terms.
      if (refusal) void refreshMe();
      if (started) navigation.navigate('Tabs', { screen: 'Match' }, { pop: true });
      if (refusal?.code === 'gender_limit') navigation.navigate('Premium');
      if (started || refusal?.code === 'gender_limit') dismissLastCall();
    },
  });
  return {
    start: () => mutate(),
    starting: isPending,
    disabled: !online || (choices.typeMode === 'chosen' && choices.chosen.length === 0),
    error: error?.code === 'gender_limit' ? null : error,
  };
}

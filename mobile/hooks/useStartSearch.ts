import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { ANYONE, type Filters } from '@voicematch/protocol';
import { usePlan } from '../api/billing';
import { useConnection } from '../api/connection';
import { ApiError } from '../api/http';
import { refreshMe, useOwnProfile } from '../api/me';
import { dismissLastCall, startSearch, minimiseSearch } from '../stores/actions';
import { useActivity } from '../stores/activity';
import { toFilters, useFilters } from '../stores/filters';
import { useGenderLimitNotice } from './useGenderLimitNotice';

/** Why a search can't be started. */
export type StartObstacle = 'offline' | 'elsewhere' | 'no_types';

interface SearchStarter {
  filters: Filters;
  start: () => void;
  starting: boolean;
  obstacle: StartObstacle | null;
  error: ApiError | null;
}

interface Options {
  /** Leaves the remembered filters out of this one search. */
  forAnyone?: boolean;
  /** Keeps the member on the screen that they are on. */
  minimised?: boolean;
}

/** Starts a search with the remembered filters. Past the free limit it opens Premium, if that is on sale. */
export function useStartSearch({ forAnyone, minimised }: Options = {}): SearchStarter {
  const navigation = useNavigation();
  const { type } = useOwnProfile();
  const choices = useFilters();
  const filters = forAnyone ? ANYONE : toFilters(choices, type);
  const online = useConnection((connection) => connection.online);
  const elsewhere = useActivity(({ activity }) => activity.state !== 'idle' && activity.elsewhere);
  const onSale = usePlan().data !== null;
  const limitNotice = useGenderLimitNotice();
  const { mutate, isPending, error } = useMutation({
    mutationFn: () => startSearch(filters),
    onSuccess: () => minimised && minimiseSearch(),
    onError(refusal) {
      // The account may have changed, as with new terms.
      void refreshMe();
      if (refusal.code !== 'gender_limit' || !onSale) return;
      navigation.navigate('Premium');
      dismissLastCall();
    },
  });

  function findObstacle(): StartObstacle | null {
    if (!online) return 'offline';
    if (elsewhere) return 'elsewhere';
    const noTypes = !forAnyone && choices.typeMode === 'chosen' && choices.chosen.length === 0;
    return noTypes ? 'no_types' : null;
  }

  function explain(refusal: ApiError | null): ApiError | null {
    if (refusal?.code !== 'gender_limit') return refusal;
    const applies = !onSale && filters.gender && limitNotice;
    return applies ? new ApiError({ code: refusal.code, message: limitNotice }) : null;
  }

  return {
    filters,
    start: () => mutate(),
    starting: isPending,
    obstacle: findObstacle(),
    error: explain(error),
  };
}

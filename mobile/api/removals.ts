import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import type { Removal } from '@voicematch/protocol';
import { request } from './http';
import { queryClient } from './queryClient';
import { queryKeys } from './queryKeys';

const queryKey = queryKeys.removals;

export function useUnseenRemovals(): UseQueryResult<Removal[]> {
  return useQuery({
    queryKey,
    gcTime: 0,
    queryFn: async () => (await request('GET /me/removals', { query: {} })).items,
  });
}

/** Puts the notice away at once, also offline. If the server never hears, it is shown again. */
export function dismissRemoval(number: string): void {
  queryClient.setQueryData<Removal[]>(queryKey, (removals) =>
    removals?.filter(({ caseNumber }) => caseNumber !== number),
  );
  request('POST /me/removals/:number/seen', { params: { number } }).then(
    // A device that was offline at the removal still shows what was removed.
    () => queryClient.invalidateQueries(),
    () => undefined,
  );
}

import { useInfiniteQuery } from '@tanstack/react-query';
import type { RecentCall } from '@voicematch/protocol';
import { useEffect } from 'react';
import { request } from './http';
import { type PagedQuery, paging, queryClient } from './queryClient';
import { queryKeys } from './queryKeys';
import { onServerEvent } from './socket';

/** A first fetch that is still under way would otherwise be kept, with its older answer. */
async function refreshCalls(): Promise<void> {
  await queryClient.cancelQueries({ queryKey: queryKeys.calls });
  await queryClient.invalidateQueries({ queryKey: queryKeys.calls });
}

export function useRecentCalls(): PagedQuery<RecentCall> {
  return useInfiniteQuery({
    ...paging,
    queryKey: queryKeys.calls,
    queryFn: ({ pageParam }) => request('GET /calls', { query: { cursor: pageParam } }),
  });
}

/** The server's record of a call that has just ended, once there is one. */
export function useEndedCall(callId: string): RecentCall | undefined {
  // The app leaves a call before the server hears of it.
  useEffect(() => onServerEvent('call.closed', refreshCalls), []);
  const calls = useRecentCalls().data?.pages[0]?.items;
  return calls?.find(({ id, endedAt }) => id === callId && endedAt !== null);
}

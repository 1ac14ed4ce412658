import { useInfiniteQuery } from '@tanstack/react-query';
import type { Page, RecentCall } from '@voicematch/protocol';
import { useEffect } from 'react';
import { clockNow } from '../utils/clock';
import { request } from './http';
import { type PagedQuery, paging, queryClient } from './queryClient';
import { queryKeys } from './queryKeys';
import { onServerEvent } from './socket';

export interface ListedCall extends RecentCall {
  /** When `ringBackInMs` was counted, by `clockNow`. */
  fetchedAt: number;
}

/** A first fetch that is still under way would otherwise be kept, with its older answer. */
async function refreshCalls(): Promise<void> {
  await queryClient.cancelQueries({ queryKey: queryKeys.calls });
  await queryClient.invalidateQueries({ queryKey: queryKeys.calls });
}

async function fetchCalls(cursor?: string): Promise<Page<ListedCall>> {
  const { items, next } = await request('GET /calls', { query: { cursor } });
  const now = clockNow();
  return { items: items.map((call) => ({ ...call, fetchedAt: now })), next };
}

export function useRecentCalls(): PagedQuery<ListedCall> {
  return useInfiniteQuery({
    ...paging,
    queryKey: queryKeys.calls,
    queryFn: ({ pageParam }) => fetchCalls(pageParam),
  });
}

/** The server's record of a call that has just ended, once there is one. */
export function useEndedCall(callId: string): ListedCall | undefined {
  // The app leaves a call before the server hears of it.
  useEffect(() => onServerEvent('call.closed', refreshCalls), []);
  const calls = useRecentCalls().data?.pages[0]?.items;
  return calls?.find(({ id, endedAt }) => id === callId && endedAt !== null);
}

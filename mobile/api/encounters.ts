// Whom the member met in the last week. No block, unfriending or deletion takes anyone off these.
import { useInfiniteQuery, useQuery, type UseQueryResult } from '@tanstack/react-query';
import type { Acquaintance, Encounter, Message } from '@voicematch/protocol';
import { request } from './http';
import { paging, queryClient, type PagedQuery } from './queryClient';
import { queryKeys } from './queryKeys';

export function useEncounters(): PagedQuery<Encounter> {
  return useInfiniteQuery({
    ...paging,
    gcTime: 0,
    queryKey: queryKeys.encounters,
    queryFn: ({ pageParam }) => request('GET /encounters', { query: { cursor: pageParam } }),
  });
}

export function useAcquaintance(userId: string): UseQueryResult<Acquaintance> {
  return useQuery({
    gcTime: 0,
    queryKey: queryKeys.acquaintance(userId),
    queryFn: () => request('GET /encounters/:userId', { params: { userId } }),
  });
}

export function useReceivedMessages(userId: string): PagedQuery<Message> {
  return useInfiniteQuery({
    ...paging,
    gcTime: 0,
    queryKey: queryKeys.receivedMessages(userId),
    queryFn: ({ pageParam: cursor }) =>
      request('GET /encounters/:userId/messages', { params: { userId }, query: { cursor } }),
  });
}

export function refreshEncounters(): Promise<void> {
  return queryClient.invalidateQueries({ queryKey: queryKeys.encounters });
}

import { useInfiniteQuery } from '@tanstack/react-query';
import type { RecentCall } from '@voicematch/protocol';
import { request } from './http';
import { type PagedQuery, paging } from './queryClient';
import { queryKeys } from './queryKeys';

export function useRecentCalls(): PagedQuery<RecentCall> {
  return useInfiniteQuery({
    ...paging,
    queryKey: queryKeys.calls,
    queryFn: ({ pageParam }) => request('GET /calls', { query: { cursor: pageParam } }),
  });
}

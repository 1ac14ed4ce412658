import {
  useInfiniteQuery,
  type InfiniteData,
  type UseInfiniteQueryResult,
} from '@tanstack/react-query';
import type { Page, RecentCall } from '@voicematch/protocol';
import { request } from './http';
import { paging } from './queryClient';

export function useRecentCalls(): UseInfiniteQueryResult<InfiniteData<Page<RecentCall>>> {
  return useInfiniteQuery({
    ...paging,
    queryKey: ['calls'],
    queryFn: ({ pageParam }) => request('GET /calls', { query: { cursor: pageParam } }),
  });
}

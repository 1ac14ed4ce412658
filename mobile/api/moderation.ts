import {
  useInfiniteQuery,
  useMutation,
  useQuery,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import {
  MINUTE,
  type Case,
  type QueuedReport,
  type ReportDetail,
  type Verdict,
  type VerdictOutcome,
} from '@voicematch/protocol';
import { request, type ApiError } from './http';
import { useMe } from './me';
import { paging, queryClient, type PagedQuery } from './queryClient';
import { queryKeys } from './queryKeys';

// The time left is the server's, and other moderators work the same queue.
const current = { refetchInterval: MINUTE };

/** How many reports wait for this member: none, unless they are a moderator. */
export function useOpenReportCount(): number {
  const enabled = useMe().user.role === 'moderator';
  const { data } = useQuery({
    ...current,
    enabled,
    queryKey: queryKeys.openReportCount,
    queryFn: () => request('GET /moderation/summary'),
  });
  return enabled && data ? data.open : 0;
}

export function useReportQueue(): PagedQuery<QueuedReport> {
  return useInfiniteQuery({
    ...paging,
    ...current,
    queryKey: queryKeys.reportQueue,
    queryFn: ({ pageParam }) =>
      request('GET /moderation/reports', { query: { cursor: pageParam } }),
  });
}

export function useReportDetail(id: string): UseQueryResult<ReportDetail> {
  return useQuery({
    ...current,
    queryKey: queryKeys.report(id),
    gcTime: 0,
    queryFn: () => request('GET /moderation/reports/:id', { params: { id } }),
  });
}

export function useVerdict(
  id: string,
): UseMutationResult<{ outcome: VerdictOutcome }, ApiError, Verdict> {
  return useMutation({
    mutationFn: (verdict: Verdict) =>
      request('POST /moderation/reports/:id/resolve', { params: { id }, body: { verdict } }),
    // Removed content can be in any list, and a refusal may mean that someone else was first.
    onSettled: () => void queryClient.invalidateQueries(),
  });
}

export function useFindCase(): UseMutationResult<Case, ApiError, { number: string }> {
  return useMutation({
    mutationFn: (params) => request('GET /moderation/cases/:number', { params }),
  });
}

export function useUndoCase(number: string): UseMutationResult<Case, ApiError, void> {
  return useMutation({
    mutationFn: () => request('POST /moderation/cases/:number/undo', { params: { number } }),
  });
}

export function refreshReports(): Promise<void> {
  return queryClient.invalidateQueries({ queryKey: queryKeys.moderation });
}

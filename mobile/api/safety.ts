import {
  useInfiniteQuery,
  useMutation,
  useQuery,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import {
  MINUTE,
  type QueuedReport,
  type ReportDetail,
  type ReportDraft,
  type Verdict,
} from '@voicematch/protocol';
import { request, type ApiError } from './http';
import { paging, queryClient, type PagedQuery } from './queryClient';

export function useBlock(): UseMutationResult<void, ApiError, string> {
  return useMutation({
    mutationFn: (userId: string) => request('PUT /blocks/:userId', { params: { userId } }),
    // The blocked member can be in any list.
    onSuccess: () => void queryClient.invalidateQueries(),
  });
}

export function useReport(): UseMutationResult<unknown, ApiError, ReportDraft> {
  return useMutation({ mutationFn: (body: ReportDraft) => request('POST /reports', { body }) });
}

export function useUnblock(): UseMutationResult<void, ApiError, string> {
  return useMutation({
    mutationFn: (userId: string) => request('DELETE /blocks/:userId', { params: { userId } }),
    onSuccess: () => void queryClient.invalidateQueries(),
  });
}

export function useBlocked(): PagedQuery<{ id: string; nickname: string }> {
  return useInfiniteQuery({
    ...paging,
    queryKey: ['blocks'],
    queryFn: ({ pageParam }) => request('GET /blocks', { query: { cursor: pageParam } }),
  });
}

export function refreshReports(): Promise<void> {
  return queryClient.invalidateQueries({ queryKey: ['reports'] });
}

export function useReportQueue(): PagedQuery<QueuedReport> {
  return useInfiniteQuery({
    ...paging,
    queryKey: ['reports'],
    queryFn: ({ pageParam }) =>
      request('GET /moderation/reports', { query: { cursor: pageParam } }),
    // The hours remaining come from the server's clock.
    refetchInterval: MINUTE,
  });
}

export function useReportDetail(id: string): UseQueryResult<ReportDetail> {
  return useQuery({
    queryKey: ['reports', id],
    gcTime: 0,
    queryFn: () => request('GET /moderation/reports/:id', { params: { id } }),
  });
}

export function useResolveReport(id: string): UseMutationResult<void, ApiError, Verdict> {
  return useMutation({
    mutationFn: (verdict: Verdict) =>
      request('POST /moderation/reports/:id/resolve', { params: { id }, body: { verdict } }),
    // Also after a refusal: another moderator may have been first.
    onSettled: () => void queryClient.invalidateQueries(),
  });
}

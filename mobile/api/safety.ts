import { useInfiniteQuery, useMutation, type UseMutationResult } from '@tanstack/react-query';
import type { ReportDraft, RouteReply } from '@voicematch/protocol';
import { request, type ApiError } from './http';
import { paging, queryClient, type PagedQuery } from './queryClient';
import { queryKeys } from './queryKeys';

export async function sendBlock(userId: string): Promise<void> {
  await request('PUT /blocks/:userId', { params: { userId } });
  // The blocked member can be in any list.
  void queryClient.invalidateQueries();
}

export function useBlock(): UseMutationResult<void, ApiError, string> {
  return useMutation({ mutationFn: sendBlock });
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

export type BlockedMember = RouteReply<'GET /blocks'>['items'][number];

export function useBlocked(): PagedQuery<BlockedMember> {
  return useInfiniteQuery({
    ...paging,
    queryKey: queryKeys.blocks,
    queryFn: ({ pageParam }) => request('GET /blocks', { query: { cursor: pageParam } }),
  });
}

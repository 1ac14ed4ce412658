import { useInfiniteQuery, useMutation, type UseMutationResult } from '@tanstack/react-query';
import type { ReportDraft, RouteReply } from '@voicematch/protocol';
import { request, type ApiError } from './http';
import { paging, queryClient, type PagedQuery } from './queryClient';
import { queryKeys } from './queryKeys';

/** A member who is blocked or unblocked can be in any list. */
const refreshLists = (): void => void queryClient.invalidateQueries();

export async function sendBlock(userId: string): Promise<void> {
  await request('PUT /blocks/:userId', { params: { userId } });
  refreshLists();
}

export function useBlock(): UseMutationResult<void, ApiError, string> {
  return useMutation({ mutationFn: sendBlock });
}

export function useReport(): UseMutationResult<unknown, ApiError, ReportDraft> {
  return useMutation({
    mutationFn: (body: ReportDraft) => request('POST /reports', { body }),
    onSuccess: (_, { block }) => block && refreshLists(),
  });
}

export function useUnblock(): UseMutationResult<void, ApiError, string> {
  return useMutation({
    mutationFn: (userId: string) => request('DELETE /blocks/:userId', { params: { userId } }),
    onSuccess: refreshLists,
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

import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import type { ReportDraft } from '@voicematch/protocol';
import { request, type ApiError } from './http';
import { queryClient } from './queryClient';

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

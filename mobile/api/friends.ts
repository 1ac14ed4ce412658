import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { request, type ApiError } from './http';
import { queryClient } from './queryClient';

export function useAskToBeFriends(): UseMutationResult<unknown, ApiError, string> {
  return useMutation({
    mutationFn: (toId: string) => request('POST /friend-requests', { body: { toId } }),
    onSuccess: () => void queryClient.invalidateQueries({ queryKey: ['friends'] }),
  });
}

import {
  useInfiniteQuery,
  useMutation,
  useQuery,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import type { Friend, FriendRequest, Relation, RouteReply } from '@voicematch/protocol';
import { request, type ApiError } from './http';
import { paging, queryClient, type PagedQuery } from './queryClient';
import { queryKeys } from './queryKeys';

const meta = { persist: true };

export function refreshFriends(): Promise<void> {
  return queryClient.invalidateQueries({ queryKey: queryKeys.friends });
}

export function useFriends(): PagedQuery<Friend> {
  return useInfiniteQuery({
    ...paging,
    meta,
    queryKey: queryKeys.friendList,
    queryFn: ({ pageParam }) => request('GET /friends', { query: { cursor: pageParam } }),
  });
}

export function useFriend(userId: string): UseQueryResult<Friend> {
  return useQuery({
    meta,
    queryKey: queryKeys.friend(userId),
    queryFn: () => request('GET /friends/:userId', { params: { userId } }),
  });
}

/** Drops the device's copy of a friend and their chat, unless a screen is showing it. */
export function forgetFriend(userId: string): void {
  for (const queryKey of [queryKeys.friend(userId), queryKeys.chat(userId)])
    queryClient.removeQueries({ queryKey, type: 'inactive' });
}

export function useFriendRequests(): PagedQuery<FriendRequest> {
  return useInfiniteQuery({
    ...paging,
    queryKey: queryKeys.friendRequests,
    queryFn: ({ pageParam }) => request('GET /friend-requests', { query: { cursor: pageParam } }),
  });
}

export function useInbox(): UseQueryResult<RouteReply<'GET /inbox'>> {
  return useQuery({ queryKey: queryKeys.inbox, queryFn: () => request('GET /inbox') });
}

export function useRelation(userId: string, enabled = true): UseQueryResult<Relation> {
  return useQuery({
    enabled,
    gcTime: 0,
    queryKey: queryKeys.relation(userId),
    queryFn: () => request('GET /relations/:userId', { params: { userId } }),
  });
}

export function useAskToBeFriends(): UseMutationResult<unknown, ApiError, string> {
  return useMutation({
    mutationFn: (toId: string) => request('POST /friend-requests', { body: { toId } }),
    onSuccess: refreshFriends,
  });
}

export function useAnswerRequest(): UseMutationResult<
  void,
  ApiError,
  { id: string; answer: 'accept' | 'decline' }
> {
  return useMutation({
    mutationFn: ({ id, answer }) =>
      request(`POST /friend-requests/:id/${answer}`, { params: { id } }),
    onSuccess: refreshFriends,
  });
}

export function useUnfriend(): UseMutationResult<void, ApiError, string> {
  return useMutation({
    mutationFn: (userId: string) => request('DELETE /friends/:userId', { params: { userId } }),
    onSuccess: () => void refreshFriends(),
  });
}

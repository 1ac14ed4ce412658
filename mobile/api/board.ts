import {
  useInfiniteQuery,
  useMutation,
  useQuery,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { SECOND, type Page, type Post, type PostKind, type RouteInput } from '@voicematch/protocol';
import { useRef } from 'react';
import { request, type ApiError } from './http';
import { paging, queryClient, type PagedQuery } from './queryClient';
import { queryKeys } from './queryKeys';
import { useRetryKey } from './useRetryKey';

const meta = { persist: true };

/** Nothing announces whether an invite's author can be rung, so invites on screen are fetched anew. */
const INVITE_REFRESH_MS = 15 * SECOND;
/** Nor does anything announce a reply. */
const REPLIES_REFRESH_MS = 4 * SECOND;

export function refreshBoard(): Promise<void> {
  return queryClient.invalidateQueries({ queryKey: queryKeys.board });
}

export function useThreads(kind: PostKind, onScreen: boolean): PagedQuery<Post> {
  return useInfiniteQuery({
    ...paging,
    meta,
    queryKey: queryKeys.threads(kind),
    refetchInterval: onScreen && kind === 'invite' && INVITE_REFRESH_MS,
    queryFn: ({ pageParam }) => request('GET /posts', { query: { kind, cursor: pageParam } }),
  });
}

/** A thread's opening post. */
export function usePost(id: string, onScreen: boolean): UseQueryResult<Post> {
  return useQuery({
    meta,
    queryKey: queryKeys.post(id),
    refetchInterval: ({ state }) => onScreen && state.data?.kind === 'invite' && INVITE_REFRESH_MS,
    queryFn: () => request('GET /posts/:id', { params: { id } }),
  });
}

function fetchReplies(id: string, cursor?: string): Promise<Page<Post>> {
  return request('GET /posts/:id/replies', { params: { id }, query: { cursor } });
}

/** A thread's newest replies, as far back as `first` reached, so that arrivals push none out. */
async function fetchRepliesBackTo(id: string, first: Page<Post>): Promise<Page<Post>> {
  const since = (first.next && first.items.at(-1)?.createdAt) || 0;
  let { items, next } = await fetchReplies(id);
  while (next && items.every(({ createdAt }) => createdAt > since)) {
    const older = await fetchReplies(id, next);
    items = [...items, ...older.items];
    next = older.next;
  }
  return { items: items.filter(({ createdAt }) => createdAt >= since), next: first.next };
}

export function useReplies(id: string, onScreen: boolean): PagedQuery<Post> {
  const firstPages = useRef<Record<string, Page<Post>>>({});
  return useInfiniteQuery({
    ...paging,
    meta,
    queryKey: queryKeys.replies(id),
    refetchInterval: ({ state }) =>
      onScreen && state.error?.code !== 'not_found' && REPLIES_REFRESH_MS,
    async queryFn({ pageParam }) {
      if (pageParam) return fetchReplies(id, pageParam);
      const first = firstPages.current[id];
      if (first) return fetchRepliesBackTo(id, first);
      return (firstPages.current[id] = await fetchReplies(id));
    },
  });
}

type Draft = Omit<RouteInput<'POST /posts'>['body'], 'retryKey'>;

export function useCreatePost(): UseMutationResult<unknown, ApiError, Draft> {
  const withKey = useRetryKey();
  return useMutation({
    mutationFn: (draft: Draft) =>
      withKey(draft, (retryKey) => request('POST /posts', { body: { ...draft, retryKey } })),
    onSuccess: () => void refreshBoard(),
  });
}

export function useDeletePost(): UseMutationResult<void, ApiError, string> {
  return useMutation({
    mutationFn: (id: string) => request('DELETE /posts/:id', { params: { id } }),
    onSuccess: () => void refreshBoard(),
  });
}

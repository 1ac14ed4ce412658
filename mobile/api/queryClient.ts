import {
  focusManager,
  QueryClient,
  type InfiniteData,
  type UseInfiniteQueryResult,
} from '@tanstack/react-query';
import type { Page } from '@voicematch/protocol';
import { AppState } from 'react-native';
import { queryKeys } from './queryKeys';

focusManager.setEventListener((setFocused) => {
  const subscription = AppState.addEventListener('change', (state) =>
    setFocused(state === 'active'),
  );
  return () => subscription.remove();
});

// A request made offline fails and says so, where by default it would wait unseen.
export const queryClient = new QueryClient({
  defaultOptions: {
    queries: { networkMode: 'always', retry: false, refetchOnReconnect: true, gcTime: Infinity },
    mutations: { networkMode: 'always', gcTime: 0 },
  },
});

/** The queries that `catchUp` brings up to date after a reconnect. */
export const CAUGHT_UP_KEYS = [queryKeys.me, queryKeys.friends, queryKeys.chats];

// No event tells of the board or the plan, so a reconnect has missed none.
for (const key of [...CAUGHT_UP_KEYS, queryKeys.board, queryKeys.plan]) {
  queryClient.setQueryDefaults(key, {
    refetchOnReconnect: ({ state }) => state.status === 'error',
  });
}

/** Spread into `useInfiniteQuery` for a route that answers `{items, next}`. */
export const paging = {
  initialPageParam: undefined as string | undefined,
  getNextPageParam: (page: { next: string | null }): string | undefined => page.next ?? undefined,
};

export type PagedQuery<Item> = UseInfiniteQueryResult<InfiniteData<Page<Item>>>;

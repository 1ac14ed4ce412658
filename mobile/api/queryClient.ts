import {
  focusManager,
  QueryClient,
  type InfiniteData,
  type UseInfiniteQueryResult,
} from '@tanstack/react-query';
import type { Page } from '@voicematch/protocol';
import { AppState } from 'react-native';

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

/** Spread into `useInfiniteQuery` for a route that answers `{items, next}`. */
export const paging = {
  initialPageParam: undefined as string | undefined,
  getNextPageParam: (page: { next: string | null }): string | undefined => page.next ?? undefined,
};

export type PagedQuery<Item> = UseInfiniteQueryResult<InfiniteData<Page<Item>>>;

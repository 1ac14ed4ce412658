import type { InfiniteData, Query } from '@tanstack/react-query';
import type { Message, Page, RouteReply } from '@voicematch/protocol';
import { request } from './http';
import { CAUGHT_UP_KEYS, queryClient } from './queryClient';
import { queryKeys } from './queryKeys';

type Snapshot = RouteReply<'GET /catch-up'>;

/** The first page stands for a list only if no more of it was loaded. */
function asList(page: Page<unknown>, cached: unknown): unknown {
  const loaded = (cached as InfiniteData<unknown> | undefined)?.pages.length ?? 0;
  return loaded > 1 ? undefined : { pages: [page], pageParams: [undefined] };
}

/** What a query holds now, if the snapshot tells. `cached` is what it held when the socket opened. */
function readSnapshot(snapshot: Snapshot, { queryKey }: Query, cached: unknown): unknown {
  const is = (key: readonly string[]): boolean => String(key) === String(queryKey);
  if (is(queryKeys.me)) return snapshot.me;
  if (is(queryKeys.inbox)) return snapshot.inbox;
  if (is(queryKeys.friendList)) return asList(snapshot.friends, cached);
  if (is(queryKeys.friendRequests)) return asList(snapshot.requests, cached);
  const friend = snapshot.friends.items.find(({ id }) => id === queryKey.at(-1));
  if (!friend) return undefined;
  if (is(queryKeys.friend(friend.id))) return friend;
  if (!is(queryKeys.chat(friend.id))) return undefined;
  const newest = (cached as InfiniteData<Page<Message>> | undefined)?.pages[0]?.items[0];
  return newest?.sentAt === friend.lastMessage?.sentAt ? cached : undefined;
}

/**
 * Learns what happened while no socket was open. One request covers the usual case; a query that it
 * can't settle, such as a chat with new messages, is fetched by itself.
 */
export async function catchUp(): Promise<void> {
  const cache = queryClient.getQueryCache();
  const before = CAUGHT_UP_KEYS.flatMap((queryKey) =>
    cache.findAll({ queryKey, type: 'active' }),
  ).map((query) => ({ query, state: query.state }));
  const snapshot = await request('GET /catch-up').catch(() => undefined);
  for (const { query, state } of before) {
    // Signing out empties the cache, and what was asked for before must not refill it.
    if (cache.get(query.queryHash) !== query) continue;
    // An event or another reply that came meanwhile may be newer than the snapshot.
    const untouched = query.state === state && state.fetchStatus === 'idle';
    const data = untouched && snapshot && readSnapshot(snapshot, query, state.data);
    if (data) queryClient.setQueryData(query.queryKey, data);
    else void queryClient.invalidateQueries({ queryKey: query.queryKey, exact: true });
  }
}

import { InfiniteQueryObserver, type InfiniteData } from '@tanstack/react-query';
import type { Friend, Page } from '@voicematch/protocol';
import { refusal, someMember, stubServer } from '../testing/stubServer';
import { applyMessage, applyPresence, applyRead } from './cachePatches';
import { catchUp } from './catchUp';
import { request } from './http';
import { paging, queryClient } from './queryClient';
import { queryKeys } from './queryKeys';

const friend = (id: string, more?: Partial<Friend>): Friend => ({
  ...someMember.profile,
  id,
  online: false,
  unread: false,
  lastMessage: null,
  missedCallAt: null,
  ...more,
});
const page = <Item>(...items: Item[]) => ({ items, next: null });
const inbox = { requests: 0, unreadChats: 0, missedCalls: 0 };
const queryKey = queryKeys.friendList;
const listed = () =>
  queryClient
    .getQueryData<InfiniteData<Page<Friend>>>(queryKey)
    ?.pages.flatMap(({ items }) => items);

function receive(id: string, sentAt: number) {
  const message = { id: `${sentAt}`, senderId: id, text: 'Hi', sentAt };
  const from = { id, nickname: id, avatarUrl: null, type: null, bio: '' };
  applyMessage('own-id', { ...message, from, toId: 'own-id', unreadChats: 1 });
}

let leave: () => void;
beforeEach(() => {
  queryClient.clear();
  queryClient.setQueryData(queryKeys.inbox, inbox);
  leave = new InfiniteQueryObserver(queryClient, {
    ...paging,
    queryKey,
    queryFn: () => request('GET /friends', { query: {} }),
    initialData: { pages: [page(friend('ada'), friend('ben'))], pageParams: [undefined] },
    staleTime: Infinity,
  }).subscribe(() => {});
});
afterEach(() => leave());

test('a message moves its friend to the top, unread until the mark reaches it', () => {
  const requests = stubServer({ 'GET /friends': () => page() });
  receive('ben', 2);
  receive('ben', 1);
  applyRead({ friendId: 'ben', upTo: 1, unreadChats: 1 });
  expect(listed()).toMatchObject([
    { id: 'ben', unread: true, lastMessage: { sentAt: 2 } },
    { id: 'ada' },
  ]);
  expect(queryClient.getQueryData(queryKeys.inbox)).toMatchObject({ unreadChats: 1 });
  applyRead({ friendId: 'ben', upTo: 2, unreadChats: 0 });
  expect(listed()?.[0]?.unread).toBe(false);
  expect([queryClient.isFetching(), requests]).toEqual([0, []]);
});

test('a message from a friend on a page that was never loaded fetches the list', () => {
  receive('cy', 1);
  expect(queryClient.isFetching({ queryKey })).toBe(1);
});

test('a banned friend going offline does not reopen their chat', async () => {
  stubServer({ 'GET /friends/:userId': () => refusal('not_friends') });
  const queryKey = queryKeys.friend('ada');
  queryClient.setQueryData(queryKey, friend('ada', { online: true }));
  await queryClient.prefetchQuery({
    queryKey,
    queryFn: () => request('GET /friends/:userId', { params: { userId: 'ada' } }),
  });
  applyPresence({ userId: 'ada', online: false });
  expect(queryClient.getQueryState(queryKey)?.error?.code).toBe('not_friends');
});

test('a snapshot that an event has overtaken is not used', async () => {
  stubServer({
    'GET /friends': () => page(friend('ada', { online: true })),
    'GET /catch-up'() {
      applyPresence({ userId: 'ada', online: true });
      return { me: someMember, inbox, friends: page(friend('ada')), requests: page() };
    },
  });
  await catchUp();
  expect(listed()?.[0]).toMatchObject({ id: 'ada', online: true });
});

test('a snapshot that comes after signing out is dropped', async () => {
  stubServer({
    'GET /catch-up'() {
      queryClient.clear();
      return { me: someMember, inbox, friends: page(friend('ada')), requests: page() };
    },
  });
  await catchUp();
  expect(listed()).toBeUndefined();
});

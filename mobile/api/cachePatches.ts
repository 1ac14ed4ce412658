// An event carries all that changed, so these write it into the cache and fetch nothing.
import type { InfiniteData, QueryKey } from '@tanstack/react-query';
import type { Friend, Inbox, Message, Page, ServerEvents } from '@voicematch/protocol';
import { queryClient } from './queryClient';
import { queryKeys } from './queryKeys';

type Pages<Item> = InfiniteData<Page<Item>>;

export const messageKey = ({ senderId, id }: Message): string => `${senderId} ${id}`;

function patch<Data>(queryKey: QueryKey, change: (data: Data) => Data): void {
  // Writing clears a query's error, and this one is what keeps a chat closed.
  if (queryClient.getQueryState(queryKey)?.error?.code === 'not_friends') return;
  queryClient.setQueryData<Data>(queryKey, (data) => data && change(data));
  // A reply on its way may predate the change, and would undo it.
  if (queryClient.isFetching({ queryKey }) === 0) return;
  void queryClient
    .cancelQueries({ queryKey })
    .then(() => queryClient.invalidateQueries({ queryKey }));
}

function mapItems<Item>(
  list: Pages<Item>,
  change: (items: Item[], page: number) => Item[],
): Pages<Item> {
  const pages = list.pages.map((page, index) => ({ ...page, items: change(page.items, index) }));
  return { ...list, pages };
}

function patchFriend(id: string, change: (friend: Friend) => Friend): void {
  patch(queryKeys.friend(id), change);
  patch<Pages<Friend>>(queryKeys.friendList, (list) =>
    mapItems(list, (friends) => friends.map((one) => (one.id === id ? change(one) : one))),
  );
}

function moveToTop(id: string): void {
  const queryKey = queryKeys.friendList;
  const list = queryClient.getQueryData<Pages<Friend>>(queryKey);
  const friend = list?.pages.flatMap(({ items }) => items).find((one) => one.id === id);
  // They may be on a page that was never loaded.
  if (!list || !friend) return void queryClient.invalidateQueries({ queryKey });
  queryClient.setQueryData(
    queryKey,
    mapItems(list, (friends, page) => [
      ...(page === 0 ? [friend] : []),
      ...friends.filter((one) => one !== friend),
    ]),
  );
}

function setUnreadChats(unreadChats: number): void {
  patch<Inbox>(queryKeys.inbox, (inbox) => ({ ...inbox, unreadChats }));
}

/** Adds a live message once and in order, whether its event or its acknowledgement comes first. */
export function addMessage(friendId: string, message: Message): void {
  patch<Pages<Message>>(queryKeys.chat(friendId), (chat) => {
    const known = chat.pages.some(({ items }) =>
      items.some((one) => messageKey(one) === messageKey(message)),
    );
    return mapItems(chat, (items, page) =>
      known || page > 0 ? items : [message, ...items].sort((a, b) => b.sentAt - a.sentAt),
    );
  });
}

export function applyMessage(ownId: string, event: ServerEvents['message.new']): void {
  const { toId, from, unreadChats, ...message } = event;
  const received = from.id !== ownId;
  const friendId = received ? from.id : toId;
  addMessage(friendId, message);
  patchFriend(friendId, (friend) =>
    message.sentAt > (friend.lastMessage?.sentAt ?? 0)
      ? { ...friend, ...(received && from), lastMessage: message, unread: received }
      : friend,
  );
  moveToTop(friendId);
  setUnreadChats(unreadChats);
}

export function applyRead({ friendId, upTo, unreadChats }: ServerEvents['chat.read']): void {
  patchFriend(friendId, (friend) => ({
    ...friend,
    unread: friend.unread && (friend.lastMessage?.sentAt ?? 0) > upTo,
  }));
  setUnreadChats(unreadChats);
}

export function applyPresence({ userId, online }: ServerEvents['presence.changed']): void {
  patchFriend(userId, (friend) => ({ ...friend, online }));
}

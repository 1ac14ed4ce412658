import { useInfiniteQuery, type InfiniteData } from '@tanstack/react-query';
import type { Message, Page } from '@voicematch/protocol';
import { request } from './http';
import { paging, queryClient, type PagedQuery } from './queryClient';
import { queryKeys } from './queryKeys';
import { command } from './socket';
import { useRetryKey } from './useRetryKey';

export const messageKey = ({ senderId, id }: Message): string => `${senderId} ${id}`;

export function useMessages(userId: string): PagedQuery<Message> {
  return useInfiniteQuery({
    ...paging,
    meta: { persist: true },
    queryKey: queryKeys.chat(userId),
    queryFn: ({ pageParam }) =>
      request('GET /friends/:userId/messages', {
        params: { userId },
        query: { cursor: pageParam },
      }),
  });
}

/** Adds a live message once and in order, whether its event or its acknowledgement comes first. */
export function addMessage(friendId: string, message: Message): void {
  const queryKey = queryKeys.chat(friendId);
  queryClient.setQueryData<InfiniteData<Page<Message>>>(queryKey, (chat) => {
    const [newest, ...older] = chat?.pages ?? [];
    if (!chat || !newest) return chat;
    const known = chat.pages.some(({ items }) =>
      items.some((one) => messageKey(one) === messageKey(message)),
    );
    if (known) return chat;
    const items = [message, ...newest.items].sort((a, b) => b.sentAt - a.sentAt);
    return { ...chat, pages: [{ ...newest, items }, ...older] };
  });
  // A reply on its way may predate the message, and would replace it.
  if (queryClient.isFetching({ queryKey }) > 0) {
    void queryClient
      .cancelQueries({ queryKey })
      .then(() => queryClient.invalidateQueries({ queryKey }));
  }
}

export function useChatSender(toId: string): (text: string) => Promise<void> {
  const withKey = useRetryKey();
  return async (text) => {
    const { message } = await withKey(text, (id) => command('message.send', { id, toId, text }));
    addMessage(toId, message);
  };
}

/** If this fails, the chat just stays marked as unread. */
export function markRead(userId: string, upTo: number): void {
  request('POST /friends/:userId/read', { params: { userId }, body: { upTo } }).catch(
    () => undefined,
  );
}

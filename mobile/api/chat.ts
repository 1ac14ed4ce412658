import { useInfiniteQuery } from '@tanstack/react-query';
import type { Message } from '@voicematch/protocol';
import { addMessage } from './cachePatches';
import { refreshFriends } from './friends';
import { ApiError, request } from './http';
import { paging, type PagedQuery } from './queryClient';
import { queryKeys } from './queryKeys';
import { command } from './socket';
import { useRetryKey } from './useRetryKey';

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

export function useChatSender(toId: string): (text: string) => Promise<void> {
  const withKey = useRetryKey();
  return async (text) => {
    try {
      const { message } = await withKey(text, (id) => command('message.send', { id, toId, text }));
      addMessage(toId, message);
    } catch (error) {
      // The friendship ended unannounced; this closes the chat.
      if (error instanceof ApiError && error.code === 'not_friends') void refreshFriends();
      throw error;
    }
  };
}

/** If this fails, the chat just stays marked as unread. */
export function markRead(userId: string, upTo: number): void {
  request('POST /friends/:userId/read', { params: { userId }, body: { upTo } }).catch(
    () => undefined,
  );
}

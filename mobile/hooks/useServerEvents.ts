import { useEffect } from 'react';
import { watchEntitlement } from '../api/billing';
import { refreshBoard } from '../api/board';
import { addMessage } from '../api/chat';
import { refreshFriends } from '../api/friends';
import { useMe } from '../api/me';
import { refreshReports } from '../api/moderation';
import { queryClient } from '../api/queryClient';
import { queryKeys } from '../api/queryKeys';
import { onConnected, onServerEvent } from '../api/socket';
import { showToast } from '../stores/toast';

function refreshAfterGap(): void {
  void refreshFriends();
  void queryClient.invalidateQueries({ queryKey: queryKeys.chats });
}

/** Keeps the lists in step with the server's events. */
export function useServerEvents(): void {
  const ownId = useMe().user.id;

  useEffect(() => {
    const unsubscribes = [
      // Whatever happened before the socket opened was not announced.
      onConnected(refreshAfterGap),
      onServerEvent('message.new', ({ toId, from, ...message }) => {
        addMessage(from.id === ownId ? toId : from.id, message);
        void refreshFriends();
      }),
      onServerEvent('missedCalls.changed', () => {
        void refreshFriends();
        void queryClient.invalidateQueries({ queryKey: queryKeys.missedCalls });
      }),
      onServerEvent('friend.request', refreshFriends),
      onServerEvent('report.new', () => {
        void refreshReports();
        showToast('A new report is waiting');
      }),
      onServerEvent('friends.changed', () => {
        refreshAfterGap();
        void refreshBoard();
      }),
      onServerEvent('presence.changed', refreshFriends),
      onServerEvent('chat.read', refreshFriends),
      watchEntitlement(),
    ];
    return () => unsubscribes.forEach((unsubscribe) => unsubscribe());
  }, [ownId]);
}

import { useEffect } from 'react';
import { watchEntitlement } from '../api/billing';
import { refreshBoard } from '../api/board';
import { applyMessage, applyPresence, applyRead } from '../api/cachePatches';
import { catchUp } from '../api/catchUp';
import { refreshEncounters } from '../api/encounters';
import { refreshFriends } from '../api/friends';
import { useMe } from '../api/me';
import { refreshReports } from '../api/moderation';
import { queryClient } from '../api/queryClient';
import { queryKeys } from '../api/queryKeys';
import { onConnected, onServerEvent } from '../api/socket';
import { showToast } from '../stores/toast';

const ENCOUNTER_EVENTS = [
  'proposal.closed',
  'call.closed',
  'friend.request',
  'friends.changed',
] as const;

/** Keeps the lists in step with the server's events. */
export function useServerEvents(): void {
  const ownId = useMe().user.id;

  useEffect(() => {
    const unsubscribes = [
      // Whatever happened before the socket opened was not announced.
      onConnected(catchUp),
      onServerEvent('message.new', (event) => applyMessage(ownId, event)),
      onServerEvent('missedCalls.changed', () => {
        void refreshFriends();
        void queryClient.invalidateQueries({ queryKey: queryKeys.missedCalls });
      }),
      onServerEvent('friend.request', refreshFriends),
      onServerEvent('report.new', () => {
        void refreshReports();
        showToast('A new report is waiting');
      }),
      onServerEvent('report.resolved', refreshReports),
      onServerEvent('friends.changed', () => {
        void refreshFriends();
        void queryClient.invalidateQueries({ queryKey: queryKeys.chats });
        void refreshBoard();
      }),
      ...ENCOUNTER_EVENTS.map((event) => onServerEvent(event, refreshEncounters)),
      onServerEvent('presence.changed', applyPresence),
      onServerEvent('chat.read', applyRead),
      watchEntitlement(),
    ];
    return () => unsubscribes.forEach((unsubscribe) => unsubscribe());
  }, [ownId]);
}

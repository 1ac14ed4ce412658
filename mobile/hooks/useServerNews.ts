import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { billing } from '../api/billing';
import { refreshBoard } from '../api/board';
import { addMessage } from '../api/chat';
import { refreshFriends } from '../api/friends';
import { refreshMe, useMe } from '../api/me';
import { queryClient } from '../api/queryClient';
import { refreshReports } from '../api/safety';
import { onConnected, onServerEvent } from '../api/socket';
import { showToast } from '../components/ui';
import { pushService } from '../platform/pushService';
import { notify } from '../stores/notifications';

/** Keeps the lists in step with the server's events, and turns those into notifications. */
export function useServerNews(): void {
  const ownId = useMe().user.id;
  const navigation = useNavigation();

  useEffect(() => {
    const unsubscribes = [
      // Whatever happened before the socket opened was not announced.
      onConnected(() => {
        void refreshFriends();
        void queryClient.invalidateQueries({ queryKey: ['chat'] });
      }),
      onServerEvent('message.new', ({ toId, from, ...message }) => {
        addMessage(from.id === ownId ? toId : from.id, message);
        void refreshFriends();
        if (from.id !== ownId)
          notify({
            title: from.nickname,
            body: message.text,
            target: { kind: 'messages', userId: from.id },
          });
      }),
      onServerEvent('friend.request', ({ from }) => {
        void refreshFriends();
        notify({ title: from.nickname, body: 'wants to be friends', target: { kind: 'requests' } });
      }),
      onServerEvent('proposal.created', ({ role, partner }) => {
        if (role === 'callee')
          notify({ title: partner.nickname, body: 'is calling you', target: { kind: 'calls' } });
      }),
      onServerEvent('report.new', () => {
        void refreshReports();
        showToast('A new report is waiting');
        notify({
          title: 'New report',
          body: 'It is due within 24 hours.',
          target: { kind: 'reports' },
        });
      }),
      onServerEvent('friends.changed', () => {
        void refreshFriends();
        void refreshBoard();
      }),
      onServerEvent('presence.changed', refreshFriends),
      onServerEvent('chat.read', refreshFriends),
      billing.onEntitlementChange(refreshMe),
      pushService.onNotification((target) => {
        if (target.kind === 'messages') navigation.navigate('Chat', { userId: target.userId });
        if (target.kind === 'requests')
          navigation.navigate('Tabs', { screen: 'Friends' }, { pop: true });
        if (target.kind === 'reports') navigation.navigate('Reports');
      }),
    ];
    return () => unsubscribes.forEach((unsubscribe) => unsubscribe());
  }, [navigation, ownId]);
}

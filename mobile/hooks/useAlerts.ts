import { NavigationContainerRefContext, useNavigation } from '@react-navigation/native';
import { use, useEffect } from 'react';
import type { Topic } from '../alerts/types';
import { useMe } from '../api/me';
import type { StackRoutes } from '../constants/routes';
import { push } from '../platform/push';
import { startNotifications } from '../stores/notifications';

/** Raises notifications while mounted, and opens the screen that a tapped one is about. */
export function useAlerts(): void {
  const ownId = useMe().user.id;
  const container = use(NavigationContainerRefContext);
  const { navigate } = useNavigation();

  useEffect(() => {
    function onScreen(): Topic | undefined {
      const route = container?.getCurrentRoute();
      if (route?.name === 'Friends') return 'requests';
      if (route?.name === 'Chat') return `chat/${(route.params as StackRoutes['Chat']).userId}`;
      return undefined;
    }
    return startNotifications(ownId, onScreen);
  }, [ownId, container]);

  useEffect(
    () =>
      push.onNotification((topic) => {
        // A ring, a match and a waiting member need no screen opened: they show over all of them.
        const [subject, userId] = topic.split('/');
        if (subject === 'requests') navigate('Tabs', { screen: 'Friends' }, { pop: true });
        if (subject === 'missed') navigate('RecentCalls');
        if (subject === 'reports') navigate('Reports');
        if (subject === 'chat' && userId) navigate('Chat', { userId });
      }),
    [navigate],
  );
}

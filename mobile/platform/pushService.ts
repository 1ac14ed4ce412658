import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import { LOCAL_TOKEN, type PushService } from './pushTypes';

const channelId = 'activity';

export const pushService: PushService = {
  async requestPermission() {
    // Android 13 shows its prompt only once the app has a channel.
    if (Platform.OS === 'android') {
      await Notifications.setNotificationChannelAsync(channelId, {
        name: 'Messages and calls',
        importance: Notifications.AndroidImportance.HIGH,
      });
    }
    return (await Notifications.requestPermissionsAsync()).granted;
  },
  async register() {
    return (await Notifications.getPermissionsAsync()).granted ? LOCAL_TOKEN : null;
  },
  async show({ title, body, target, silent }) {
    await Notifications.scheduleNotificationAsync({
      content: { title, body, sound: !silent, data: { target } },
      trigger: Platform.OS === 'android' ? { channelId } : null,
    });
  },
  onNotification(handler) {
    const subscription = Notifications.addNotificationResponseReceivedListener(({ notification }) =>
      handler(notification.request.content.data?.target as Parameters<typeof handler>[0]),
    );
    return () => subscription.remove();
  },
  clear: () => Notifications.dismissAllNotificationsAsync(),
};

import { openSettings } from 'expo-linking';
import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import { LOCAL_TOKEN, type PushPermission, type PushService, type Topic } from '../alerts/types';

// Without a handler nothing shows while the app is in front. Each alert decides its own sound.
Notifications.setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: true,
    shouldShowList: true,
    shouldPlaySound: true,
    shouldSetBadge: false,
  }),
});

/** One of the files in assets/sounds. */
const RING_SOUND = 'ring.wav';

/** On Android the channel decides the sound, and the prompt appears only once one exists. */
async function createChannels(): Promise<void> {
  if (Platform.OS !== 'android') return;
  const importance = Notifications.AndroidImportance.HIGH;
  await Notifications.setNotificationChannelAsync('audible', {
    name: 'Messages, friend requests and people waiting',
    importance,
  });
  await Notifications.setNotificationChannelAsync('rings', {
    name: 'Incoming calls',
    importance,
    sound: RING_SOUND,
    audioAttributes: { usage: Notifications.AndroidAudioUsage.NOTIFICATION_RINGTONE },
    enableVibrate: true,
  });
  await Notifications.setNotificationChannelAsync('silent', {
    name: 'Alerts during a search or a call',
    importance,
    sound: null,
  });
}

function toPermission(answer: Notifications.NotificationPermissionsStatus): PushPermission {
  if (answer.granted) return 'granted';
  return answer.canAskAgain ? 'unasked' : 'refused';
}

export const push: PushService = {
  permission: async () => toPermission(await Notifications.getPermissionsAsync()),
  async requestPermission() {
    await createChannels();
    return (await Notifications.requestPermissionsAsync()).granted ? 'granted' : 'refused';
  },
  async register() {
    if ((await push.permission()) !== 'granted') return null;
    await createChannels();
    return LOCAL_TOKEN;
  },
  onNotification(handler) {
    function open({ notification }: Notifications.NotificationResponse): void {
      Notifications.clearLastNotificationResponse();
      handler(notification.request.identifier as Topic);
    }
    // A tap that launched the app came before anything was listening.
    const launchedBy = Notifications.getLastNotificationResponse();
    if (launchedBy) open(launchedBy);
    const subscription = Notifications.addNotificationResponseReceivedListener(open);
    return () => subscription.remove();
  },
  async show({ topic, title, body, silent }) {
    // The app itself can't ring from the background, so there a ring is never silent.
    const ring = topic === 'ring';
    await Notifications.scheduleNotificationAsync({
      identifier: topic,
      content: { title, body, sound: ring ? RING_SOUND : !silent },
      trigger: { channelId: ring ? 'rings' : silent ? 'silent' : 'audible' },
    });
  },
  dismiss: (topic) =>
    topic
      ? Notifications.dismissNotificationAsync(topic)
      : Notifications.dismissAllNotificationsAsync(),
  openSettings,
};

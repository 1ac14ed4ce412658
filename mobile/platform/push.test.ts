// expo-notifications' own JavaScript runs here. Only its native modules are stood in for.
import { Platform } from 'react-native';

jest.unmock('expo-notifications');
// The preset plays Expo Go, and the app is a build of its own.
jest.mock('expo/src/environment/ExpoGo', () => ({ isRunningInExpoGo: () => false }));

const android = Platform.OS === 'android';
const channels = new Map<string, { sound?: string | null }>();
const shown = new Map<string, object>();
const handled: object[] = [];
let permission = 'undetermined';
let allows = true;
let lastTap: object | null = null;

const answer = () => ({
  status: permission,
  granted: permission === 'granted',
  canAskAgain: permission !== 'denied',
});

const nativeModules = {
  ExpoNotificationPermissionsModule: {
    getPermissionsAsync: async () => answer(),
    async requestPermissionsAsync() {
      // Android shows no prompt to an app without a channel.
      if (!android || channels.size > 0) permission = allows ? 'granted' : 'denied';
      return answer();
    },
  },
  ExpoNotificationChannelManager: {
    setNotificationChannelAsync: async (id: string, channel: object) => channels.set(id, channel),
  },
  ExpoNotificationScheduler: {
    async scheduleNotificationAsync(
      id: string,
      content: { sound: string | boolean },
      trigger: { channelId: string } | null,
    ) {
      // On Android the channel decides: no setting means the usual sound, and null means none.
      const channel = trigger && channels.get(trigger.channelId);
      const sound = channel
        ? channel.sound === undefined
          ? true
          : (channel.sound ?? false)
        : content.sound;
      shown.set(id, { ...content, sound, channel });
    },
  },
  ExpoNotificationPresenter: {
    dismissNotificationAsync: async (id: string) => shown.delete(id),
    dismissAllNotificationsAsync: async () => shown.clear(),
  },
  ExpoNotificationsHandlerModule: {
    handleNotificationAsync: async (_id: string, behaviour: object) => handled.push(behaviour),
  },
  ExpoNotificationsEmitter: {
    getLastNotificationResponse: () => lastTap,
    clearLastNotificationResponse: () => void (lastTap = null),
  },
  ExpoNotificationChannelGroupManager: {},
  ExpoPushTokenManager: {},
  NotificationsServerRegistrationModule: { getRegistrationInfoAsync: async () => null },
};
for (const [name, methods] of Object.entries(nativeModules)) {
  globalThis.expo.modules[name] = { ...methods, __expo_module_name__: name };
}

// Loaded only now, because the library looks for its native modules as it is imported.
const { push } = jest.requireActual<typeof import('./push')>('./push');
const emit = (module: string, event: string, payload: object) =>
  jest.requireActual(`expo-notifications/build/${module}`).default.emit(event, payload);
const notification = (identifier: string) => ({ request: { identifier, content: {} } });
const alert = { title: 'Ada', body: 'Hello', silent: false };

function tap(topic: string) {
  lastTap = { notification: notification(topic) };
  emit('NotificationsEmitterModule', 'onDidReceiveNotificationResponse', lastTap);
}

beforeEach(() => {
  lastTap = null;
  channels.clear();
  shown.clear();
  permission = 'undetermined';
  allows = true;
});

test.each([
  [true, 'granted', 'local'],
  [false, 'refused', null],
])('a member who allows (%s) is %s', async (allowing, result, token) => {
  allows = allowing;
  expect(await push.permission()).toBe('unasked');
  expect(await push.requestPermission()).toBe(result);
  expect(await push.permission()).toBe(result);
  expect(await push.register()).toBe(token);
});

test('a ring has our own sound, a message the usual one, and an alert during a call none', async () => {
  await push.requestPermission();
  await push.show({ ...alert, topic: 'ring', silent: true });
  await push.show({ ...alert, topic: 'chat/ada' });
  await push.show({ ...alert, topic: 'requests', silent: true });
  expect(Object.fromEntries(shown)).toMatchObject({
    ring: { sound: 'ring.wav', channel: android ? { audioAttributes: { usage: 6 } } : null },
    'chat/ada': { sound: true, title: 'Ada', body: 'Hello' },
    requests: { sound: false },
  });
  await push.dismiss('ring');
  expect([...shown.keys()]).toEqual(['chat/ada', 'requests']);
  await push.dismiss();
  expect(shown.size).toBe(0);
});

test('a notification shows while the app is in front, and a tap tells its topic', async () => {
  emit('NotificationsHandlerModule', 'onHandleNotification', {
    id: 'one',
    notification: notification('requests'),
  });
  await new Promise((resolve) => setTimeout(resolve));
  expect(handled).toMatchObject([{ shouldShowBanner: true, shouldPlaySound: true }]);

  const topics: string[] = [];
  const unsubscribe = push.onNotification((topic) => topics.push(topic));
  tap('chat/ada');
  unsubscribe();
  tap('requests');
  expect(topics).toEqual(['chat/ada']);
});

test('the tap that launched the app is told to the first listener only', () => {
  const topics: string[] = [];
  tap('chat/ada');
  push.onNotification((topic) => topics.push(topic))();
  push.onNotification((topic) => topics.push(topic))();
  expect(topics).toEqual(['chat/ada']);
});

/* eslint-disable @typescript-eslint/no-require-imports -- Jest's mock factories load lazily. */
import { configure } from '@testing-library/react-native';

configure({ asyncUtilTimeout: 15_000 });

jest.mock('react-native-worklets', () => require('react-native-worklets/src/mock'));
jest.mock('react-native-reanimated', () => ({
  ...require('react-native-reanimated/mock'),
  useReducedMotion: () => true,
}));
jest.mock('react-native-keyboard-controller', () =>
  require('react-native-keyboard-controller/jest'),
);
jest.mock('@gorhom/bottom-sheet', () => ({
  __esModule: true,
  ...require('@gorhom/bottom-sheet/mock'),
}));
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);
// Testing Library would count an icon's glyph as part of its control's name.
jest.mock('@expo/vector-icons/Ionicons', () => () => null);
jest.mock('react-native-webview', () => ({ WebView: require('react-native').View }));
jest.mock('@react-native-community/datetimepicker', () => require('react-native').View);
jest.mock('expo-crypto', () => ({ randomUUID: () => require('node:crypto').randomUUID() }));
jest.mock('expo-secure-store', () => {
  const keychain = new Map<string, string>();
  return {
    getItemAsync: jest.fn(async (key: string) => keychain.get(key) ?? null),
    setItemAsync: jest.fn(async (key: string, value: string) => void keychain.set(key, value)),
    deleteItemAsync: jest.fn(async (key: string) => void keychain.delete(key)),
  };
});
jest.mock('expo-notifications', () => ({
  AndroidImportance: { HIGH: 6 },
  AndroidAudioUsage: { NOTIFICATION_RINGTONE: 6 },
  setNotificationHandler: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  dismissNotificationAsync: jest.fn(async () => {}),
  requestPermissionsAsync: jest.fn(),
  getPermissionsAsync: jest.fn(async () => ({ granted: true })),
  scheduleNotificationAsync: jest.fn(),
  dismissAllNotificationsAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(() => null),
  clearLastNotificationResponse: jest.fn(),
  addNotificationResponseReceivedListener: jest.fn(() => ({ remove() {} })),
}));
jest.mock('../api/transport', () => ({
  connectToServer: require('./fakeSocket').fakeSocket.connect,
}));
jest.mock('react-native-webrtc', () => require('./fakeWebrtc'));
jest.mock('react-native-incall-manager', () => ({
  start: jest.fn(),
  stop: jest.fn(),
  setForceSpeakerphoneOn: jest.fn(),
  requestAudioFocus: jest.fn(async () => 'AUDIOFOCUS_REQUEST_GRANTED'),
  abandonAudioFocus: jest.fn(),
  startRingtone: jest.fn(),
  stopRingtone: jest.fn(),
  setKeepScreenOn: jest.fn(),
  startRingback: jest.fn(),
  stopRingback: jest.fn(),
  startProximitySensor: jest.fn(),
  stopProximitySensor: jest.fn(),
  chooseAudioRoute: async () => ({}),
  getIsWiredHeadsetPluggedIn: async () => ({ isWiredHeadsetPluggedIn: false }),
}));
jest.mock('react-native-background-actions', () => ({
  start: jest.fn(async (task: () => void) => void task()),
  stop: jest.fn(async () => {}),
}));
require('react-native').NativeModules.InCallManager = { addListener() {}, removeListeners() {} };

beforeEach(() => {
  require('./fakeSocket').fakeSocket.reset();
  require('./fakeWebrtc').webrtc.reset();
});

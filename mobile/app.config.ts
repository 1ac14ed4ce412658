import type { ExpoConfig } from 'expo/config';
import { stagePalettes } from './constants/colors.ts';
import { withCalls } from './plugins/withCalls.ts';

const appId = process.env.APP_ID ?? 'app.voicematch';
const microphonePermission =
  'Voice Match uses the microphone during calls. Calls are never recorded.';

const config: ExpoConfig = {
  name: 'Voice Match',
  slug: 'voicematch',
  scheme: 'voicematch',
  version: '0.1.0',
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  ios: { bundleIdentifier: appId, infoPlist: { UIBackgroundModes: ['audio'] } },
  android: {
    package: appId,
    // The offline cache holds private chats.
    allowBackup: false,
    permissions: [
      'BLUETOOTH_CONNECT',
      'CHANGE_NETWORK_STATE',
      'FOREGROUND_SERVICE',
      'FOREGROUND_SERVICE_MICROPHONE',
    ],
    blockedPermissions: ['CAMERA', 'SYSTEM_ALERT_WINDOW'],
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/adaptive-icon.png',
      backgroundColor: stagePalettes.light.screen,
    },
  },
  web: { output: 'single', favicon: './assets/favicon.png' },
  plugins: [
    [
      'expo-splash-screen',
      {
        image: './assets/splash.png',
        imageWidth: 180,
        backgroundColor: stagePalettes.light.screen,
        dark: { backgroundColor: stagePalettes.dark.screen },
      },
    ],
    ['@config-plugins/react-native-webrtc', { microphonePermission }],
    ['expo-secure-store', { faceIDPermission: false }],
    [
      'expo-image-picker',
      {
        photosPermission: 'Voice Match uses the photo you choose as your avatar.',
        cameraPermission: false,
        microphonePermission,
      },
    ],
  ],
};

export default withCalls(config);

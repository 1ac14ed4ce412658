// Expo compiles only this file. Gradle and Xcode read it with the computer's own Node, which may be
// too old to import TypeScript.
import 'tsx/cjs';
import type { ExpoConfig } from 'expo/config';
import { callPalettes } from './constants/colors';
import { version } from './package.json';
import { withCalls } from './plugins/withCalls';
import { withoutRemotePush } from './plugins/withoutRemotePush';

const appId = process.env.APP_ID ?? 'app.voicematch';
const buildNumber = process.env.BUILD_NUMBER ?? '1';
if (!/^[1-9]\d*$/.test(buildNumber)) throw new Error('BUILD_NUMBER must be a whole number from 1.');

const microphonePermission =
  'Voice Match uses the microphone during calls. Calls are never recorded.';
// The App Store refuses an app that links camera code, as WebRTC does, and gives no purpose.
const cameraPermission =
  'Voice Match never turns on the camera. Its calling library includes video support, which the app does not use.';

const config: ExpoConfig = {
  name: 'Voice Match',
  slug: 'voicematch',
  scheme: 'voicematch',
  version,
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  ios: {
    bundleIdentifier: appId,
    buildNumber,
    infoPlist: {
      UIBackgroundModes: ['audio'],
      // The development launcher has a text of its own, and takes it out of a release.
      NSLocalNetworkUsageDescription:
        'Voice Match uses the local network only when its server, or the friend you call, is on it.',
    },
  },
  android: {
    package: appId,
    versionCode: Number(buildNumber),
    // The offline cache holds private chats.
    allowBackup: false,
    permissions: [
      'BLUETOOTH_CONNECT',
      'CHANGE_NETWORK_STATE',
      'FOREGROUND_SERVICE',
      'FOREGROUND_SERVICE_MICROPHONE',
    ],
    // Libraries ask for these. The system's photo picker needs no access to storage.
    blockedPermissions: [
      'CAMERA',
      'READ_EXTERNAL_STORAGE',
      'SYSTEM_ALERT_WINDOW',
      'WRITE_EXTERNAL_STORAGE',
    ],
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/adaptive-icon.png',
      backgroundColor: callPalettes.light.screen,
    },
  },
  web: { output: 'single', favicon: './assets/favicon.png' },
  plugins: [
    // iOS 27 stops an app at launch unless it has the scene life cycle.
    ['expo-build-properties', { ios: { enableSceneSupport: true } }],
    [
      'expo-notifications',
      {
        icon: './assets/notification-icon.png',
        color: callPalettes.light.screen,
        // The plugin puts them in the app, where react-native-incall-manager finds its two as well.
        sounds: [
          './assets/sounds/ring.wav',
          './assets/sounds/incallmanager_ringtone.mp3',
          './assets/sounds/incallmanager_ringback.mp3',
        ],
      },
    ],
    [
      'expo-splash-screen',
      {
        image: './assets/splash.png',
        imageWidth: 180,
        backgroundColor: callPalettes.light.screen,
        dark: { backgroundColor: callPalettes.dark.screen },
      },
    ],
    ['@config-plugins/react-native-webrtc', { cameraPermission, microphonePermission }],
    ['expo-secure-store', { faceIDPermission: false }],
    [
      'expo-image-picker',
      {
        photosPermission: 'Voice Match uses the photo you choose as your avatar.',
        cameraPermission,
        microphonePermission,
      },
    ],
  ],
};

export default withoutRemotePush(withCalls(config));

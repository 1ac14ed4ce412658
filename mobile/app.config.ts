import type { ExpoConfig } from 'expo/config';
import { stagePalettes } from './constants/colors.ts';

const appId = process.env.APP_ID ?? 'app.voicematch';

const config: ExpoConfig = {
  name: 'Voice Match',
  slug: 'voicematch',
  scheme: 'voicematch',
  version: '0.1.0',
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  ios: { bundleIdentifier: appId },
  android: {
    package: appId,
    // The offline cache holds private chats.
    allowBackup: false,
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
    ['expo-secure-store', { faceIDPermission: false }],
    [
      'expo-image-picker',
      {
        photosPermission: 'Voice Match uses the photo you choose as your avatar.',
        cameraPermission: false,
      },
    ],
  ],
};

export default config;

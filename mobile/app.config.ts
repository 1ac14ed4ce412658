import type { ExpoConfig } from 'expo/config';

const appId = process.env.APP_ID ?? 'app.voicematch';

const config: ExpoConfig = {
  name: 'Voice Match',
  slug: 'voicematch',
  scheme: 'voicematch',
  version: '0.1.0',
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  ios: { bundleIdentifier: appId },
  android: { package: appId },
  web: { output: 'single' },
  plugins: [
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

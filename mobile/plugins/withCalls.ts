import type { ExpoConfig } from 'expo/config';
import plugins from 'expo/config-plugins.js';

/** What a call needs to go on behind a locked screen. The libraries declare none of it. */
export function withCalls(config: ExpoConfig): ExpoConfig {
  const withService = plugins.withAndroidManifest(config, (android) => {
    const application = plugins.AndroidConfig.Manifest.getMainApplicationOrThrow(
      android.modResults,
    );
    const name = 'com.asterinet.react.bgactions.RNBackgroundActionsTask';
    application.service = [
      ...(application.service ?? []).filter(({ $ }) => $['android:name'] !== name),
      { $: { 'android:name': name, 'android:foregroundServiceType': 'microphone' } },
    ];
    return android;
  });
  // WebRTC's plugin always asks for the camera. A mod that is added earlier runs later.
  return plugins.withInfoPlist(withService, (ios) => {
    delete ios.modResults.NSCameraUsageDescription;
    return ios;
  });
}

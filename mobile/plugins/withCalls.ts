import type { ExpoConfig } from 'expo/config';
import { AndroidConfig, withAndroidManifest } from 'expo/config-plugins';

/** Declares the service that keeps an Android call going behind a locked screen. */
export function withCalls(config: ExpoConfig): ExpoConfig {
  return withAndroidManifest(config, (android) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(android.modResults);
    const name = 'com.asterinet.react.bgactions.RNBackgroundActionsTask';
    application.service = [
      ...(application.service ?? []).filter(({ $ }) => $['android:name'] !== name),
      { $: { 'android:name': name, 'android:foregroundServiceType': 'microphone' } },
    ];
    return android;
  });
}

import type { ExpoConfig } from 'expo/config';
import plugins from 'expo/config-plugins.js';

/** Declares the service that keeps an Android call going behind a locked screen. */
export function withCalls(config: ExpoConfig): ExpoConfig {
  return plugins.withAndroidManifest(config, (android) => {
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
}

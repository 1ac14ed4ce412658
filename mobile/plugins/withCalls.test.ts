import { execFileSync } from 'node:child_process';
import { join } from 'node:path';
import { Platform } from 'react-native';

const generated = () =>
  JSON.parse(
    execFileSync(
      process.execPath,
      [require.resolve('expo/bin/cli'), 'config', '--type', 'introspect', '--json'],
      {
        cwd: join(__dirname, '..'),
        env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
        encoding: 'utf8',
      },
    ),
  )._internal.modResults;

if (Platform.OS === 'ios') {
  test('Info.plist has the microphone and background audio, and no camera', () => {
    const { infoPlist } = generated().ios;
    expect(infoPlist.NSMicrophoneUsageDescription).toMatch(/during calls/);
    expect(infoPlist.UIBackgroundModes).toContain('audio');
    expect(infoPlist).not.toHaveProperty('NSCameraUsageDescription');
  });
} else {
  test('the manifest has all that calls need, and no camera', () => {
    const { manifest } = generated().android.manifest;
    const permissions = (removed: boolean) =>
      (manifest['uses-permission'] as { $: Record<string, string> }[])
        .filter(({ $ }) => ($['tools:node'] === 'remove') === removed)
        .map(({ $ }) => $['android:name']);
    const named = (names: string[]) => names.map((name) => `android.permission.${name}`);

    const needed = named([
      'ACCESS_NETWORK_STATE',
      'BLUETOOTH',
      'BLUETOOTH_CONNECT',
      'CHANGE_NETWORK_STATE',
      'FOREGROUND_SERVICE',
      'FOREGROUND_SERVICE_MICROPHONE',
      'INTERNET',
      'MODIFY_AUDIO_SETTINGS',
      'RECORD_AUDIO',
      'WAKE_LOCK',
    ]);
    expect(permissions(false)).toEqual(expect.arrayContaining(needed));
    for (const unwanted of named(['CAMERA', 'SYSTEM_ALERT_WINDOW'])) {
      expect(permissions(false)).not.toContain(unwanted);
      expect(permissions(true)).toContain(unwanted);
    }
    expect(manifest.application[0].service).toContainEqual({
      $: {
        'android:name': 'com.asterinet.react.bgactions.RNBackgroundActionsTask',
        'android:foregroundServiceType': 'microphone',
      },
    });
  });
}

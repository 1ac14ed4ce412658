import { execFileSync } from 'node:child_process';
import { cpSync, existsSync, mkdirSync, mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { join } from 'node:path';
import { Platform } from 'react-native';

// Generates the native project as a build does, from a copy of the config. It needs no SDK.
const app = join(__dirname, '..');
let project: string;
const read = (path: string) => readFileSync(join(project, Platform.OS, path), 'utf8');

function expo(cwd: string, ...words: string[]) {
  const env = {
    PATH: process.env.PATH,
    HOME: process.env.HOME,
    NODE_ENV: 'production' as const,
    CI: '1',
    EXPO_OFFLINE: '1',
    EXPO_NO_TELEMETRY: '1',
    EXPO_NO_DOTENV: '1',
    BUILD_NUMBER: '7',
    EXPO_PUBLIC_SERVER_URL: Platform.OS === 'android' ? 'http://voice.example.com' : '',
  };
  // Gradle and Xcode may run Node 20, which can't import TypeScript.
  const node = ['--no-experimental-strip-types', require.resolve('expo/bin/cli')];
  execFileSync(process.execPath, [...node, ...words], { cwd, env, stdio: 'pipe' });
}

beforeAll(() => {
  mkdirSync(join(app, '.expo'), { recursive: true });
  project = mkdtempSync(join(app, '.expo/native-'));
  for (const part of ['app.config.ts', 'package.json', 'assets', 'constants', 'plugins']) {
    cpSync(join(app, part), join(project, part), {
      recursive: true,
      filter: (path) => !path.includes('.test.'),
    });
  }
  expo(project, 'prebuild', '--no-install', '--platform', Platform.OS);
});
afterAll(() => rmSync(project, { recursive: true }));

test('a release is not bundled without a server that it can reach', () => {
  const options = [
    '--platform',
    Platform.OS,
    '--dev',
    'false',
    '--bundle-output',
    join(project, 'out'),
  ];
  expect(() => expo(app, 'export:embed', ...options)).toThrow(/needs EXPO_PUBLIC_SERVER_URL/);
});

const SOUNDS = ['ring.wav', 'incallmanager_ringtone.mp3', 'incallmanager_ringback.mp3'];

if (Platform.OS === 'ios') {
  /** The string under a key of Info.plist, or the first of its list. */
  const info = (key: string) =>
    read('VoiceMatch/Info.plist').match(`<key>${key}</key>\\s*(?:<array>\\s*)?<string>(.*)<`)?.[1];

  test('the app starts in a scene, as iOS 27 demands', () => {
    expect(info('UISceneDelegateClassName')).toBe('EXExpoAppSceneDelegate');
    const delegate = read('VoiceMatch/AppDelegate.swift');
    expect(delegate).toContain('ExpoReactNativeFactoryProvider');
    expect(delegate).not.toContain('UIWindow(frame:');
  });

  test('Info.plist has background audio, the build number and a true text for each purpose', () => {
    expect(info('UIBackgroundModes')).toBe('audio');
    expect(info('CFBundleVersion')).toBe('7');
    expect(info('NSMicrophoneUsageDescription')).toMatch(/during calls/);
    expect(info('NSCameraUsageDescription')).toMatch(/never turns on the camera/);
    expect(info('NSPhotoLibraryUsageDescription')).toMatch(/avatar/);
    expect(info('NSLocalNetworkUsageDescription')).toMatch(/its server/);
  });

  test('there is no entitlement, so a free Apple account can sign the app', () => {
    expect(read('VoiceMatch/VoiceMatch.entitlements')).not.toContain('<key>');
  });

  test('the sounds are in the bundle', () => {
    const xcode = read('VoiceMatch.xcodeproj/project.pbxproj');
    for (const sound of SOUNDS) expect(xcode).toContain(`${sound} in Resources`);
  });
} else {
  const manifest = () => read('app/src/main/AndroidManifest.xml');
  const permissions = (ending: string) =>
    [...manifest().matchAll(new RegExp(`android\\.permission\\.(\\w+)"${ending}`, 'g'))].map(
      ([, name]) => name,
    );

  test('the manifest asks for what calls need, and blocks the camera and storage', () => {
    expect(permissions('/>')).toEqual([
      'ACCESS_NETWORK_STATE',
      'BLUETOOTH',
      'BLUETOOTH_CONNECT',
      'CHANGE_NETWORK_STATE',
      'FOREGROUND_SERVICE',
      'FOREGROUND_SERVICE_MICROPHONE',
      'INTERNET',
      'MODIFY_AUDIO_SETTINGS',
      'RECORD_AUDIO',
      'VIBRATE',
      'WAKE_LOCK',
    ]);
    expect(permissions(' tools:node="remove"')).toEqual([
      'CAMERA',
      'READ_EXTERNAL_STORAGE',
      'SYSTEM_ALERT_WINDOW',
      'WRITE_EXTERNAL_STORAGE',
    ]);
  });

  test('the call service, the backup rule and the build number are declared', () => {
    expect(manifest()).toMatch(
      /RNBackgroundActionsTask" android:foregroundServiceType="microphone"/,
    );
    expect(manifest()).toContain('android:allowBackup="false"');
    expect(read('app/build.gradle')).toContain('versionCode 7');
  });

  test('the sounds and the notification icon are resources', () => {
    const resources = join(project, 'android/app/src/main/res');
    const files = [...SOUNDS.map((name) => `raw/${name}`), 'drawable-xhdpi/notification_icon.png'];
    expect(files.filter((file) => !existsSync(join(resources, file)))).toEqual([]);
    expect(manifest()).toContain(
      'notifications.default_notification_icon" android:resource="@drawable/notification_icon"',
    );
  });
}

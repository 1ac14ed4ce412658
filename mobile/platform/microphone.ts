import { openSettings } from 'expo-linking';
import { PermissionsAndroid, Platform } from 'react-native';
import { mediaDevices, permissions } from 'react-native-webrtc';
import type { Microphone, MicrophoneProblem } from './mediaTypes';

const ANDROID_12 = 31;
let askedForBluetooth = false;

/** Asks for permission if it has not been given. The microphone stays closed. */
export async function requestMicrophone(): Promise<'granted' | MicrophoneProblem> {
  if (!(await permissions.request({ name: 'microphone' }))) return 'denied';
  if (Platform.OS === 'android' && Platform.Version >= ANDROID_12 && !askedForBluetooth) {
    askedForBluetooth = true;
    // Refusing only keeps calls off Bluetooth headsets.
    await PermissionsAndroid.request(PermissionsAndroid.PERMISSIONS.BLUETOOTH_CONNECT);
  }
  return 'granted';
}

/** Echo cancellation, noise suppression and gain control are libwebrtc's defaults on phones. */
export async function openMicrophone(): Promise<Microphone | MicrophoneProblem> {
  try {
    const stream = await mediaDevices.getUserMedia({ audio: true });
    const track = stream.getAudioTracks()[0] as unknown as MediaStreamTrack;
    // `stop` would only disable the track; `release` frees its source.
    return { track, release: () => stream.release() };
  } catch (error) {
    return (error as Error).name === 'SecurityError' ? 'denied' : 'missing';
  }
}

/** Null where a page has no way to open them. */
export const openMicrophoneSettings: (() => Promise<void>) | null = openSettings;

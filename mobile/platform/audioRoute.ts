import { SECOND } from '@voicematch/protocol';
import { DeviceEventEmitter, NativeEventEmitter, NativeModules, Platform } from 'react-native';
import InCallManager from 'react-native-incall-manager';
import type { AudioRoute } from './mediaTypes';

export interface AudioRouter {
  setSpeaker(on: boolean): void;
  stop(): void;
}

type Routed = (route: AudioRoute) => void;

const ANDROID_ROUTES: Record<string, AudioRoute> = {
  EARPIECE: 'earpiece',
  SPEAKER_PHONE: 'speaker',
  WIRED_HEADSET: 'wired',
  BLUETOOTH: 'bluetooth',
};
const RESTORE_SPEAKER_MS = SECOND;

/** `false` would force the earpiece past a headset. The library reads null as "you choose". */
const forceSpeaker = (on: boolean): void =>
  InCallManager.setForceSpeakerphoneOn((on || null) as boolean);

/** The library keeps the choice, reports each change, and darkens the screen only at the earpiece. */
function routeAndroid(routed: Routed): AudioRouter {
  let stopped = false;
  function report({ selectedAudioDevice }: { selectedAudioDevice: string }): void {
    const route = ANDROID_ROUTES[selectedAudioDevice];
    if (route && !stopped) routed(route);
  }
  const subscription = DeviceEventEmitter.addListener('onAudioDeviceChanged', report);
  return {
    setSpeaker(on) {
      forceSpeaker(on);
      // A ringback may have set the route before we listened. Choosing none just reads it.
      void InCallManager.chooseAudioRoute('').then(report);
    },
    stop() {
      stopped = true;
      subscription.remove();
    },
  };
}

/** On iOS the library reports only wired headsets, and leaves the rest to us. */
function routeIos(routed: Routed): AudioRouter {
  let speaker = false;
  let wired = false;
  let stopped = false;
  let restoring: ReturnType<typeof setInterval> | undefined;

  function apply(): void {
    if (stopped) return;
    const route = speaker ? 'speaker' : wired ? 'wired' : 'earpiece';
    forceSpeaker(speaker);
    // Away from the ear, the sensor would blank the screen under a hand that reaches for a control.
    if (route === 'earpiece') InCallManager.startProximitySensor();
    else InCallManager.stopProximitySensor();
    routed(route);
  }
  function plugged(isPlugged: boolean): void {
    wired = isPlugged;
    apply();
  }

  const subscription = new NativeEventEmitter(NativeModules.InCallManager).addListener(
    'WiredHeadset',
    ({ isPlugged }: { isPlugged: boolean }) => plugged(isPlugged),
  );
  void InCallManager.getIsWiredHeadsetPluggedIn().then(({ isWiredHeadsetPluggedIn }) => {
    if (isWiredHeadsetPluggedIn) plugged(true);
  });
  return {
    setSpeaker(on) {
      speaker = on;
      apply();
      // iOS drops the speaker without a word when Bluetooth connects or WebRTC restarts its audio.
      // Asking again changes nothing while the speaker is on.
      clearInterval(restoring);
      if (on) restoring = setInterval(() => forceSpeaker(true), RESTORE_SPEAKER_MS);
    },
    stop() {
      stopped = true;
      clearInterval(restoring);
      subscription.remove();
    },
  };
}

/** Sends the call to the speaker when that is chosen, and else to a headset or the earpiece. */
export function routeAudio(routed: Routed): AudioRouter {
  return Platform.OS === 'android' ? routeAndroid(routed) : routeIos(routed);
}

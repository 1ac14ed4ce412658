import {
  AppState,
  DeviceEventEmitter,
  NativeEventEmitter,
  NativeModules,
  Platform,
} from 'react-native';
import InCallManager from 'react-native-incall-manager';
import { stopChime } from './chime';
import type { AudioRoute, AudioSession, AudioSessionListener } from './mediaTypes';

export const SPEAKER_AT_FIRST = false;

const ANDROID_ROUTES: Record<string, AudioRoute> = {
  EARPIECE: 'earpiece',
  SPEAKER_PHONE: 'speaker',
  WIRED_HEADSET: 'wired',
  BLUETOOTH: 'bluetooth',
};

interface Watch {
  speakerChosen(on: boolean): void;
  stop(): void;
}

function watchAndroid(listener: AudioSessionListener): Watch {
  let lostForGood = false;
  let refocused = false;
  const subscriptions = [
    DeviceEventEmitter.addListener(
      'onAudioDeviceChanged',
      (event: { selectedAudioDevice: string }) => {
        const route = ANDROID_ROUTES[event.selectedAudioDevice];
        if (route) listener.routed(route);
      },
    ),
    DeviceEventEmitter.addListener('onAudioFocusChange', ({ eventText }: { eventText: string }) => {
      lostForGood = eventText === 'AUDIOFOCUS_LOSS';
      listener.interrupted(lostForGood || eventText === 'AUDIOFOCUS_LOSS_TRANSIENT');
    }),
    // Android never hands back a permanent loss, so ask again when the member returns.
    AppState.addEventListener('change', async (state) => {
      if (state !== 'active' || !lostForGood) return;
      refocused = true;
      if ((await InCallManager.requestAudioFocus()) !== 'AUDIOFOCUS_REQUEST_GRANTED') return;
      lostForGood = false;
      listener.interrupted(false);
    }),
  ];
  return {
    speakerChosen: () => {},
    stop() {
      subscriptions.forEach((subscription) => subscription.remove());
      if (refocused) void InCallManager.abandonAudioFocus();
    },
  };
}

/** iOS reports wired headsets only. It picks Bluetooth, and silences an interrupted call, itself. */
function watchIos(listener: AudioSessionListener): Watch {
  let speaker = false;
  let wired = false;
  const report = (): void => listener.routed(speaker ? 'speaker' : wired ? 'wired' : 'earpiece');
  const subscription = new NativeEventEmitter(NativeModules.InCallManager).addListener(
    'WiredHeadset',
    ({ isPlugged }: { isPlugged: boolean }) => {
      wired = isPlugged;
      report();
    },
  );
  return {
    speakerChosen(on) {
      speaker = on;
      report();
    },
    stop: () => subscription.remove(),
  };
}

/** Takes the audio session and audio focus, and turns on the proximity sensor. */
export function startAudioSession(listener: AudioSessionListener): AudioSession {
  const watch = Platform.OS === 'android' ? watchAndroid(listener) : watchIos(listener);
  // Crossed rings become a call unanswered, and a chime stopped later would take the session with it.
  stopChime();
  InCallManager.start({ media: 'audio' });
  return {
    // react-native-webrtc plays what it receives by itself.
    play: () => {},
    setSpeaker(on) {
      // `false` would force the earpiece past a headset. The library reads null as "you choose".
      InCallManager.setForceSpeakerphoneOn((on || null) as boolean);
      watch.speakerChosen(on);
    },
    stop() {
      watch.stop();
      InCallManager.stop();
    },
  };
}

// Stands in for the native module of react-native-incall-manager, after its InCallManagerModule.java
// and RNInCallManager.m. It keeps the state that they keep, and makes no sound.

export type PhoneSystem = 'ios' | 'android';

export interface PhoneAudio {
  /** The audio session on iOS, and audio focus with the call mode on Android. */
  inCall: boolean;
  ringtone: { sound: string; seconds?: number; vibrates?: boolean } | null;
  ringback: string | null;
  onSpeaker: boolean;
  headset: boolean;
  proximitySensor: boolean;
  screenKeptOn: boolean;
  /** Android refuses audio focus during a cellular call. */
  focusAvailable: boolean;
}

export const QUIET_PHONE: Readonly<PhoneAudio> = {
  inCall: false,
  ringtone: null,
  ringback: null,
  onSpeaker: false,
  headset: false,
  proximitySensor: false,
  screenKeptOn: false,
  focusAvailable: true,
};

type Emit = (event: string, payload: object) => void;

export function createInCallModule(system: PhoneSystem, audio: PhoneAudio, emit: Emit): object {
  const ios = system === 'ios';
  const status = () => ({
    selectedAudioDevice: audio.onSpeaker
      ? 'SPEAKER_PHONE'
      : audio.headset
        ? 'WIRED_HEADSET'
        : 'EARPIECE',
  });

  function stop(): void {
    if (!audio.inCall) return;
    Object.assign(audio, {
      inCall: false,
      ringback: null,
      onSpeaker: false,
      proximitySensor: false,
      screenKeptOn: false,
    });
  }

  const common = {
    addListener() {},
    removeListeners() {},
    start() {
      if (audio.inCall) return;
      Object.assign(audio, { inCall: true, proximitySensor: true, screenKeptOn: true });
      if (ios) return;
      audio.ringtone = null;
      emit('onAudioDeviceChanged', status());
    },
    stop,
    startRingback: (sound: string) => void (audio.ringback = sound),
    stopRingback: () => void (audio.ringback = null),
    stopRingtone() {
      // iOS deactivates the audio session, whoever is using it.
      if (ios && audio.ringtone) audio.inCall = false;
      audio.ringtone = null;
    },
    setForceSpeakerphoneOn(flag: -1 | 0 | 1) {
      const changed = audio.onSpeaker !== (flag === 1);
      audio.onSpeaker = flag === 1;
      if (changed && !ios) emit('onAudioDeviceChanged', status());
    },
    setKeepScreenOn: (on: boolean) => void (audio.screenKeptOn = on),
    startProximitySensor: () => void (audio.proximitySensor = true),
    stopProximitySensor: () => void (audio.proximitySensor = false),
    getIsWiredHeadsetPluggedIn: async () => audio.headset,
  };

  if (ios)
    return { ...common, startRingtone: (sound: string) => void (audio.ringtone = { sound }) };
  return {
    ...common,
    startRingtoneWithVibration(sound: string, seconds: number, pattern: number[] | null) {
      // A ringtone ends the call mode.
      stop();
      if (audio.focusAvailable) audio.ringtone = { sound, seconds, vibrates: pattern !== null };
    },
    chooseAudioRoute: async () => status(),
    requestAudioFocusJS: async () =>
      audio.focusAvailable ? 'AUDIOFOCUS_REQUEST_GRANTED' : 'AUDIOFOCUS_REQUEST_FAILED',
    abandonAudioFocusJS: async () => 'AUDIOFOCUS_REQUEST_GRANTED',
  };
}

import { SECOND } from '@voicematch/protocol';
import { AppState, DeviceEventEmitter, Platform } from 'react-native';
import InCallManager from 'react-native-incall-manager';

const ASK_AGAIN_MS = 2 * SECOND;

/**
 * Tells when another app takes Android's audio and when it is back, until the returned function is
 * called. iOS silences an interrupted call itself, and the library passes on no word of it.
 */
export function watchAudioFocus(interrupted: (interrupted: boolean) => void): () => void {
  if (Platform.OS !== 'android') return () => {};
  let asking: ReturnType<typeof setInterval> | undefined;
  let asked = false;

  function stopAsking(): void {
    clearInterval(asking);
    asking = undefined;
  }

  /** Only in front: a member who has left for another app means to hear that one. */
  async function askAgain(): Promise<void> {
    if (asking === undefined || AppState.currentState !== 'active') return;
    asked = true;
    const answer = await InCallManager.requestAudioFocus();
    if (asking === undefined || answer !== 'AUDIOFOCUS_REQUEST_GRANTED') return;
    stopAsking();
    interrupted(false);
  }

  const subscriptions = [
    DeviceEventEmitter.addListener('onAudioFocusChange', ({ eventText }: { eventText: string }) => {
      stopAsking();
      // Android hands back a passing loss, as to a cellular call, but never a permanent one.
      const permanent = eventText === 'AUDIOFOCUS_LOSS';
      if (permanent) asking = setInterval(askAgain, ASK_AGAIN_MS);
      interrupted(permanent || eventText === 'AUDIOFOCUS_LOSS_TRANSIENT');
    }),
    AppState.addEventListener('change', askAgain),
  ];
  return () => {
    stopAsking();
    for (const subscription of subscriptions) subscription.remove();
    if (asked) void InCallManager.abandonAudioFocus();
  };
}

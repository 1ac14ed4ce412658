import { SECOND } from '@voicematch/protocol';
import { AppState, DeviceEventEmitter, Platform } from 'react-native';
import InCallManager from 'react-native-incall-manager';

const ASK_AGAIN_MS = 2 * SECOND;

/** Android hands back focus that is `lent`, as to a cellular call, but never focus that is `lost`. */
type Focus = 'held' | 'lent' | 'lost';

const LOSSES: Record<string, Focus> = {
  AUDIOFOCUS_LOSS: 'lost',
  AUDIOFOCUS_LOSS_TRANSIENT: 'lent',
};

/**
 * Tells when another app has Android's audio and when it is back, until the returned function is
 * called. iOS silences an interrupted call itself, and the library passes on no word of it.
 */
export function watchAudioFocus(interrupted: (interrupted: boolean) => void): () => void {
  if (Platform.OS !== 'android') return () => {};
  let focus: Focus = 'held';
  let asking: ReturnType<typeof setInterval> | undefined;
  let stopped = false;

  function setFocus(next: Focus): void {
    if (stopped || next === focus) return;
    focus = next;
    clearInterval(asking);
    if (focus === 'lost') asking = setInterval(askAgain, ASK_AGAIN_MS);
    interrupted(focus !== 'held');
  }

  async function ask(): Promise<void> {
    const answer = await InCallManager.requestAudioFocus();
    setFocus(answer === 'AUDIOFOCUS_REQUEST_GRANTED' ? 'held' : 'lost');
  }

  /** Only in front: a member who has left for another app means to hear that one. */
  function askAgain(): void {
    if (focus === 'lost' && AppState.currentState === 'active') void ask();
  }

  const subscriptions = [
    DeviceEventEmitter.addListener('onAudioFocusChange', ({ eventText }: { eventText: string }) =>
      setFocus(LOSSES[eventText] ?? 'held'),
    ),
    AppState.addEventListener('change', askAgain),
  ];
  // No event tells of a cellular call that was under way before ours began. A refusal does.
  void ask();
  return () => {
    stopped = true;
    clearInterval(asking);
    for (const subscription of subscriptions) subscription.remove();
    void InCallManager.abandonAudioFocus();
  };
}

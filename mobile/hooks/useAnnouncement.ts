import { NavigationContext } from '@react-navigation/native';
import { use, useEffect, useEffectEvent } from 'react';
import { announce } from '../platform/screenReader';
import { Covered } from './covered';

/**
 * Has VoiceOver or TalkBack speak a message as it appears, unless its screen is out of sight. Pair
 * it with `aria-live`, which serves only browsers: iOS has no live regions, and on Android React
 * Native drops the attribute from a `Text` and flattens away a `View` that has nothing else.
 */
export function useAnnouncement(message: string | null | undefined): void {
  const covered = use(Covered);
  const screen = use(NavigationContext);
  const speak = useEffectEvent((words: string) => {
    if (!covered && (screen?.isFocused() ?? true)) announce(words);
  });
  useEffect(() => {
    if (message) speak(message);
  }, [message]);
}

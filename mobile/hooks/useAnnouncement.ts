import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

/**
 * Has VoiceOver or TalkBack speak a message as it appears. Pair it with `aria-live`, which serves
 * only browsers: iOS has no live regions, and on Android React Native drops the attribute from a
 * `Text` and flattens away a `View` that has nothing else.
 */
export function useAnnouncement(message: string | null | undefined): void {
  useEffect(() => {
    if (message) AccessibilityInfo.announceForAccessibility(message);
  }, [message]);
}

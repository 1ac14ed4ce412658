import { AccessibilityInfo } from 'react-native';

/** Queued, because VoiceOver would otherwise speak only the last of several that come together. */
export function announce(message: string): void {
  AccessibilityInfo.announceForAccessibilityWithOptions(message, { queue: true });
}

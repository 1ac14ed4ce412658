import type { Presence } from '@voicematch/protocol';
import { AppState } from 'react-native';

/** Whether a search pauses when the app leaves the screen. Phones suspend apps in the background. */
export const pausesInBackground: 'always' | 'sometimes' | 'rarely' = 'always';

/** iOS's `inactive`, as under a permission prompt or the control centre, is not away. */
export function devicePresence(): Presence {
  return AppState.currentState === 'background' ? 'away' : 'active';
}

/** Whether the member is looking at the app. */
export function isInFront(): boolean {
  return AppState.currentState === 'active';
}

/** Calls `changed` whenever either of those may have. Returns a function that stops. */
export function watchPresence(changed: () => void): () => void {
  const subscription = AppState.addEventListener('change', changed);
  return () => subscription.remove();
}

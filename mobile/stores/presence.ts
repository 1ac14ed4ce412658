import type { Presence } from '@voicematch/protocol';
import { devicePresence, watchPresence } from '../platform/presence';
import { isReporting, useReportForms } from './reportForm';

/** A member who is writing a report counts as away, so that no preview interrupts them. */
export function memberPresence(): Presence {
  return isReporting(useReportForms.getState()) ? 'away' : devicePresence();
}

/** Calls `changed` with each new `memberPresence`. Returns a function that stops. */
export function watchMemberPresence(changed: (presence: Presence) => void): () => void {
  let last = memberPresence();
  function check(): void {
    const presence = memberPresence();
    if (presence === last) return;
    last = presence;
    changed(presence);
  }
  const unsubscribes = [watchPresence(check), useReportForms.subscribe(check)];
  return () => unsubscribes.forEach((unsubscribe) => unsubscribe());
}

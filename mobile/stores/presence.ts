import type { Presence } from '@voicematch/protocol';
import { devicePresence, watchPresence } from '../platform/presence';
import { selectMicrophoneProblem, useActivity } from './activity';
import { isReporting, useReportForms } from './reportForm';

/** A member who is writing a report, or seeing to their microphone, gets no preview meanwhile. */
export function memberPresence(): Presence {
  const occupied =
    isReporting(useReportForms.getState()) ||
    selectMicrophoneProblem(useActivity.getState()) !== null;
  return occupied ? 'away' : devicePresence();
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
  const unsubscribes = [
    watchPresence(check),
    useReportForms.subscribe(check),
    useActivity.subscribe(check),
  ];
  return () => unsubscribes.forEach((unsubscribe) => unsubscribe());
}

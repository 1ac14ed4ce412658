import type { Presence } from '@voicematch/protocol';
import { useConnection } from '../api/connection';
import { onConnected, sendOnce } from '../api/socket';
import { devicePresence, watchPresence } from '../platform/presence';
import { selectMicrophoneProblem, useActivity } from './activity';
import { isReporting, useReportForms } from './reportForm';

/** What the newest socket has said, in its handshake or since. */
let told: Presence = 'active';

/** A member who is writing a report, or seeing to their microphone, gets no preview meanwhile. */
function memberPresence(): Presence {
  const occupied =
    isReporting(useReportForms.getState()) ||
    selectMicrophoneProblem(useActivity.getState()) !== null;
  return occupied ? 'away' : devicePresence();
}

const isLeaving = (): boolean => useActivity.getState().leaving !== null;

/** A search that was left without a socket stays held, or it could be matched ahead of its Cancel. */
export function presenceForHandshake(): Presence {
  return (told = isLeaving() ? 'away' : memberPresence());
}

function tellPresence(): void {
  const state = memberPresence();
  if (state === told || isLeaving() || !useConnection.getState().online) return;
  told = state;
  sendOnce('presence', { state });
}

/** Tells the server whether the member is there, until the returned function is called. */
export function startPresenceSync(): () => void {
  const unsubscribes = [
    onConnected(tellPresence),
    watchPresence(tellPresence),
    useReportForms.subscribe(tellPresence),
    useActivity.subscribe(tellPresence),
  ];
  return () => unsubscribes.forEach((unsubscribe) => unsubscribe());
}

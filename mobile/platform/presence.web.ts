import type { Presence } from '@voicematch/protocol';
import { createListeners } from '../utils/listeners';
import type * as native from './presence';

/** A hidden tab keeps running on a computer. A phone's browser freezes it when it sees fit. */
export const pausesInBackground: typeof native.pausesInBackground = matchMedia('(pointer: coarse)')
  .matches
  ? 'sometimes'
  : 'rarely';

let page: 'running' | 'frozen' | 'closing' = 'running';
const changes = createListeners();

function setPage(state: typeof page): void {
  page = state;
  changes.emit();
}

document.addEventListener('visibilitychange', () => changes.emit());
window.addEventListener('focus', () => changes.emit());
document.addEventListener('freeze', () => setPage('frozen'));
document.addEventListener('resume', () => setPage('running'));
window.addEventListener('pagehide', ({ persisted }) => setPage(persisted ? 'frozen' : 'closing'));
window.addEventListener('pageshow', () => setPage('running'));

export function devicePresence(): Presence {
  if (page === 'frozen') return 'away';
  // The server holds the search of a hidden tab that falls silent. A closed tab's should end.
  return document.visibilityState === 'hidden' && page !== 'closing' ? 'hidden' : 'active';
}

/** A window can be visible, and yet lie behind the one that the member is using. */
export function isInFront(): boolean {
  return document.visibilityState === 'visible' && document.hasFocus();
}

export const watchPresence: typeof native.watchPresence = changes.add;

import type { Hold, TicketView } from '@voicematch/protocol';

/** Only in `searching` can a ticket be matched. */
export type SearchPhase = 'searching' | 'offline' | Hold;

export function searchPhase({ hold }: TicketView, online: boolean): SearchPhase {
  return online ? (hold ?? 'searching') : 'offline';
}

import type { Hold, TicketView } from '@voicematch/protocol';
import { useConnection } from '../api/connection';

/** Only in `searching` can a ticket be matched. */
export type SearchPhase = 'searching' | 'offline' | Hold;

export function useSearchPhase({ hold }: TicketView): SearchPhase {
  return useConnection((connection) => connection.online) ? (hold ?? 'searching') : 'offline';
}

import { useQuery } from '@tanstack/react-query';
import { SECOND, type AckData, type TicketView } from '@voicematch/protocol';
import { queryKeys } from '../api/queryKeys';
import { fetchOutlook } from '../stores/actions';

/** Why a running search has found nobody yet, asked anew every few seconds. */
export function useOutlook(ticket: TicketView): AckData<'ticket.outlook'> | undefined {
  return useQuery({
    queryKey: queryKeys.outlook(ticket.id, ticket),
    queryFn: () => fetchOutlook(ticket.id),
    refetchInterval: 4 * SECOND,
    gcTime: 0,
  }).data;
}

import { useQuery } from '@tanstack/react-query';
import type { MissedCall } from '@voicematch/protocol';
import { request } from './http';
import { queryKeys } from './queryKeys';

/** The newest page is enough: there is one entry for each caller, and it is kept for a week. */
export function useMissedCalls(): MissedCall[] {
  const { data } = useQuery({
    queryKey: queryKeys.missedCalls,
    queryFn: () => request('GET /missed-calls', { query: {} }),
  });
  return data?.items ?? [];
}

/** All of them, or one caller's. If this fails, they just stay marked as new. */
export function markMissedCallsSeen(callerId?: string): void {
  request('POST /missed-calls/seen', { body: { callerId } }).catch(() => undefined);
}

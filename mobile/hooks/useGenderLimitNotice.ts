import { MINUTE } from '@voicematch/protocol';
import { useMe } from '../api/me';
import { queryClient } from '../api/queryClient';
import { queryKeys } from '../api/queryKeys';
import { formatTimestamp } from '../utils/formatTimestamp';

/** Once today's gender searches are used up, says so, and when they return. */
export function useGenderLimitNotice(): string | null {
  const { genderSearchesLeft, genderSearchesResetInMs } = useMe();
  if (genderSearchesLeft !== 0 || genderSearchesResetInMs === null) return null;
  const toldAt = queryClient.getQueryState(queryKeys.me)?.dataUpdatedAt ?? 0;
  const back = new Date(Math.round((toldAt + genderSearchesResetInMs) / MINUTE) * MINUTE);
  // After a change of time zone, the account's day doesn't end at this device's midnight.
  const midnight = back.getHours() === 0 && back.getMinutes() === 0;
  const when = midnight ? 'midnight' : formatTimestamp(back.getTime());
  return `You’ve used today’s gender searches. They come back at ${when}, and searching for anyone is always free.`;
}

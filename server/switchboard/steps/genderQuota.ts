import { tz } from '@date-fns/tz';
import { FREE_GENDER_SEARCHES } from '@voicematch/protocol';
import { addDays, startOfDay } from 'date-fns';
import { LRUCache } from 'lru-cache';

/** A free member's gender searches in the day that ends at `resetsAt`. */
export interface GenderQuota {
  count: number;
  resetsAt: number;
  timeZone: string;
}

/** The last answer for each zone, which takes longer to work out than the rest of a Start. */
const known = new LRUCache<string, { after: number; midnight: number }>({ max: 1000 });

function nextMidnight(after: number, timeZone: string): number {
  const last = known.get(timeZone);
  if (last && last.after <= after && after < last.midnight) return last.midnight;
  const midnight = startOfDay(addDays(after, 1, { in: tz(timeZone) })).getTime();
  known.set(timeZone, { after, midnight });
  return midnight;
}

export function genderSearchesLeft(quota: GenderQuota | null | undefined, now: number): number {
  return FREE_GENDER_SEARCHES - (quota && quota.resetsAt > now ? quota.count : 0);
}

/** How long until the used searches come back, or null if none is used. */
export function quotaResetsInMs(quota: GenderQuota | undefined, now: number): number | null {
  return quota && quota.resetsAt > now ? quota.resetsAt - now : null;
}

/** The quota after one more search. Moving to another zone can make a day longer, never shorter. */
export function chargeSearch(
  quota: GenderQuota | null,
  now: number,
  timeZone: string,
): GenderQuota {
  if (quota && quota.resetsAt > now) return { ...quota, count: quota.count + 1 };
  const moved = quota && quota.timeZone !== timeZone;
  const notBefore = moved ? nextMidnight(now, quota.timeZone) - 1 : now;
  return { count: 1, resetsAt: nextMidnight(notBefore, timeZone), timeZone };
}

import type { Filters } from '@voicematch/protocol';
import { genderOptions } from './gender';

export const hasFilter = ({ types, gender }: Filters): boolean =>
  types.length > 0 || gender !== null;

/** `INFP, ENTP · Female`, or `anyone`. */
export function describeFilters({ types, gender }: Filters): string {
  const parts = [types.join(', '), genderOptions.find(({ value }) => value === gender)?.label];
  return parts.filter(Boolean).join(' · ') || 'anyone';
}

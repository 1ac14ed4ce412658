import { ageOn, birthDateSchema, dateIn, FUTURE_BIRTH_DATE } from '@voicematch/protocol';
import { deviceTimeZone } from './timeZone';

// prettier-ignore
export const MONTHS = [
  'January', 'February', 'March', 'April', 'May', 'June',
  'July', 'August', 'September', 'October', 'November', 'December',
];

export const today = (): string => dateIn(deviceTimeZone(), Date.now());

/** `2001-05-04` as `4 May 2001`. */
export function formatDate(date: string): string {
  const [year, month = 1, day] = date.split('-').map(Number);
  return `${day} ${MONTHS[month - 1]} ${year}`;
}

export function formatDay(instant: number): string {
  return new Date(instant).toLocaleDateString(undefined, { dateStyle: 'long' });
}

export function formatDateTime(instant: number): string {
  return new Date(instant).toLocaleString(undefined, { dateStyle: 'long', timeStyle: 'short' });
}

/** The age that a birth date gives, or what is wrong with it. An empty date gives neither. */
export function readBirthDate(date: string): { age?: number; fault?: string } {
  if (date === '') return {};
  const fault = birthDateSchema.safeParse(date).error?.issues[0]?.message;
  if (fault) return { fault };
  return date > today() ? { fault: FUTURE_BIRTH_DATE } : { age: ageOn(today(), date) };
}

import { z } from 'zod';

export function isTimeZone(name: string): boolean {
  try {
    new Intl.DateTimeFormat('en', { timeZone: name });
    return true;
  } catch {
    return false;
  }
}

export const timeZoneSchema = z
  .string('The time zone is missing.')
  .trim()
  .max(64)
  .refine(isTimeZone, 'That time zone is unknown. Use a name such as Europe/Paris.');

export const EARLIEST_BIRTH_DATE = '1900-01-01';
export const FUTURE_BIRTH_DATE = 'That date is in the future.';

const isDigit = (codePoint: number): boolean => /\p{Nd}/u.test(String.fromCodePoint(codePoint));

/** Writes the digits of any script as 0 to 9. Unicode encodes each script's ten in that order. */
export function toAsciiDigits(text: string): string {
  return text.replace(/\p{Nd}/gu, (digit) => {
    const codePoint = digit.codePointAt(0) ?? 0;
    let first = codePoint;
    while (isDigit(first - 1)) first--;
    return String((codePoint - first) % 10);
  });
}

/** A calendar date, never an instant. Such strings sort as their days do. */
export const birthDateSchema = z
  .string('The birth date is missing.')
  .trim()
  .overwrite(toAsciiDigits)
  .regex(/^\d{4}-\d\d-\d\d$/, 'Write the birth date as YYYY-MM-DD, such as 1990-05-04.')
  .pipe(z.iso.date("That date doesn't exist. Check the day and the month."))
  .refine((date) => date >= EARLIEST_BIRTH_DATE, 'That date is before 1900. Check the year.');

/** The calendar date in a time zone at an instant. */
export function dateIn(timeZone: string, instant: number): string {
  const options = { timeZone, year: 'numeric', month: '2-digit', day: '2-digit' } as const;
  const [month, day, year] = new Intl.DateTimeFormat('en-US', options).format(instant).split('/');
  return `${year}-${month}-${day}`;
}

/** Whole years. A 29 February birthday comes on 1 March in other years. */
export function ageOn(today: string, birthDate: string): number {
  const years = Number(today.slice(0, 4)) - Number(birthDate.slice(0, 4));
  return today.slice(5) < birthDate.slice(5) ? years - 1 : years;
}

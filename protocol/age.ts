import { z } from 'zod';

function isTimeZone(name: string): boolean {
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

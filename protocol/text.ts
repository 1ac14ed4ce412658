import { z } from 'zod';
import type { Length } from './limits';

/** Control characters, and the direction overrides that would reorder the text around a name. */
const UNPRINTABLE = /[^\P{Cc}\n\t]|[\u202A-\u202E\u2066-\u2069]/gu;
const LONE_SURROGATE = /\p{Cs}/gu;
/** Nothing but spaces, characters that are never drawn, and accents with no letter under them. */
const BLANK = /^[\s\p{Cf}\p{Default_Ignorable_Code_Point}\p{Mn}\u2800\uFFFC\u{1D159}]*$/u;

/** Text as it is stored: one Unicode form, one kind of line end, nothing unprintable, trimmed. */
export function tidyText(typed: string): string {
  const text = typed
    .replace(/\r\n?/g, '\n')
    .replace(UNPRINTABLE, '')
    .replace(LONE_SURROGATE, '\uFFFD')
    .normalize('NFC')
    .trim();
  return BLANK.test(text) ? '' : text;
}

export function tidyLine(typed: string): string {
  return tidyText(typed).replace(/\s+/g, ' ');
}

/** What members write for each other: tidy, with at most one blank line in a row and none at an end. */
export function tidyParagraphs(typed: string): string {
  return tidyText(typed)
    .split(/[\n\u2028\u2029]/)
    .map((line) => (BLANK.test(line) ? '' : line))
    .join('\n')
    .replace(/\n{3,}/g, '\n\n')
    .trim();
}

export function countCharacters(text: string): number {
  return [...text].length;
}

/** A text field whose messages name it. `tidy` runs first, and its result is what is measured. */
export function textField(
  label: string,
  { min, max }: Length,
  tidy: (typed: string) => string = tidyParagraphs,
): z.ZodString {
  return z
    .string(`${label} is missing.`)
    .overwrite(tidy)
    .refine(
      (text) => countCharacters(text) >= min,
      min === 1 ? `${label} can't be empty.` : `${label} needs at least ${min} characters.`,
    )
    .refine((text) => countCharacters(text) <= max, `${label} can have at most ${max} characters.`);
}

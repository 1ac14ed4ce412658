import { toAsciiDigits } from '@voicematch/protocol';

const LOOK_ALIKES: Record<string, string> = {
  0: 'o',
  1: 'i',
  3: 'e',
  4: 'a',
  5: 's',
  7: 't',
  '@': 'a',
  $: 's',
  '!': 'i',
};

/** The capitals in a filled box or circle, such as 🅰, which normalisation leaves alone. Each set is 32 apart. */
const BOXED_LETTER = /[\u{1F150}-\u{1F169}\u{1F170}-\u{1F189}]/gu;

/** Text as a reader sees it: no widths, boxes or invisible characters. Case and accents are kept. */
export function flatten(text: string): string {
  return toAsciiDigits(text)
    .replace(/[\p{Cf}\p{Default_Ignorable_Code_Point}\p{Me}]/gu, '')
    .normalize('NFKC')
    .replace(BOXED_LETTER, (sign) =>
      String.fromCharCode(65 + (((sign.codePointAt(0) ?? 0) - 0x1f150) % 32)),
    );
}

export function dropAccents(text: string): string {
  return text
    .normalize('NFD')
    .replace(/[\u0300-\u036F]/g, '')
    .normalize('NFC');
}

/** Digits and signs stand for letters only in a word that is mostly letters, unlike "455" or "A55". */
function respell(word: string): string {
  const signs = word.replace(/[^\d@$!]/g, '').length;
  const disguised = signs * 2 <= word.length || /[@$]/.test(word.replace(/^\$\d+/, ''));
  return disguised ? word.replace(/[013457@$!]/g, (sign) => LOOK_ALIKES[sign] ?? sign) : word;
}

const SPELLED_OUT = /(?<![\p{L}\p{M}\d'’])\p{L}(?:[\s._-]\p{L}(?![\p{L}\p{M}\d'’])){2,}/gu;
const WORD = /[\p{L}\p{M}\d@$]+(?:[*!]{1,3}[\p{L}\p{M}\d@$]+)*/gu;

/** A leading "a" or "I" may be a word of its own, so both readings are given. */
function closeUp(letters: string): string {
  const readings = new Set([letters, letters.replace(/^[ai] /, '')]);
  return [...readings].map((run) => run.replace(/[\s._-]/g, '')).join(' ');
}

/** The lower-case words of flattened text. Letters that are spelled out one by one become a word. */
export function wordsOf(flat: string): string[] {
  return (flat.toLowerCase().replace(SPELLED_OUT, closeUp).match(WORD) ?? []).map(respell);
}

/** Words with a space on both sides of each, so that a search for one finds no part of another. */
export function spaced(words: string[]): string {
  return ` ${words.join(' ')} `;
}

/** "BigDick69" and "@Sam" as the words that a reader sees in them. */
export function splitJoinedWords(flat: string): string {
  return flat.replace(/(?<=\p{Ll})(?=\p{Lu})|(?<=\p{L}{3})(?=\d+\b)|(?<=^|\s)@/gu, ' ');
}

/** Whether the text is in a script that puts no spaces between words. */
export function isUnspaced(text: string): boolean {
  return /[\p{sc=Han}\p{sc=Hiragana}\p{sc=Katakana}\p{sc=Thai}\p{sc=Lao}\p{sc=Khmer}\p{sc=Myanmar}]/u.test(
    text,
  );
}

export function anyOf(patterns: readonly string[]): string {
  return `(?:${patterns.join('|')})`;
}

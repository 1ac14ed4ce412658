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
/** Arabic and Persian digits. The last four bits of each are its value. */
const OTHER_DIGIT = /[\u0660-\u0669\u06F0-\u06F9]/g;

/** Text as a reader sees it: no accents, width or invisible characters. Case is kept. */
export function flatten(text: string): string {
  return text
    .normalize('NFKD')
    .replace(/[\u0300-\u036F\p{Cf}]|\uFE0F|\u20E3/gu, '')
    .replace(BOXED_LETTER, (sign) =>
      String.fromCharCode(65 + (((sign.codePointAt(0) ?? 0) - 0x1f150) % 32)),
    )
    .replace(OTHER_DIGIT, (digit) => String(digit.charCodeAt(0) % 16))
    .normalize('NFC');
}

/** Digits and signs stand for letters only in a word that is mostly letters, unlike "455" or "A55". */
function respell(word: string): string {
  const signs = word.replace(/[^\d@$!]/g, '').length;
  const disguised = signs * 2 <= word.length || /[@$]/.test(word.replace(/^\$\d+/, ''));
  return disguised ? word.replace(/[013457@$!]/g, (sign) => LOOK_ALIKES[sign] ?? sign) : word;
}

const SPELLED_OUT = /(?<![\p{L}\d'’])\p{L}(?:[\s._-]\p{L}(?![\p{L}\d'’])){2,}/gu;

/** A leading "a" or "I" may be a word of its own, so both readings are given. */
function closeUp(letters: string): string {
  return [letters, letters.replace(/^[ai] /, '')]
    .map((run) => run.replace(/[\s._-]/g, ''))
    .join(' ');
}

/** The lower-case words of flattened text. Letters that are spelled out one by one become a word. */
export function wordsOf(flat: string): string[] {
  const text = flat.toLowerCase().replace(SPELLED_OUT, closeUp);
  return (text.match(/[\p{L}\d@$]+(?:[*!]{1,3}[\p{L}\d@$]+)*/gu) ?? []).map(respell);
}

export function splitCamelCase(flat: string): string {
  return flat.replace(/(?<=\p{Ll})(?=\p{Lu})/gu, ' ');
}

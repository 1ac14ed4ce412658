const DIGIT_WORDS = [
  'zero',
  'one',
  'two',
  'three',
  'four',
  'five',
  'six',
  'seven',
  'eight',
  'nine',
];
const DIGIT_WORD = new RegExp(`\\b(?:${DIGIT_WORDS.join('|')}|oh)\\b`, 'g');
const DIGIT_RUN = /(?<![\d$€£¥])\+?\d(?:[ ()./_‐-―−ー-]{0,3}\d)+/g;

const YEAR = String.raw`(?:1[5-9]|20)\d\d`;
const DATE = String.raw`(?:${YEAR}[./-]\d\d?[./-]\d\d?|\d\d?[./-]\d\d?[./-]${YEAR})`;
/** Runs of digits that are something else: years, dates, times, a decimal, round sums, counting. */
const INNOCENT = new RegExp(
  `^(?:${[
    String.raw`${YEAR}(?:\D{1,3}${YEAR})*`,
    String.raw`${DATE}(?:\D{1,3}${DATE}| \d\d?(?:\.\d\d)?)?`,
    String.raw`\d\d?\.\d\d(?:\D{1,3}\d\d?\.\d\d)*`,
    String.raw`\d{1,3}\.\d+`,
    String.raw`\d{1,3}(?:[ .]\d{3})*[ .]000`,
    String.raw`\d{1,4}0{5,}|\d\d00\D{1,3}\d\d00`,
  ].join('|')})$`,
);
const COUNTING = '012345678910 109876543210';

/** Words that announce a number to ring. */
const ABOUT_PHONES =
  /\b(?:call|ring|text|dial|phone|cell|mobile|tel\b|telephon|number|whats ?app|llama|numero|telefon)/;

/** Thai and Chinese laugh and cheer with one digit over and over, as in 55555 or 23333. */
const LAUGHTER = /^\d?(\d)\1+$/;
const SET_SCORES = /^\d-\d(?: \d-\d)+$/;

/** Short numbers in a row, such as scores, are a phone number only if they are grouped like one. */
function isList(run: string): boolean {
  if (SET_SCORES.test(run)) return true;
  const groups = run.split(/\D+/);
  if (/^[+0]/.test(run) || groups.every((group) => group.length === 1)) return false;
  if (groups.length > 2 && groups.every((group) => /^[1-9]\d{0,3}0$/.test(group))) return true;
  return groups.every((group) => group.length <= 3) && !/^[4-9]\d\d\D\d{3}\D\d{3}$/.test(run);
}

/** Whether lower-case text holds a phone number. */
export function holdsPhoneNumber(text: string): boolean {
  const inDigits = text
    .replace(DIGIT_WORD, (word) => String(Math.max(0, DIGIT_WORDS.indexOf(word))))
    .replace(/\b[o\d]{3,20}\b/g, (group) =>
      /\d/.test(group) ? group.replaceAll('o', '0') : group,
    );
  return (inDigits.match(DIGIT_RUN) ?? []).some((run) => {
    const digits = run.replace(/\D/g, '');
    if (digits.length < 8) return /^[2-9]\d\d-\d{4}$/.test(run) && !run.endsWith('0');
    if (INNOCENT.test(run) || (run !== digits && COUNTING.includes(digits))) return false;
    return ABOUT_PHONES.test(text) || (digits.length > 8 && !LAUGHTER.test(run) && !isList(run));
  });
}

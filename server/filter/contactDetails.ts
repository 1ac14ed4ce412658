const ENDINGS =
  'com|net|org|edu|gov|info|biz|xyz|io|ai|gg|ly|tv|app|dev|link|site|online|page|club|co|uk|jp|de|fr|ru|cn|ca|au|nl|br|kr|ee';
/** These are also words, so they count only with a path after them. */
const WORD_ENDINGS = 'me|us|to|it|in|be|so|is|at';
const MAILBOXES = 'gmail|hotmail|yahoo|outlook|icloud|protonmail|proton|aol';
const SERVICES =
  'insta(?:gram)?|ig|snap(?:chat)?|telegram|tg|whats ?app|discord|kik|skype|tiktok|twitter|facebook|fb|wechat|viber|kakao(?:talk)?|onlyfans|venmo|cashapp|reddit';

const DOT = String.raw`(?: dot | ?[([{] ?(?:dot|\.) ?[)\]}] ?| \. ?)`;
const AT = String.raw`(?: ?@ ?| ?[([{] ?at ?[)\]}] ?)`;
/** A word that no sentence would hold: it has a digit, an underscore or an inner dot. */
const HANDLE = String.raw`(?:[a-z]{2,30}[._]{0,2}\d|[a-z\d]{0,30}_[a-z\d]|[a-z\d]{2,30}\.[a-z\d]{2})`;
/** Words that come before "dot com" in talk about the industry. */
const NOT_A_NAME = '(?<!\\b(?:the|a|of|that|those|in|and|early|first|big|before|after|during))';

const PATTERNS = [
  String.raw`https?: ?/ ?/|\bwww(?:\.|${DOT})`,
  String.raw`[a-z\d]\.(?:(?:${ENDINGS})\b(?!['’-])|(?:${WORD_ENDINGS})/)`,
  String.raw`[a-z\d]${NOT_A_NAME}${DOT}(?:com|net|org|io|gg|co|xyz)\b`,
  String.raw`[a-z\d]${AT}[a-z\d-]{2,40}(?:\.|${DOT})[a-z]{2}`,
  String.raw`[a-z\d] at [a-z\d-]{2,40}${DOT}[a-z]{2,4}\b`,
  String.raw`[a-z\d]${AT}(?:${MAILBOXES})\b|${HANDLE}\w{0,30} at (?:${MAILBOXES})\b`,
  String.raw`(?<![a-z\d])@[a-z_][\w.]{2}|[a-z]{2}#\d{4}\b`,
  String.raw`\b(?:${SERVICES})(?: (?:id|handle|name|username))?(?: is|'s|’s| at| as| -|:|=)? ?${HANDLE}`,
  String.raw`\bmy (?:${SERVICES})(?: (?:id|handle|name|username))? ?[:=] ?\w`,
  String.raw`\b(?:${SERVICES}|line) ?(?:id|handle|username)(?: is |は| ?[:=] ?)\w`,
  String.raw`\b(?:add|find|follow|dm|message|text) me on (?:${SERVICES})\b`,
];
const WRITTEN_ADDRESS = new RegExp(PATTERNS.join('|'));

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
/** Runs of digits that are something else: years, a date, times, a decimal, a round sum, counting. */
const INNOCENT = new RegExp(
  `^(?:${[
    String.raw`${YEAR}(?:\D{1,3}${YEAR})*`,
    String.raw`(?:${YEAR}([./-])\d\d?\1\d\d?|\d\d?([./-])\d\d?\2${YEAR})(?: \d\d?(?:\.\d\d)?)?`,
    String.raw`\d\d?\.\d\d(?:\D{1,3}\d\d?\.\d\d)*`,
    String.raw`\d{1,3}\.\d+`,
    String.raw`\d{1,3}(?:[ .]\d{3})*[ .]000`,
    String.raw`\d{1,4}0{5,}`,
  ].join('|')})$`,
);
const COUNTING = '012345678910 109876543210';

function holdsPhoneNumber(text: string): boolean {
  const inDigits = text
    .replace(DIGIT_WORD, (word) => String(Math.max(0, DIGIT_WORDS.indexOf(word))))
    .replace(/\b[o\d]{3,20}\b/g, (group) =>
      /\d/.test(group) ? group.replaceAll('o', '0') : group,
    );
  return (inDigits.match(DIGIT_RUN) ?? []).some((run) => {
    const digits = run.replace(/\D/g, '');
    if (digits.length < 9) return /^[2-9]\d\d-\d{4}$/.test(run) && !run.endsWith('0');
    return !INNOCENT.test(run) && !(run !== digits && COUNTING.includes(digits));
  });
}

/** Whether flattened text holds a phone number, an e-mail address, a link or a handle. */
export function holdsContactDetails(flat: string): boolean {
  const text = flat
    // A missing space after a full stop, as in "too.Online games", makes no address.
    .replace(/(?<=[a-z])\.(?=[A-Z][a-z]+ [a-z])/g, '. ')
    .toLowerCase()
    .replace(/\s+/g, ' ')
    .replace(/(?<=[a-z\d])。(?=[a-z])/g, '.');
  const closedUp = text.replace(/(?<!\S)\S(?: \S(?!\S)){4,}/g, (run) => run.replaceAll(' ', ''));
  return WRITTEN_ADDRESS.test(closedUp) || holdsPhoneNumber(text);
}

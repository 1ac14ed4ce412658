import { eng } from 'stopword';
import tlds from 'tlds' with { type: 'json' };
import { holdsPhoneNumber } from './phoneNumbers';
import { anyOf } from './words';

const ANY_ENDING = anyOf(tlds.filter((ending) => /^[a-z]+$/.test(ending)));
/** Countries' endings that are also words or kinds of file, and so need a path after them. */
const WORD_ENDING =
  /^(?:a[dhlmst]|b[ey]|do|e[rst]|i[dlmnst]|je|l[aiu]|m[adeosy]|n[aeou]|om|p[msy]|r[es]|s[aehiot]|t[ov]|us|v[ai]|ye)$/;
const COUNTRY = anyOf(
  tlds.filter((ending) => /^[a-z]{2}$/.test(ending) && !WORD_ENDING.test(ending)),
);
const ENDING = anyOf([
  'com|net|org|edu|gov|info|biz|xyz|app|dev|link|site|online|page|club|top|shop|store|vip|icu|cash',
  COUNTRY,
]);
/** Names of things that are spelled like a site. */
const NOT_A_SITE = /(?<![\w.@/-])(?:(?:asp|ado|vb|ml|dot)\.net|socket\.io)(?![\w/]|\.\w)/g;
/** A greeting or thanks to a member whose nickname looks like a handle: "@Sam99 thanks". */
const ADDRESSING =
  /^@\w+[ ,:]+(?=(?:thanks?|thx|good|same|agreed?|true|yes|yeah|no|you|that)\b)|(?<=^(?:thanks|thank you|thx|hi|hey|hello),? )@\w+/;
const MAILBOXES = 'gmail|hotmail|yahoo|outlook|icloud|protonmail|proton|aol';
const SERVICE =
  '(?:insta(?:gram)?|ig|snap(?:chat)?|telegram|tg|whats ?app|discord|kik|skype|tiktok|twitter|facebook|fb|wechat|viber|kakao(?:talk)?|onlyfans|venmo|cashapp|reddit)';
/** Services whose names are also words, or that people mention without offering an account. */
const MAYBE_SERVICE = '(?:line|signal|steam|twitch|youtube|xbox|psn|sc|x)';
const SERVICE_IN_OTHER_SCRIPT = '(?:微信|インスタ|카톡|인스타|телеграм|инста)';
const ID = '(?:id|handle|account|name|user(?:name)?)';

const DISGUISED_DOT = String.raw`(?: dot | ?[([{] ?(?:dot|\.) ?[)\]}] ?)`;
/** Many people also put a space before a full stop, so this alone makes no address. */
const DOT = String.raw`(?:${DISGUISED_DOT}| \. ?)`;
const AT = String.raw`(?: ?@ ?| ?[([{] ?at ?[)\]}] ?)`;
/** A word that no sentence would hold: it has a digit, an underscore or an inner dot. */
const HANDLE = String.raw`(?:[a-z]{2,30}[._]{0,2}\d|[a-z\d]{0,30}_[a-z\d]|[a-z\d]{2,30}\.[a-z\d]{2})`;
/** What people say about an account, as opposed to its name: "my insta is private". */
const DESCRIPTION = anyOf([
  ...eng,
  '[a-z]{3,}(?:ed|ing|ful|less|ous)|[a-z]{4,}ly(?= )|priv[a-z]+|public[a-z]?|not|no|so|just|down|dead',
  'fully|ugly|silly|lovely|used|going|doing|dying|broken|offline|silent|toxic|cringe|glitchy|laggy',
  'full|empty|gone|off|old|new|fine|ok|okay|good|great|bad|cool|weird|slow|quiet|secret|personal',
  'kinda|pretty|super|quite|almost|always|already|way|inactive|active|open|better|worse|messy|trash',
  'muy|un|una|uma?|solo|muito|tres|pas|nicht|sehr|molto|non|nao',
]);
const MY = '(?:my|mi|meu|mon|mein|mio)';
const IS = "(?: is|['’]s| es| e| c['’]est| est| ist)";
/** Words that come before "dot com" in talk about the industry. */
const NOT_A_NAME = '(?<!\\b(?:the|a|of|that|those|in|and|early|first|big|before|after|during))';

const LINKS = [
  String.raw`https?: ?/ ?/|\bwww(?:\.|${DOT})[a-z\d]`,
  String.raw`[a-z\d]\.${ANY_ENDING}/[a-z\d@]|(?:[a-z\d]{2}|\b[tx])\.${ENDING}\b(?!['’-])`,
  String.raw`[a-z\d]${NOT_A_NAME}(?:${DOT}(?:com|net|org|xyz)|${DISGUISED_DOT}${COUNTRY})\b`,
];
const EMAILS = [
  String.raw`[a-z\d](?:@| @ | ?[([{] ?at ?[)\]}] ?)[a-z\d-]{2,40}(?:\.|${DOT})[a-z]{2}`,
  String.raw`[a-z\d] at [a-z\d-]{2,40}(?:${DISGUISED_DOT}[a-z]{2,4}\b|\.${ANY_ENDING}(?![a-z'’]| [a-z]))`,
  String.raw`[a-z\d]${AT}(?:${MAILBOXES})\b|${HANDLE}\w{0,30} at (?:${MAILBOXES})\b`,
];
const HANDLES = [
  // A plain "@Alice" addresses someone, unless the words before it offer it as a way to get in touch.
  String.raw`(?<![a-z\d])@${HANDLE}|[a-z]{2}#\d{4}\b`,
  String.raw`\b(?:(?:add|find|follow|dm|message|text|reach)(?: me)?(?: at| on)?|i am|i['’]?m|${SERVICE}(?: ${ID})?${IS}?:?) @[a-z_]`,
  String.raw`(?:@\w{2}|(?:^|\bi am |\bi['’]?m )${HANDLE})\w{0,30} on ${SERVICE}\b`,
  String.raw`\b${SERVICE}(?: ${ID})?(?:${IS}| at| as| me| ?[^\w .,]{1,3})? ?${HANDLE}`,
  String.raw`\b${MY} ${MAYBE_SERVICE}(?: ${ID})?(?:${IS}|:) ${HANDLE}`,
  String.raw`${SERVICE_IN_OTHER_SCRIPT}(?:\W{0,5}(?:@[a-z]|${HANDLE})|[は是号:] ?[a-z]{4})`,
  String.raw`\b${MY} (?:${ID} on )?(?:${SERVICE}|e-?mail|gmail)(?: ${ID})?(?: ?[:=] ?\w|${IS}:? ["“']?(?!${DESCRIPTION}\b)[a-z]{3})`,
  String.raw`\b${SERVICE} ?[:=] ?(?!${DESCRIPTION}\b)[a-z]{3,30}(?![a-z]| [a-z])`,
  String.raw`\b(?:${SERVICE}|${MAYBE_SERVICE}) ?(?:id|handle|username)(?: is |は| ?[:=] ?)\w`,
  String.raw`\b(?:(?:add|find|follow|dm|message|text) me|hit me up|hmu) on ${SERVICE}\b`,
];
const WRITTEN_ADDRESS = new RegExp([...LINKS, ...EMAILS, ...HANDLES].join('|'));

/** Whether flattened text holds a phone number, an e-mail address, a link or a handle. */
export function holdsContactDetails(flat: string): boolean {
  const text = flat
    // A missing space after a full stop, as in "too.Online games", makes no address.
    .replace(/(?<=[a-z])\.(?=[A-Z][a-z]+ [a-z])/g, '. ')
    .toLowerCase()
    .replace(/\s+/g, ' ')
    .replace(/(?<=[a-z\d])。(?=[a-z])/g, '.')
    .replace(NOT_A_SITE, 'it')
    .replace(ADDRESSING, '');
  const closedUp = text.replace(/(?<!\S)\S(?: \S(?!\S)){4,}/g, (run) => run.replaceAll(' ', ''));
  return WRITTEN_ADDRESS.test(closedUp) || holdsPhoneNumber(text);
}

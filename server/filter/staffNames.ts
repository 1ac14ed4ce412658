import { dropAccents, splitJoinedWords, wordsOf } from './words';

const TITLES =
  '(?:the|sys|site)?admins?|(?:a[dm]ministra|modera)[td](?:[eo]r|eur|rice|ion)(?:[aes]|in)?';
/** These are ordinary words too, so they count only with nothing but `FILLERS` beside them. */
const ROLES = 'mods?|staff|support|official|system|safety|security|team|helpdesk|operator';
const FILLERS =
  'the|an?|app|vm|site|head|lead|chief|real|help|desk|customer|tech|trust|and|bot|\\d+';

const title = new RegExp(
  `^(?:${TITLES})$|モデレータ|管理人|管理者|管理员|運営|관리자|운영자|модератор|^админ`,
);
const role = new RegExp(`^(?:${ROLES})$`);
const roleInBrackets = /[([](?:mod|staff|support|official)[)\]]/i;
const filler = new RegExp(`^(?:${FILLERS})$`);
/** Cyrillic letters that are drawn like Latin ones. */
const TWINS = { а: 'a', е: 'e', і: 'i', м: 'm', о: 'o', р: 'p', с: 'c', т: 't' };

function inLatin(word: string): string {
  return word.replace(/[аеімосрт]/g, (letter) => TWINS[letter as keyof typeof TWINS]);
}

/** Whether a flattened nickname could be taken for the service's own voice. */
export function looksLikeStaff(flat: string): boolean {
  return [flat, splitJoinedWords(flat)].some((reading) => {
    const written = wordsOf(dropAccents(reading));
    const words = written.map(inLatin);
    const named = words.filter((word) => !filler.test(word));
    return (
      roleInBrackets.test(flat) ||
      /moderator|voicematch|^deletedmember$/.test(words.join('')) ||
      [...written, ...words].some((word) => title.test(word)) ||
      (named.length > 0 && named.every((word) => role.test(word)))
    );
  });
}

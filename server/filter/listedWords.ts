import { LRUCache } from 'lru-cache';
import { englishDataset, englishRecommendedTransformers, RegExpMatcher } from 'obscenity';
import { eng } from 'stopword';
import { HOMOGRAPHS, NAMES, ORDINARY, ORDINARY_PHRASES, OTHER_WITH_ACCENT } from './ordinaryWords';
import { FIRST_PARTS, LAST_PARTS, PHRASES, STEMS, UNSPACED, WORDS } from './wordLists';
import { anyOf, dropAccents, spaced, wordsOf } from './words';

const DOUBLED = String.raw`(?<=(?<last>[bdgmnpt]))\k<last>`;
const ENDING = `(?:(?:${DOUBLED})?(?:ed|er|ing?|y)|e)?`;
const TAIL = `${ENDING}${anyOf(LAST_PARTS)}?(?:e?[sz])?`;

const stem = new RegExp(anyOf(STEMS));
const wholeWord = new RegExp(`^${anyOf(WORDS)}${TAIL}$`);
const firstPart = new RegExp(`^${anyOf(FIRST_PARTS)}`);
const lastLetterAndTail = new RegExp(`^.${TAIL}$`);
const phrase = new RegExp(` ${anyOf(PHRASES)}(?:e?s|ers?|ing)? |${anyOf(UNSPACED)}`);
const ordinary = new RegExp(`^${anyOf(ORDINARY)}$`);
const otherWithAccent = new RegExp(`^${anyOf(OTHER_WITH_ACCENT)}`);
const ordinaryPhrase = new RegExp(` ${anyOf(ORDINARY_PHRASES)}(?= )`, 'g');
const name = new RegExp(`(?<![\\p{L}\\d])${anyOf(NAMES)}(?![\\p{L}\\d]| are\\b)`, 'gu');
/** What stands before an insult, and not before a name. */
const beforeInsult = new RegExp(`\\b(?:a|the|that|th[eo]se|you|${anyOf(FIRST_PARTS)}) $`, 'i');
/** Such as 455, $5 or A55, which the matcher would read as letters. */
const NUMBER = /^.?\d{2,}.?$/;

const matcher = new RegExpMatcher({ ...englishDataset.build(), ...englishRecommendedTransformers });

/** Whether the word is a listed one from its first letter on, give or take an ending. */
function startsListed(word: string): boolean {
  return (
    wholeWord.test(word) ||
    matcher
      .getAllMatches(word)
      .some(
        ({ startIndex, endIndex }) =>
          startIndex === 0 && lastLetterAndTail.test(word.slice(endIndex)),
      )
  );
}

function isListed(written: string): boolean {
  // The matcher takes Cyrillic and Greek letters for Latin ones, which is right only beside real ones.
  if (!/\p{sc=Latin}/u.test(written) || NUMBER.test(written)) return false;
  const word = dropAccents(written);
  const unstretched = new Set(['$1', '$1$1'].map((kept) => word.replace(/(.)\1{2,}/g, kept)));
  if ([...unstretched].some((reading) => stem.test(reading))) return true;
  if (word !== written && otherWithAccent.test(word)) return false;
  return [...unstretched]
    .filter((reading) => !ordinary.test(reading))
    .flatMap((reading) => [reading, reading.replace(firstPart, '')])
    .some((reading) => !ordinary.test(reading) && startsListed(reading));
}

const listed = new LRUCache<string, boolean>({ max: 20_000, memoMethod: isListed });

/** Common English words, those of chat and of insults, and what is left of "I'm" or "don't". */
const ENGLISH = new RegExp(
  `^${anyOf([
    ...eng,
    'u|ur|im|not|no|so|she|man|men|ok|okay|please|lol|hey|hi|yo|bye|go|just|die|want|wanna|love',
    'nice|send|total|gross|filthy|typical',
    ...FIRST_PARTS,
    'm|s|t|d|re|ve|ll',
  ])}$`,
);

const ACCENTED = /[à-ɏḀ-ỹ]/;

/** Whether the word is an everyday one of the language that the other words seem to be in. */
function isForeign(word: string, words: string[]): boolean {
  const homograph = HOMOGRAPHS.get(word) ?? HOMOGRAPHS.get(word.replace(/(?:s|er)$/, ''));
  const others = words.filter((other) => other !== word && !HOMOGRAPHS.has(other));
  if (!homograph || others.length === 0) return false;
  return homograph.languages.some((common) => {
    const foreign = others.filter((other) => common.includes(other) || ACCENTED.test(other));
    const english = others.filter((other) => ENGLISH.test(other));
    return homograph.mild ? foreign.length >= english.length : foreign.length > english.length;
  });
}

function dropNames(flat: string): string {
  return flat.replace(name, (word, at: number) =>
    beforeInsult.test(flat.slice(0, at).slice(-20)) ? word : '',
  );
}

/** Whether flattened text holds one of the built-in words or phrases. */
export function holdsListedWord(flat: string): boolean {
  const line = spaced(wordsOf(dropNames(flat)));
  const words = line.replace(ordinaryPhrase, '').split(' ').filter(Boolean);
  return (
    phrase.test(dropAccents(line)) ||
    [...new Set(words)].some((word) => listed.memo(word) && !isForeign(word, words))
  );
}

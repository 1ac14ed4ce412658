import { LRUCache } from 'lru-cache';
import { readFileSync } from 'node:fs';
import { englishDataset, englishRecommendedTransformers, RegExpMatcher } from 'obscenity';
import type { Settings } from '../config/settings';
import { Refusal } from '../utils/refusal';
import { holdsContactDetails } from './contactDetails';
import { ORDINARY, ORDINARY_PHRASES, PHRASES, STEMS, UNSPACED, WORDS } from './wordLists';
import { flatten, splitCamelCase, wordsOf } from './words';

export interface ContentFilter {
  allows(text: string): boolean;
}

const anyOf = (patterns: string[]): string => `(?:${patterns.join('|')})`;
const ordinary = new RegExp(`^${anyOf(ORDINARY)}$`);
const offensive = new RegExp(`${anyOf(STEMS)}|^${anyOf(WORDS)}(?:e?[sz]|ed|ers?|ing?)?$`);
const offensivePhrase = new RegExp(` ${anyOf(PHRASES)}(?:e?s|ers?|ing)? `);
const ordinaryPhrase = new RegExp(` ${anyOf(ORDINARY_PHRASES)}(?= )`, 'g');
/** Such as 455, $5 or A55, which the matcher would read as letters. */
const NUMBER = /^.?\d{2,}.?$/;
const NO_SPACES = /[\p{sc=Han}\p{sc=Hiragana}\p{sc=Katakana}\p{sc=Thai}]/u;

const spaced = (words: string[]): string => ` ${words.join(' ')} `;

/** The operator's terms, one a line or between commas. A line that begins with `#` is a comment. */
function readTerms(file: string | undefined): string[] {
  if (!file) return [];
  const text = flatten(readFileSync(file, 'utf8')).replace(/^\s*#.*/gm, '');
  if (/[\0\uFFFD]/.test(text))
    throw new Refusal('invalid', 'WORD_LIST_FILE must be saved as UTF-8 text.');
  return text.split(/[\r\n,;\t]+/).filter((term) => wordsOf(term).length > 0);
}

export function createContentFilter({
  wordListFile,
}: Pick<Settings, 'wordListFile'>): ContentFilter {
  const terms = readTerms(wordListFile);
  const fragments = [
    ...UNSPACED,
    ...terms.map((term) =>
      NO_SPACES.test(term) ? wordsOf(term).join(' ') : spaced(wordsOf(term)),
    ),
  ];
  const matcher = new RegExpMatcher({
    ...englishDataset.build(),
    ...englishRecommendedTransformers,
  });
  // Word by word, since a match across two words is nearly always an accident.
  const verdicts = new LRUCache<string, boolean>({
    max: 20_000,
    memoMethod: (word) =>
      !NUMBER.test(word) &&
      !ordinary.test(word) &&
      (offensive.test(word) || matcher.hasMatch(word)),
  });

  function holdsListedWords(flat: string): boolean {
    const line = spaced(wordsOf(flat));
    const words = line.replace(ordinaryPhrase, '').split(' ');
    return (
      words.some((word) => verdicts.memo(word)) ||
      offensivePhrase.test(line) ||
      fragments.some((fragment) => line.includes(fragment))
    );
  }

  return {
    allows(text) {
      const flat = flatten(text);
      const readings = new Set([flat, splitCamelCase(flat)]);
      return ![...readings].some(holdsListedWords) && !holdsContactDetails(flat);
    },
  };
}

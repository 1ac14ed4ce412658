import type { Finding } from '@voicematch/protocol';
import type { Settings } from '../config/settings';
import { Refusal } from '../utils/refusal';
import { holdsContactDetails } from './contactDetails';
import { holdsListedWord } from './listedWords';
import { looksLikeStaff } from './staffNames';
import { readTerms } from './termFile';
import { dropAccents, flatten, isUnspaced, spaced, splitJoinedWords, wordsOf } from './words';

export interface ContentFilter {
  /** Why the text may not be shown to others, or null if it may. */
  check(text: string, field?: string): Finding | null;
  /** Throws the refusal for a field's text, unless it may be shown. */
  require(text: string, field: string): void;
}

const plainWords = (flat: string): string[] => wordsOf(dropAccents(flat));

/** Finds a term where it stands alone, and not as a part of a longer word or address. */
function standingAlone(term: string): RegExp {
  const pattern = term.replace(/[.*$]/g, '\\$&').replace(/[ -]+/g, String.raw`[\s-]+`);
  const letter = String.raw`[\p{L}\p{M}\d]`;
  return new RegExp(
    isUnspaced(term) ? pattern : `(?<!${letter}[.@]?)${pattern}(?![.@]?${letter})`,
    'giu',
  );
}

export function createContentFilter({
  wordListFile,
  exemptWordsFile,
}: Pick<Settings, 'wordListFile' | 'exemptWordsFile'>): ContentFilter {
  const added = (wordListFile ? readTerms(wordListFile) : []).map((term) =>
    isUnspaced(term) ? plainWords(term).join(' ') : spaced(plainWords(term)),
  );
  const exempt = (exemptWordsFile ? readTerms(exemptWordsFile) : []).map(standingAlone);

  function holdsAddedTerm(flat: string): boolean {
    const line = spaced(plainWords(flat));
    return added.some((term) => line.includes(term));
  }

  function check(text: string, field?: string): Finding | null {
    const flat = exempt.reduce((rest, term) => rest.replace(term, ' '), flatten(text));
    const readings = [...new Set([flat, splitJoinedWords(flat)])];
    if (readings.some(holdsListedWord) || readings.some(holdsAddedTerm)) return 'word';
    if (holdsContactDetails(dropAccents(flat))) return 'contact';
    return field === 'nickname' && looksLikeStaff(flat) ? 'staff_name' : null;
  }

  return {
    check,
    require(text, field) {
      const found = check(text, field);
      if (found) throw new Refusal('filtered', undefined, { field, found });
    },
  };
}

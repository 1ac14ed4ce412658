import { holdsContactDetails } from './contactDetails';
import { holdsListedWord } from './listedWords';
import { readTerms } from './termFile';
import { dropAccents, flatten, isUnspaced, spaced, splitJoinedWords, wordsOf } from './words';

export type Finding = 'word' | 'contact';

export interface ContentFilter {
  /** Why the text is refused, or null if it may pass. */
  check(text: string): Finding | null;
  allows(text: string): boolean;
}

interface WordFiles {
  wordListFile?: string | undefined;
  exemptWordsFile?: string | undefined;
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

export function createContentFilter({ wordListFile, exemptWordsFile }: WordFiles): ContentFilter {
  const added = (wordListFile ? readTerms(wordListFile) : []).map((term) =>
    isUnspaced(term) ? plainWords(term).join(' ') : spaced(plainWords(term)),
  );
  const exempt = (exemptWordsFile ? readTerms(exemptWordsFile) : []).map(standingAlone);

  function holdsAddedTerm(flat: string): boolean {
    const line = spaced(plainWords(flat));
    return added.some((term) => line.includes(term));
  }

  const self: ContentFilter = {
    check(text) {
      const flat = exempt.reduce((rest, term) => rest.replace(term, ' '), flatten(text));
      const readings = [...new Set([flat, splitJoinedWords(flat)])];
      if (readings.some(holdsListedWord) || readings.some(holdsAddedTerm)) return 'word';
      return holdsContactDetails(dropAccents(flat)) ? 'contact' : null;
    },
    allows: (text) => !self.check(text),
  };
  return self;
}

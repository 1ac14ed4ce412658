import { legacyHookDecode } from '@exodus/bytes/encoding-lite.js';
import { readFileSync } from 'node:fs';
import { flatten } from './words';

const COMMENT = /(?:^|[\s,;、])(?:#|\/\/).*/;
/** A bullet or a number before the line's terms. */
const LIST_MARK = /^\s*(?:[-*+•・–—]\s|[•・]|\(?\d{1,4}(?:[.):]\s|[.)、](?=\p{L})))/u;
const SEPARATOR = /[,;\t|、،؛]/;
const WRAPPING = /^[\s"'“”‘’„«»「」『』]+|[\s"'“”‘’„«»「」『』.。!?]+$/g;
/** Words, with nothing between them but a space or one sign. */
const TERM = /^[\p{L}\p{M}\d@$]+(?:(?: +| & |[-'’._&*!・])[\p{L}\p{M}\d@$]+)*$/u;

function faultOf(term: string): string | null {
  if (/[\0\uFFFD]/.test(term)) return 'save the file as UTF-8.';
  if (/^\d{1,3}$/.test(term)) return `"${term}" looks like a row number. Keep only the terms.`;
  if (TERM.test(term)) return null;
  return `"${term}" is not a word or a phrase. Start a note with #, and use no patterns or emoji.`;
}

/** An operator's terms, one a line or between commas. A line that can't be read as meant is named. */
export function readTerms(file: string): string[] {
  const lines = legacyHookDecode(readFileSync(file))
    .split(/\r\n?|[\n\u2028]/)
    .map((line) =>
      flatten(line)
        .replace(/^\s*"(?=#)/, '')
        .replace(COMMENT, '')
        .replace(LIST_MARK, '')
        .split(SEPARATOR)
        .map((term) => term.replace(WRAPPING, ''))
        .filter(Boolean),
    );
  const faults = lines.flatMap((terms, index) => {
    const fault = terms.map(faultOf).find(Boolean);
    return fault ? [`${file}, line ${index + 1}: ${fault}`] : [];
  });
  if (faults.length > 0) throw new Error(faults.slice(0, 10).join('\n'));
  return lines.flat();
}

/** Shows how a file was read. The first terms are where a heading would be taken for one. */
export function describeTerms(file: string): string {
  const terms = readTerms(file);
  const first = terms.slice(0, 5).map((term) => `"${term}"`);
  return `Terms in ${file}: ${terms.length}${first.length > 0 ? `, starting ${first.join(', ')}` : ''}.`;
}

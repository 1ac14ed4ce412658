import type { TermsChange } from '@voicematch/protocol';
import { diffArrays } from 'diff';
import MarkdownIt, { type Token } from 'markdown-it';

interface Sentence {
  /** The heading that it stands under. */
  section: string;
  text: string;
}

const markdown = new MarkdownIt();
const segmenter = new Intl.Segmenter('en', { granularity: 'sentence' });

/** Without Markdown's marks, and however the file's lines were wrapped. */
function plainText({ children }: Token): string {
  const pieces = (children ?? []).map(({ type, content }) => (/break$/.test(type) ? ' ' : content));
  return pieces.join('').replace(/\s+/g, ' ');
}

function sentencesOf(source: string): Sentence[] {
  let section = '';
  return markdown.parse(source, {}).flatMap((token, index, tokens) => {
    const words = token.type === 'inline' ? plainText(token) : token.content;
    if (tokens[index - 1]?.type === 'heading_open') {
      section = words;
      return [{ section, text: words }];
    }
    return [...segmenter.segment(words)].map(({ segment }) => ({ section, text: segment.trim() }));
  });
}

/** The sentences in which two Markdown texts differ, in reading order. */
export function changesBetween(earlier: string, later: string): TermsChange[] {
  const parts = diffArrays(sentencesOf(earlier), sentencesOf(later), {
    comparator: (a, b) => a.text === b.text,
  });
  const changes: TermsChange[] = [];
  // The changes since the last sentence that both texts share, one for each section.
  let run: TermsChange[] = [];
  for (const { added, removed, value } of parts) {
    if (!added && !removed) {
      run = [];
      continue;
    }
    for (const { section, text } of value) {
      let change = run.find((other) => other.section === section);
      if (!change) {
        change = { section, removed: [], added: [] };
        run.push(change);
        changes.push(change);
      }
      change[added ? 'added' : 'removed'].push(text);
    }
  }
  return changes;
}

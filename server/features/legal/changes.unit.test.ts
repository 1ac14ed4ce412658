import { expect, test } from 'vitest';
import { changesBetween } from './changes';

const TERMS = `# Terms

We are **Old Ltd**. Be kind.

## Calls

- No recording.
- No shouting.

## Leaving

Go when you like.`;

test('changed, added and removed sentences are listed under their headings', () => {
  const later = TERMS.replace('**Old Ltd**', 'Smith \\& Sons')
    .replace('- No shouting.\n', '')
    .concat('\n\n## Fees\n\nSee [the list](/fees). It may change.');
  expect(changesBetween(TERMS, later)).toEqual([
    { section: 'Terms', removed: ['We are Old Ltd.'], added: ['We are Smith & Sons.'] },
    { section: 'Calls', removed: ['No shouting.'], added: [] },
    { section: 'Fees', removed: [], added: ['Fees', 'See the list.', 'It may change.'] },
  ]);
});

test('wrapping and emphasis are no change', () => {
  expect(changesBetween(TERMS, TERMS.replace('when you like', 'when\n_you_   like'))).toEqual([]);
});

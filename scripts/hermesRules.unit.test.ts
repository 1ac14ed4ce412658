import { Linter } from 'eslint';
import { expect, test } from 'vitest';
import { hermesRules } from './hermesRules.js';

const messages = (code) =>
  new Linter().verify(code, { rules: hermesRules }).map(({ message }) => message);

test.each([
  'list.toSorted()',
  'Object.groupBy(list, key)',
  'new Intl.Segmenter()',
  'map.values().some(found)',
  'text.matchAll(/a/g).toArray()',
  '/[\\p{L}--a]/v',
  'crypto.randomUUID()',
])('%s is refused', (code) => {
  expect(messages(code)).toEqual([expect.stringContaining('Hermes')]);
});

test.each(['list.toReversed()', 'Object.values(thing).some(found)', '[...map.keys()].map(key)'])(
  '%s is allowed',
  (code) => expect(messages(code)).toEqual([]),
);

import { expect, test } from 'vitest';
import { textField, tidyLine, tidyText } from './text';

test.each([
  ['  Hello \r\n', 'Hello'],
  ['one\r\ntwo\rthree', 'one\ntwo\nthree'],
  ['Zoe\u0308', 'Zo\u00EB'],
  ['nul\u0000 and bell\u0007', 'nul and bell'],
  ['\u202Egnp.exe', 'gnp.exe'],
  ['half \uD83D', 'half \uFFFD'],
  ['\u200B\u3164\u3000', ''],
  ['👩‍👩‍👧 こんにちは', '👩‍👩‍👧 こんにちは'],
])('%j is stored as %j', (typed, stored) => {
  expect(tidyText(typed)).toBe(stored);
});

test('a line has single spaces and no breaks', () => {
  expect(tidyLine(' Mary \n\t Ann ')).toBe('Mary Ann');
});

test('lengths count code points after trimming, and the message names the field', () => {
  const field = textField('Nickname', { min: 2, max: 3 });
  const complaint = (text) => field.safeParse(text).error?.issues[0].message;
  expect(field.parse(' 😀😀😀 ')).toBe('😀😀😀');
  expect(complaint('😀😀😀😀')).toBe('Nickname can have at most 3 characters.');
  expect(complaint(' 😀 ')).toBe('Nickname needs at least 2 characters.');
  expect(complaint(undefined)).toBe('Nickname is missing.');
});

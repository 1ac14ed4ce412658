import { expect, test } from 'vitest';
import { textField, tidyLine, tidyParagraphs, tidyText } from './text';

test.each([
  ['  Hello \r\n', 'Hello'],
  ['one\r\ntwo\rthree', 'one\ntwo\nthree'],
  ['Zoe\u0308', 'Zo\u00EB'],
  ['nul\u0000 and bell\u0007', 'nul and bell'],
  ['\u202Egnp.exe', 'gnp.exe'],
  ['half \uD83D', 'half \uFFFD'],
  ['\u200B\u3164\u3000', ''],
  ['\uFE0F\u034F \u0301\u{E0100}\u{1D159}', ''],
  ['❤️', '❤️'],
  ['👩‍👩‍👧 こんにちは', '👩‍👩‍👧 こんにちは'],
])('%j is stored as %j', (typed, stored) => {
  expect(tidyText(typed)).toBe(stored);
});

test.each([
  [`a${'\n'.repeat(490)}b`, 'a\n\nb'],
  [`a${'\n \uFE0F\u2028\u2800\r\n'.repeat(50)}b`, 'a\n\nb'],
  ['\u200B\n\na\n\u034F', 'a'],
  ['a\n  b\n\nc', 'a\n  b\n\nc'],
])('a run of blank lines becomes one (%#)', (typed, stored) => {
  expect(tidyParagraphs(typed)).toBe(stored);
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

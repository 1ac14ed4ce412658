import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { TYPE_CODES } from '@voicematch/protocol';
import { describe, expect, onTestFinished, test } from 'vitest';
import { createContentFilter } from './contentFilter';

const { allows } = createContentFilter({});

describe('refuses', () => {
  test.each([
    'what the fuck',
    'FUUUCK',
    'f u c k off',
    'what a s.h.i.t day',
    'sh1t',
    'b!tch',
    'f*ck',
    'a$$hole',
    'ｆｕｃｋ',
    'fück',
    'fu\u200Bck',
    'BigDick',
    '🅵🆄🅲🅺',
    '🅢🅗🅘🅣',
    'Moby Dick is shit',
    'kill yourself',
    '早く死ね',
  ])('the word in %j', (text) => expect(allows(text)).toBe(false));

  test.each([
    ['phone', 'call 555-867-5309'],
    ['phone', '(020) 7946 0958'],
    ['phone', '+44 7700 900123'],
    ['phone', '07700900123'],
    ['phone', '555.867.5309'],
    ['phone', 'ring 867-5309'],
    ['spaced phone', '0 7 7 0 0 9 0 0 1 2 3'],
    ['full-width phone', '０９０－１２３４－５６７８'],
    ['phone in words', 'five five five eight six seven five three oh nine'],
    ['phone in Arabic digits', '٠٧٧٠٠٩٠٠١٢٣'],
    ['phone with letters for zeros', 'o77oo 9oo123'],
    ['link', 'example.ai'],
    ['e-mail', 'sam@example.com'],
    ['spaced e-mail', 'sam @ example . de'],
    ['e-mail in words', 'sam at example dot com'],
    ['e-mail in brackets', 'sam(at)example(dot)fi'],
    ['full-width e-mail', 'ｓａｍ＠ｅｘａｍｐｌｅ．ｃｏｍ'],
    ['mailbox', 'sam99 at gmail'],
    ['spelled-out e-mail', 's a m @ e x a m p l e . c o m'],
    ['link', 'https://example.test/me'],
    ['link', 'www.example.test'],
    ['link', 'see Example.COM'],
    ['short link', 't.me/sam'],
    ['link in words', 'example dot com'],
    ['spaced link', 'example . com'],
    ['handle', 'I am @sam_here'],
    ['full-width handle', '＠sam_here'],
    ['tag', 'sam#1234'],
    ['named handle', 'my insta is sam_99'],
    ['named handle', 'my snap: samantha'],
    ['named handle', 'LINE ID: sam'],
    ['invitation', 'add me on Discord'],
  ])('a %s: %j', (_, text) => expect(allows(text)).toBe(false));
});

test.each([
  'Annalisa',
  'in the cockpit',
  'kung fu',
  'summa cum laude',
  'Moby-Dick',
  'my Maine Coon',
  'same-sex marriage',
  'a chink in the armour',
  'Scunthorpe',
  'Emily Dickinson',
  'an assortment of shiitake with cumin',
  'Fukuoka',
  'a spicy class assignment',
  'the pen is mine',
  'call me maybe',
  TYPE_CODES.join(' '),
  'こんにちは、映画が好きです。',
  '👋🏽 hi!',
  'born in 1994',
  'seasons 2019-2020, 2021 2022 2023',
  'on 2027-01-06 18:30',
  'on 06/01/2027',
  'from 10:30 - 11:45',
  '9.30 - 10.45 - 11.15',
  'at 7 or 8',
  'it cost $1,299.99',
  '€1 250 000 000',
  '1000000000 reasons',
  '7,900,000,000 people',
  'pi is 3.14159265358',
  'about 500-1000 words',
  'room 455',
  '1 2 3 4 5 6 7 8 9 10',
  'meet @ 5',
  'I was at home. It was fine',
  'me too.It was fun',
  'I liked it.Online games are fun',
  'the dot com bubble',
  'a polka dot coat',
  'I work at Yahoo',
  'Instagram is addictive',
  'I quit Twitter in 2022',
  'e.g. Node.js',
  'the U.S. and the U.K.',
])('lets %j pass', (text) => expect(allows(text)).toBe(true));

function filterWith(contents) {
  const folder = mkdtempSync(join(tmpdir(), 'words-'));
  onTestFinished(() => rmSync(folder, { recursive: true }));
  const wordListFile = join(folder, 'words.txt');
  writeFileSync(wordListFile, contents);
  return createContentFilter({ wordListFile });
}

test("the operator's terms are read as people save them, and match whole words", () => {
  const filter = filterWith('\uFEFF# ours\r\n  Crétin \r\n\r\n"buy followers", 馬鹿;(.*\r\n');
  const texts = [
    'quel CRETIN!',
    'Buy  followers now',
    'この馬鹿者',
    'cretinous',
    'ours',
    'buy milk',
  ];
  expect(texts.map(filter.allows)).toEqual([false, false, false, true, true, true]);
});

test('a word list that is not UTF-8 is named as the problem', () => {
  expect(() => filterWith(Buffer.from('crétin', 'utf16le'))).toThrow(/WORD_LIST_FILE.*UTF-8/);
});

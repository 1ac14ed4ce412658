import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { expect, onTestFinished, test } from 'vitest';
import { createContentFilter } from './contentFilter';
import { describeTerms, readTerms } from './termFile';

function fileOf(contents) {
  const folder = mkdtempSync(join(tmpdir(), 'words-'));
  onTestFinished(() => rmSync(folder, { recursive: true }));
  const file = join(folder, 'words.txt');
  writeFileSync(file, contents);
  return file;
}

test.each([
  ['a BOM, CRLF and spaces', '\uFEFF# ours\r\n  buy followers \r\n\r\n馬鹿\r\n'],
  ['notes', 'buy followers # scam, mostly\n馬鹿\t// rude'],
  ['numbers', '1. buy followers\n2) 馬鹿'],
  ['bullets', '- buy followers\n・馬鹿'],
  ['quotes', '"# ours"\n"buy followers",“馬鹿”,'],
  ['full-width commas', 'buy followers，馬鹿'],
  ['ideographic commas', 'buy followers、馬鹿。'],
  ['UTF-16', Buffer.from('\uFEFFbuy followers;馬鹿', 'utf16le')],
])('terms are read from a file with %s', (_, contents) => {
  expect(readTerms(fileOf(contents))).toEqual(['buy followers', '馬鹿']);
});

test.each([
  ['buy followers (scam)', /line 2: "buy followers \(scam\)" is not a word or a phrase/],
  ['buy followers - scam', /line 2: .* Start a note with #/],
  ['scam*', /line 2: .* no patterns/],
  ['🍆', /line 2: .* emoji/],
  ['7,buy followers', /line 2: "7" looks like a row number/],
  ['cr\0e\0tin', /line 2: save the file as UTF-8/],
])('%j is named, since it would not filter what it seems to', (line, fault) => {
  expect(() => readTerms(fileOf(`fine\n${line}`))).toThrow(fault);
});

test('the description of a file shows a heading that was taken for terms, and an empty export', () => {
  expect(describeTerms(fileOf('Word,Reason\nbuy followers,scam'))).toMatch(
    /: 4, starting "Word", "Reason", "buy followers", "scam"\.$/,
  );
  expect(describeTerms(fileOf(''))).toMatch(/: 0\.$/);
});

test('added terms match whole words, whatever their case and accents', () => {
  const { check } = createContentFilter({
    wordListFile: fileOf('Crétin\nbuy followers\n馬鹿\nकमीना'),
  });
  const refused = ['quel CRETIN!', 'Buy  followers now', 'この馬鹿者', 'तू कमीना है'];
  expect(refused.filter((text) => check(text) !== 'word')).toEqual([]);
  expect(['cretinous', 'buy milk', 'कमीने'].filter((text) => check(text))).toEqual([]);
});

test('exempt terms pass, and shelter nothing beside them', () => {
  const { check } = createContentFilter({
    wordListFile: fileOf('馬鹿'),
    exemptWordsFile: fileOf('Dick\nsex pistols\nexample.com\n馬鹿貝'),
  });
  const passed = ["I'm dick.", 'The Sex  Pistols', 'see Example.com', '馬鹿貝が好き'];
  expect(passed.filter((text) => check(text))).toEqual([]);
  const refused = ['dickhead', 'Dick is shit', 'sex', 'sam@example.com', 'exampleXcom.net', '馬鹿'];
  expect(refused.map((text) => check(text))).toEqual([
    'word',
    'word',
    'word',
    'contact',
    'contact',
    'word',
  ]);
});

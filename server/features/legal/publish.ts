import { legacyHookDecode } from '@exodus/bytes/encoding-lite.js';
import { LEGAL_PAGES, tidyText } from '@voicematch/protocol';
import { hash } from 'node:crypto';
import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import type { Settings } from '../../config/settings';
import type { Context, Legal } from '../context';

const FILES = [...LEGAL_PAGES, 'summary'].map((name) => `${name}.md`);

const ALL_RELAYED =
  'Every call goes through our relay, so the other person never learns your IP address.';
const FRIENDS_DIRECT =
  'Calls with strangers go through our relay, so they never learn your IP address. A call between ' +
  "friends may connect directly once both have accepted it, and each can then learn the other's IP address.";

const asText = (value: string): string => value.replace(/[\\`*_[\]<>&!#~|]/g, '\\$&');

/** The operator's own files, by lower-case name. A misnamed one would be passed over unseen. */
function ownFiles(folder: string | undefined): Map<string, string> {
  const names = folder ? readdirSync(folder).filter((name) => /^[^.].*\.md/i.test(name)) : [];
  const stray = names.find((name) => !FILES.includes(name.toLowerCase()));
  if (stray) throw new Error(`LEGAL_DIR holds ${stray}, which is not one of ${FILES.join(', ')}.`);
  return new Map(names.map((name) => [name.toLowerCase(), join(folder ?? '', name)]));
}

/** A text as it is published. How its file was saved makes no difference to it, or to its version. */
function readText(file: string, { operator, directFriendCalls }: Settings): string {
  const fillings = new Map([
    ['operator', asText(operator.name)],
    ['contact', asText(operator.contact)],
    ['routing', directFriendCalls ? FRIENDS_DIRECT : ALL_RELAYED],
  ]);
  const text = tidyText(legacyHookDecode(readFileSync(file)));
  if (text === '') throw new Error(`${file} is empty.`);
  if (text.includes('\uFFFD')) throw new Error(`Save ${file} as UTF-8.`);
  return text.replace(/\{\{\s*(.*?)\s*\}\}/g, (written, name: string) => {
    const filling = fillings.get(name.toLowerCase());
    if (filling) return filling;
    throw new Error(
      `${file} has ${written}. Only {{operator}}, {{contact}} and {{routing}} are filled in.`,
    );
  });
}

/** Reads the legal texts, and keeps the terms under a version that is derived from them. */
export async function publishLegal({
  db,
  settings,
  clock,
}: Pick<Context, 'db' | 'settings' | 'clock'>): Promise<Legal> {
  const own = ownFiles(settings.legalDir);
  const read = (name: string): string =>
    readText(own.get(`${name}.md`) ?? join(import.meta.dirname, 'texts', `${name}.md`), settings);
  const texts = Object.fromEntries(LEGAL_PAGES.map((name) => [name, read(name)])) as Legal['texts'];
  const summary = read('summary')
    .split(/\n+/)
    .map((line) => line.replace(/^\s*[-*]\s+|\\(?=\W)/g, ''));
  // Spacing is left out, so that saving the file in another editor asks nobody to agree again.
  const termsVersion = hash('sha256', texts.terms.replace(/\s+/g, ' ')).slice(0, 12);
  await db
    .insertInto('termsTexts')
    .values({ version: termsVersion, text: texts.terms, publishedAt: clock.now() })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
  return { termsVersion, texts, summary };
}

import { legacyHookDecode } from '@exodus/bytes/encoding-lite.js';
import { existsSync, readFileSync } from 'node:fs';
import { parseEnv } from 'node:util';
import { settingsSchema, type Environment } from './settingsSchema';

/** Reads line by line, because Node's parser passes over a faulty line without a word. */
function parseFile(file: string): Environment {
  const found: Environment = {};
  const mistakes: string[] = [];
  const lines = legacyHookDecode(readFileSync(file)).split(/\r\n?|\n/);
  for (const [index, line] of lines.map((text) => text.trim()).entries()) {
    if (line === '' || line.startsWith('#')) continue;
    const where = `${file}, line ${index + 1}`;
    const [, written, text = ''] = /^(?:export\s+)?(\w+)\s*=\s*(.*)$/.exec(line) ?? [];
    const name = written?.toUpperCase();
    if (!name) mistakes.push(`${where}: write it as NAME=value.`);
    else if (!(name in settingsSchema.shape)) mistakes.push(`${where}: ${name} is not a setting.`);
    else if (line.includes('\uFFFD')) mistakes.push(`${where}: save the file as UTF-8.`);
    else if (/^[“‘„]|^(["'`])(?!.*\1\s*(#.*)?$)/.test(text)) {
      mistakes.push(`${where}: ${name} needs a matching pair of straight quotes, or none.`);
    } else if (/^(["'`])(?:(?!\1).)*\1(?!\s*(#|$))/.test(text)) {
      mistakes.push(`${where}: ${name} holds a quote, so put the other kind around it.`);
    } else if (/^(?!["'`])[^#]*[^#\s]#/.test(text)) {
      mistakes.push(`${where}: put ${name} in quotes, or its # starts a comment.`);
    } else found[name] = parseEnv(`VALUE=${text}`).VALUE;
  }
  if (mistakes.length > 0) throw new Error(mistakes.join('\n'));
  return found;
}

/** The settings in a file, `.env` by default, overridden by the process's own. */
export function readEnvironment(file?: string, own: Environment = process.env): Environment {
  if (file && !existsSync(file)) throw new Error(`There is no settings file at ${file}.`);
  file ??= '.env';
  return { ...(existsSync(file) && parseFile(file)), ...own };
}

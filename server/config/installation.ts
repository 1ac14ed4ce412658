import { readFileSync } from 'node:fs';
import { join } from 'node:path';

/** The package's folder. This file is two levels below it, both as source and in `dist/server`. */
const root = join(import.meta.dirname, '../..');

export const builtWebApp = join(root, 'dist/web');

/** Beside the bundled server. A server that runs from source has none. */
export const builtSwitchboard = join(import.meta.dirname, 'switchboard.js');

export const { version } = JSON.parse(readFileSync(join(root, 'package.json'), 'utf8')) as {
  version: string;
};

// Writes the .br and .gz files that the server sends in place of the originals.
import { glob, readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { brotliCompress, gzip } from 'node:zlib';

const root = join(import.meta.dirname, '../../dist/web');
const files = await Array.fromAsync(glob('**/*.{js,css,ttf}', { cwd: root }));

await Promise.all(
  files.map(async (name) => {
    const file = join(root, name);
    const content = await readFile(file);
    await writeFile(`${file}.br`, await promisify(brotliCompress)(content));
    await writeFile(`${file}.gz`, await promisify(gzip)(content, { level: 9 }));
  }),
);

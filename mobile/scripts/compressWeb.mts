// Writes the .br and .gz files that the server sends in place of the originals.
import { glob, readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { brotliCompress, constants, gzip } from 'node:zlib';

const root = join(import.meta.dirname, '../../dist/web');
// The best quality takes forty times as long, for files that are a tenth smaller.
const quality = process.env.QUICK_BUILD ? 5 : constants.BROTLI_MAX_QUALITY;
const params = { [constants.BROTLI_PARAM_QUALITY]: quality };
const files = await Array.fromAsync(glob('**/*.{js,css,ttf}', { cwd: root }));

await Promise.all(
  files.map(async (name) => {
    const file = join(root, name);
    const content = await readFile(file);
    await writeFile(`${file}.br`, await promisify(brotliCompress)(content, { params }));
    await writeFile(`${file}.gz`, await promisify(gzip)(content, { level: 9 }));
  }),
);

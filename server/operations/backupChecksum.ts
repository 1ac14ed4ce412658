// SQLite's own check can't see damage inside a text or a photo. So a backup carries a CRC-32 of
// itself, in the header field that SQLite leaves to applications (`user_version`).
import { createReadStream } from 'node:fs';
import { open, stat } from 'node:fs/promises';
import { buffer } from 'node:stream/consumers';
import { crc32 } from 'node:zlib';

const HEADER_BYTES = 100;
const PAGE_SIZE_AT = 16;
const JOURNAL_MODE_AT = 18;
const WAL_MODE = 2;
const CHECKSUM_AT = 60;

const readHeader = (file: string): Promise<Buffer> =>
  buffer(createReadStream(file, { end: HEADER_BYTES - 1 }));

async function checksumOf(file: string): Promise<number> {
  let sum = crc32((await readHeader(file)).fill(0, CHECKSUM_AT, CHECKSUM_AT + 4));
  for await (const bytes of createReadStream(file, { start: HEADER_BYTES }))
    sum = crc32(bytes, sum);
  return sum;
}

export async function addChecksum(file: string): Promise<void> {
  const field = Buffer.alloc(4);
  field.writeUInt32BE(await checksumOf(file));
  await using handle = await open(file, 'r+');
  await handle.write(field, { position: CHECKSUM_AT });
}

/** A backup from 0.1.0 has no checksum, and nor has a database that a server has used. */
export async function requireUnchanged(file: string): Promise<void> {
  const header = await readHeader(file);
  if (header.length < HEADER_BYTES) throw new Error('It is not a database.');
  if ((await stat(file)).size % header.readUInt16BE(PAGE_SIZE_AT) !== 0) {
    throw new Error('It is cut short, or is not a database.');
  }
  const stated = header[JOURNAL_MODE_AT] === WAL_MODE ? 0 : header.readUInt32BE(CHECKSUM_AT);
  if (stated !== 0 && stated !== (await checksumOf(file))) {
    throw new Error('It has been damaged or changed since it was written.');
  }
}

import { AVATAR_PIXELS, AVATAR_WRONG_KIND, photoTypeOf } from '@voicematch/protocol';
import pLimit from 'p-limit';
import sharp, { type Metadata } from 'sharp';
import { heavyWork } from '../../utils/heavyWork';
import { Refusal } from '../../utils/refusal';

/** A small file can unpack to gigabytes. */
const MAX_MEGAPIXELS = 50;
const MAX_DECODING_BYTES = 128 * 1024 * 1024;
/** About how many rows libvips holds while it shrinks a photo that it can read from top to bottom. */
const ROWS_HELD = 1700;

/** An interlaced PNG or a progressive JPEG is held whole, the JPEG at two bytes a sample. */
function decodingBytes({
  format,
  width,
  height,
  channels,
  depth,
  isProgressive,
}: Metadata): number {
  const sampleBytes = depth === 'ushort' || (isProgressive && format === 'jpeg') ? 2 : 1;
  return width * channels * sampleBytes * (isProgressive ? height : Math.min(height, ROWS_HELD));
}

/** One at a time, so that the bound on memory holds for all uploads together. */
const decoding = pLimit(1);

/** An upload as it is stored: upright, square, and without the camera's metadata. */
export async function toAvatarImage(file: Uint8Array): Promise<Buffer> {
  const field = { field: 'image' };
  // Checked here so that none of sharp's other decoders ever sees an upload.
  if (!photoTypeOf(file)) throw new Refusal('invalid', AVATAR_WRONG_KIND, field);
  const damaged = (): never => {
    throw new Refusal('invalid', 'That photo is damaged. Choose another.', field);
  };

  const photo = sharp(file, { autoOrient: true, failOn: 'error', limitInputPixels: false });
  const metadata = await photo.metadata().catch(damaged);
  if (metadata.width * metadata.height > MAX_MEGAPIXELS * 1e6) {
    throw new Refusal('too_large', `That photo is over ${MAX_MEGAPIXELS} megapixels.`, field);
  }
  if (decodingBytes(metadata) > MAX_DECODING_BYTES) {
    throw new Refusal(
      'too_large',
      'That photo is too large to open. Choose a smaller copy.',
      field,
    );
  }
  photo.resize(AVATAR_PIXELS, AVATAR_PIXELS).flatten({ background: 'white' }).jpeg({ quality: 82 });
  return decoding(() => heavyWork(() => photo.toBuffer())).catch(damaged);
}

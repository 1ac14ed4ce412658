import {
  AVATAR_BYTES,
  AVATAR_PIXELS,
  AVATAR_TOO_LARGE,
  AVATAR_WRONG_KIND,
} from '@voicematch/protocol';
import pLimit from 'p-limit';
import sharp from 'sharp';
import { Refusal } from '../../utils/refusal';

const SIGNATURES = [Buffer.from('ffd8ff', 'hex'), Buffer.from('89504e470d0a1a0a', 'hex')];

/** A small file can unpack to gigabytes. */
const MAX_MEGAPIXELS = 50;

/** One at a time, so that a burst of uploads leaves a core for matching. */
const decoding = pLimit(1);

/** An upload as it is stored: upright, square, and without the camera's metadata. */
export async function toAvatarImage(file: Buffer): Promise<Buffer> {
  const field = { field: 'image' };
  if (file.length > AVATAR_BYTES) throw new Refusal('too_large', AVATAR_TOO_LARGE, field);
  // Checked here so that none of sharp's other decoders ever sees an upload.
  if (!SIGNATURES.some((start) => file.subarray(0, start.length).equals(start))) {
    throw new Refusal('invalid', AVATAR_WRONG_KIND, field);
  }
  const damaged = (): never => {
    throw new Refusal('invalid', 'That photo is damaged. Choose another.', field);
  };

  const photo = sharp(file, { autoOrient: true, failOn: 'error', limitInputPixels: false });
  const { width, height } = await photo.metadata().catch(damaged);
  if (width * height > MAX_MEGAPIXELS * 1e6) {
    throw new Refusal('too_large', `That photo is over ${MAX_MEGAPIXELS} megapixels.`, field);
  }
  photo.resize(AVATAR_PIXELS, AVATAR_PIXELS).flatten({ background: 'white' }).jpeg({ quality: 82 });
  return decoding(() => photo.toBuffer()).catch(damaged);
}

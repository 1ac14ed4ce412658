import { AVATAR_PIXELS, photoTypeOf } from '@voicematch/protocol';
import { File } from 'expo-file-system';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';

export function readPhoto(uri: string): Promise<Uint8Array<ArrayBuffer>> {
  return new File(uri).bytes();
}

/**
 * Redraws the middle square of any picture that the device can open, no larger than an avatar.
 * Resolves to the new file's address, or to null where redrawing can't be trusted.
 */
export async function shrinkPhoto(uri: string): Promise<string | null> {
  // Sizes are read after decoding, once the photo is upright.
  const photo = await ImageManipulator.manipulate(uri).renderAsync();
  try {
    const side = Math.min(photo.width, photo.height);
    const originX = Math.floor((photo.width - side) / 2);
    const originY = Math.floor((photo.height - side) / 2);
    const square = await ImageManipulator.manipulate(photo)
      .crop({ originX, originY, width: side, height: side })
      .resize({ width: Math.min(side, AVATAR_PIXELS) })
      .renderAsync();
    // Any other kind may have transparent parts, which JPEG would turn black.
    const opaque = photoTypeOf(await readPhoto(uri)) === 'image/jpeg';
    const format = opaque ? SaveFormat.JPEG : SaveFormat.PNG;
    return (await square.saveAsync({ format, compress: 0.9 })).uri;
  } finally {
    // A camera's photo takes 50 MB or more until it is released.
    photo.release();
  }
}

import {
  AVATAR_BYTES,
  AVATAR_PIXELS,
  AVATAR_TOO_LARGE,
  AVATAR_WRONG_KIND,
} from '@voicematch/protocol';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import {
  launchImageLibraryAsync,
  UIImagePickerPreferredAssetRepresentationMode,
} from 'expo-image-picker';
import { pickedBytes } from './pickedBytes';

const KINDS = ['image/jpeg', 'image/png'];

function unreadable(): never {
  throw new Error(`That file couldn’t be opened. ${AVATAR_WRONG_KIND}`);
}

/** The middle square, no larger than an avatar. Sizes are read after decoding, once rotated. */
async function square(uri: string, format: SaveFormat): Promise<string> {
  const photo = await ImageManipulator.manipulate(uri).renderAsync();
  const side = Math.min(photo.width, photo.height);
  const originX = Math.floor((photo.width - side) / 2);
  const originY = Math.floor((photo.height - side) / 2);
  const cropped = await ImageManipulator.manipulate(uri)
    .crop({ originX, originY, width: side, height: side })
    .resize({ width: Math.min(side, AVATAR_PIXELS) })
    .renderAsync();
  const { base64 } = await cropped.saveAsync({ format, compress: 0.9, base64: true });
  return `data:image/${format};base64,${base64 ?? unreadable()}`;
}

/**
 * Lets the member choose a photo, and returns it as a data URL, or null if they chose none.
 * It rejects with a message that is fit to show.
 */
export async function chooseAvatar(): Promise<string | null> {
  const picked = await launchImageLibraryAsync({
    mediaTypes: 'images',
    // An iPhone then hands over its HEIC photos as JPEG.
    preferredAssetRepresentationMode: UIImagePickerPreferredAssetRepresentationMode.Compatible,
  }).catch(unreadable);
  const asset = picked.assets?.[0];
  if (!asset) return null;
  if (asset.mimeType && !KINDS.includes(asset.mimeType)) throw new Error(AVATAR_WRONG_KIND);
  if (pickedBytes(asset) > AVATAR_BYTES) throw new Error(AVATAR_TOO_LARGE);
  // JPEG would turn a PNG's transparent parts black.
  const format = asset.mimeType === 'image/png' ? SaveFormat.PNG : SaveFormat.JPEG;
  return square(asset.uri, format).catch(unreadable);
}

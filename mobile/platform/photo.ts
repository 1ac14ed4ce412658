import {
  AVATAR_BYTES,
  AVATAR_TOO_LARGE,
  AVATAR_WRONG_KIND,
  photoTypeOf,
} from '@voicematch/protocol';
import {
  launchImageLibraryAsync,
  UIImagePickerPreferredAssetRepresentationMode,
} from 'expo-image-picker';
import { readPhoto, shrinkPhoto } from './photoFile';

function unreadable(): never {
  throw new Error(`That file couldn’t be opened. ${AVATAR_WRONG_KIND}`);
}

/**
 * Lets the member choose a photo, and returns the address on this device of the file to upload, or
 * null if they chose none. It rejects with a message that is fit to show.
 */
export async function chooseAvatar(): Promise<string | null> {
  const picked = await launchImageLibraryAsync({
    mediaTypes: 'images',
    // An iPhone then hands over its HEIC photos as JPEG.
    preferredAssetRepresentationMode: UIImagePickerPreferredAssetRepresentationMode.Compatible,
  }).catch(unreadable);
  const original = picked.assets?.[0]?.uri;
  if (!original) return null;

  // The limits are on what is uploaded, so they only ever stop a photo that couldn't be shrunk.
  const upload = (await shrinkPhoto(original).catch(unreadable)) ?? original;
  const file = await readPhoto(upload).catch(unreadable);
  if (!photoTypeOf(file)) throw new Error(AVATAR_WRONG_KIND);
  if (file.length > AVATAR_BYTES) throw new Error(AVATAR_TOO_LARGE);
  return upload;
}

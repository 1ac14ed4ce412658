import { File } from 'expo-file-system';
import type { ImagePickerAsset } from 'expo-image-picker';

/** The picker's own `fileSize` is optional on phones. */
export function pickedBytes(asset: ImagePickerAsset): number {
  return new File(asset.uri).size;
}

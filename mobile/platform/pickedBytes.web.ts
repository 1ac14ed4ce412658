import type { ImagePickerAsset } from 'expo-image-picker';

export function pickedBytes(asset: ImagePickerAsset): number {
  return asset.file?.size ?? 0;
}

import { Directory } from 'expo-file-system';

/** Saves text in a folder that the member picks. Resolves to false if they pick none. */
export async function saveFile(name: string, mimeType: string, text: string): Promise<boolean> {
  try {
    (await Directory.pickDirectoryAsync()).createFile(name, mimeType).write(text);
    return true;
  } catch (error) {
    // `ERR_FILE_PICKING_CANCELLED` on iOS, and `ERR_PICKER_CANCELLED` on Android.
    if ((error as { code?: string }).code?.endsWith('_CANCELLED')) return false;
    throw new Error('The file couldn’t be saved there. Try another folder.', { cause: error });
  }
}

import { MINUTE } from '@voicematch/protocol';
import type { saveFile as nativeSaveFile } from './saveFile';

export const saveFile: typeof nativeSaveFile = async (name, type, text) => {
  const href = URL.createObjectURL(new Blob([text], { type }));
  Object.assign(document.createElement('a'), { href, download: name }).click();
  // The browser reads it later, perhaps after asking where to save.
  setTimeout(() => URL.revokeObjectURL(href), MINUTE);
  return true;
};

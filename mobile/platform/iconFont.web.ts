import Ionicons from '@expo/vector-icons/Ionicons';
import { SECOND } from '@voicematch/protocol';
import { unloadAsync } from 'expo-font';

const RETRY_MS = 3 * SECOND;

/**
 * Downloads the icon font, and tries again until it arrives. Call it before any icon is drawn: an
 * icon that starts the download itself leaves a failure uncaught, and stays blank.
 */
export async function loadIconFont(): Promise<void> {
  const family = Ionicons.getFontFamily();
  // This also rejects when the download is only slow, so the browser is asked how it went.
  Ionicons.loadFont().catch(() => {});
  try {
    await document.fonts.load(`1em ${family}`);
  } catch {
    setTimeout(() => void unloadAsync(family).then(loadIconFont), RETRY_MS);
  }
}

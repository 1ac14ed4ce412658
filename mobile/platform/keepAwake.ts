import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';

const tags = new Set<string>();

/** Keeps the screen on until the returned function is called. A browser may refuse. */
export function keepAwake(tag: string): () => void {
  tags.add(tag);
  const held = activateKeepAwakeAsync(tag);
  held.catch(() => undefined);
  return () => {
    tags.delete(tag);
    void held.then(() => deactivateKeepAwake(tag)).catch(() => undefined);
  };
}

export const isKeptAwake = (): boolean => tags.size > 0;

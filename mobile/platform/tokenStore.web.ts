import type { tokenStore as nativeStore } from './tokenStore';

const KEY = 'voicematch.session';

export const tokenStore: typeof nativeStore = {
  read: async () => localStorage.getItem(KEY),
  write: async (value) => localStorage.setItem(KEY, value),
  erase: async () => localStorage.removeItem(KEY),
};

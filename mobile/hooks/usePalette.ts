import { createContext, use } from 'react';
import { useColorScheme } from 'react-native';
import { palettes, callPalettes, type Palette, type Scheme } from '../constants';

/** True under `CallTheme`, where every primitive takes the call screens' colours. */
export const InCallTheme = createContext(false);

export function useScheme(): Scheme {
  return useColorScheme() === 'dark' ? 'dark' : 'light';
}

export function usePalette(): Palette {
  const scheme = useScheme();
  return (use(InCallTheme) ? callPalettes : palettes)[scheme];
}

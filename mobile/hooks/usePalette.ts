import { createContext, use } from 'react';
import { useColorScheme } from 'react-native';
import { palettes, stagePalettes, type Palette, type Scheme } from '../constants';

/** True under `Stage`, where every primitive takes the purple stage's colours. */
export const OnStage = createContext(false);

export function useScheme(): Scheme {
  return useColorScheme() === 'dark' ? 'dark' : 'light';
}

export function usePalette(): Palette {
  const scheme = useScheme();
  return (use(OnStage) ? stagePalettes : palettes)[scheme];
}

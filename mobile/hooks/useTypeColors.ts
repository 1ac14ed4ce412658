import { use } from 'react';
import { familyColors, type Family, type Swatch } from '../constants';
import { InCallTheme, useScheme } from './usePalette';

function familyOf(type: string): Family {
  if (type[1] === 'N') return type[2] === 'T' ? 'NT' : 'NF';
  return type[3] === 'J' ? 'SJ' : 'SP';
}

/** The dark swatches would sink into the purple call screens, so it always takes the light ones. */
export function useSwatches(): Record<Family, Swatch> {
  const scheme = useScheme();
  return familyColors[use(InCallTheme) ? 'light' : scheme];
}

/** The colours of a four-letter type's family. */
export function useTypeColors(type: string): Swatch {
  return useSwatches()[familyOf(type)];
}

import { familyColors, type Family, type Swatch } from '../constants';
import { useScheme } from './usePalette';

function familyOf(type: string): Family {
  if (type[1] === 'N') return type[2] === 'T' ? 'NT' : 'NF';
  return type[3] === 'J' ? 'SJ' : 'SP';
}

/** The colours of a four-letter type's family. */
export function useTypeColors(type: string): Swatch {
  return familyColors[useScheme()][familyOf(type)];
}

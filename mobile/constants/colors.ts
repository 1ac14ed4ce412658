export interface Palette {
  screen: string;
  card: string;
  /** The ground of a sheet, which must stand out from a dimmed screen. */
  sheet: string;
  hairline: string;
  /** The edge of a control; stronger than a hairline. */
  outline: string;
  text: string;
  quiet: string;
  primary: string;
  onPrimary: string;
  primaryTint: string;
  accent: string;
  accentTint: string;
  danger: string;
  onDanger: string;
  dangerTint: string;
  success: string;
  successTint: string;
  scrim: string;
}

/** The colours that text and icons can take. */
export type Tone =
  | 'text'
  | 'quiet'
  | 'primary'
  | 'onPrimary'
  | 'accent'
  | 'danger'
  | 'onDanger'
  | 'success'
  | 'screen';

export type Scheme = 'light' | 'dark';

export const palettes: Record<Scheme, Palette> = {
  light: {
    screen: '#FFFFFF',
    card: '#F4F6F8',
    sheet: '#FFFFFF',
    hairline: '#DFE3E8',
    outline: '#8A949D',
    text: '#12171B',
    quiet: '#59636C',
    primary: '#176CC2',
    onPrimary: '#FFFFFF',
    primaryTint: '#EAF3FC',
    accent: '#A84B00',
    accentTint: '#FFF2E0',
    danger: '#C62828',
    onDanger: '#FFFFFF',
    dangerTint: '#FDEDED',
    success: '#23753A',
    successTint: '#E8F5EB',
    scrim: '#000000',
  },
  dark: {
    screen: '#141618',
    card: '#1F2326',
    sheet: '#191C1F',
    hairline: '#32383D',
    outline: '#6B757D',
    text: '#EDEFF1',
    quiet: '#A0A8AF',
    primary: '#6AB4F5',
    onPrimary: '#0A1B2B',
    primaryTint: '#172B3D',
    accent: '#FFB74D',
    accentTint: '#35280F',
    danger: '#FF8A80',
    onDanger: '#2B0A07',
    dangerTint: '#3A1C1A',
    success: '#6FCF82',
    successTint: '#16301C',
    scrim: '#000000',
  },
};

const callPalette = (screen: string): Palette => ({
  screen,
  card: 'rgba(255, 255, 255, 0.12)',
  sheet: screen,
  hairline: 'rgba(255, 255, 255, 0.22)',
  outline: 'rgba(255, 255, 255, 0.55)',
  text: '#FFFFFF',
  quiet: '#DDD0F7',
  primary: '#FFFFFF',
  onPrimary: screen,
  primaryTint: 'rgba(255, 255, 255, 0.18)',
  accent: '#FFD18A',
  accentTint: 'rgba(0, 0, 0, 0.25)',
  danger: '#FFC2BC',
  onDanger: '#2B0A07',
  dangerTint: 'rgba(0, 0, 0, 0.25)',
  success: '#9BEBAB',
  successTint: 'rgba(0, 0, 0, 0.25)',
  scrim: '#000000',
});

/** The purple ground of searching, preview and call. */
export const callPalettes: Record<Scheme, Palette> = {
  light: callPalette('#4A1D96'),
  dark: callPalette('#2E1263'),
};

/** The same in every scheme, because people know these from their phone's own call screen. */
export const callColors = { accept: '#1E8540', hangUp: '#D93025', glyph: '#FFFFFF' } as const;

export type Family = 'NT' | 'NF' | 'SJ' | 'SP';

export interface Swatch {
  ink: string;
  ground: string;
}

export const familyColors: Record<Scheme, Record<Family, Swatch>> = {
  light: {
    NT: { ink: '#5B2BB5', ground: '#EEE7FC' },
    NF: { ink: '#1B6B35', ground: '#E1F4E6' },
    SJ: { ink: '#125CA8', ground: '#E1EFFC' },
    SP: { ink: '#8A4B00', ground: '#FFEFD1' },
  },
  dark: {
    NT: { ink: '#D2BDFF', ground: '#3A2A63' },
    NF: { ink: '#92E0A4', ground: '#1A3B24' },
    SJ: { ink: '#9CCEFA', ground: '#173654' },
    SP: { ink: '#FFCF87', ground: '#45300D' },
  },
};

import Ionicons from '@expo/vector-icons/Ionicons';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { radius, type Tone } from '../../constants';
import { usePalette } from '../../hooks/usePalette';

export type IconName = keyof typeof Ionicons.glyphMap;

interface Props {
  name: IconName;
  size?: number;
  tone?: Tone;
  /** A colour from `constants` that is not a tone. */
  color?: string;
}

/** Decoration: the control around an icon carries the name. */
export function Icon({ name, size = 22, tone = 'text', color }: Props): ReactElement {
  const palette = usePalette();
  return (
    <View
      aria-hidden
      style={{ width: size, height: size, alignItems: 'center', justifyContent: 'center' }}
    >
      <Ionicons name={name} size={size} color={color ?? palette[tone]} />
    </View>
  );
}

/** The tones that have a pale ground to match. */
export type TintedTone = 'primary' | 'accent' | 'danger' | 'success';

interface DiscProps {
  name: IconName;
  size?: number;
  tone?: TintedTone;
}

/** An icon in a tinted circle. */
export function IconDisc({ name, size = 72, tone = 'primary' }: DiscProps): ReactElement {
  const backgroundColor = usePalette()[`${tone}Tint`];
  return (
    <View
      style={{
        width: size,
        height: size,
        borderRadius: radius.round,
        backgroundColor,
        alignItems: 'center',
        justifyContent: 'center',
      }}
    >
      <Icon name={name} size={Math.round(size / 2)} tone={tone} />
    </View>
  );
}

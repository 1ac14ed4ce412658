import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Rect } from 'react-native-svg';
import { usePalette } from '../../hooks/usePalette';

interface Props {
  label: string;
  value: number;
  max: number;
}

const height = 4;

export function ProgressBar({ label, value, max }: Props): ReactElement {
  const palette = usePalette();
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={max}
      aria-valuenow={value}
    >
      <Svg width="100%" height={height}>
        <Rect width="100%" height={height} rx={height / 2} fill={palette.hairline} />
        <Rect
          width={`${(100 * value) / max}%`}
          height={height}
          rx={height / 2}
          fill={palette.primary}
        />
      </Svg>
    </View>
  );
}

import { AXIS_POLES, MAX_AXIS_SCORE, type Axis } from '@voicematch/protocol';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { radius, space } from '../../constants';
import { usePalette } from '../../hooks/usePalette';
import { Text } from '../ui';

interface Props {
  axis: Axis;
  score: number;
  color: string;
}

/** Fills from the end that won, by that end's share. */
export function AxisBar({ axis, score, color }: Props): ReactElement {
  const winner = score >= 0 ? 0 : 1;
  const share = Math.round(50 + (50 * Math.abs(score)) / MAX_AXIS_SCORE);
  const poles = AXIS_POLES[axis];
  return (
    <View accessible role="img" aria-label={`${poles[winner]}, ${share}%`} style={styles.axis}>
      <View style={styles.poles}>
        {poles.map((pole, end) => (
          <Text
            key={pole}
            variant="small"
            strong={end === winner}
            tone={end === winner ? 'text' : 'quiet'}
          >
            {end === winner ? `${pole} (${axis[end]}) ${share}%` : pole}
          </Text>
        ))}
      </View>
      <View
        style={[
          styles.track,
          { backgroundColor: usePalette().hairline },
          winner === 1 && styles.fromRight,
        ]}
      >
        <View style={[styles.track, { width: `${share}%`, backgroundColor: color }]} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  axis: { gap: 6 },
  poles: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: space.sm,
  },
  track: { height: 8, borderRadius: radius.round },
  fromRight: { alignItems: 'flex-end' },
});

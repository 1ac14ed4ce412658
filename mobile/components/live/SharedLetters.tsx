import { AXES, AXIS_POLES, type TypeCode } from '@voicematch/protocol';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { radius, space } from '../../constants';
import { usePalette } from '../../hooks/usePalette';
import { Text } from '../ui';

/** The letters that two types have in common, each with what it stands for. */
export function SharedLetters({ own, other }: { own: TypeCode; other: TypeCode }): ReactElement {
  const { accent } = usePalette();
  const shared = AXES.flatMap((axis, place) =>
    own[place] === other[place]
      ? { letter: own[place], trait: AXIS_POLES[axis][own[place] === axis[0] ? 0 : 1] }
      : [],
  );
  const heading =
    own === other
      ? 'You’re the same type'
      : shared.length
        ? 'You’re both'
        : 'Opposites in every letter';

  return (
    <View style={styles.group}>
      <Text variant="caption" tone="quiet" strong center>
        {heading}
      </Text>
      <View style={styles.row}>
        {shared.map(({ letter, trait }) => (
          <View key={letter} style={styles.trait}>
            <View style={[styles.tile, { backgroundColor: accent }]}>
              <Text variant="small" tone="screen" strong>
                {letter}
              </Text>
            </View>
            <Text variant="small">{trait}</Text>
          </View>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  group: { gap: space.xs },
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    columnGap: space.lg,
    rowGap: space.xs,
  },
  trait: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  tile: { minWidth: 22, alignItems: 'center', paddingVertical: 1, borderRadius: radius.round },
});

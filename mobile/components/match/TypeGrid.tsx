import { MAX_TYPE_FILTERS, PERSONALITIES, TYPE_CODES, type TypeCode } from '@voicematch/protocol';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { radius, space } from '../../constants';
import { usePalette } from '../../hooks/usePalette';
import { useTypeColors } from '../../hooks/useTypeColors';
import { toggleType } from '../../stores/filters';
import { Text, Touchable } from '../ui';

function Cell({ type, chosen }: { type: TypeCode; chosen: TypeCode[] }): ReactElement {
  const { ink, ground } = useTypeColors(type);
  const { screen } = usePalette();
  const checked = chosen.includes(type);
  return (
    <Touchable
      role="checkbox"
      aria-checked={checked}
      aria-label={`${type}, ${PERSONALITIES[type].title}`}
      disabled={!checked && chosen.length === MAX_TYPE_FILTERS}
      onPress={() => toggleType(type)}
      style={[styles.cell, { backgroundColor: checked ? ink : ground }]}
    >
      <Text variant="small" strong style={{ color: checked ? screen : ink }}>
        {type}
      </Text>
    </Touchable>
  );
}

/** The 16 types, a family to a row. */
export function TypeGrid({ chosen }: { chosen: TypeCode[] }): ReactElement {
  return (
    <View role="group" aria-label="Types" style={styles.grid}>
      {TYPE_CODES.map((type) => (
        <Cell key={type} type={type} chosen={chosen} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  cell: {
    flexBasis: '21%',
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.control,
  },
});

import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { radius, space } from '../../constants';
import { usePalette } from '../../hooks/usePalette';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface Props<Value> {
  /** The group's accessible name. */
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value | undefined;
  onChange: (value: Value) => void;
  /** `segmented` switches between views; `boxes` answers a question. */
  variant?: 'boxes' | 'segmented';
  disabled?: boolean;
}

/** A row of equal-width options, of which one is chosen. */
export function Choices<Value>({
  label,
  options,
  value,
  onChange,
  variant = 'boxes',
  disabled,
}: Props<Value>): ReactElement {
  const palette = usePalette();
  const segmented = variant === 'segmented';
  const chosen = { borderColor: palette.primary, backgroundColor: palette.primaryTint };
  const other = { borderColor: segmented ? palette.card : palette.hairline };
  return (
    <View
      role="radiogroup"
      aria-label={label}
      style={[styles.row, segmented ? { backgroundColor: palette.card } : styles.apart]}
    >
      {options.map((option) => {
        const selected = option.value === value;
        return (
          <Touchable
            key={option.label}
            role="radio"
            aria-checked={selected}
            disabled={disabled}
            onPress={() => onChange(option.value)}
            style={[styles.option, selected ? chosen : other]}
          >
            <Text variant="small" center strong={selected} tone={selected ? 'primary' : 'text'}>
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', borderRadius: radius.control },
  apart: { gap: space.sm },
  option: {
    flex: 1,
    justifyContent: 'center',
    // With room at the sides too, one of four words would break in two on a small phone.
    paddingVertical: space.xs,
    borderWidth: 1,
    borderRadius: radius.control,
  },
});

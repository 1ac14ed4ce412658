import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { radius, space } from '../../constants';
import { usePalette } from '../../hooks/usePalette';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface Props {
  label: string;
  hint?: string;
  selected: boolean;
  onPress: () => void;
  disabled?: boolean;
}

/** One full-width answer. Put a set of them in a `role="radiogroup"` view. */
export function ChoiceRow({ label, hint, selected, ...rest }: Props): ReactElement {
  const palette = usePalette();
  return (
    <Touchable
      role="radio"
      aria-checked={selected}
      style={[
        styles.row,
        selected
          ? { borderColor: palette.primary, backgroundColor: palette.primaryTint }
          : { borderColor: palette.hairline },
      ]}
      {...rest}
    >
      <View style={styles.words}>
        <Text strong={selected} tone={selected ? 'primary' : 'text'}>
          {label}
        </Text>
        {hint ? (
          <Text variant="small" tone="quiet">
            {hint}
          </Text>
        ) : null}
      </View>
      <Icon
        name={selected ? 'checkmark-circle' : 'ellipse-outline'}
        color={selected ? palette.primary : palette.outline}
      />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
    borderWidth: 1,
    borderRadius: radius.card,
  },
  words: { flex: 1 },
});

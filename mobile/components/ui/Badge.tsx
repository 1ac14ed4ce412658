import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { radius, space, type Swatch } from '../../constants';
import { usePalette } from '../../hooks/usePalette';
import { useTypeColors } from '../../hooks/useTypeColors';
import type { TintedTone } from './Icon';
import { Text } from './Text';

function Pill({
  label,
  ink,
  ground,
  large,
}: Swatch & { label: string; large?: boolean }): ReactElement {
  return (
    <View style={styles.hug}>
      <View style={[styles.pill, large && styles.large, { backgroundColor: ground }]}>
        <Text variant={large ? 'body' : 'caption'} strong style={{ color: ink }}>
          {label}
        </Text>
      </View>
    </View>
  );
}

export function Badge({
  label,
  tone = 'accent',
}: {
  label: string;
  tone?: TintedTone;
}): ReactElement {
  const palette = usePalette();
  return <Pill label={label} ink={palette[tone]} ground={palette[`${tone}Tint`]} />;
}

/** A four-letter type in its family's colour. */
export function TypeBadge({ type, large }: { type: string; large?: boolean }): ReactElement {
  return <Pill label={type} large={large} {...useTypeColors(type)} />;
}

const styles = StyleSheet.create({
  // Keeps the pill from stretching across a column.
  hug: { flexDirection: 'row' },
  pill: { paddingHorizontal: space.sm, paddingVertical: 2, borderRadius: radius.round },
  large: { paddingHorizontal: space.md, paddingVertical: space.xs },
});

import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { minTarget, radius, space, type Palette, type Tone } from '../../constants';
import { usePalette } from '../../hooks/usePalette';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

const variants = {
  primary: { ground: 'primary', ink: 'onPrimary' },
  secondary: { ground: 'primaryTint', ink: 'primary' },
  danger: { ground: 'danger', ink: 'onDanger' },
  dangerSoft: { ground: 'dangerTint', ink: 'danger' },
  quiet: { ground: null, ink: 'primary' },
} as const satisfies Record<string, { ground: keyof Palette | null; ink: Tone }>;

interface Props {
  label: string;
  onPress: () => void;
  variant?: keyof typeof variants;
  icon?: IconName;
  /** Shows a spinner and ignores presses. */
  loading?: boolean;
  disabled?: boolean;
  /** For a button inside a row or a card. */
  compact?: boolean;
  /** A fuller name for screen readers; it should contain the label. */
  'aria-label'?: string;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  variant = 'primary',
  icon,
  loading,
  disabled,
  compact,
  style,
  ...rest
}: Props): ReactElement {
  const palette = usePalette();
  const { ground, ink } = variants[variant];
  return (
    <Touchable
      aria-busy={loading}
      disabled={disabled || loading}
      style={[
        styles.button,
        compact && styles.compact,
        ground && { backgroundColor: palette[ground] },
        style,
      ]}
      {...rest}
    >
      {loading ? (
        <ActivityIndicator aria-hidden color={palette[ink]} />
      ) : (
        icon && <Icon name={icon} size={20} tone={ink} />
      )}
      <Text variant={compact ? 'small' : 'body'} tone={ink} strong center style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: 50,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
    borderRadius: radius.control,
  },
  compact: { minHeight: minTarget, paddingHorizontal: space.md },
  label: { flexShrink: 1, userSelect: 'none' },
});

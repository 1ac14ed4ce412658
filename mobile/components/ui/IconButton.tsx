import type { ReactElement } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { minTarget, radius } from '../../constants';
import { usePalette } from '../../hooks/usePalette';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

const inks = { plain: 'text', tinted: 'primary', filled: 'onPrimary' } as const;

interface Props {
  icon: IconName;
  /** The accessible name. */
  label: string;
  onPress: () => void;
  variant?: keyof typeof inks;
  size?: number;
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function IconButton({
  icon,
  label,
  variant = 'plain',
  size = minTarget,
  style,
  ...rest
}: Props): ReactElement {
  const palette = usePalette();
  const backgroundColor = {
    plain: undefined,
    tinted: palette.primaryTint,
    filled: palette.primary,
  }[variant];
  return (
    <Touchable
      aria-label={label}
      style={[styles.button, { width: size, height: size, backgroundColor }, style]}
      {...rest}
    >
      <Icon name={icon} size={size / 2} tone={inks[variant]} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', justifyContent: 'center', borderRadius: radius.round },
});

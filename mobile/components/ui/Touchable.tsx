import type { KeyboardEvent, ReactElement } from 'react';
import {
  Platform,
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { minTarget } from '../../constants';

interface Props extends Omit<PressableProps, 'style' | 'onPress'> {
  onPress: () => void;
  style?: StyleProp<ViewStyle>;
}

/** The base of every control: a thumb-sized target that dims when pressed or disabled. */
export function Touchable({
  role = 'button',
  disabled,
  onPress,
  style,
  ...rest
}: Props): ReactElement {
  // react-native-web answers the space bar on buttons only.
  const spaceBar = Platform.OS === 'web' &&
    role !== 'button' && {
      onKeyDown(event: KeyboardEvent) {
        if (event.key !== ' ') return;
        event.preventDefault();
        if (!disabled && !event.repeat) onPress();
      },
    };
  return (
    <Pressable
      role={role}
      disabled={disabled}
      onPress={() => onPress()}
      style={({ pressed }) => [
        styles.target,
        style,
        pressed && styles.pressed,
        disabled && !rest['aria-busy'] && styles.disabled,
      ]}
      {...(spaceBar as object)}
      {...rest}
    />
  );
}

const styles = StyleSheet.create({
  target: { minHeight: minTarget, minWidth: minTarget },
  pressed: { opacity: 0.6 },
  disabled: { opacity: 0.4 },
});

import type { ReactElement } from 'react';
import { Text as NativeText, StyleSheet, type TextProps } from 'react-native';
import { typeScale, type Tone } from '../../constants';
import { usePalette } from '../../hooks/usePalette';

interface Props extends TextProps {
  variant?: keyof typeof typeScale;
  tone?: Tone;
  strong?: boolean;
  center?: boolean;
}

export function Text({
  variant = 'body',
  tone = 'text',
  strong,
  center,
  style,
  ...rest
}: Props): ReactElement {
  const color = usePalette()[tone];
  return (
    <NativeText
      style={[
        typeScale[variant],
        { color },
        strong && styles.strong,
        center && styles.center,
        style,
      ]}
      {...rest}
    />
  );
}

const styles = StyleSheet.create({
  strong: { fontWeight: '600' },
  center: { textAlign: 'center' },
});

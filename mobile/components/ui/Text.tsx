import { Children, type ReactElement } from 'react';
import { Text as NativeText, StyleSheet, type TextProps } from 'react-native';
import { typeScale, type Tone } from '../../constants';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { usePalette } from '../../hooks/usePalette';

interface Props extends TextProps {
  variant?: keyof typeof typeScale;
  tone?: Tone;
  strong?: boolean;
  center?: boolean;
}

/** With `aria-live`, its words are spoken on phones too. They must then be plain strings. */
export function Text({
  variant = 'body',
  tone = 'text',
  strong,
  center,
  style,
  ...rest
}: Props): ReactElement {
  const color = usePalette()[tone];
  useAnnouncement(rest['aria-live'] && Children.toArray(rest.children).join(''));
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

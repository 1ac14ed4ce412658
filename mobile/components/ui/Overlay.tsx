import { useEffect, type ReactElement, type ReactNode } from 'react';
import { Keyboard, Platform, StyleSheet, View, type ViewStyle } from 'react-native';
import { Covered } from '../../hooks/covered';

interface Props {
  /** The screen on top, or null. */
  by: ReactNode;
  children: ReactNode;
}

/** Lays a screen over others, which keep their state but can't be reached. */
export function Overlay({ by, children }: Props): ReactElement {
  const covered = Boolean(by);
  useEffect(() => {
    if (covered) Keyboard.dismiss();
  }, [covered]);

  return (
    <View style={styles.fill}>
      <View
        aria-hidden={covered}
        collapsable={false}
        style={[styles.fill, covered && styles.beneath]}
      >
        <Covered value={covered}>{children}</Covered>
      </View>
      {covered && <View style={StyleSheet.absoluteFill}>{by}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  // Takes the controls beneath out of a browser's tab order.
  beneath: Platform.OS === 'web' ? ({ visibility: 'hidden' } as ViewStyle) : {},
});

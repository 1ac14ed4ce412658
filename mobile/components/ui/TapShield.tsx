import { useLayoutEffect, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { create } from 'zustand';

/** Longer than the gap in a double tap, and shorter than anyone needs to aim at a new control. */
const SHIELD_MS = 350;

const useShield = create(() => ({ raisedCount: 0, raised: false }));

function raise(): void {
  useShield.setState(({ raisedCount }) => ({ raisedCount: raisedCount + 1, raised: true }));
}

/** For a screen or sheet: when it appears or goes, the app takes no tap for a moment. */
export function useTapShield(): void {
  useLayoutEffect(() => {
    raise();
    return raise;
  }, []);
}

/** Lies over its siblings after a change of screen, and swallows taps meant for the earlier one. */
export function TapShield(): ReactElement | null {
  const { raised, raisedCount } = useShield();
  useLayoutEffect(() => {
    const timer = setTimeout(() => useShield.setState({ raised: false }), SHIELD_MS);
    return () => clearTimeout(timer);
  }, [raisedCount]);
  if (!raised) return null;
  return <View testID="tap-shield" collapsable={false} style={StyleSheet.absoluteFill} />;
}

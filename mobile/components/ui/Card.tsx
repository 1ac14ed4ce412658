import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { radius, space } from '../../constants';
import { usePalette } from '../../hooks/usePalette';

export function Card({ style, ...rest }: ViewProps): ReactElement {
  return <View style={[styles.card, { backgroundColor: usePalette().card }, style]} {...rest} />;
}

const styles = StyleSheet.create({
  card: { padding: space.lg, gap: space.sm, borderRadius: radius.card },
});

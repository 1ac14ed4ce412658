import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useMe } from '../../api/me';
import { space } from '../../constants';
import { usePalette } from '../../hooks/usePalette';
import { Badge, Icon, Text, Touchable } from '../ui';

/** The house ad, for free members. */
export function AdBanner(): ReactElement | null {
  const { navigate } = useNavigation();
  const { card, hairline } = usePalette();
  if (useMe().premium) return null;
  return (
    <Touchable
      onPress={() => navigate('Premium')}
      style={[styles.banner, { backgroundColor: card, borderColor: hairline }]}
    >
      <Badge label="Ad" />
      <Text variant="small" numberOfLines={2} style={styles.words}>
        Go Premium and lose the ads
      </Text>
      <Icon name="chevron-forward" size={18} tone="quiet" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.lg,
    paddingVertical: space.xs,
    borderTopWidth: StyleSheet.hairlineWidth,
  },
  words: { flex: 1 },
});

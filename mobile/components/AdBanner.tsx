import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useMe } from '../api/me';
import { space } from '../constants';
import { usePalette } from '../hooks/usePalette';
import { Badge, Icon, Text, Touchable } from './ui';

/** Our own advertisement, in the place where an ad network's banner would go. */
export function AdBanner(): ReactElement | null {
  const { navigate } = useNavigation();
  const { card } = usePalette();
  if (useMe().premium) return null;
  return (
    <Touchable
      style={[styles.banner, { backgroundColor: card }]}
      onPress={() => navigate('Premium')}
    >
      <Badge label="Ad" />
      <Text variant="small" numberOfLines={1} style={styles.words}>
        Go Premium: no ads, no limits
      </Text>
      <Icon name="chevron-forward" size={16} tone="quiet" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.lg,
  },
  words: { flex: 1 },
});

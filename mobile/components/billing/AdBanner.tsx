import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { usePlan } from '../../api/billing';
import { useMe } from '../../api/me';
import { minTarget, space } from '../../constants';
import { usePalette } from '../../hooks/usePalette';
import { Badge, Icon, Text, Touchable } from '../ui';

/** The house ad, for free members. It is for Premium only where that can be bought. */
export function AdBanner(): ReactElement | null {
  const { navigate } = useNavigation();
  const { card, hairline } = usePalette();
  const { data: plan, isPending } = usePlan();
  const style = [styles.banner, { backgroundColor: card, borderColor: hairline }];
  if (useMe().premium) return null;
  // Keeps its place, so that nothing above it moves when the words come.
  if (isPending) return <View style={style} />;
  return (
    <Touchable
      onPress={() => (plan ? navigate('Premium') : navigate('Compose', { kind: 'invite' }))}
      style={style}
    >
      <Badge label="Ad" />
      <Text variant="small" numberOfLines={2} style={styles.words}>
        {plan ? 'Go Premium and lose the ads' : 'Post an invite, and let people ring you'}
      </Text>
      <Icon name="chevron-forward" size={18} tone="quiet" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  banner: {
    minHeight: minTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.lg,
    paddingVertical: space.xs,
    borderTopWidth: StyleSheet.hairlineWidth,
  },
  words: { flex: 1 },
});

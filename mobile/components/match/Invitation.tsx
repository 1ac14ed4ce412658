import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useOwnProfile } from '../../api/me';
import { radius, space } from '../../constants';
import { usePalette } from '../../hooks/usePalette';
import { useFilters } from '../../stores/filters';
import { Avatar, Icon, IconDisc, Text } from '../ui';

/** The top of the Match tab. It gives way when the filters need its room. */
export function Invitation(): ReactElement | null {
  const { nickname, avatarUrl } = useOwnProfile();
  const palette = usePalette();
  const choosing = useFilters((filters) => filters.typeMode === 'chosen');
  if (useWindowDimensions().height < (choosing ? 1000 : 740)) return null;
  return (
    <View style={[styles.card, { backgroundColor: palette.card }]}>
      <View style={styles.pair}>
        <Avatar nickname={nickname} url={avatarUrl} size={96} />
        <Icon name="pulse" size={32} tone="primary" />
        <IconDisc name="help" size={96} tone="accent" />
      </View>
      <Text variant="heading" center>
        Who will you meet?
      </Text>
      <Text variant="small" tone="quiet" center>
        You see each other’s card first. Nobody hears you until you both press Call.
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xs,
    padding: space.lg,
    borderRadius: radius.sheet,
  },
  pair: { flexDirection: 'row', alignItems: 'center', gap: space.md, marginBottom: space.md },
});

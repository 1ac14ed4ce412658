import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useOwnProfile } from '../../api/me';
import { radius, space } from '../../constants';
import { usePalette } from '../../hooks/usePalette';
import { Avatar, Icon, IconDisc, Text } from '../ui';

/** The top of the Match tab. On a short screen it gives its room to the filters. */
export function Invitation(): ReactElement | null {
  const { nickname, avatarUrl } = useOwnProfile();
  const palette = usePalette();
  if (useWindowDimensions().height < 640) return null;
  return (
    <View style={[styles.card, { backgroundColor: palette.card }]}>
      <View style={styles.pair}>
        <Avatar nickname={nickname} url={avatarUrl} size={72} />
        <Icon name="pulse" size={32} tone="primary" />
        <IconDisc name="help" size={72} tone="accent" />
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

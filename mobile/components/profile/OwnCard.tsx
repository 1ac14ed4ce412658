import { PERSONALITIES, type Profile } from '@voicematch/protocol';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '../../constants';
import { Avatar, Text, TypeBadge } from '../ui';

export function OwnCard({
  profile: { nickname, avatarUrl, type, bio },
}: {
  profile: Profile;
}): ReactElement {
  return (
    <View style={styles.card}>
      <Avatar nickname={nickname} url={avatarUrl} size={100} />
      <Text role="heading" variant="title" center style={styles.wide}>
        {nickname}
      </Text>
      {type && (
        <View style={styles.type}>
          <TypeBadge type={type} large />
          <Text strong tone="quiet">
            {PERSONALITIES[type].title}
          </Text>
        </View>
      )}
      {bio ? (
        <Text center style={styles.wide}>
          {bio}
        </Text>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { alignItems: 'center', gap: space.sm, paddingTop: space.lg },
  wide: { alignSelf: 'stretch' },
  type: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
  },
});

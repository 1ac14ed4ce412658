import type { Profile } from '@voicematch/protocol';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '../../constants';
import { Avatar, FoldedText, Text } from '../ui';
import { Identity } from './Identity';

export function OwnCard({ profile }: { profile: Profile }): ReactElement {
  return (
    <View style={styles.card}>
      <Avatar nickname={profile.nickname} url={profile.avatarUrl} size={100} />
      <Identity card={profile} />
      {profile.bio ? (
        <FoldedText text={profile.bio}>
          {(shown) => (
            <Text center style={styles.bio}>
              {shown}
            </Text>
          )}
        </FoldedText>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { alignItems: 'center', gap: space.sm, paddingTop: space.lg },
  bio: { alignSelf: 'stretch' },
});

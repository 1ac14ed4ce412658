import { useNavigation } from '@react-navigation/native';
import type { Card, Friend } from '@voicematch/protocol';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useConnection } from '../../api/connection';
import { space } from '../../constants';
import { usePalette } from '../../hooks/usePalette';
import { useRing } from '../../hooks/useRing';
import { UnfriendSheet } from '../friends/UnfriendSheet';
import { NameLine } from '../NameLine';
import { openMemberSheet } from '../safety/MemberSheets';
import { Avatar, IconButton, Text } from '../ui';

function About({ friend }: { friend: Friend }): ReactElement {
  const call = useRing(friend.id);
  const connected = useConnection((connection) => connection.online);
  const [unfriending, setUnfriending] = useState(false);
  const unfriend = {
    label: 'Unfriend',
    icon: 'person-remove-outline',
    onPress: () => setUnfriending(true),
  } as const;
  return (
    <>
      <Avatar nickname={friend.nickname} url={friend.avatarUrl} size={40} />
      <View style={styles.words}>
        <Text role="heading" strong numberOfLines={1} style={styles.name}>
          {friend.nickname}
        </Text>
        {connected && (
          <Text variant="caption" tone={friend.online ? 'success' : 'quiet'}>
            {friend.online ? 'Online' : 'Offline'}
          </Text>
        )}
      </View>
      <IconButton icon="call" variant="tinted" label={`Call ${friend.nickname}`} {...call} />
      <IconButton
        icon="ellipsis-horizontal"
        label="Chat options"
        onPress={() => openMemberSheet('menu', { partner: friend, actions: [unfriend] })}
      />
      <UnfriendSheet friend={friend} visible={unfriending} onClose={() => setUnfriending(false)} />
    </>
  );
}

interface Props {
  friend?: Friend;
  /** For a closed chat, whom it was with. */
  former?: Card;
}

export function ChatHeader({ friend, former }: Props): ReactElement {
  const { goBack } = useNavigation();
  return (
    <View style={[styles.header, { borderColor: usePalette().hairline }]}>
      <IconButton icon="chevron-back" label="Back" onPress={goBack} />
      {friend && <About friend={friend} />}
      {former && (
        <View style={styles.words}>
          <NameLine card={former} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    marginHorizontal: -space.lg,
    paddingHorizontal: space.xs,
    paddingBottom: space.sm,
    borderBottomWidth: StyleSheet.hairlineWidth,
  },
  // A browser would move a name in Arabic or Hebrew away from its photo.
  name: { textAlign: 'left' },
  words: { flex: 1, marginHorizontal: space.md },
});

import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useEndedCall } from '../../../api/calls';
import { FriendButton } from '../../../components/friends/FriendButton';
import { CallAgain } from '../../../components/live/CallAgain';
import { usePortraitSize } from '../../../components/live/Rings';
import { MatchAgain } from '../../../components/match/MatchAgain';
import { Identity } from '../../../components/profile/Identity';
import { BlockOrReport } from '../../../components/safety/BlockOrReport';
import { Avatar, IconButton, Screen, Text } from '../../../components/ui';
import { space } from '../../../constants';
import { useAnnouncement } from '../../../hooks/useAnnouncement';
import { useIsShortScreen } from '../../../hooks/useIsShortScreen';
import { dismissLastCall } from '../../../stores/actions';
import type { EndedCall } from '../../../stores/activity';
import { stopwatch } from '../../../utils/stopwatch';

export function Summary({ call }: { call: EndedCall }): ReactElement {
  const { partner, reason } = call;
  const record = useEndedCall(call.callId);
  const talkedMs = record?.talkedMs ?? call.talkedMs;
  const size = usePortraitSize();
  // After a failed call, a small phone needs the avatar's room for the button that rings back.
  const crowded = useIsShortScreen() && (reason === 'network' || talkedMs === 0);
  const ending = reason === 'network' ? 'Connection lost' : 'Call ended';
  useAnnouncement(ending);
  return (
    <Screen
      header={
        <View style={styles.header}>
          <Text role="heading" variant="title">
            {ending}
          </Text>
          <IconButton icon="close" label="Done" onPress={dismissLastCall} />
        </View>
      }
      footer={<MatchAgain />}
    >
      <View style={styles.partner}>
        {!crowded && <Avatar nickname={partner.nickname} url={partner.avatarUrl} size={size} />}
        <Identity card={partner} />
        <Text tone="quiet">
          {talkedMs > 0 ? `You talked for ${stopwatch(talkedMs)}` : 'The call didn’t connect'}
        </Text>
      </View>
      {record && <CallAgain call={record} />}
      {call.origin !== 'friend' && <FriendButton userId={partner.id} />}
      <BlockOrReport subject={call} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    marginRight: -space.sm,
  },
  partner: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: space.md },
});

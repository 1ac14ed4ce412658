import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useRecentCalls, type ListedCall } from '../../api/calls';
import { useMissedCalls } from '../../api/missedCalls';
import { FriendButton } from '../../components/friends/FriendButton';
import { MissedCalls } from '../../components/friends/MissedCalls';
import { CallAgain } from '../../components/live/CallAgain';
import { NameLine } from '../../components/NameLine';
import { openMemberSheet } from '../../components/safety/MemberSheets';
import { Avatar, IconButton, PagedList, Screen, Text } from '../../components/ui';
import { space } from '../../constants';
import { formatTimestamp } from '../../utils/formatTimestamp';
import { stopwatch } from '../../utils/stopwatch';

function Row({ call }: { call: ListedCall }): ReactElement {
  const { id, partner, startedAt, endedAt, talkedMs, endReason } = call;
  const facts = [
    formatTimestamp(startedAt),
    endedAt !== null && (talkedMs > 0 ? `lasted ${stopwatch(talkedMs)}` : 'didn’t connect'),
    talkedMs > 0 && endReason === 'network' && 'dropped',
  ];
  return (
    <View style={styles.row}>
      <Avatar nickname={partner.nickname} url={partner.avatarUrl} />
      <View style={styles.words}>
        <NameLine card={partner} />
        <Text variant="small" tone="quiet">
          {facts.filter(Boolean).join(' · ')}
        </Text>
        <CallAgain call={call} compact />
        <FriendButton userId={partner.id} compact />
      </View>
      <IconButton
        icon="ellipsis-horizontal"
        label={`Block or report ${partner.nickname}`}
        onPress={() => openMemberSheet('menu', { partner, callId: id })}
      />
    </View>
  );
}

export function RecentCalls(): ReactElement {
  const missed = useMissedCalls();
  return (
    <Screen scroll={false}>
      <PagedList
        query={useRecentCalls()}
        divided
        ListHeaderComponent={<MissedCalls calls={missed} />}
        {...(missed.length > 0 && { ListEmptyComponent: null })}
        renderItem={(call) => <Row call={call} />}
        empty={{
          icon: 'time-outline',
          title: 'No calls in the last day',
          message:
            'People you talk to stay here for a day, in case a call drops. Press Start to meet someone.',
        }}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: space.md,
    padding: space.lg,
    paddingRight: space.sm,
  },
  words: { flex: 1, gap: 6 },
});

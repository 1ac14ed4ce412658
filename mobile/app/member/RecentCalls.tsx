import type { RecentCall } from '@voicematch/protocol';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useRecentCalls } from '../../api/calls';
import { FriendButton } from '../../components/friends/FriendButton';
import { openPartnerSheet } from '../../components/live/PartnerSheets';
import { Avatar, IconButton, PagedList, Screen, Text, TypeBadge } from '../../components/ui';
import { space } from '../../constants';
import { stopwatch } from '../../utils/stopwatch';

function Row({
  call: { id, partner, startedAt, endedAt, endReason },
}: {
  call: RecentCall;
}): ReactElement {
  const facts = [
    new Date(startedAt).toLocaleString(undefined, {
      weekday: 'short',
      hour: 'numeric',
      minute: '2-digit',
    }),
    endedAt !== null && `lasted ${stopwatch(endedAt - startedAt)}`,
    endReason === 'network' && 'dropped',
  ];
  return (
    <View style={styles.row}>
      <Avatar nickname={partner.nickname} url={partner.avatarUrl} />
      <View style={styles.words}>
        <View style={styles.name}>
          <Text strong numberOfLines={1} style={styles.shrink}>
            {partner.nickname}
          </Text>
          {partner.type && <TypeBadge type={partner.type} />}
        </View>
        <Text variant="small" tone="quiet">
          {facts.filter(Boolean).join(' · ')}
        </Text>
        <FriendButton userId={partner.id} nickname={partner.nickname} compact />
      </View>
      <IconButton
        icon="ellipsis-horizontal"
        label={`Block or report ${partner.nickname}`}
        onPress={() => openPartnerSheet('menu', { partner, callId: id })}
      />
    </View>
  );
}

export function RecentCalls(): ReactElement {
  return (
    <Screen scroll={false}>
      <PagedList
        query={useRecentCalls()}
        divided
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
  words: { flex: 1, gap: space.xs },
  name: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  shrink: { flexShrink: 1 },
});

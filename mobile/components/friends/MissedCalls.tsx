import type { MissedCall } from '@voicematch/protocol';
import { use, useEffect, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { markMissedCallsSeen } from '../../api/missedCalls';
import { space } from '../../constants';
import { useRing } from '../../hooks/useRing';
import { formatTimestamp } from '../../utils/formatTimestamp';
import { NameLine } from '../NameLine';
import { openMemberSheet } from '../safety/MemberSheets';
import { Avatar, Covered, IconButton, Text } from '../ui';

function Row({ call: { partner, origin, at } }: { call: MissedCall }): ReactElement {
  const ringBack = useRing(partner.id);
  return (
    <View style={styles.row}>
      <Avatar nickname={partner.nickname} url={partner.avatarUrl} />
      <View style={styles.words}>
        <NameLine card={partner} />
        <Text variant="small" tone="danger">
          {`Missed call${origin === 'invite' ? ' from your invite' : ''} · ${formatTimestamp(at)}`}
        </Text>
      </View>
      {/* Someone who answered an invite is a stranger, who can't be rung. */}
      {origin === 'friend' && (
        <IconButton icon="call" variant="tinted" label={`Call ${partner.nickname}`} {...ringBack} />
      )}
      <IconButton
        icon="ellipsis-horizontal"
        label={`Block or report ${partner.nickname}`}
        onPress={() => openMemberSheet('menu', { partner })}
      />
    </View>
  );
}

/** The top of Recent calls. Showing them marks them as seen. */
export function MissedCalls({ calls }: { calls: MissedCall[] }): ReactElement {
  const covered = use(Covered);
  const newestUnseen = calls.find(({ seen }) => !seen)?.at;
  useEffect(() => {
    if (newestUnseen && !covered) markMissedCallsSeen();
  }, [newestUnseen, covered]);

  return (
    <View>
      {calls.map((call) => (
        <Row key={call.partner.id} call={call} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', padding: space.lg, paddingRight: space.sm },
  words: { flex: 1, gap: 6, marginLeft: space.md },
});

import { useNavigation } from '@react-navigation/native';
import type { Encounter } from '@voicematch/protocol';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useEncounters } from '../../api/encounters';
import { NameLine } from '../../components/NameLine';
import { openMemberSheet } from '../../components/safety/MemberSheets';
import { Avatar, Icon, PagedList, Screen, Text, Touchable } from '../../components/ui';
import { space } from '../../constants';
import { subjectOf } from '../../stores/reportForm';
import { formatTimestamp } from '../../utils/formatTimestamp';

const kinds: Record<Encounter['kind'], string> = {
  preview: 'Preview',
  ring: 'Unanswered call',
  call: 'Call',
  request: 'Friend request',
  friendship: 'Closed chat',
};

function Row({ encounter }: { encounter: Encounter }): ReactElement {
  const { navigate } = useNavigation();
  const { id, kind, card, at, blocked } = encounter;
  const isChat = kind === 'friendship';

  function open(): void {
    if (isChat) return navigate('Chat', { userId: card.id });
    openMemberSheet('menu', { ...subjectOf(encounter), callId: kind === 'call' ? id : undefined });
  }

  return (
    <Touchable accessibilityHint="Block or report" style={styles.row} onPress={open}>
      <Avatar nickname={card.nickname} url={card.avatarUrl} />
      <View style={styles.words}>
        <NameLine card={card} />
        <Text variant="small" tone="quiet">
          {`${formatTimestamp(at)} · ${kinds[kind]}${blocked ? ' · Blocked' : ''}`}
        </Text>
      </View>
      <Icon name={isChat ? 'chevron-forward' : 'ellipsis-horizontal'} />
    </Touchable>
  );
}

/** "Report someone": everyone whom the member met lately, as they were then. */
export function Encounters(): ReactElement {
  return (
    <Screen scroll={false}>
      <PagedList
        query={useEncounters()}
        divided
        refreshable={false}
        ListHeaderComponent={
          <Text variant="small" tone="quiet" style={styles.intro}>
            People stay here for 7 days, as you saw them. They aren’t told who reported them.
          </Text>
        }
        renderItem={(encounter) => <Row encounter={encounter} />}
        empty={{
          icon: 'flag-outline',
          title: 'You’ve met nobody this week',
          message: 'To report a post, use its menu. To report a friend, open your chat.',
        }}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  intro: { paddingHorizontal: space.lg, paddingVertical: space.sm },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    padding: space.lg,
    paddingVertical: space.md,
  },
  words: { flex: 1, gap: 2 },
});

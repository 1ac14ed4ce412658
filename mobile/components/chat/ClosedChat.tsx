import { useEffect, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAcquaintance, useReceivedMessages } from '../../api/encounters';
import { forgetFriend } from '../../api/friends';
import { space } from '../../constants';
import { subjectOf, type Subject } from '../../stores/reportForm';
import { BlockOrReport } from '../safety/BlockOrReport';
import { openMemberSheet } from '../safety/MemberSheets';
import { EmptyState, PagedList, QueryState, Screen, Text } from '../ui';
import { Bubble } from './Bubble';
import { ChatHeader } from './ChatHeader';

const TITLE = 'This chat has closed';

function ReceivedMessages({ subject }: { subject: Subject }): ReactElement {
  return (
    <PagedList
      inverted
      query={useReceivedMessages(subject.partner.id)}
      refreshable={false}
      contentContainerStyle={styles.messages}
      empty={{
        icon: 'chatbubbles-outline',
        title: 'No recent messages',
        message: 'You can still report their profile.',
      }}
      renderItem={(message) => (
        <Bubble
          message={message}
          onOptions={(id) =>
            openMemberSheet('menu', { ...subject, content: { kind: 'message', id } })
          }
        />
      )}
    />
  );
}

function Footer({ subject }: { subject: Subject }): ReactElement {
  return (
    <View>
      <Text role="heading" strong center>
        {TITLE}
      </Text>
      <Text variant="small" tone="quiet" center>
        What you received in the last 7 days is still here. Tap a message to report it.
      </Text>
      <BlockOrReport subject={subject} />
    </View>
  );
}

/** A chat whose friendship has ended. What the member received in it can still be reported. */
export function ClosedChat({ userId }: { userId: string }): ReactElement {
  const query = useAcquaintance(userId);
  // Offline, the copy would show the chat as open again.
  useEffect(() => () => forgetFriend(userId), [userId]);
  const header = <ChatHeader former={query.data?.card} />;
  if (query.error?.code === 'not_found') {
    return (
      <Screen header={header}>
        <EmptyState icon="people-outline" title={TITLE} message="You can only message friends." />
      </Screen>
    );
  }
  return (
    <Screen
      scroll={false}
      header={header}
      footer={query.data && <Footer subject={subjectOf(query.data)} />}
    >
      <QueryState query={query}>
        {(met) => <ReceivedMessages subject={subjectOf(met)} />}
      </QueryState>
    </Screen>
  );
}

const styles = StyleSheet.create({
  messages: { paddingHorizontal: space.lg, paddingVertical: space.xs },
});

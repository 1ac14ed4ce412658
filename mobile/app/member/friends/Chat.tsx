import { useIsFocused } from '@react-navigation/native';
import { focusManager } from '@tanstack/react-query';
import { LENGTHS } from '@voicematch/protocol';
import { use, useCallback, useEffect, useSyncExternalStore, type ReactElement } from 'react';
import { markRead, messageKey, useChatSender, useMessages } from '../../../api/chat';
import { useFriend } from '../../../api/friends';
import { markMissedCallsSeen } from '../../../api/missedCalls';
import { Bubble } from '../../../components/chat/Bubble';
import { ChatHeader } from '../../../components/chat/ChatHeader';
import { Composer } from '../../../components/Composer';
import { openMemberSheet } from '../../../components/safety/MemberSheets';
import { Covered, EmptyState, PagedList, Screen } from '../../../components/ui';
import { space } from '../../../constants';
import type { ScreenProps } from '../../../constants/routes';

/** Whether the member can see this screen right now. */
function useIsVisible(): boolean {
  const appInFront = useSyncExternalStore(focusManager.subscribe, () => focusManager.isFocused());
  const covered = use(Covered);
  return useIsFocused() && appInFront && !covered;
}

export function Chat({ route }: ScreenProps<'Chat'>): ReactElement {
  const { userId } = route.params;
  const { data: friend, error } = useFriend(userId);
  const messages = useMessages(userId);
  const send = useChatSender(userId);
  const visible = useIsVisible();
  const newest = messages.data?.pages[0]?.items.find(({ senderId }) => senderId === userId)?.sentAt;

  const openOptions = useCallback(
    (id: string) =>
      friend && openMemberSheet('menu', { partner: friend, content: { kind: 'message', id } }),
    [friend],
  );

  useEffect(() => {
    if (visible && newest) markRead(userId, newest);
  }, [visible, newest, userId]);

  const missedCallAt = friend?.missedCallAt;
  useEffect(() => {
    if (visible && missedCallAt) markMissedCallsSeen(userId);
  }, [visible, missedCallAt, userId]);

  if (error?.code === 'not_friends' || error?.code === 'not_found') {
    return (
      <Screen header={<ChatHeader friend={undefined} />}>
        <EmptyState
          icon="people-outline"
          title="This chat has closed"
          message="You can only message friends."
        />
      </Screen>
    );
  }
  return (
    <Screen
      scroll={false}
      header={<ChatHeader friend={friend} />}
      footer={<Composer label="Message" length={LENGTHS.message} onSend={send} />}
    >
      <PagedList
        query={messages}
        inverted
        refreshable={false}
        keyExtractor={messageKey}
        contentContainerStyle={{ paddingHorizontal: space.lg, paddingVertical: space.xs }}
        empty={{
          icon: 'chatbubbles-outline',
          title: 'No messages yet',
          message: 'Say hello, or press the phone to call.',
        }}
        renderItem={(message) => (
          <Bubble
            message={message}
            onOptions={message.senderId === userId ? openOptions : undefined}
          />
        )}
      />
    </Screen>
  );
}

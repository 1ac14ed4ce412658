import { useIsFocused } from '@react-navigation/native';
import { focusManager } from '@tanstack/react-query';
import { LENGTHS, type Message } from '@voicematch/protocol';
import { use, useCallback, useEffect, useSyncExternalStore, type ReactElement } from 'react';
import { messageKey } from '../../../api/cachePatches';
import { markRead, useChatSender, useMessages } from '../../../api/chat';
import { useConnection } from '../../../api/connection';
import { useFriend } from '../../../api/friends';
import { markMissedCallsSeen } from '../../../api/missedCalls';
import { Bubble } from '../../../components/chat/Bubble';
import { ChatHeader } from '../../../components/chat/ChatHeader';
import { ClosedChat } from '../../../components/chat/ClosedChat';
import { Composer } from '../../../components/Composer';
import { NewestButton } from '../../../components/NewestButton';
import { openMemberSheet } from '../../../components/safety/MemberSheets';
import { Covered, PagedList, Screen } from '../../../components/ui';
import { space } from '../../../constants';
import type { ScreenProps } from '../../../constants/routes';
import { useNewestInView } from '../../../hooks/useNewestInView';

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
  const online = useConnection((connection) => connection.online);
  const newestAt = messages.data?.pages[0]?.items[0]?.sentAt;
  const { atNewest, missed, showNewest, list } = useNewestInView<Message>(newestAt, {
    inverted: true,
  });

  const openOptions = useCallback(
    (id: string) =>
      friend && openMemberSheet('menu', { partner: friend, content: { kind: 'message', id } }),
    [friend],
  );

  const unreadIsLoaded = friend?.unread && friend.lastMessage?.sentAt === newestAt;
  const readUpTo = unreadIsLoaded && visible && atNewest && online && newestAt;
  useEffect(() => {
    if (readUpTo) markRead(userId, readUpTo);
  }, [readUpTo, userId]);

  const missedCallAt = friend?.missedCallAt;
  useEffect(() => {
    if (visible && missedCallAt) markMissedCallsSeen(userId);
  }, [visible, missedCallAt, userId]);

  if (error?.code === 'not_friends' || error?.code === 'not_found')
    return <ClosedChat userId={userId} />;
  return (
    <Screen
      scroll={false}
      header={<ChatHeader friend={friend} />}
      footer={
        <Composer
          label="Message"
          length={LENGTHS.message}
          onSend={(text) => send(text).then(showNewest)}
        />
      }
    >
      <PagedList
        {...list}
        query={messages}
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
      {missed && <NewestButton label="New message" onPress={showNewest} />}
    </Screen>
  );
}

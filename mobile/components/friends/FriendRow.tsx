import { useNavigation } from '@react-navigation/native';
import type { Friend } from '@voicematch/protocol';
import { useRef, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Swipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';
import { radius, space } from '../../constants';
import { usePalette } from '../../hooks/usePalette';
import { useRing } from '../../hooks/useRing';
import { formatTimestamp } from '../../utils/formatTimestamp';
import { NameLine } from '../NameLine';
import { Avatar, Icon, IconButton, Text, Touchable } from '../ui';
import { UnfriendSheet } from './UnfriendSheet';

export function FriendRow({ friend }: { friend: Friend }): ReactElement {
  const { id, nickname, lastMessage, unread, missedCallAt } = friend;
  const { navigate } = useNavigation();
  const palette = usePalette();
  const call = useRing(id);
  const swipeable = useRef<SwipeableMethods>(null);
  // A browser ends a drag with a click, which must not open the chat.
  const drag = useRef({ from: 0, distance: 0 });
  const [asking, setAsking] = useState(false);
  const preview = lastMessage
    ? `${lastMessage.senderId === id ? '' : 'You: '}${lastMessage.text}`
    : 'Say hello';

  function open(): void {
    if (drag.current.distance < space.lg) navigate('Chat', { userId: id });
    drag.current.distance = 0;
  }

  return (
    <>
      <Swipeable
        ref={swipeable}
        overshootRight={false}

        onSwipeableWillOpen={() => setAsking(true)}
        renderRightActions={() => (
          <View aria-hidden style={[styles.behind, { backgroundColor: palette.danger }]}>
            <Icon name="person-remove" tone="onDanger" />
          </View>
        )}
      >
        <View style={[styles.row, { backgroundColor: palette.screen }]}>
          <Touchable
            style={styles.open}
            accessibilityActions={[{ name: 'unfriend', label: 'Unfriend' }]}
            onAccessibilityAction={() => setAsking(true)}
            onPointerDown={({ nativeEvent }) => void (drag.current.from = nativeEvent.clientX)}
            onPointerUp={({ nativeEvent }) =>
              void (drag.current.distance = Math.abs(nativeEvent.clientX - drag.current.from))
            }
            onPress={open}
          >
            <Avatar nickname={nickname} url={friend.avatarUrl} online={friend.online} />
            <View style={styles.words}>
              <NameLine card={friend} />
              {missedCallAt ? (
                <Text variant="small" tone="danger" strong numberOfLines={1}>
                  {`Missed call · ${formatTimestamp(missedCallAt)}`}
                </Text>
              ) : null}
              <Text
                variant="small"
                tone={unread ? 'text' : 'quiet'}
                strong={unread}
                numberOfLines={1}
              >
                {preview}
              </Text>
            </View>
            {unread && (
              <View
                accessible
                role="img"
                aria-label="Unread"
                style={[styles.unread, { backgroundColor: palette.primary }]}
              />
            )}
          </Touchable>
          <IconButton icon="call" variant="tinted" label={`Call ${nickname}`} {...call} />
        </View>
      </Swipeable>
      <UnfriendSheet
        friend={friend}
        visible={asking}
        onClose={() => {
          setAsking(false);

          swipeable.current?.close();
        }}
      />
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', paddingRight: space.lg },
  open: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    padding: space.md,
    paddingLeft: space.lg,
  },
  words: { flex: 1, gap: 2 },
  unread: { width: 10, height: 10, borderRadius: radius.round },
  behind: { width: 88, alignItems: 'center', justifyContent: 'center' },
});

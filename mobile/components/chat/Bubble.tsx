import type { Message } from '@voicematch/protocol';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { radius, space } from '../../constants';
import { usePalette } from '../../hooks/usePalette';
import { formatTimestamp } from '../../utils/formatTimestamp';
import { FoldedText, Text, Touchable } from '../ui';

interface Props {
  message: Message;
  /** Given for the friend's messages, which can be reported. */
  onOptions?: (messageId: string) => void;
}

function Body({ message, onOptions }: Props): ReactElement {
  const palette = usePalette();
  const words = (
    <>
      <Text tone={onOptions ? 'text' : 'onPrimary'}>{message.text}</Text>
      <Text variant="caption" tone={onOptions ? 'quiet' : 'onPrimary'} style={styles.time}>
        {formatTimestamp(message.sentAt)}
      </Text>
    </>
  );
  if (!onOptions)
    return (
      <View style={[styles.bubble, styles.own, { backgroundColor: palette.primary }]}>{words}</View>
    );
  return (
    <Touchable
      accessibilityHint="Block or report"
      onPress={() => onOptions(message.id)}
      style={[styles.bubble, styles.theirs, { backgroundColor: palette.card }]}
    >
      {words}
    </Touchable>
  );
}

/** Memoised, because a list draws all of its rows again whenever a page arrives. */
export const Bubble = memo(function Bubble({ message, onOptions }: Props): ReactElement {
  return (
    <View style={{ alignItems: onOptions ? 'flex-start' : 'flex-end' }}>
      <FoldedText text={message.text}>
        {(text) => <Body message={{ ...message, text }} onOptions={onOptions} />}
      </FoldedText>
    </View>
  );
});

const styles = StyleSheet.create({
  bubble: {
    maxWidth: '80%',
    marginVertical: 3,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderRadius: radius.sheet,
  },
  own: { borderBottomRightRadius: space.xs },
  theirs: { borderBottomLeftRadius: space.xs },
  time: { alignSelf: 'flex-end' },
});

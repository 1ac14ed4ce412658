import { countCharacters, tidyParagraphs, type Length } from '@voicematch/protocol';
import { useState, type ReactElement } from 'react';
import { Platform, StyleSheet, View, type TextInputKeyPressEvent } from 'react-native';
import { useConnection } from '../api/connection';
import { space } from '../constants';
import { DiscardGuard, FieldError, IconButton, TextField } from './ui';

interface Props {
  label: string;
  length: Length;
  /** The text stays in the box unless this resolves. */
  onSend: (text: string) => Promise<unknown>;
}

/** The box under a thread or a chat. */
export function Composer({ label, length, onSend }: Props): ReactElement {
  const online = useConnection((connection) => connection.online);
  const [text, setText] = useState('');
  const [sending, setSending] = useState(false);
  const [failure, setFailure] = useState<string>();
  const count = countCharacters(tidyParagraphs(text));
  const tooLong = count > length.max && `That’s ${count} characters. The most is ${length.max}.`;
  const ready = online && !sending && count >= length.min && !tooLong;

  async function send(): Promise<void> {
    if (!ready) return;
    setSending(true);
    setFailure(undefined);
    try {
      await onSend(text);
      // Whatever was typed while it was on its way stays.
      setText((now) => (now.startsWith(text) ? now.slice(text.length) : now));
    } catch (error) {
      setFailure((error as Error).message);
    }
    setSending(false);
  }

  function edit(typed: string): void {
    setText(typed);
    setFailure(undefined);
  }

  function sendOnEnter(event: TextInputKeyPressEvent): void {
    const { key, shiftKey, isComposing, keyCode } = event.nativeEvent as KeyboardEvent;
    // Safari ends the composition before it reports the Enter that confirmed it, under this code.
    const confirmsWord = isComposing || keyCode === 229;
    if (key !== 'Enter' || shiftKey || confirmsWord) return;
    event.preventDefault();
    void send();
  }

  return (
    <>
      <FieldError message={tooLong || failure} />
      <View style={styles.row}>
        <View style={styles.field}>
          <TextField
            hideLabel
            multiline
            label={label}
            placeholder={label}
            value={text}
            onChangeText={edit}
            style={styles.input}
            // A browser's box doesn't grow by itself, and its Enter key is expected to send.
            {...(Platform.OS === 'web' && {
              rows: Math.min(4, Math.ceil(count / 32) + text.split('\n').length - 1) || 1,
              onKeyPress: sendOnEnter,
            })}
          />
        </View>
        <IconButton
          icon="arrow-up"
          label="Send"
          variant="filled"
          size={48}
          disabled={!ready}
          onPress={send}
        />
      </View>
      <DiscardGuard unsaved={count > 0 && !sending} />
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-end', gap: space.sm },
  field: { flex: 1 },
  input: { minHeight: 46, maxHeight: 120 },
});

import type { Card } from '@voicematch/protocol';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '../constants';
import { Text, TypeBadge } from './ui';

/** A nickname and its type on one line, for a row of a list. */
export function NameLine({ card: { nickname, type } }: { card: Card }): ReactElement {
  return (
    <View style={styles.line}>
      <Text strong numberOfLines={1} style={styles.name}>
        {nickname}
      </Text>
      {type && <TypeBadge type={type} />}
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  name: { flexShrink: 1 },
});

import { PERSONALITIES, type Card } from '@voicematch/protocol';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '../../constants';
import { Text, TypeBadge } from '../ui';

/** A member's nickname over their type and its title. */
export function Identity({ card: { nickname, type } }: { card: Card }): ReactElement {
  return (
    <View style={styles.identity}>
      <Text role="heading" variant="title" center>
        {nickname}
      </Text>
      {type && (
        <View style={styles.type}>
          <TypeBadge type={type} large />
          <Text strong tone="quiet">
            {PERSONALITIES[type].title}
          </Text>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  identity: { alignSelf: 'stretch', gap: space.sm },
  type: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
  },
});

import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '../../constants';
import { pausesInBackground } from '../../platform/presence';
import { Button, Text } from '../ui';

const reasons: Record<typeof pausesInBackground, string> = {
  // A phone app's search is held in the background, so no match can reach it there.
  always: 'Get notified if your search pauses, or a friend calls.',
  sometimes: 'Get notified of a match before it runs out.',
  rarely: 'Get notified of a match, so you can look away.',
};

/** Says why notifications are of use, before the system asks for the permission. */
export function NotificationOffer({ onAccept }: { onAccept: () => void }): ReactElement {
  return (
    <View style={styles.row}>
      <Text variant="small" style={styles.words}>
        {reasons[pausesInBackground]}
      </Text>
      <Button
        compact
        variant="secondary"
        icon="notifications"
        label="Notify me"
        onPress={onAccept}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { alignSelf: 'stretch', flexDirection: 'row', alignItems: 'center', gap: space.md },
  words: { flex: 1 },
});

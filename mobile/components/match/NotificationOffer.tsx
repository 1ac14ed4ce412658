import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '../../constants';
import { usePushPermission } from '../../hooks/usePushPermission';
import { pausesInBackground } from '../../platform/presence';
import { useAlertChoices } from '../../stores/alertChoices';
import { Button, Text } from '../ui';

// A phone app's search is held in the background, so no match can reach it there.
const reason =
  pausesInBackground === 'always'
    ? 'Get notified if your search pauses, or a friend calls.'
    : 'Get notified of a match, so you can look away.';

/** Asks for the permission at the moment when it is of use, and says why. */
export function NotificationOffer(): ReactElement | null {
  const { permission, ask } = usePushPermission();
  const wanted = useAlertChoices((choices) => choices.matches);
  if (permission.data !== 'unasked' || !wanted) return null;
  return (
    <View style={styles.row}>
      <Text variant="small" style={styles.words}>
        {reason}
      </Text>
      <Button compact variant="secondary" icon="notifications" label="Notify me" onPress={ask} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { alignSelf: 'stretch', flexDirection: 'row', alignItems: 'center', gap: space.md },
  words: { flex: 1 },
});

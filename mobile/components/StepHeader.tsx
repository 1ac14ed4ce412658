import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { signOut } from '../api/me';
import { space } from '../constants';
import { Button, ProgressBar, Text } from './ui';

const STEPS = 3;

/** The top of a registration step: age and terms, profile, quiz. `bar` is false if the step has its own. */
export function StepHeader({ step, bar = true }: { step: 1 | 2 | 3; bar?: boolean }): ReactElement {
  return (
    <View>
      <View style={styles.row}>
        <Text variant="small" tone="quiet" strong>{`Step ${step} of ${STEPS}`}</Text>
        <Button compact variant="quiet" label="Sign out" onPress={signOut} />
      </View>
      {bar && <ProgressBar label="Registration" value={step} max={STEPS} />}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    marginRight: -space.md,
  },
});

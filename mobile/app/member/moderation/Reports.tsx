import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useReportQueue } from '../../../api/safety';
import { reasonLabels, targetLabels, timeLeft } from '../../../components/safety/reportWords';
import { Badge, PagedList, Screen, Text, Touchable } from '../../../components/ui';
import { space } from '../../../constants';
import type { ScreenProps } from '../../routes';

export function Reports({ navigation }: ScreenProps<'Reports'>): ReactElement {
  return (
    <Screen
      scroll={false}
      header={
        <Text variant="small" tone="quiet">
          Oldest first. The target is to resolve each within 24 hours.
        </Text>
      }
    >
      <PagedList
        query={useReportQueue()}
        divided
        empty={{
          icon: 'checkmark-done',
          tone: 'success',
          title: 'No open reports',
          message: 'New ones appear here as they arrive.',
        }}
        renderItem={({ id, reason, targetKind, evidence, urgent, remainingMs }) => (
          <Touchable style={styles.row} onPress={() => navigation.navigate('Report', { id })}>
            <View style={styles.words}>
              <Text strong>{`${reasonLabels[reason]} · ${targetLabels[targetKind]}`}</Text>
              <Text variant="small" tone="quiet" numberOfLines={2}>
                {[evidence?.nickname, evidence?.text].filter(Boolean).join(': ')}
              </Text>
            </View>
            <Badge label={timeLeft({ remainingMs })} tone={urgent ? 'danger' : 'primary'} />
          </Touchable>
        )}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.md, padding: space.lg },
  words: { flex: 1, gap: 2 },
});

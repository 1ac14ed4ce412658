import type { QueuedReport } from '@voicematch/protocol';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useReportQueue } from '../../../api/moderation';
import { ReportHeading } from '../../../components/safety/ReportHeading';
import { targetLabels } from '../../../components/safety/reportLabels';
import { Badge, Button, PagedList, Screen, Text, Touchable } from '../../../components/ui';
import { space } from '../../../constants';
import type { ScreenProps } from '../../../constants/routes';

function Row({ report, onPress }: { report: QueuedReport; onPress: () => void }): ReactElement {
  const { targetKind, evidence } = report;
  const excerpt = targetKind === 'user' ? evidence?.bio : evidence?.text;
  return (
    <Touchable style={styles.row} onPress={onPress}>
      <ReportHeading report={report} />
      <Text variant="small" tone="quiet" numberOfLines={1}>
        {targetLabels[targetKind]} · {evidence?.nickname}
      </Text>
      {excerpt ? <Text numberOfLines={2}>{excerpt}</Text> : null}
      {report.pausing && <Badge label="Account paused" />}
    </Touchable>
  );
}

export function Reports({ navigation }: ScreenProps<'Reports'>): ReactElement {
  return (
    <Screen
      scroll={false}
      header={
        <View style={styles.header}>
          <Text variant="small" tone="quiet" style={styles.order}>
            Target: 24 hours
          </Text>
          <Button
            compact
            variant="secondary"
            icon="search"
            label="Find a case"
            onPress={() => navigation.navigate('FindCase')}
          />
        </View>
      }
    >
      <PagedList
        query={useReportQueue()}
        divided
        refreshable={false}
        renderItem={(report) => (
          <Row report={report} onPress={() => navigation.navigate('Report', { id: report.id })} />
        )}
        empty={{
          icon: 'shield-checkmark-outline',
          tone: 'success',
          title: 'No open reports',
          message: 'New reports appear here as they arrive.',
        }}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  order: { flex: 1 },
  row: { padding: space.lg, gap: space.xs },
});

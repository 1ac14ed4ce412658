import type { QueuedReport } from '@voicematch/protocol';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '../../constants';
import { Badge, Icon, Text } from '../ui';
import { reasonLabels, formatTimeLeft } from './reportLabels';

interface Props {
  report: QueuedReport;
  /** Hides the time left. */
  resolved?: boolean;
}

/** A report's reason, and its time left, which is flagged red when it runs short. */
export function ReportHeading({ report, resolved }: Props): ReactElement {
  const { reason, remainingMs, urgent } = report;
  return (
    <View style={styles.row}>
      <Text variant="subtitle" style={styles.reason}>
        {reasonLabels[reason]}
      </Text>
      {!resolved && urgent && (
        <View accessible role="img" aria-label="Urgent">
          <Icon name="flag" size={16} tone="danger" />
        </View>
      )}
      {!resolved && (
        <Badge label={formatTimeLeft(remainingMs)} tone={urgent ? 'danger' : 'primary'} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  reason: { flex: 1 },
});

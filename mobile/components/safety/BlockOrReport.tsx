import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '../../constants';
import type { Subject } from '../../stores/reportForm';
import { Button } from '../ui';
import { openMemberSheet } from './MemberSheets';

/** Two quiet buttons, for the end of a call or a chat. */
export function BlockOrReport({ subject }: { subject: Subject }): ReactElement {
  return (
    <View style={styles.row}>
      {!subject.unreachable && (
        <Button
          compact
          variant="quiet"
          icon="ban"
          label="Block"
          onPress={() => openMemberSheet('block', subject)}
        />
      )}
      <Button
        compact
        variant="quiet"
        icon="flag-outline"
        label="Report"
        onPress={() => openMemberSheet('report', subject)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', justifyContent: 'center', gap: space.lg },
});

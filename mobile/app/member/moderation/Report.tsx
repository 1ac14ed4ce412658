import type { ReportDetail, Verdict } from '@voicematch/protocol';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useReportDetail, useResolveReport } from '../../../api/safety';
import { reasonLabels, targetLabels, timeLeft } from '../../../components/safety/reportWords';
import {
  Avatar,
  Badge,
  Button,
  Card,
  ConfirmSheet,
  Notice,
  QueryState,
  Screen,
  showToast,
  Text,
} from '../../../components/ui';
import { space } from '../../../constants';
import { when } from '../../../utils/when';
import type { ScreenProps } from '../../routes';

const verdicts = {
  dismiss: {
    label: 'Dismiss',
    variant: 'secondary',
    message: 'The report is closed, and nothing changes.',
  },
  remove: {
    label: 'Remove content',
    variant: 'secondary',
    message:
      'A post or message is removed for everyone. A profile loses its nickname, bio and photo.',
  },
  suspend: {
    label: 'Suspend 7 days',
    variant: 'dangerSoft',
    message:
      'What was reported is removed, and the member can’t match, post or message for 7 days.',
  },
  ban: {
    label: 'Ban',
    variant: 'danger',
    message: 'The member is signed out for good, and all their posts are removed.',
  },
} as const;

const outcomes = {
  none: 'dismissed',
  remove: 'content removed',
  suspend: 'suspended',
  ban: 'banned',
};

function Details({ report }: { report: ReportDetail }): ReactElement {
  const { evidence, note, earlier, action, targetStatus } = report;
  return (
    <>
      <View style={styles.row}>
        <View style={styles.grow}>
          <Text role="heading" variant="heading">
            {reasonLabels[report.reason]}
          </Text>
          <Text
            variant="small"
            tone="quiet"
          >{`${targetLabels[report.targetKind]} · reported ${when(report.createdAt)}`}</Text>
        </View>
        {!action && <Badge label={timeLeft(report)} tone={report.urgent ? 'danger' : 'primary'} />}
      </View>
      {action && <Notice tone="success" message={`Resolved: ${outcomes[action]}.`} />}
      {targetStatus !== 'active' && <Notice message={`This account is ${targetStatus}.`} />}
      {report.refusedBefore && (
        <Notice
          tone="accent"
          message="This member’s device was refused for age before they registered."
        />
      )}
      {evidence && (
        <Card>
          <View style={styles.row}>
            <Avatar nickname={evidence.nickname} url={report.avatarUrl} size={72} />
            <View style={styles.grow}>
              <Text strong>{evidence.nickname}</Text>
              <Text variant="small" tone="quiet">
                {evidence.bio || 'No bio'}
              </Text>
            </View>
          </View>
          {evidence.text ? <Text>{evidence.text}</Text> : null}
          {report.targetKind === 'call' && (
            <Text variant="small" tone="quiet">
              Calls are never recorded.
            </Text>
          )}
        </Card>
      )}
      {note ? (
        <View>
          <Text variant="small" strong>
            Reporter’s note
          </Text>
          <Text>{note}</Text>
        </View>
      ) : null}
      <View>
        <Text variant="small" strong>
          Other reports about this member
        </Text>
        {earlier.length === 0 && <Text tone="quiet">None</Text>}
        {earlier.map((one) => (
          <Text
            key={one.id}
            tone="quiet"
          >{`${when(one.createdAt)} · ${reasonLabels[one.reason]} · ${one.action ? outcomes[one.action] : 'open'}`}</Text>
        ))}
      </View>
    </>
  );
}

export function Report({ navigation, route }: ScreenProps<'Report'>): ReactElement {
  const report = useReportDetail(route.params.id);
  const resolve = useResolveReport(route.params.id);
  const [verdict, setVerdict] = useState<Verdict | null>(null);

  function resolved(): void {
    setVerdict(null);
    showToast('Report resolved');
    navigation.goBack();
  }

  const actions = report.data?.action === null && (
    <View style={styles.actions}>
      {(Object.keys(verdicts) as Verdict[]).map((one) => (
        <Button
          key={one}
          compact
          label={verdicts[one].label}
          variant={verdicts[one].variant}
          onPress={() => setVerdict(one)}
          style={styles.action}
        />
      ))}
    </View>
  );
  return (
    <Screen footer={actions}>
      <QueryState query={report}>{(data) => <Details report={data} />}</QueryState>
      {verdict && (
        <ConfirmSheet
          visible
          title={`${verdicts[verdict].label}?`}
          message={verdicts[verdict].message}
          confirmLabel="Confirm"
          danger={verdict !== 'dismiss'}
          loading={resolve.isPending}
          error={resolve.error}
          onConfirm={() => resolve.mutate(verdict, { onSuccess: resolved })}
          onClose={() => setVerdict(null)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  grow: { flex: 1 },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  action: { flexBasis: '45%', flexGrow: 1 },
});

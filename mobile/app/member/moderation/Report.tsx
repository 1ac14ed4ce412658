import type { Evidence, ReportDetail } from '@voicematch/protocol';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useReportDetail } from '../../../api/moderation';
import { MenuSection } from '../../../components/profile/MenuSection';
import { ReportHeading } from '../../../components/safety/ReportHeading';
import { reasonLabels, targetLabels } from '../../../components/safety/reportLabels';
import { Verdicts } from '../../../components/safety/Verdicts';
import { Avatar, Badge, Card, Notice, QueryState, Screen, Text } from '../../../components/ui';
import { space } from '../../../constants';
import type { ScreenProps } from '../../../constants/routes';
import { formatTimestamp } from '../../../utils/formatTimestamp';

const outcomes = {
  none: 'Dismissed',
  remove: 'Content removed',
  suspend: 'Suspended',
  ban: 'Banned',
};

const standings = { suspended: 'Suspended', banned: 'Banned', deleted: 'Account deleted' };

function EvidenceView({
  report,
  evidence,
}: {
  report: ReportDetail;
  evidence: Evidence;
}): ReactElement {
  const { targetKind, targetStatus, avatarUrl } = report;
  return (
    <>
      {evidence.text !== undefined && (
        <MenuSection title={`${targetLabels[targetKind]}, as reported`}>
          <Card>
            <Text selectable>{evidence.text}</Text>
          </Card>
        </MenuSection>
      )}
      <MenuSection title="Profile, as reported">
        <Card>
          <View style={styles.row}>
            <Avatar nickname={evidence.nickname} url={avatarUrl} size={avatarUrl ? 120 : 50} />
            <View style={styles.words}>
              <Text strong>{evidence.nickname}</Text>
              {targetStatus !== 'active' && <Badge label={standings[targetStatus]} tone="danger" />}
            </View>
          </View>
          {evidence.bio ? <Text selectable>{evidence.bio}</Text> : null}
        </Card>
      </MenuSection>
    </>
  );
}

function Details({ report }: { report: ReportDetail }): ReactElement {
  const { targetKind, action, evidence, note, earlier } = report;
  return (
    <>
      <View style={styles.heading}>
        <ReportHeading report={report} resolved={action !== null} />
        <Text variant="small" tone="quiet">
          {targetLabels[targetKind]} · reported {formatTimestamp(report.createdAt)}
          {targetKind === 'call' && '. Calls aren’t recorded.'}
        </Text>
      </View>
      {action && <Notice tone="success" title="Already resolved" message={outcomes[action]} />}
      {report.refusedBefore && (
        <Notice
          tone="accent"
          message="Before this member registered, their device was refused for an age under 18."
        />
      )}
      {note && (
        <MenuSection title="Reporter’s note">
          <Text selectable>{note}</Text>
        </MenuSection>
      )}
      {evidence && <EvidenceView report={report} evidence={evidence} />}
      <MenuSection title="Other reports about this member">
        {earlier.length === 0 && <Text tone="quiet">None</Text>}
        {earlier.map((other) => (
          <View key={other.id}>
            <Text>{reasonLabels[other.reason]}</Text>
            <Text variant="small" tone="quiet">
              {formatTimestamp(other.createdAt)} · {other.action ? outcomes[other.action] : 'Open'}
            </Text>
          </View>
        ))}
      </MenuSection>
    </>
  );
}

export function Report({ route, navigation }: ScreenProps<'Report'>): ReactElement {
  const query = useReportDetail(route.params.id);
  const open = query.data?.action === null && query.data;
  return (
    <Screen footer={open && <Verdicts report={open} onResolved={navigation.goBack} />}>
      <QueryState query={query}>{(report) => <Details report={report} />}</QueryState>
    </Screen>
  );
}

const styles = StyleSheet.create({
  heading: { gap: space.xs },
  row: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  words: { flex: 1, gap: space.xs },
});

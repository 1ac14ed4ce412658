import type { Evidence, ReportDetail } from '@voicematch/protocol';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useReportDetail } from '../../../api/moderation';
import { LabelledValue } from '../../../components/LabelledValue';
import { MenuSection } from '../../../components/profile/MenuSection';
import { ReportHeading } from '../../../components/safety/ReportHeading';
import {
  actionLabels,
  describeOutcome,
  formatAge,
  reasonLabels,
  statusLabels,
  targetLabels,
} from '../../../components/safety/reportLabels';
import { Verdicts } from '../../../components/safety/Verdicts';
import { Avatar, Badge, Card, Notice, QueryState, Screen, Text } from '../../../components/ui';
import { space } from '../../../constants';
import type { ScreenProps } from '../../../constants/routes';
import { countOf } from '../../../utils/countOf';
import { formatTimestamp } from '../../../utils/formatTimestamp';
import { stopwatch } from '../../../utils/stopwatch';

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
      {targetKind === 'post' && evidence.text === undefined && (
        <Notice message="The post was deleted before the report was sent, so there is no copy." />
      )}
      <MenuSection title="Profile, as reported">
        <Card>
          <View style={styles.row}>
            <Avatar nickname={evidence.nickname} url={avatarUrl} size={avatarUrl ? 120 : 50} />
            <View style={styles.words}>
              <Text strong>{evidence.nickname}</Text>
              {targetStatus !== 'active' && (
                <Badge label={statusLabels[targetStatus]} tone="danger" />
              )}
            </View>
          </View>
          {evidence.bio ? <Text selectable>{evidence.bio}</Text> : null}
        </Card>
      </MenuSection>
    </>
  );
}

function Facts({ callMs, accountAgeMs, reporters }: ReportDetail): ReactElement {
  return (
    <Card style={styles.facts}>
      {callMs !== null && <LabelledValue name="Call length" value={stopwatch(callMs)} />}
      <LabelledValue name="Account age" value={formatAge(accountAgeMs)} />
      <LabelledValue name="Reported by" value={countOf(reporters, 'person', 'people')} />
    </Card>
  );
}

function Resolution({ action, outcome, caseNumber, undone }: ReportDetail): ReactElement | null {
  if (!action) return null;
  const result = outcome ? describeOutcome(outcome, action === 'ban') : `${actionLabels[action]}.`;
  const message = caseNumber
    ? `${result} Case ${caseNumber}${undone ? ' has since been undone' : ''}.`
    : result;
  return <Notice tone="success" title="Already resolved" message={message} />;
}

function describeState({ action, undone }: ReportDetail['earlier'][number]): string {
  if (!action) return 'Open';
  return undone ? `${actionLabels[action]}, then undone` : actionLabels[action];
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
      <Resolution {...report} />
      {report.pausing && (
        <Notice
          tone="accent"
          icon="pause-circle"
          message="This account is paused until you decide."
        />
      )}
      {report.refusedBefore && (
        <Notice
          tone="accent"
          message="Before this member registered, their device was refused for an age under 18."
        />
      )}
      <Facts {...report} />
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
              {formatTimestamp(other.createdAt)} · {describeState(other)}
            </Text>
            {other.note && (
              <Text variant="small" selectable>
                {other.note}
              </Text>
            )}
          </View>
        ))}
      </MenuSection>
    </>
  );
}

export function Report({ route, navigation }: ScreenProps<'Report'>): ReactElement {
  const query = useReportDetail(route.params.id);
  const open = query.data?.action === null && query.data;

  // A slow reply can find the moderator in the next report already.
  function leave(): void {
    if (navigation.isFocused()) navigation.goBack();
  }

  return (
    <Screen footer={open && <Verdicts report={open} onResolved={leave} />}>
      <QueryState query={query}>{(report) => <Details report={report} />}</QueryState>
    </Screen>
  );
}

const styles = StyleSheet.create({
  facts: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.xl },
  heading: { gap: space.xs },
  row: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  words: { flex: 1, gap: space.xs },
});

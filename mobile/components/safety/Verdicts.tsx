import type { ReportDetail, Verdict } from '@voicematch/protocol';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { refreshReports, useVerdict } from '../../api/moderation';
import { space } from '../../constants';
import { showToast } from '../../stores/toast';
import { countOf } from '../../utils/countOf';
import { Button, ConfirmSheet } from '../ui';
import { describeOutcome } from './reportLabels';

/** What acting on a report does to the thing reported. A call leaves nothing to remove. */
const removals: Record<ReportDetail['targetKind'], string> = {
  post: 'The post is removed for everyone, with its thread if it opens one.',
  message: 'The message is removed from the chat.',
  user: 'Their nickname, bio and photo are reset.',
  call: '',
};

const verdicts = {
  dismiss: {
    label: 'Dismiss',
    variant: 'secondary',
    question: 'Dismiss this report?',
    effect: 'The report is closed, and nothing happens to the member.',
  },
  remove: {
    label: 'Remove content',
    variant: 'secondary',
    question: 'Remove this content?',
    effect: 'The member keeps their account.',
  },
  suspend: {
    label: 'Suspend 7 days',
    variant: 'dangerSoft',
    question: 'Suspend this member?',
    effect: 'For 7 days from now, they can’t match, post or message.',
  },
  ban: {
    label: 'Ban',
    variant: 'danger',
    question: 'Ban this member?',
    effect: 'They lose their account, all their posts and whatever else of theirs is reported.',
  },
} as const satisfies Record<Verdict, object>;

/** What a suspension or ban does in place of its usual effect, once the account is deleted. */
const effectsAfterDeletion: Record<ReportDetail['reach'], string | null> = {
  account: null,
  successor:
    'The account is deleted, and its username has signed up again. This falls on that new account, which may be someone else’s.',
  username: 'The account is deleted. This keeps anyone from signing up with its username.',
  nothing:
    'The account is deleted, and its username is no longer known. This only closes the report.',
};

function describeEffect(report: ReportDetail, verdict: Verdict): string {
  const { targetKind, reach, earlier } = report;
  const instead = (verdict === 'suspend' || verdict === 'ban') && effectsAfterDeletion[reach];
  const others = earlier.filter(({ alike, action }) => (verdict === 'ban' ? !action : alike));
  return [
    instead || verdicts[verdict].effect,
    !instead && verdict !== 'dismiss' && removals[targetKind],
    others.length > 0 && `It also closes ${countOf(others.length, 'other report')}.`,
  ]
    .filter(Boolean)
    .join(' ');
}

interface Props {
  report: ReportDetail;
  onResolved: () => void;
}

export function Verdicts({ report, onResolved }: Props): ReactElement {
  const [chosen, setChosen] = useState<Verdict>();
  const resolve = useVerdict(report.id);
  const removal = removals[report.targetKind];
  const offered = (Object.keys(verdicts) as Verdict[]).filter((one) => removal || one !== 'remove');

  function choose(verdict: Verdict): void {
    setChosen(verdict);
    // No event tells of a deletion, which changes whom the verdict falls on.
    void refreshReports();
  }

  function close(): void {
    setChosen(undefined);
    resolve.reset();
  }

  // Not a callback of `mutate`: the server's event can unmount these buttons before its reply comes.
  async function decide(verdict: Verdict): Promise<void> {
    const result = await resolve.mutateAsync(verdict).catch(() => null);
    if (!result) return;
    showToast(describeOutcome(result.outcome, verdict === 'ban'));
    close();
    onResolved();
  }

  return (
    <View style={styles.grid}>
      {offered.map((verdict) => (
        <Button
          key={verdict}
          compact
          label={verdicts[verdict].label}
          variant={verdicts[verdict].variant}
          style={styles.cell}
          onPress={() => choose(verdict)}
        />
      ))}
      {chosen && (
        <ConfirmSheet
          visible
          title={verdicts[chosen].question}
          message={describeEffect(report, chosen)}
          confirmLabel={verdicts[chosen].label}
          danger={chosen !== 'dismiss'}
          loading={resolve.isPending}
          error={resolve.error}
          onConfirm={() => decide(chosen)}
          onClose={close}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  cell: { flexGrow: 1, flexBasis: '40%' },
});

import type { ReportDetail, Verdict } from '@voicematch/protocol';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useVerdict } from '../../api/moderation';
import { space } from '../../constants';
import { showToast } from '../../stores/toast';
import { Button, ConfirmSheet } from '../ui';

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
    done: 'Report dismissed.',
  },
  remove: {
    label: 'Remove content',
    variant: 'secondary',
    question: 'Remove this content?',
    effect: 'The member keeps their account.',
    done: 'Content removed.',
  },
  suspend: {
    label: 'Suspend 7 days',
    variant: 'dangerSoft',
    question: 'Suspend this member?',
    effect: 'For 7 days from now, they can’t match, post or message.',
    done: 'Member suspended.',
  },
  ban: {
    label: 'Ban',
    variant: 'danger',
    question: 'Ban this member?',
    effect: 'They lose their account and all their posts. Only the operator can lift a ban.',
    done: 'Member banned.',
  },
} as const satisfies Record<Verdict, object>;

interface Props {
  report: ReportDetail;
  onResolved: () => void;
}

export function Verdicts({ report: { id, targetKind }, onResolved }: Props): ReactElement {
  const [chosen, setChosen] = useState<Verdict>();
  const resolve = useVerdict(id);
  const removal = removals[targetKind];
  const offered = (Object.keys(verdicts) as Verdict[]).filter((one) => removal || one !== 'remove');

  function close(): void {
    setChosen(undefined);
    resolve.reset();
  }

  function done(verdict: Verdict): void {
    showToast(verdicts[verdict].done);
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
          onPress={() => setChosen(verdict)}
        />
      ))}
      {chosen && (
        <ConfirmSheet
          visible
          title={verdicts[chosen].question}
          message={`${verdicts[chosen].effect} ${chosen === 'dismiss' ? '' : removal}`.trim()}
          confirmLabel={verdicts[chosen].label}
          danger={chosen !== 'dismiss'}
          loading={resolve.isPending}
          error={resolve.error}
          onConfirm={() => resolve.mutate(chosen, { onSuccess: () => done(chosen) })}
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

import { LENGTHS, type ReportDraft } from '@voicematch/protocol';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { useReport } from '../../api/safety';
import { space } from '../../constants';
import { channelOf, useActivity } from '../../stores/activity';
import { closeReportForm, useReportForms, type OpenReport } from '../../stores/reportForm';
import { showToast } from '../../stores/toast';
import { Button, ChoiceRow, ConfirmSheet, ErrorNotice, Sheet, TextField } from '../ui';
import { leaveMember } from './leaveMember';
import { reasonLabels } from './reportLabels';

const reasons = Object.keys(reasonLabels) as ReportDraft['reason'][];

/** Shows the newest form. One that a ring interrupts waits, filled in, until that is over. */
export function ReportForms(): ReactElement {
  const drafts = useReportForms((forms) => forms.drafts);
  const channelName = useActivity(({ activity }) => channelOf(activity)?.channelName);
  const shown = drafts.findLast((draft) => !channelName || draft.channelName === channelName);
  return (
    <>
      {drafts.map((draft) => (
        <ReportForm key={draft.target.id} {...draft} visible={draft === shown} />
      ))}
    </>
  );
}

function ReportForm({ subject, target, visible }: OpenReport & { visible: boolean }): ReactElement {
  const { partner } = subject;
  const [reason, setReason] = useState<ReportDraft['reason']>();
  const [note, setNote] = useState('');
  const [discarding, setDiscarding] = useState(false);
  const report = useReport();
  const close = (): void => closeReportForm(target.id);

  function sent(): void {
    showToast('Report sent. A moderator will see it within 24 hours.');
    leaveMember(partner.id);
    close();
  }

  function send(): void {
    if (!reason) return;
    report.mutate(
      { targetKind: target.kind, targetId: target.id, reason, note },
      { onSuccess: sent },
    );
  }

  return (
    <>
      <Sheet
        visible={visible && !discarding}
        title={`Report ${partner.nickname}`}
        onClose={note.trim() ? () => setDiscarding(true) : close}
      >
        <View role="radiogroup" aria-label="Reason" style={{ gap: space.sm }}>
          {reasons.map((option) => (
            <ChoiceRow
              key={option}
              label={reasonLabels[option]}
              selected={option === reason}
              onPress={() => setReason(option)}
            />
          ))}
        </View>
        <TextField
          label="Note (optional)"
          multiline
          limit={LENGTHS.note.max}
          value={note}
          onChangeText={setNote}
        />
        <ErrorNotice error={report.error} />
        <Button
          label="Send report"
          variant="danger"
          disabled={!reason}
          loading={report.isPending}
          onPress={send}
        />
      </Sheet>
      <ConfirmSheet
        visible={visible && discarding}
        title="Discard this report?"
        message="It hasn’t been sent, and your note will be lost."
        confirmLabel="Discard"
        cancelLabel="Keep editing"
        danger
        onConfirm={close}
        onClose={() => setDiscarding(false)}
      />
    </>
  );
}

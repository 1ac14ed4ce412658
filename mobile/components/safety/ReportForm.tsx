import { LENGTHS, reportDraftSchema, type ReportDraft } from '@voicematch/protocol';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { wasUnanswered } from '../../api/ApiError';
import { useReport } from '../../api/safety';
import { space } from '../../constants';
import { dismissLastCall, hangUp } from '../../stores/actions';
import { channelOf, useActivity } from '../../stores/activity';
import { closeReportForm, useReportForms, type OpenReport } from '../../stores/reportForm';
import { showToast } from '../../stores/toast';
import {
  Button,
  Checkbox,
  ChoiceRow,
  ConfirmSheet,
  ErrorNotice,
  Notice,
  Sheet,
  TextField,
} from '../ui';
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

/** The form covers the call's own controls, so it offers the way out too. */
function SilentCallNotice(): ReactElement | null {
  const inCall = useActivity(({ activity }) => activity.state === 'in_call' && !activity.elsewhere);
  if (!inCall) return null;
  return (
    <Notice
      icon="volume-mute"
      message="Neither of you can hear the other now. Sending the report ends the call."
      action={{ label: 'Hang up now', onPress: hangUp }}
    />
  );
}

function ReportForm({ subject, target, visible }: OpenReport & { visible: boolean }): ReactElement {
  const { partner, unreachable } = subject;
  const [reason, setReason] = useState<ReportDraft['reason']>();
  const [note, setNote] = useState('');
  const [block, setBlock] = useState(!unreachable);
  const [discarding, setDiscarding] = useState(false);
  const report = useReport();
  const noteFault = reportDraftSchema.shape.note.safeParse(note).error?.issues[0]?.message;
  const inDoubt = report.isPending || (report.isError && wasUnanswered(report.error));
  const close = (): void => closeReportForm(target.id);

  function sent(): void {
    const blocked = block ? ` ${partner.nickname} is blocked.` : '';
    showToast(`Report sent. A moderator will see it within 24 hours.${blocked}`);
    leaveMember(partner.id);
    if (block && useActivity.getState().lastCall?.partner.id === partner.id) dismissLastCall();
    close();
  }

  function send(): void {
    if (!reason) return;
    report.mutate(
      { targetKind: target.kind, targetId: target.id, reason, note, block, seen: partner },
      { onSuccess: sent },
    );
  }

  return (
    <>
      <Sheet
        visible={visible && !discarding}
        title={`Report ${partner.nickname}`}
        onClose={note.trim() || inDoubt ? () => setDiscarding(true) : close}
      >
        <SilentCallNotice />
        <View role="radiogroup" aria-label="Reason" style={{ gap: space.xs }}>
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
          // Lower than usual, so that a small phone shows the button too.
          style={{ minHeight: 64 }}
          limit={LENGTHS.note.max}
          value={note}
          error={noteFault}
          onChangeText={setNote}
        />
        {!unreachable && (
          <Checkbox label={`Also block ${partner.nickname}`} checked={block} onChange={setBlock} />
        )}
        <ErrorNotice error={report.error} />
        <Button
          label="Send report"
          variant="danger"
          disabled={!reason || noteFault !== undefined}
          loading={report.isPending}
          onPress={send}
        />
      </Sheet>
      <ConfirmSheet
        visible={visible && discarding}
        title="Discard this report?"
        message={
          inDoubt
            ? 'We can’t tell yet whether it arrived. Sending it again is safe.'
            : 'It hasn’t been sent, and your note will be lost.'
        }
        confirmLabel="Discard"
        cancelLabel="Keep editing"
        danger
        onConfirm={close}
        onClose={() => setDiscarding(false)}
      />
    </>
  );
}

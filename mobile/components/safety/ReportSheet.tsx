import { LENGTHS, type ReportDraft } from '@voicematch/protocol';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { useReport } from '../../api/safety';
import { space } from '../../constants';
import { showToast } from '../../stores/toast';
import { Button, ChoiceRow, ErrorNotice, Sheet, TextField } from '../ui';
import { reasonLabels } from './reportLabels';

const reasons = Object.keys(reasonLabels) as ReportDraft['reason'][];

export interface ReportTarget {
  kind: ReportDraft['targetKind'];
  id: string;
}

interface Props {
  /** Null keeps the sheet closed. */
  target: ReportTarget | null;
  nickname: string;
  onClose: () => void;
  onReported?: () => void;
}

export function ReportSheet({ target, ...props }: Props): ReactElement | null {
  return target && <ReportForm key={target.id} target={target} {...props} />;
}

function ReportForm({
  target,
  nickname,
  onClose,
  onReported,
}: Props & { target: ReportTarget }): ReactElement {
  const [reason, setReason] = useState<ReportDraft['reason']>();
  const [note, setNote] = useState('');
  const report = useReport();

  function sent(): void {
    showToast('Report sent. A moderator will see it within 24 hours.');
    onClose();
    onReported?.();
  }

  return (
    <Sheet visible title={`Report ${nickname}`} onClose={onClose}>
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
        onPress={() =>
          reason &&
          report.mutate(
            { targetKind: target.kind, targetId: target.id, reason, note },
            { onSuccess: sent },
          )
        }
      />
    </Sheet>
  );
}

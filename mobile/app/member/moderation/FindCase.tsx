import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation } from '@react-navigation/native';
import { caseParams, type Case } from '@voicematch/protocol';
import { useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useFindCase, useUndoCase } from '../../../api/moderation';
import { LabelledValue } from '../../../components/LabelledValue';
import { actionLabels, statusLabels } from '../../../components/safety/reportLabels';
import {
  Button,
  Card,
  ConfirmSheet,
  ErrorNotice,
  FormField,
  Notice,
  Screen,
  Text,
} from '../../../components/ui';
import { useSubmit } from '../../../hooks/useSubmit';
import { formatDateTime } from '../../../utils/calendar';

const undoing: Record<Case['action'], string> = {
  remove: 'The removal is marked as undone in the member’s record.',
  suspend: 'The suspension ends, if it hasn’t yet.',
  ban: 'The ban is lifted.',
};

function CaseView({ found }: { found: Case }): ReactElement {
  const { navigate } = useNavigation();
  const [asking, setAsking] = useState(false);
  const undo = useUndoCase(found.number);
  const { number, action, reason, decidedAt, until, undoneAt, reportId, nickname, status } =
    undo.data ?? found;
  return (
    <>
      {undoneAt !== null && (
        <Notice tone="success" message={`Undone on ${formatDateTime(undoneAt)}.`} />
      )}
      <Card>
        <Text role="heading" aria-level={2} variant="subtitle">
          {`${number}: ${actionLabels[action]}`}
        </Text>
        <LabelledValue name="Reason" value={reason} />
        <LabelledValue name="Decided" value={formatDateTime(decidedAt)} />
        {until !== null && <LabelledValue name="Until" value={formatDateTime(until)} />}
        <LabelledValue
          name="The member now"
          value={`${nickname ?? 'No profile'} · ${statusLabels[status]}`}
        />
      </Card>
      {undoneAt === null && <Button label="Undo" onPress={() => setAsking(true)} />}
      {reportId && (
        <Button
          variant="secondary"
          label="See the report"
          onPress={() => navigate('Report', { id: reportId })}
        />
      )}
      <ConfirmSheet
        visible={asking && undoneAt === null}
        title="Undo this case?"
        message={`${undoing[action]} Their other cases stay in force, and removed content doesn’t come back.`}
        confirmLabel="Undo"
        loading={undo.isPending}
        error={undo.error}
        onConfirm={undo.mutate}
        onClose={() => setAsking(false)}
      />
    </>
  );
}

/** For an appeal: finds a decision by the number on the member's notice, to undo it. */
export function FindCase(): ReactElement {
  const find = useFindCase();
  const form = useForm({ resolver: zodResolver(caseParams), defaultValues: { number: '' } });
  const { onSubmit, busy, error } = useSubmit(form, find, {
    fieldForCode: { not_found: 'number' },
  });
  return (
    <Screen>
      <FormField
        control={form.control}
        name="number"
        label="Case number"
        hint="The eight digits on the member’s notice."
        inputMode="numeric"
        autoComplete="off"
        enterKeyHint="search"
        onSubmitEditing={onSubmit}
        trailing={<Button compact variant="quiet" label="Find" loading={busy} onPress={onSubmit} />}
      />
      <ErrorNotice error={error} />
      {find.data && <CaseView key={find.data.number} found={find.data} />}
    </Screen>
  );
}

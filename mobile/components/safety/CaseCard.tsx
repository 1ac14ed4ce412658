import type { SanctionNotice } from '@voicematch/protocol';
import type { ReactElement } from 'react';
import { formatDateTime } from '../../utils/calendar';
import { LabelledValue } from '../LabelledValue';
import { Card } from '../ui';

/** What a member is told of a decision against them, and how to appeal it. */
export function CaseCard({ reason, until, caseNumber, contact }: SanctionNotice): ReactElement {
  return (
    <Card>
      <LabelledValue name="Reason" value={reason} />
      {until !== null && <LabelledValue name="Ends" value={formatDateTime(until)} />}
      <LabelledValue name="If this is a mistake, write to" value={contact} />
      {caseNumber && <LabelledValue name="Quote this case number" value={caseNumber} />}
    </Card>
  );
}

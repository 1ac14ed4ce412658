import type { ErrorBody } from '@voicematch/protocol';
import type { ReactElement } from 'react';
import { useRecheckSanction } from '../../api/account';
import { useAccountNotices } from '../../api/accountNotices';
import { signOut } from '../../api/me';
import { LabelledValue } from '../../components/LabelledValue';
import { Button, Card, EmptyState, ErrorNotice, Screen } from '../../components/ui';
import { formatDateTime } from '../../utils/calendar';

export function Sanction({ sanction: { code, notice } }: { sanction: ErrorBody }): ReactElement {
  const recheck = useRecheckSanction();
  const suspended = code === 'suspended';
  return (
    <Screen
      footer={
        <>
          <ErrorNotice error={recheck.error} />
          {suspended && (
            <Button
              label="Check again"
              loading={recheck.isPending}
              onPress={() => recheck.mutate()}
            />
          )}
          <Button variant="secondary" label="Sign out" onPress={signOut} />
        </>
      }
    >
      <EmptyState
        icon="hand-left-outline"
        tone="danger"
        title={suspended ? 'Your account is suspended' : 'Your account is banned'}
        message={`You can’t match, call, post or message${suspended ? ' until it ends' : ''}.`}
      />
      {notice && (
        <Card>
          <LabelledValue name="Reason" value={notice.reason} />
          {notice.until !== null && (
            <LabelledValue name="Ends" value={formatDateTime(notice.until)} />
          )}
          <LabelledValue name="If this is a mistake, write to" value={notice.contact} />
        </Card>
      )}
      <Button
        variant="dangerSoft"
        label="Delete account"
        onPress={() => useAccountNotices.setState({ deleting: true })}
      />
    </Screen>
  );
}

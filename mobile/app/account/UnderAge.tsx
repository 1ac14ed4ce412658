import type { ReactElement } from 'react';
import { clearSignOutNotice } from '../../api/accountNotices';
import { HoldNotice } from '../../components/account/HoldNotice';
import { Button, EmptyState, Screen } from '../../components/ui';

export function UnderAge(): ReactElement {
  return (
    <Screen footer={<Button label="OK" onPress={clearSignOutNotice} />}>
      <EmptyState
        icon="hourglass-outline"
        title="Voice Match is for adults"
        message="Sorry, you need to be 18 or older. We’ve signed you out and erased the account, and we haven’t kept your birth date."
      />
      <HoldNotice />
    </Screen>
  );
}

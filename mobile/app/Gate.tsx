import type { ReactElement } from 'react';
import { useAccountNotices } from '../api/accountNotices';
import { MeContext, signOut, useMeQuery } from '../api/me';
import { restoreSession, useSession } from '../api/session';
import { Button, ErrorState, LoadingState, QueryState, Screen } from '../components/ui';
import { useOnboarding } from '../stores/onboarding';
import { DeleteAccount } from './account/DeleteAccount';
import { Sanction } from './account/Sanction';
import { UnderAge } from './account/UnderAge';
import { MemberNavigator } from './member/MemberNavigator';
import { RegisteringNavigator } from './registering/RegisteringNavigator';
import { SignedOutNavigator } from './signedOut/SignedOutNavigator';

const keychainLocked = new Error(
  'Your saved sign-in can’t be read. Unlock this device and try again.',
);

const signOutButton = <Button variant="quiet" label="Sign out" onPress={signOut} />;

/** The one place that decides which group of screens is shown. */
export function Gate(): ReactElement {
  const { phase, session, sanction } = useSession();
  const { underAge, deleting } = useAccountNotices();
  if (phase === 'restoring') return <LoadingState />;
  if (phase === 'unreadable') {
    return (
      <Screen footer={signOutButton}>
        <ErrorState error={keychainLocked} onRetry={restoreSession} />
      </Screen>
    );
  }
  if (underAge) return <UnderAge />;
  if (sanction) return deleting ? <DeleteAccount /> : <Sanction sanction={sanction} />;
  return session ? <AccountGate key={session.userId} /> : <SignedOutNavigator />;
}

function AccountGate(): ReactElement {
  const query = useMeQuery();
  const resultUnread = useOnboarding((onboarding) => onboarding.resultUnread);
  const deleting = useAccountNotices((notices) => notices.deleting);
  const me = query.data;
  if (!me) {
    return (
      <Screen footer={query.isError && signOutButton}>
        <QueryState query={query}>{() => null}</QueryState>
      </Screen>
    );
  }
  const member = me.user.registered && me.profile?.type && !resultUnread;
  const screens = member ? <MemberNavigator /> : <RegisteringNavigator />;
  return <MeContext value={me}>{deleting ? <DeleteAccount /> : screens}</MeContext>;
}

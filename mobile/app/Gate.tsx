import { useEffect, type ReactElement } from 'react';
import { useAccountNotices } from '../api/accountNotices';
import { MeContext, signOut, useMeQuery } from '../api/me';
import { closeRecoveryOffer, useRecoveryOffer } from '../api/recoveryOffer';
import { restoreSession, useSession } from '../api/session';
import { Button, ErrorState, LoadingState, QueryState, Screen } from '../components/ui';
import { useAccountEvents } from '../hooks/useAccountEvents';
import { useOnboarding } from '../stores/onboarding';
import { DeleteAccount } from './account/DeleteAccount';
import { RecoveryOffer } from './account/RecoveryCode';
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
  const { signedOut, deleting } = useAccountNotices();
  if (phase === 'restoring') return <LoadingState />;
  if (phase === 'unreadable') {
    return (
      <Screen footer={signOutButton}>
        <ErrorState error={keychainLocked} onRetry={restoreSession} />
      </Screen>
    );
  }
  if (signedOut?.cause === 'under_age') return <UnderAge />;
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
  const screens = member ? <MemberGate /> : <RegisteringNavigator />;
  return <MeContext value={me}>{deleting ? <DeleteAccount /> : screens}</MeContext>;
}

function MemberGate(): ReactElement {
  useAccountEvents();
  const offering = useRecoveryOffer((offer) => offer.due);
  // With no offer to make, the password from the sign-in has no more use.
  useEffect(() => {
    if (!offering) closeRecoveryOffer();
  }, [offering]);
  return offering ? <RecoveryOffer /> : <MemberNavigator />;
}

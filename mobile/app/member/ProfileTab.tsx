import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { signOut, useMe, useOwnProfile } from '../../api/me';
import { PremiumRow } from '../../components/billing/PremiumRow';
import { MenuSection } from '../../components/profile/MenuSection';
import { OwnCard } from '../../components/profile/OwnCard';
import { ModerationRow } from '../../components/safety/ModerationRow';
import { Button, ConfirmSheet, MenuRow, Screen } from '../../components/ui';

export function ProfileTab(): ReactElement {
  const { navigate } = useNavigation();
  const me = useMe();
  const [leaving, setLeaving] = useState(false);

  return (
    <Screen>
      <OwnCard profile={useOwnProfile()} />
      {me.user.role === 'moderator' && <ModerationRow />}

      <MenuSection title="You">
        <MenuRow
          icon="create-outline"
          title="Edit profile"
          hint="Nickname, photo and bio"
          onPress={() => navigate('EditProfile')}
        />
        <MenuRow
          icon="sparkles-outline"
          title="Retake the quiz"
          hint="20 statements, about 3 minutes"
          onPress={() => navigate('RetakeQuiz')}
        />
        <MenuRow
          icon="stats-chart-outline"
          title="Your results"
          hint="Every quiz you’ve taken"
          onPress={() => navigate('PastResults')}
        />
      </MenuSection>

      <MenuSection title="Settings">
        <PremiumRow />
        <MenuRow
          icon="notifications-outline"
          title="Notifications"
          hint="Messages, requests and calls"
          onPress={() => navigate('Notifications')}
        />
      </MenuSection>

      <MenuSection title="Safety">
        <MenuRow
          icon="flag-outline"
          title="Report someone"
          hint="Anyone you met in the last 7 days"
          onPress={() => navigate('Encounters')}
        />
        <MenuRow
          icon="ban-outline"
          title="Blocked members"
          hint="See and unblock them"
          onPress={() => navigate('Blocked')}
        />
      </MenuSection>

      <MenuSection title="Account">
        <MenuRow
          icon="key-outline"
          title="Change password"
          onPress={() => navigate('ChangePassword')}
        />
        <MenuRow
          icon="help-buoy-outline"
          title="Recovery code"
          tone={me.user.hasRecoveryCode ? undefined : 'accent'}
          hint={
            me.user.hasRecoveryCode
              ? 'In case you forget your password'
              : 'Not set. Without one, a forgotten password locks you out.'
          }
          onPress={() => navigate('RecoveryCode')}
        />
        <MenuRow
          icon="document-text-outline"
          title="Terms and privacy"
          hint="What you agreed to, and how to contact us"
          onPress={() => navigate('TermsReceipt')}
        />
        <MenuRow
          icon="download-outline"
          title="Download my data"
          hint="A copy of what we keep about you"
          onPress={() => navigate('DownloadData')}
        />
        <MenuRow
          icon="trash-outline"
          tone="danger"
          title="Delete account"
          onPress={() => navigate('DeleteAccount')}
        />
      </MenuSection>

      <Button
        variant="dangerSoft"
        icon="log-out-outline"
        label="Sign out"
        onPress={() => setLeaving(true)}
      />
      <ConfirmSheet
        visible={leaving}
        title="Sign out?"
        message={`To come back, you’ll need your username, ${me.user.username}, and your password.`}
        confirmLabel="Sign out"
        danger
        onConfirm={signOut}
        onClose={() => setLeaving(false)}
      />
    </Screen>
  );
}

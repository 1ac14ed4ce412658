import { useNavigation } from '@react-navigation/native';
import { useEffect, useState, type ReactElement } from 'react';
import { useAccountNotices } from '../../api/accountNotices';
import { signOut, useMe } from '../../api/me';
import { useAcceptTerms } from '../../api/terms';
import { TermsChanges } from '../../components/terms/TermsChanges';
import { AgreementStatus, TermsView } from '../../components/terms/TermsView';
import { Button, Screen, Sheet, Text } from '../../components/ui';
import type { ScreenProps } from '../../constants/routes';
import { useAgreement } from '../../hooks/useAgreement';

/** Opens the new terms when they come, and whenever they are in the way. A call stays on top. */
export function TermsReminder(): null {
  const { navigate } = useNavigation();
  const { termsCurrent } = useMe().user;
  const reminders = useAccountNotices((notices) => notices.termsReminders);
  useEffect(() => {
    if (!termsCurrent) navigate('NewTerms');
  }, [termsCurrent, reminders, navigate]);
  return null;
}

export function NewTerms({ navigation }: ScreenProps<'NewTerms'>): ReactElement {
  const agreement = useAgreement();
  const accept = useAcceptTerms();
  const [declining, setDeclining] = useState(false);
  const { termsCurrent } = useMe().user;
  useEffect(() => {
    if (termsCurrent) navigation.goBack();
  }, [termsCurrent, navigation]);

  return (
    <Screen
      footer={
        <>
          <AgreementStatus agreement={agreement} error={accept.error} />
          <Button
            label="Continue"
            disabled={agreement.version === ''}
            loading={accept.isPending}
            onPress={() => accept.mutate(agreement.version)}
          />
          <Button variant="quiet" label="I don’t agree" onPress={() => setDeclining(true)} />
        </>
      }
    >
      <Text tone="quiet">
        Our terms have changed. Please agree to them before your next search, call, post or message.
      </Text>
      <TermsView agreement={agreement} Intro={TermsChanges} />
      <Sheet visible={declining} title="If you don’t agree" onClose={() => setDeclining(false)}>
        <Text tone="quiet">You can still read, but you can’t search, call, post or message.</Text>
        <Button variant="secondary" label="Decide later" onPress={navigation.goBack} />
        <Button variant="secondary" label="Sign out" onPress={signOut} />
        <Button
          variant="dangerSoft"
          label="Delete account"
          onPress={() => navigation.replace('DeleteAccount')}
        />
      </Sheet>
    </Screen>
  );
}

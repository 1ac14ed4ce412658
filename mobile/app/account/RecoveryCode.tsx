import { useState, type ReactElement } from 'react';
import { useMe } from '../../api/me';
import { closeRecoveryOffer, useRecoveryOffer } from '../../api/recoveryOffer';
import { NewRecoveryCode } from '../../components/account/NewRecoveryCode';
import { FormScreen } from '../../components/FormScreen';
import { Button, EmptyState, ErrorNotice, PasswordField, Screen, Text } from '../../components/ui';
import type { ScreenProps } from '../../constants/routes';
import { useRecoveryCodeForm } from '../../hooks/useRecoveryCodeForm';

const WHY =
  'We have no e-mail address for you, so a recovery code is your only way back in if you forget your password.';

function Password({ form }: { form: ReturnType<typeof useRecoveryCodeForm> }): ReactElement {
  return (
    <PasswordField
      control={form.control}
      name="password"
      label="Password"
      autoComplete="current-password"
      onSubmitEditing={form.submission.onSubmit}
    />
  );
}

export function RecoveryCode({ navigation }: ScreenProps<'RecoveryCode'>): ReactElement {
  const { hasRecoveryCode } = useMe().user;
  const form = useRecoveryCodeForm();
  if (form.code) return <NewRecoveryCode code={form.code} onDone={navigation.goBack} />;
  return (
    <FormScreen
      intro={`${WHY} ${hasRecoveryCode ? 'A new code cancels the one that you have.' : 'You don’t have one yet.'}`}
      action="Make a code"
      {...form.submission}
    >
      <Password form={form} />
    </FormScreen>
  );
}

/** Shown before the tabs, after registering and after a recovery. */
export function RecoveryOffer(): ReactElement {
  const [password] = useState(() => useRecoveryOffer.getState().password);
  const form = useRecoveryCodeForm(password);
  if (form.code) {
    const heading = (
      <Text role="heading" variant="title">
        Your recovery code
      </Text>
    );
    return <NewRecoveryCode code={form.code} heading={heading} onDone={closeRecoveryOffer} />;
  }
  const { error, busy, onSubmit } = form.submission;
  return (
    <Screen
      footer={
        <>
          <ErrorNotice error={error} />
          <Button label="Make a code" loading={busy} onPress={onSubmit} />
          <Button variant="quiet" label="Not now" disabled={busy} onPress={closeRecoveryOffer} />
        </>
      }
    >
      <EmptyState
        icon="help-buoy-outline"
        title="Keep a way back in"
        message={`${WHY} You can also make one later, in Profile.`}
      />
      {password === '' && <Password form={form} />}
    </Screen>
  );
}

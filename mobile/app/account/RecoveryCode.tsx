import { useEffect, useState, type ReactElement } from 'react';
import { useMe } from '../../api/me';
import { closeRecoveryOffer, useRecoveryOffer } from '../../api/recoveryOffer';
import { NewRecoveryCode } from '../../components/account/NewRecoveryCode';
import { FormScreen } from '../../components/FormScreen';
import {
  Button,
  ConfirmSheet,
  DiscardGuard,
  EmptyState,
  ErrorNotice,
  PasswordField,
  Screen,
  Text,
} from '../../components/ui';
import type { ScreenProps } from '../../constants/routes';
import { useRecoveryCodeForm, type RecoveryCodeForm } from '../../hooks/useRecoveryCodeForm';
import { guardAgainstLeaving } from '../../platform/leaveGuard';

const WHY =
  'We have no e-mail address for you, so a recovery code is your only way back in if you forget your password.';

const ABOUT_LEAVING = {
  title: 'Leave without saving your code?',
  message:
    'We can’t show it later, and it cancels any earlier code. You can make another in Profile.',
  confirmLabel: 'Leave',
  cancelLabel: 'Stay',
};

function Password({ form }: { form: RecoveryCodeForm }): ReactElement {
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
  const { code, saved, submission } = form;
  return (
    <>
      {code ? (
        <NewRecoveryCode {...form} code={code} onDone={navigation.goBack} />
      ) : (
        <FormScreen
          intro={`${WHY} ${hasRecoveryCode ? 'A new code cancels the one that you have.' : 'You don’t have one yet.'}`}
          action="Make a code"
          {...submission}
        >
          <Password form={form} />
        </FormScreen>
      )}
      {/* A code that is still on its way may have cancelled the old one already. */}
      <DiscardGuard unsaved={code ? !saved : submission.busy} question={ABOUT_LEAVING} />
    </>
  );
}

/** The offer has no navigator around it, so Back would leave the app. */
function LeavingQuestion(): ReactElement {
  const [asking, setAsking] = useState(false);
  useEffect(() => guardAgainstLeaving(() => setAsking(true)), []);
  return (
    <ConfirmSheet
      visible={asking}
      {...ABOUT_LEAVING}
      danger
      onConfirm={closeRecoveryOffer}
      onClose={() => setAsking(false)}
    />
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
    return (
      <>
        <NewRecoveryCode {...form} code={form.code} heading={heading} onDone={closeRecoveryOffer} />
        {!form.saved && <LeavingQuestion />}
      </>
    );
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

import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation } from '@react-navigation/native';
import { credentialsSchema, LENGTHS } from '@voicematch/protocol';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { clearSignOutNotice, stopDeleting, useAccountNotices } from '../../api/accountNotices';
import { useSignIn } from '../../api/me';
import { HoldNotice } from '../../components/account/HoldNotice';
import { SignOutNotice } from '../../components/account/SignOutNotice';
import { FormScreen } from '../../components/FormScreen';
import { Button, FormField, PasswordField } from '../../components/ui';
import { useHeldUntil } from '../../hooks/useHeldUntil';
import { useSubmit } from '../../hooks/useSubmit';

function introFor(deleting: boolean, held: boolean): string {
  if (deleting) return 'Sign in to the account that you want to delete.';
  if (held) return 'Enter your username and password.';
  return 'Enter your username and password. If you’re new, make them up now and we’ll start your account.';
}

export function SignIn(): ReactElement {
  const { navigate } = useNavigation();
  const held = useHeldUntil() !== null;
  const deleting = useAccountNotices((notices) => notices.deleting);
  const signIn = useSignIn();
  const form = useForm({
    resolver: zodResolver(credentialsSchema),
    defaultValues: { username: '', password: '' },
  });
  const submission = useSubmit(form, signIn, {
    fieldForCode: { unauthorized: 'password', name_unavailable: 'username' },
  });

  function keepAccount(): void {
    stopDeleting();
    clearSignOutNotice();
  }

  return (
    <FormScreen
      intro={introFor(deleting, held)}
      notice={deleting ? <SignOutNotice /> : <HoldNotice />}
      action="Continue"
      {...submission}
    >
      <FormField
        control={form.control}
        name="username"
        label="Username"
        hint="Other members never see this."
        autoComplete="username"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="next"
        blurOnSubmit={false}
        onSubmitEditing={() => form.setFocus('password')}
      />
      <PasswordField
        control={form.control}
        name="password"
        label="Password"
        hint={`At least ${LENGTHS.password.min} characters.`}
        autoComplete="current-password"
        enterKeyHint="go"
        onSubmitEditing={submission.onSubmit}
      />
      <Button
        variant="quiet"
        label="Forgot your password?"
        onPress={() => {
          form.clearErrors();
          navigate('Recover', { username: form.getValues('username') });
        }}
      />
      {deleting && <Button variant="quiet" label="Keep my account" onPress={keepAccount} />}
    </FormScreen>
  );
}

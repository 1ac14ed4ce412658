import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation } from '@react-navigation/native';
import { credentialsSchema, LENGTHS } from '@voicematch/protocol';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useAccountNotices } from '../../api/accountNotices';
import { useSignIn } from '../../api/me';
import { FormScreen } from '../../components/FormScreen';
import { Button, FormField, PasswordField } from '../../components/ui';
import { useSubmit } from '../../hooks/useSubmit';

export function SignIn(): ReactElement {
  const { navigate } = useNavigation();
  const deleting = useAccountNotices((notices) => notices.deleting);
  const signIn = useSignIn();
  const form = useForm({
    resolver: zodResolver(credentialsSchema),
    defaultValues: { username: '', password: '' },
  });
  const submission = useSubmit(form, signIn, {
    fieldForCode: { unauthorized: 'password', name_unavailable: 'username' },
  });

  return (
    <FormScreen
      intro={
        deleting
          ? 'Sign in to the account that you want to delete.'
          : 'Enter your username and password. If you’re new, make them up now and we’ll start your account.'
      }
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
        onPress={() => navigate('Recover', { username: form.getValues('username') })}
      />
    </FormScreen>
  );
}

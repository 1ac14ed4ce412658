import { zodResolver } from '@hookform/resolvers/zod';
import { credentialsSchema, LENGTHS } from '@voicematch/protocol';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import type { ApiErrorCode } from '../../api/ApiError';
import { useSignIn } from '../../api/me';
import { Button, ErrorNotice, FormField, PasswordField, Screen, Text } from '../../components/ui';
import { showRefusal } from '../../utils/formErrors';

const fieldAtFault: Partial<Record<ApiErrorCode, 'username' | 'password'>> = {
  unauthorized: 'password',
  name_unavailable: 'username',
};

export function SignIn(): ReactElement {
  const signIn = useSignIn();
  const form = useForm({
    resolver: zodResolver(credentialsSchema),
    defaultValues: { username: '', password: '' },
  });
  const submit = form.handleSubmit((credentials) => {
    if (signIn.isPending) return;
    signIn.mutate(credentials, {
      onError: (error) => showRefusal(form, error, fieldAtFault[error.code]),
    });
  });

  return (
    <Screen
      footer={
        <>
          <ErrorNotice error={form.formState.errors.root} />
          <Button label="Continue" loading={signIn.isPending} onPress={submit} />
        </>
      }
    >
      <Text tone="quiet">
        Enter your username and password. If you’re new, make them up now and we’ll start your
        account.
      </Text>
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
        onSubmitEditing={() => submit()}
      />
    </Screen>
  );
}

import { zodResolver } from '@hookform/resolvers/zod';
import { LENGTHS, recoverySchema } from '@voicematch/protocol';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useRecover } from '../../api/account';
import { FormScreen } from '../../components/FormScreen';
import { FormField, PasswordField } from '../../components/ui';
import type { ScreenProps } from '../../constants/routes';
import { useSubmit } from '../../hooks/useSubmit';
import { showToast } from '../../stores/toast';

export function Recover({ navigation, route }: ScreenProps<'Recover'>): ReactElement {
  const recover = useRecover();
  const form = useForm({
    resolver: zodResolver(recoverySchema),
    defaultValues: { username: route.params.username, code: '', password: '' },
  });
  const submission = useSubmit(form, recover, {
    onSuccess() {
      showToast('Now sign in with your new password.');
      navigation.goBack();
    },
  });

  return (
    <FormScreen
      intro="Enter the recovery code that you made in Profile. Without one, an account can’t be recovered."
      action="Set password"
      {...submission}
    >
      <FormField
        control={form.control}
        name="username"
        label="Username"
        autoComplete="username"
        autoCapitalize="none"
        autoCorrect={false}
      />
      <FormField
        control={form.control}
        name="code"
        label="Recovery code"
        autoComplete="off"
        autoCapitalize="characters"
        autoCorrect={false}
      />
      <PasswordField
        control={form.control}
        name="password"
        label="New password"
        hint={`At least ${LENGTHS.password.min} characters.`}
        autoComplete="new-password"
        onSubmitEditing={submission.onSubmit}
      />
    </FormScreen>
  );
}

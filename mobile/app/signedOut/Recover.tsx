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

export function Recover({ route }: ScreenProps<'Recover'>): ReactElement {
  const recover = useRecover(() => showToast('Your new password is set.'));
  const form = useForm({
    resolver: zodResolver(recoverySchema),
    defaultValues: { username: route.params.username, code: '', password: '' },
  });
  const submission = useSubmit(form, recover);

  return (
    <FormScreen
      intro="Enter your recovery code, and choose a new password. Without a code, an account can’t be recovered."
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

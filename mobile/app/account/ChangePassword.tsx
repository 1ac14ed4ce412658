import { zodResolver } from '@hookform/resolvers/zod';
import { LENGTHS, passwordChangeSchema } from '@voicematch/protocol';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useChangePassword } from '../../api/account';
import { FormScreen } from '../../components/FormScreen';
import { PasswordField } from '../../components/ui';
import type { ScreenProps } from '../../constants/routes';
import { useSubmit } from '../../hooks/useSubmit';
import { showToast } from '../../stores/toast';

export function ChangePassword({ navigation }: ScreenProps<'ChangePassword'>): ReactElement {
  const change = useChangePassword();
  const form = useForm({
    resolver: zodResolver(passwordChangeSchema),
    defaultValues: { current: '', password: '' },
  });
  const submission = useSubmit(form, change, {
    onSuccess() {
      showToast('Your password is changed.');
      navigation.goBack();
    },
  });

  return (
    <FormScreen
      intro="This signs you out on your other devices, and cancels any recovery code."
      action="Save"
      {...submission}
    >
      <PasswordField
        control={form.control}
        name="current"
        label="Current password"
        autoComplete="current-password"
        onSubmitEditing={() => form.setFocus('password')}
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

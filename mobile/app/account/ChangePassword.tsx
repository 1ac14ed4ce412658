import { zodResolver } from '@hookform/resolvers/zod';
import { LENGTHS, passwordChangeSchema } from '@voicematch/protocol';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useChangePassword } from '../../api/account';
import { FormScreen } from '../../components/FormScreen';
import { PasswordField, showToast } from '../../components/ui';
import { showRefusal } from '../../utils/formErrors';
import type { ScreenProps } from '../routes';

export function ChangePassword({ navigation }: ScreenProps<'ChangePassword'>): ReactElement {
  const change = useChangePassword();
  const form = useForm({
    resolver: zodResolver(passwordChangeSchema),
    defaultValues: { current: '', password: '' },
  });
  const submit = form.handleSubmit((passwords) => {
    if (change.isPending) return;
    change.mutate(passwords, {
      onError: (error) => showRefusal(form, error),
      onSuccess() {
        showToast('Your password is changed.');
        navigation.goBack();
      },
    });
  });

  return (
    <FormScreen
      intro="This signs you out on your other devices, and cancels any recovery code."
      action="Save"
      error={form.formState.errors.root}
      busy={change.isPending}
      onSubmit={submit}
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
        onSubmitEditing={() => submit()}
      />
    </FormScreen>
  );
}

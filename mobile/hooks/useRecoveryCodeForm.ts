import { zodResolver } from '@hookform/resolvers/zod';
import { passwordOnlySchema } from '@voicematch/protocol';
import { useForm, type Control } from 'react-hook-form';
import { useNewRecoveryCode } from '../api/account';
import { useSubmit, type Submission } from './useSubmit';

interface RecoveryCodeForm {
  control: Control<{ password: string }>;
  submission: Submission;
  /** Set once it is made. */
  code: string | undefined;
}

export function useRecoveryCodeForm(password = ''): RecoveryCodeForm {
  const made = useNewRecoveryCode();
  const form = useForm({ resolver: zodResolver(passwordOnlySchema), defaultValues: { password } });
  return { control: form.control, submission: useSubmit(form, made), code: made.data?.code };
}

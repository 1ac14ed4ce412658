import { zodResolver } from '@hookform/resolvers/zod';
import { passwordOnlySchema } from '@voicematch/protocol';
import { useState } from 'react';
import { useForm, type Control } from 'react-hook-form';
import { useNewRecoveryCode } from '../api/account';
import { useSubmit, type Submission } from './useSubmit';

export interface RecoveryCodeForm {
  control: Control<{ password: string }>;
  submission: Submission;
  /** Set once it is made. */
  code: string | undefined;
  /** Whether the member has ticked that they have the code. */
  saved: boolean;
  setSaved: (saved: boolean) => void;
}

export function useRecoveryCodeForm(password = ''): RecoveryCodeForm {
  const made = useNewRecoveryCode();
  const form = useForm({ resolver: zodResolver(passwordOnlySchema), defaultValues: { password } });
  const submission = useSubmit(form, made);
  const [saved, setSaved] = useState(false);
  return { control: form.control, submission, code: made.data?.code, saved, setSaved };
}

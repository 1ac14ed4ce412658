import type { UseMutationResult } from '@tanstack/react-query';
import { useRef } from 'react';
import type { FieldValues, GlobalError, Path, UseFormReturn } from 'react-hook-form';
import type { ApiError, ApiErrorCode } from '../api/ApiError';

/**
 * Puts a refusal beside the field that the server names, or else beside `fallback`.
 * Without either it becomes `formState.errors.root`.
 */
export function showRefusal<Values extends FieldValues>(
  form: Pick<UseFormReturn<Values>, 'getValues' | 'setError'>,
  { field, message }: ApiError,
  fallback?: Path<Values>,
): void {
  const named =
    field !== undefined && field in form.getValues() ? (field as Path<Values>) : fallback;
  form.setError(named ?? 'root', { message }, { shouldFocus: true });
}

interface Options<Values extends FieldValues> {
  onSuccess?: () => void;
  /** Where to show the refusals that name no field themselves. */
  fieldForCode?: Partial<Record<ApiErrorCode, Path<Values>>>;
}

/** Spread into `FormScreen`. */
export interface Submission {
  onSubmit: () => void;
  busy: boolean;
  /** A failure that belongs to no one field. */
  error: GlobalError | undefined;
}

/** Validates a form, sends it unless it is already on its way, and shows a refusal in the form. */
export function useSubmit<Values extends FieldValues, Output>(
  form: UseFormReturn<Values, unknown, Output>,
  mutation: Pick<UseMutationResult<unknown, ApiError, NoInfer<Output>>, 'mutate' | 'isPending'>,
  { onSuccess, fieldForCode }: Options<Values> = {},
): Submission {
  // `isPending` comes a render too late for a second press of Enter.
  const sending = useRef(false);
  function send(values: Output): void {
    if (sending.current) return;
    sending.current = true;
    mutation.mutate(values, {
      onSuccess,
      onError: (error) => showRefusal(form, error, fieldForCode?.[error.code]),
      onSettled: () => (sending.current = false),
    });
  }
  return {
    onSubmit: () => void form.handleSubmit(send)(),
    busy: mutation.isPending,
    error: form.formState.errors.root,
  };
}

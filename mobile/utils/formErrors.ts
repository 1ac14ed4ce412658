import type { FieldValues, Path, UseFormReturn } from 'react-hook-form';
import type { ApiError } from '../api/http';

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

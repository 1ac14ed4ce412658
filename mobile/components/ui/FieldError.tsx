import type { ReactElement } from 'react';
import { Text } from './Text';

/** The error under a control; draws nothing without a message. */
export function FieldError({
  message,
}: {
  message: string | null | undefined;
}): ReactElement | null {
  if (!message) return null;
  return (
    <Text role="alert" aria-live="polite" variant="small" tone="danger">
      {message}
    </Text>
  );
}

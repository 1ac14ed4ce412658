import type { ReactElement } from 'react';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { Text } from './Text';

/** The error under a control; draws nothing without a message. */
export function FieldError({
  message,
}: {
  message: string | null | undefined;
}): ReactElement | null {
  useAnnouncement(message);
  if (!message) return null;
  return (
    <Text role="alert" aria-live="polite" variant="small" tone="danger">
      {message}
    </Text>
  );
}

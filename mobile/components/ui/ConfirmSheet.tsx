import type { ReactElement } from 'react';
import { Button } from './Button';
import { ErrorNotice } from './Notice';
import { Sheet } from './Sheet';
import { Text } from './Text';

interface Props {
  visible: boolean;
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  danger?: boolean;
  loading?: boolean;
  error?: Error | null;
  /** The sheet stays open, so that it can show `loading` and `error`. */
  onConfirm: () => void;
  onClose: () => void;
}

export function ConfirmSheet({
  message,
  confirmLabel,
  cancelLabel = 'Cancel',
  danger,
  loading,
  error,
  onConfirm,
  ...sheet
}: Props): ReactElement {
  return (
    <Sheet {...sheet}>
      <Text tone="quiet">{message}</Text>
      <ErrorNotice error={error} />
      <Button
        label={confirmLabel}
        variant={danger ? 'danger' : 'primary'}
        loading={loading}
        onPress={onConfirm}
      />
      <Button label={cancelLabel} variant="quiet" onPress={sheet.onClose} />
    </Sheet>
  );
}

import { useEffect, type ReactElement } from 'react';
import { useTestCheckout } from '../../api/localBilling';
import { ConfirmSheet } from '../ui';

const cancel = (): void => useTestCheckout.getState().answer?.(false);

/** The local store's payment sheet. */
export function TestCheckout(): ReactElement {
  const answer = useTestCheckout((state) => state.answer);
  useEffect(() => cancel, []);
  return (
    <ConfirmSheet
      visible={answer !== undefined}
      title="Test purchase"
      message="You’ll get Premium for 30 days. You won’t be charged."
      confirmLabel="Confirm"
      onConfirm={() => answer?.(true)}
      onClose={cancel}
    />
  );
}

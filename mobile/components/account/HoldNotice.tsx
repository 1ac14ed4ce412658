import type { ReactElement } from 'react';
import { liftHold } from '../../api/deviceHold';
import { useTerms } from '../../api/terms';
import { useHeldUntil } from '../../hooks/useHeldUntil';
import { formatDay } from '../../utils/calendar';
import { Notice } from '../ui';

/** Says that this device can't register, if that is so. */
export function HoldNotice(): ReactElement | null {
  const heldUntil = useHeldUntil();
  return heldUntil === null ? null : <Held until={heldUntil} />;
}

function Held({ until }: { until: number }): ReactElement {
  // Whoever tries the app out needs to be refused and then admitted, on one device.
  const trial = useTerms().data?.trial;
  return (
    <Notice
      tone="accent"
      message={`This device can’t start a new account until ${formatDay(until)}. Existing accounts can still sign in.`}
      action={trial ? { label: 'Trial server only: lift this hold', onPress: liftHold } : undefined}
    />
  );
}

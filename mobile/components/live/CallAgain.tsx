import { useEffect, useState, type ReactElement } from 'react';
import { useRecentCalls, type ListedCall } from '../../api/calls';
import { useRing } from '../../hooks/useRing';
import { clockNow } from '../../utils/clock';
import { Button } from '../ui';

interface Props {
  call: ListedCall;
  compact?: boolean;
}

/** Rings the partner of a call that dropped or never connected, for as long as that is allowed. */
export function CallAgain({ call, compact }: Props): ReactElement | null {
  const { id, partner, ringBackInMs, fetchedAt } = call;
  const ring = useRing(partner.id, { callId: id });
  const [expired, setExpired] = useState(false);
  useEffect(() => {
    if (ringBackInMs === null) return;
    const timer = setTimeout(() => setExpired(true), fetchedAt + ringBackInMs - clockNow());
    return () => clearTimeout(timer);
  }, [fetchedAt, ringBackInMs]);

  if (ringBackInMs === null || expired) return null;
  return (
    <Button
      compact={compact}
      variant="secondary"
      icon="call"
      label={`Call ${partner.nickname} again`}
      {...ring}
    />
  );
}

/** The same, for the newest call that can be rung back, if there is one. */
export function LatestCallAgain(): ReactElement | null {
  const calls = useRecentCalls().data?.pages[0]?.items;
  const call = calls?.find(({ ringBackInMs }) => ringBackInMs !== null);
  return call ? <CallAgain key={call.id} call={call} compact /> : null;
}

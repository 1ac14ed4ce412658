import type { RecentCall } from '@voicematch/protocol';
import { useEffect, useState, type ReactElement } from 'react';
import { useRecentCalls } from '../../api/calls';
import { useRing } from '../../hooks/useRing';
import { Button } from '../ui';

interface Props {
  call: RecentCall;
  compact?: boolean;
}

/** Rings the partner of a call that dropped or never connected, for as long as that is allowed. */
export function CallAgain({ call, compact }: Props): ReactElement | null {
  const { id, partner, ringBackInMs } = call;
  const ring = useRing(partner.id, { callId: id });
  const fetchedAt = useRecentCalls().dataUpdatedAt;
  const [expired, setExpired] = useState(false);
  useEffect(() => {
    if (ringBackInMs === null) return;
    const timer = setTimeout(() => setExpired(true), fetchedAt + ringBackInMs - Date.now());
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

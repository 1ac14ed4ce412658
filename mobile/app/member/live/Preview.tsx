import { useMutation } from '@tanstack/react-query';
import { PROPOSAL_MS, RING_MS, type ProposalView } from '@voicematch/protocol';
import { useEffect, useState, type ReactElement } from 'react';
import { useOwnProfile } from '../../../api/me';
import { ClockText, LiveFrame } from '../../../components/live/LiveFrame';
import { CountdownRing, usePortraitSize } from '../../../components/live/Rings';
import { ControlRow, RoundControl } from '../../../components/live/RoundControl';
import { Identity } from '../../../components/profile/Identity';
import { Avatar, Card, ErrorNotice, Text } from '../../../components/ui';
import { useNow } from '../../../hooks/useNow';
import { useStayAwake } from '../../../hooks/useStayAwake';
import { startChime, stopChime } from '../../../platform/chime';
import { haptics } from '../../../platform/haptics';
import { useActivity } from '../../../stores/activity';
import { useConnection } from '../../../stores/connection';
import { decide } from '../../../stores/intentions';
import { secondsUntil } from '../../../utils/stopwatch';

/** A finger that was already on its way to something else must not answer. */
const SETTLE_MS = 600;
const MATCH_CHIME_MS = 1500;

const words = {
  match: { status: 'Someone to talk to', no: 'Skip', yes: 'Call' },
  callee: { status: 'Incoming call', no: 'Decline', yes: 'Accept' },
  caller: { status: 'Ringing…', no: 'Cancel', yes: 'Call' },
};

/** Mounted anew for each proposal. */
export function Preview({
  proposal,
  onSafety,
}: {
  proposal: ProposalView;
  onSafety: () => void;
}): ReactElement {
  useStayAwake();
  const { partner, role, saidCall } = proposal;
  const own = useOwnProfile().type ?? '';
  const size = usePortraitSize();
  const now = useNow(100);
  const [arrivedAt] = useState(now);
  const deadline = useActivity((state) => state.deadline) ?? now;
  const online = useConnection((connection) => connection.online);
  const yes = useMutation({ mutationFn: () => decide('call') });

  useEffect(() => {
    if (role === 'caller' || saidCall) return;
    haptics.arrival();
    startChime();
    const timer = setTimeout(stopChime, role === 'match' ? MATCH_CHIME_MS : RING_MS);
    return () => {
      clearTimeout(timer);
      stopChime();
    };
  }, [role, saidCall]);

  function accept(): void {
    stopChime();
    yes.mutate();
  }

  const settling = now - arrivedAt < SETTLE_MS;
  const share = Math.max(
    0,
    Math.min(1, (deadline - now) / (role === 'match' ? PROPOSAL_MS : RING_MS)),
  );
  const shared = [...own].filter((letter) => partner.type?.includes(letter));
  const firstLine = partner.bio.split('\n')[0];

  return (
    <LiveFrame
      status={
        !online
          ? 'Reconnecting…'
          : role === 'match' && saidCall
            ? `Waiting for ${partner.nickname}…`
            : words[role].status
      }
      clock={<ClockText>{`${secondsUntil(deadline, now)} s left`}</ClockText>}
      onSafety={onSafety}
      footer={
        <>
          <ErrorNotice error={yes.error} />
          <ControlRow>
            <RoundControl
              icon={role === 'match' ? 'close' : 'call'}
              kind={role === 'match' ? undefined : 'hangUp'}
              label={words[role].no}
              disabled={settling}
              onPress={() => decide('skip')}
            />
            {role !== 'caller' && (
              <RoundControl
                icon={saidCall ? 'checkmark' : 'call'}
                kind="accept"
                label={words[role].yes}
                disabled={settling || saidCall || yes.isPending || !online}
                onPress={accept}
              />
            )}
          </ControlRow>
        </>
      }
    >
      <CountdownRing size={size} share={share}>
        <Avatar nickname={partner.nickname} url={partner.avatarUrl} size={size} />
      </CountdownRing>
      <Identity card={partner} />
      {role === 'match' && (
        <Text variant="small" tone="accent" strong center>
          {shared.length === 4
            ? 'You’re the same type'
            : shared.length > 0
              ? `You share ${shared.join(' · ')}`
              : 'Opposites in every letter'}
        </Text>
      )}
      {firstLine ? (
        <Card style={{ alignSelf: 'stretch' }}>
          <Text center numberOfLines={3}>
            {firstLine}
          </Text>
        </Card>
      ) : null}
    </LiveFrame>
  );
}

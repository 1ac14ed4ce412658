import { useMutation } from '@tanstack/react-query';
import { PROPOSAL_MS, RING_MS, type ProposalView } from '@voicematch/protocol';
import type { ReactElement } from 'react';
import { useConnection } from '../../../api/connection';
import { useOwnProfile } from '../../../api/me';
import { ClockText, LiveFrame } from '../../../components/live/LiveFrame';
import { CountdownRing, usePortraitSize } from '../../../components/live/Rings';
import { ControlRow, RoundControl } from '../../../components/live/RoundControl';
import { SharedLetters } from '../../../components/live/SharedLetters';
import { Identity } from '../../../components/profile/Identity';
import { Avatar, Card, ErrorNotice, Text } from '../../../components/ui';
import { space } from '../../../constants';
import { useIsShortScreen } from '../../../hooks/useIsShortScreen';
import { useNow } from '../../../hooks/useNow';
import { useRinging } from '../../../hooks/useRinging';
import { useStayAwake } from '../../../hooks/useStayAwake';
import { useTapGuard } from '../../../hooks/useTapGuard';
import { decide } from '../../../stores/actions';
import { useActivity } from '../../../stores/activity';
import { secondsUntil } from '../../../utils/stopwatch';

const words = {
  match: { status: 'Someone to talk to', no: 'Skip', yes: 'Call' },
  callee: { status: 'Incoming call', no: 'Decline', yes: 'Accept' },
  caller: { status: 'Ringing…', no: 'Cancel', yes: 'Call' },
};

function SecondsLeft({ deadline }: { deadline: number }): ReactElement {
  return <ClockText>{`${secondsUntil(deadline, useNow())} s left`}</ClockText>;
}

/** Mounted anew for each proposal. */
export function Preview({ proposal }: { proposal: ProposalView }): ReactElement {
  useStayAwake();
  const { partner, role, saidCall } = proposal;
  const own = useOwnProfile().type;
  const size = usePortraitSize();
  const tapsBlocked = useTapGuard();
  const deadline = useActivity((state) => state.deadline) ?? 0;
  const online = useConnection((connection) => connection.online);
  const yes = useMutation({ mutationFn: () => decide('call') });

  const arrival = role === 'match' ? 'found' : 'incoming';
  useRinging(saidCall || role === 'caller' ? 'outgoing' : yes.isIdle ? arrival : null);

  const firstLine = partner.bio.split('\n')[0];
  const short = useIsShortScreen();
  // On a small phone, what the partner wrote comes before the letters that the two share.
  const crowded = short && Boolean(firstLine);

  return (
    <LiveFrame
      status={
        !online
          ? 'Reconnecting…'
          : role === 'match' && saidCall
            ? `Waiting for ${partner.nickname}…`
            : words[role].status
      }
      clock={<SecondsLeft deadline={deadline} />}
      subject={{ partner }}
      tapsBlocked={tapsBlocked}
      footer={
        <>
          <ErrorNotice error={yes.error} />
          <ControlRow>
            <RoundControl
              icon={role === 'match' ? 'close' : 'call'}
              kind={role === 'match' ? undefined : 'hangUp'}
              label={words[role].no}
              disabled={tapsBlocked}
              onPress={() => decide('skip')}
            />
            {role !== 'caller' && (
              <RoundControl
                icon={saidCall ? 'checkmark' : 'call'}
                kind="accept"
                label={words[role].yes}
                disabled={tapsBlocked || saidCall || yes.isPending || !online}
                onPress={() => yes.mutate()}
              />
            )}
          </ControlRow>
        </>
      }
    >
      <CountdownRing
        size={size}
        deadline={deadline}
        wholeMs={role === 'match' ? PROPOSAL_MS : RING_MS}
      >
        <Avatar nickname={partner.nickname} url={partner.avatarUrl} size={size} />
      </CountdownRing>
      <Identity card={partner} />
      {role === 'match' && !crowded && own && partner.type && (
        <SharedLetters own={own} other={partner.type} />
      )}
      {firstLine ? (
        <Card style={{ alignSelf: 'stretch', paddingVertical: space.md }}>
          <Text center variant={short ? 'small' : 'body'} numberOfLines={short ? 3 : 4}>
            {firstLine}
          </Text>
        </Card>
      ) : null}
    </LiveFrame>
  );
}

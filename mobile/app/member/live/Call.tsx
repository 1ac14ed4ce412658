import type { CallView } from '@voicematch/protocol';
import type { ReactElement } from 'react';
import { useShallow } from 'zustand/react/shallow';
import { useOwnProfile } from '../../../api/me';
import { ClockText, LiveFrame } from '../../../components/live/LiveFrame';
import { Halo, usePortraitSize } from '../../../components/live/Rings';
import { ControlRow, RoundControl } from '../../../components/live/RoundControl';
import { Identity } from '../../../components/profile/Identity';
import { Avatar, Badge, Card, Notice, Text } from '../../../components/ui';
import { useNow } from '../../../hooks/useNow';
import { setMuted, setSpeaker, useCall } from '../../../stores/call';
import { hangUp } from '../../../stores/intentions';
import { starterFor } from '../../../utils/starters';
import { secondsUntil, stopwatch } from '../../../utils/stopwatch';

const statuses = { connecting: 'Connecting…', live: 'In a call', reconnecting: 'Reconnecting…' };
const routeIcons = {
  earpiece: 'volume-low',
  speaker: 'volume-high',
  wired: 'headset',
  bluetooth: 'bluetooth',
} as const;

function Clock(): ReactElement {
  const now = useNow();
  const liveSince = useCall((call) => call.liveSince);
  const giveUpAt = useCall((call) => (call.phase === 'reconnecting' ? call.giveUpAt : null));
  return (
    <ClockText>
      {giveUpAt
        ? `Trying for ${secondsUntil(giveUpAt, now)} s more`
        : stopwatch(now - (liveSince ?? now))}
    </ClockText>
  );
}

export function Call({ call, onSafety }: { call: CallView; onSafety: () => void }): ReactElement {
  const { partner } = call;
  const own = useOwnProfile().type;
  const size = usePortraitSize();
  // Everything but the voice level, which changes several times a second.
  const { phase, muted, speaker, route, interrupted, silentMicrophone, weak } = useCall(
    useShallow(({ partnerLevel, ...rest }) => rest),
  );
  const trouble =
    (interrupted && 'Another app is using your phone’s sound, so you can’t be heard.') ||
    (silentMicrophone && !muted && 'No sound is coming from your microphone.') ||
    (weak && phase === 'live' && 'Weak connection');

  return (
    <LiveFrame
      status={statuses[phase]}
      clock={<Clock />}
      onSafety={onSafety}
      footer={
        <>
          {trouble ? <Notice tone="accent" message={trouble} /> : null}
          <ControlRow>
            <RoundControl
              icon={muted ? 'mic-off' : 'mic'}
              label="Mute"
              on={muted}
              onPress={() => setMuted(!muted)}
            />
            <RoundControl icon="call" label="Hang up" kind="hangUp" onPress={hangUp} />
            <RoundControl
              icon={routeIcons[route]}
              label="Speaker"
              on={speaker}
              onPress={() => setSpeaker(!speaker)}
            />
          </ControlRow>
        </>
      }
    >
      <Halo size={size}>
        <Avatar nickname={partner.nickname} url={partner.avatarUrl} size={size} />
      </Halo>
      <Identity card={partner} />
      {call.partnerMuted && <Badge label={`${partner.nickname} is muted`} />}
      {own && partner.type && call.origin !== 'friend' && (
        <Card style={{ alignSelf: 'stretch', gap: 2 }}>
          <Text variant="caption" tone="quiet" strong center>
            Something to ask
          </Text>
          <Text center>{starterFor(own, partner.type, call.callId)}</Text>
        </Card>
      )}
    </LiveFrame>
  );
}

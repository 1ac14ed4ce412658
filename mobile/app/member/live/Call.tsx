import type { CallView } from '@voicematch/protocol';
import { useEffect, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useShallow } from 'zustand/react/shallow';
import { useOwnProfile } from '../../../api/me';
import { ClockText, LiveFrame } from '../../../components/live/LiveFrame';
import { Halo, usePortraitSize } from '../../../components/live/Rings';
import { ControlRow, RoundControl } from '../../../components/live/RoundControl';
import { Identity } from '../../../components/profile/Identity';
import { Avatar, Card, Icon, Notice, Text } from '../../../components/ui';
import { radius, space } from '../../../constants';
import { useAnnouncement } from '../../../hooks/useAnnouncement';
import { useNow } from '../../../hooks/useNow';
import { usePalette } from '../../../hooks/usePalette';
import { useStayAwake } from '../../../hooks/useStayAwake';
import { useTapGuard } from '../../../hooks/useTapGuard';
import { guardAgainstLeaving } from '../../../platform/leaveGuard';
import { hangUp } from '../../../stores/actions';
import { setMuted, setSpeaker, useCall } from '../../../stores/call';
import { showToast } from '../../../stores/toast';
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
  const giveUpAt = useCall((call) =>
    call.phase === 'reconnecting' ? call.giveUpAt : call.microphoneDeadline,
  );
  return (
    <ClockText>
      {giveUpAt
        ? `Trying for ${secondsUntil(giveUpAt, now)} s more`
        : stopwatch(now - (liveSince ?? now))}
    </ClockText>
  );
}

/** Floats over the halo, so that nothing moves when it comes and goes. */
function MutedBadge({ call }: { call: CallView }): ReactElement {
  const words = call.partnerMuted ? `${call.partner.nickname} is muted` : null;
  const { accent } = usePalette();
  useAnnouncement(words);
  return (
    <View aria-live="polite" style={styles.overHalo}>
      {words && (
        <View style={[styles.badge, { backgroundColor: accent }]}>
          <Icon name="mic-off" size={16} tone="screen" />
          <Text variant="small" tone="screen" strong numberOfLines={1} style={styles.shrinks}>
            {words}
          </Text>
        </View>
      )}
    </View>
  );
}

export function Call({ call }: { call: CallView }): ReactElement {
  useStayAwake();
  useEffect(() => guardAgainstLeaving(() => showToast('Hang up to leave the call')), []);
  const { partner } = call;
  const own = useOwnProfile().type;
  const tapsBlocked = useTapGuard();
  const size = usePortraitSize();
  // Everything but the voice level, which changes several times a second.
  const { phase, muted, speaker, route, interrupted, microphoneDeadline, silentMicrophone, weak } =
    useCall(useShallow(({ partnerLevel, ...rest }) => rest));
  const warning =
    (microphoneDeadline !== null && 'Your microphone is gone. Plug it back in to go on.') ||
    (interrupted && 'Another app is using your device’s sound, so you can’t be heard.') ||
    (silentMicrophone && !muted && 'No sound is coming from your microphone.') ||
    (weak && phase === 'live' && 'Weak connection');

  return (
    <LiveFrame
      status={statuses[phase]}
      clock={<Clock />}
      subject={call}
      tapsBlocked={tapsBlocked}
      footer={
        <>
          {warning ? <Notice tone="accent" message={warning} /> : null}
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
      <View style={styles.portrait}>
        <Halo size={size}>
          <Avatar nickname={partner.nickname} url={partner.avatarUrl} size={size} />
        </Halo>
        <MutedBadge call={call} />
      </View>
      <Identity card={partner} />
      {own && partner.type && call.origin !== 'friend' && (
        <Card style={styles.starter}>
          <Text variant="caption" tone="quiet" strong center>
            Something to ask
          </Text>
          <Text center>{starterFor(own, partner.type, call.callId)}</Text>
        </Card>
      )}
    </LiveFrame>
  );
}

const styles = StyleSheet.create({
  portrait: { alignSelf: 'stretch', alignItems: 'center' },
  overHalo: { position: 'absolute', left: 0, right: 0, bottom: 0, alignItems: 'center' },
  badge: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    paddingHorizontal: space.md,
    paddingVertical: space.xs,
    borderRadius: radius.round,
  },
  shrinks: { flexShrink: 1 },
  starter: { alignSelf: 'stretch', gap: 2, paddingVertical: space.md },
});

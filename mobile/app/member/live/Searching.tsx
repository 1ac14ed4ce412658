import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import type { TicketView } from '@voicematch/protocol';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useConnection } from '../../../api/connection';
import { useOwnProfile } from '../../../api/me';
import { ClockText, LiveFrame } from '../../../components/live/LiveFrame';
import { SearchRing, usePortraitSize } from '../../../components/live/Rings';
import { SearchOutlook } from '../../../components/match/SearchOutlook';
import { Avatar, Button, Card, ErrorNotice, Text } from '../../../components/ui';
import { space } from '../../../constants';
import { useIsOnMatchTab } from '../../../hooks/useIsOnMatchTab';
import { useIsShortScreen } from '../../../hooks/useIsShortScreen';
import { usePushPermission } from '../../../hooks/usePushPermission';
import { useSearchElapsed } from '../../../hooks/useSearchElapsed';
import { useStayAwake } from '../../../hooks/useStayAwake';
import { useTapGuard } from '../../../hooks/useTapGuard';
import { pausesInBackground } from '../../../platform/presence';
import { cancelSearch, minimiseSearch, resumeSearch } from '../../../stores/actions';
import { useActivity } from '../../../stores/activity';
import { describeFilters, hasFilter } from '../../../utils/describeFilters';
import { searchPhase, type SearchPhase } from '../../../utils/searchPhase';

const phases: Record<SearchPhase, { status: string; explanation?: string }> = {
  searching: { status: 'Looking for someone' },
  offline: {
    status: 'Reconnecting…',
    explanation: 'Nobody can be found until the connection is back.',
  },
  away: {
    status: 'Search paused',
    explanation: 'It waits while you’re away, writing a report or fixing your microphone.',
  },
  unanswered: {
    status: 'Still there?',
    explanation:
      'You missed two previews in a row, so your search is paused. You’ve kept your place.',
  },
};

const backgroundHints: Record<typeof pausesInBackground, string> = {
  always: 'Locking your phone or leaving the app pauses the search.',
  sometimes: 'Locking your phone or leaving this page can pause the search.',
  rarely: 'Nobody hears you until you both press Call.',
};

const resumedHints = {
  // Nobody is told why a preview closed, so the words fit every cause.
  preview: 'No call this time. You’ve kept your place.',
  hold: 'Your search was paused, and is running again.',
};

function Elapsed(): ReactElement {
  return <ClockText>{useSearchElapsed()}</ClockText>;
}

function MainButton({ phase, disabled }: { phase: SearchPhase; disabled: boolean }): ReactElement {
  const { navigate } = useNavigation();
  const onMatchTab = useIsOnMatchTab();
  const resume = useMutation({ mutationFn: resumeSearch });

  function keepBrowsing(): void {
    // The Match tab has nothing to offer during a search.
    if (onMatchTab) navigate('Tabs', { screen: 'Board' });
    minimiseSearch();
  }

  return (
    <View style={styles.main}>
      {phase === 'unanswered' ? (
        <>
          <ErrorNotice error={resume.error} />
          <Button label="I’m here" loading={resume.isPending} onPress={resume.mutate} />
        </>
      ) : (
        <Button label="Keep browsing" disabled={disabled} onPress={keepBrowsing} />
      )}
    </View>
  );
}

export function Searching({ ticket }: { ticket: TicketView }): ReactElement {
  useStayAwake();
  const { nickname, avatarUrl } = useOwnProfile();
  const size = usePortraitSize();
  const online = useConnection((connection) => connection.online);
  const resumedAfter = useActivity((state) => state.resumedAfter);
  const tapsBlocked = useTapGuard();
  const phase = searchPhase(ticket, online);
  const { status, explanation } = phases[phase];
  const mayOffer = usePushPermission().permission.data === 'unasked';
  // On a small phone, the offer of notifications and the widening buttons leave the ring no room.
  const crowded = useIsShortScreen() && !explanation && mayOffer && hasFilter(ticket);

  return (
    <LiveFrame
      status={status}
      clock={<Elapsed />}
      footer={
        <>
          {phase === 'searching' && (
            <Text aria-live="polite" variant="small" tone="quiet" center>
              {resumedAfter ? resumedHints[resumedAfter] : backgroundHints[pausesInBackground]}
            </Text>
          )}
          <View style={styles.buttons}>
            <Button
              label="Cancel"
              variant="secondary"
              disabled={tapsBlocked}
              onPress={cancelSearch}
            />
            <MainButton phase={phase} disabled={tapsBlocked} />
          </View>
        </>
      }
    >
      {!crowded && (
        <SearchRing size={size} paused={phase !== 'searching'}>
          <Avatar nickname={nickname} url={avatarUrl} size={size} />
        </SearchRing>
      )}
      {explanation ? (
        <Card style={styles.card}>
          <Text aria-live="polite" center>
            {explanation}
          </Text>
        </Card>
      ) : (
        <>
          <Text variant="subtitle" center>
            Searching for {describeFilters(ticket)}
          </Text>
          <SearchOutlook ticket={ticket} />
        </>
      )}
    </LiveFrame>
  );
}

const styles = StyleSheet.create({
  card: { alignSelf: 'stretch' },
  buttons: { flexDirection: 'row', alignItems: 'flex-end', gap: space.sm },
  main: { flex: 1, gap: space.sm },
});

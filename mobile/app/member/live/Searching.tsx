import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import type { TicketView } from '@voicematch/protocol';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useOwnProfile } from '../../../api/me';
import { ClockText, LiveFrame } from '../../../components/live/LiveFrame';
import { SearchRing, usePortraitSize } from '../../../components/live/Rings';
import { NotificationOffer } from '../../../components/match/NotificationOffer';
import { SearchDetails } from '../../../components/match/SearchDetails';
import { Avatar, Button, ErrorNotice, Text } from '../../../components/ui';
import { space } from '../../../constants';
import { useAnnouncement } from '../../../hooks/useAnnouncement';
import { useIsOnMatchTab } from '../../../hooks/useIsOnMatchTab';
import { useIsShortScreen } from '../../../hooks/useIsShortScreen';
import { usePushPermission } from '../../../hooks/usePushPermission';
import { useSearchElapsed } from '../../../hooks/useSearchElapsed';
import { useSearchPhase, type SearchPhase } from '../../../hooks/useSearchPhase';
import { useStayAwake } from '../../../hooks/useStayAwake';
import { useTapGuard } from '../../../hooks/useTapGuard';
import { pausesInBackground } from '../../../platform/presence';
import { cancelSearch, minimiseSearch, resumeSearch } from '../../../stores/actions';
import { useActivity } from '../../../stores/activity';
import { useAlertChoices } from '../../../stores/alertChoices';
import { hasFilter } from '../../../utils/describeFilters';

const statuses: Record<SearchPhase, string> = {
  searching: 'Looking for someone',
  offline: 'Reconnecting…',
  away: 'Search paused',
  unanswered: 'Still there?',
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
    // The Match tab has nothing to browse.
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
  const resumedAfter = useActivity((state) => state.resumedAfter);
  const tapsBlocked = useTapGuard();
  const phase = useSearchPhase(ticket);
  useAnnouncement(statuses[phase]);
  const running = phase === 'searching';
  const { permission, ask } = usePushPermission();
  const offersAlerts =
    useAlertChoices((choices) => choices.matches) && permission.data === 'unasked';
  // A small phone has room for the ring beside only one of these.
  const extras = [offersAlerts, hasFilter(ticket), resumedAfter].filter(Boolean).length;
  const crowded = useIsShortScreen() && running && extras > 1;

  return (
    <LiveFrame
      status={statuses[phase]}
      clock={<Elapsed />}
      footer={
        <>
          {running && (
            <Text variant="small" tone="quiet" center>
              {backgroundHints[pausesInBackground]}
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
      {running && resumedAfter && (
        <Text aria-live="polite" variant="small" tone="accent" center>
          {resumedHints[resumedAfter]}
        </Text>
      )}
      {!crowded && (
        <SearchRing size={size} paused={!running}>
          <Avatar nickname={nickname} url={avatarUrl} size={size} />
        </SearchRing>
      )}
      <SearchDetails ticket={ticket} />
      {running && offersAlerts && <NotificationOffer onAccept={ask} />}
    </LiveFrame>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', alignItems: 'flex-end', gap: space.sm },
  main: { flex: 1, gap: space.sm },
});

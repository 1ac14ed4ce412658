import { isOwn, type Activity } from '@voicematch/protocol';
import { useEffect, type ReactElement, type ReactNode } from 'react';
import { BackHandler, Platform } from 'react-native';
import { MicrophoneSheet } from '../../../components/live/MicrophoneSheet';
import { ProposalAnnouncer } from '../../../components/live/ProposalAnnouncer';
import { IdleBanner } from '../../../components/match/IdleBanner';
import { MemberSheets } from '../../../components/safety/MemberSheets';
import { TopBanners } from '../../../components/match/TopBanners';
import { CallTheme, ErrorBoundary, Overlay } from '../../../components/ui';
import { useAlerts } from '../../../hooks/useAlerts';
import { useGenderCounter } from '../../../hooks/useGenderCounter';
import { useServerEvents } from '../../../hooks/useServerEvents';
import { dismissCause, dismissLastCall, hangUp, minimiseSearch } from '../../../stores/actions';
import { selectShown, useActivity } from '../../../stores/activity';
import { startServerSync } from '../../../stores/serverSync';
import { showToast } from '../../../stores/toast';
import { Call } from './Call';
import { Preview } from './Preview';
import { Searching } from './Searching';
import { Summary } from './Summary';

function liveScreenFor(activity: Activity, minimised: boolean): ReactElement | null {
  if (!isOwn(activity)) return null;
  if (activity.state === 'searching')
    return minimised ? null : <Searching ticket={activity.ticket} />;
  if (activity.state === 'in_call') return <Call call={activity.call} />;
  return <Preview key={activity.proposal.proposalId} proposal={activity.proposal} />;
}

/** Connects to the server, and covers the member's screens with whatever is live. */
export function LiveShell({ children }: { children: ReactNode }): ReactElement {
  useEffect(startServerSync, []);
  useServerEvents();
  useAlerts();
  useGenderCounter();
  const activity = useActivity(selectShown);
  const minimised = useActivity((state) => state.minimised);
  const lastCall = useActivity((state) => state.lastCall);
  const liveScreen = liveScreenFor(activity, minimised);
  const cover = liveScreen ? (
    <CallTheme>{liveScreen}</CallTheme>
  ) : (
    lastCall && (
      <TopBanners banner={<IdleBanner />}>
        <Summary call={lastCall} />
      </TopBanners>
    )
  );
  const covering = liveScreen ? activity.state : lastCall && 'summary';
  const exit = liveScreen
    ? { label: activity.state === 'in_call' ? 'Hang up' : 'Cancel', onPress: hangUp }
    : { label: 'Close', onPress: dismissLastCall };
  const unavailable = activity.state === 'idle' && activity.cause === 'unavailable';

  useEffect(() => {
    if (!unavailable) return;
    showToast('Unavailable');
    dismissCause();
  }, [unavailable]);

  // Android's back button must neither end a call by accident nor move the screens beneath.
  useEffect(() => {
    if (!covering || Platform.OS !== 'android') return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      if (covering === 'searching') minimiseSearch();
      if (covering === 'summary') dismissLastCall();
      return true;
    });
    return () => subscription.remove();
  }, [covering]);

  return (
    <>
      {/* A fault that got past these boundaries would unmount this shell, and so end the call. */}
      <Overlay
        by={
          cover && (
            <ErrorBoundary resetKey={activity.state} exit={exit}>
              {cover}
            </ErrorBoundary>
          )
        }
      >
        <ErrorBoundary>
          <TopBanners>{children}</TopBanners>
        </ErrorBoundary>
      </Overlay>
      <ErrorBoundary resetKey={activity} fallback={null}>
        <ProposalAnnouncer />
        <MemberSheets />
        <MicrophoneSheet />
      </ErrorBoundary>
    </>
  );
}

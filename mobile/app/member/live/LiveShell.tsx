import { isOwn, type Activity } from '@voicematch/protocol';
import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { BackHandler, Platform } from 'react-native';
import { MicrophoneSheet } from '../../../components/live/MicrophoneSheet';
import { ProposalAnnouncer } from '../../../components/live/ProposalAnnouncer';
import { OfflineBanner } from '../../../components/OfflineBanner';
import { MemberSheets } from '../../../components/safety/MemberSheets';
import { CallTheme, ErrorBoundary, Overlay } from '../../../components/ui';
import { useAlerts } from '../../../hooks/useAlerts';
import { useServerConnection } from '../../../hooks/useServerConnection';
import { useServerEvents } from '../../../hooks/useServerEvents';
import { dismissCause, dismissLastCall, hangUp } from '../../../stores/actions';
import { selectShown, useActivity } from '../../../stores/activity';
import { showToast } from '../../../stores/toast';
import { Call } from './Call';
import { Preview } from './Preview';
import { Searching } from './Searching';
import { Summary } from './Summary';

function liveScreenFor(activity: Activity, resumed: boolean): ReactElement | null {
  if (!isOwn(activity)) return null;
  if (activity.state === 'searching')
    return <Searching ticket={activity.ticket} resumed={resumed} />;
  if (activity.state === 'in_call') return <Call call={activity.call} />;
  return <Preview key={activity.proposal.proposalId} proposal={activity.proposal} />;
}

/** Whether the member came to their present state from a preview. */
function useCameFromPreview({ state }: Activity): boolean {
  const [states, setStates] = useState({ state, before: state });
  if (states.state !== state) setStates({ state, before: states.state });
  return states.before === 'previewing';
}

/** Connects to the server, and covers the member's screens with whatever is live. */
export function LiveShell({ children }: { children: ReactNode }): ReactElement {
  useServerConnection();
  useServerEvents();
  useAlerts();
  const activity = useActivity(selectShown);
  const lastCall = useActivity((state) => state.lastCall);
  const liveScreen = liveScreenFor(activity, useCameFromPreview(activity));
  const cover = liveScreen ? (
    <CallTheme>{liveScreen}</CallTheme>
  ) : (
    lastCall && <Summary call={lastCall} />
  );
  const covering = liveScreen ? 'live' : lastCall && 'summary';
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
          <OfflineBanner>{children}</OfflineBanner>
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

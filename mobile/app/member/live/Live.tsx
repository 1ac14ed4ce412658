import { isOwn, type Activity } from '@voicematch/protocol';
import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { BackHandler, Platform } from 'react-native';
import { ArrivalAnnouncer } from '../../../components/live/ArrivalAnnouncer';
import { MicrophoneSheet } from '../../../components/live/MicrophoneSheet';
import { MemberSheets } from '../../../components/safety/MemberSheets';
import { OfflineBanner } from '../../../components/OfflineBanner';
import { Cover, showToast, Stage } from '../../../components/ui';
import { useAlerts } from '../../../hooks/useAlerts';
import { useLive } from '../../../hooks/useLive';
import { useServerNews } from '../../../hooks/useServerNews';
import { useActivity } from '../../../stores/activity';
import { dismissCause, dismissLastCall } from '../../../stores/intentions';
import { Call } from './Call';
import { Preview } from './Preview';
import { Searching } from './Searching';
import { Summary } from './Summary';

function stageFor(activity: Activity, resumed: boolean): ReactElement | null {
  if (!isOwn(activity)) return null;
  if (activity.state === 'searching')
    return <Searching ticket={activity.ticket} resumed={resumed} />;
  if (activity.state === 'in_call') return <Call call={activity.call} />;
  return <Preview key={activity.proposal.proposalId} proposal={activity.proposal} />;
}

/** Whether the member came to their present state from a preview. */
function useCameFromPreview({ state }: Activity): boolean {
  const [trail, setTrail] = useState({ state, before: state });
  if (trail.state !== state) setTrail({ state, before: trail.state });
  return trail.before === 'previewing';
}

/** Connects to the server, and covers the member's screens with whatever is live. */
export function Live({ children }: { children: ReactNode }): ReactElement {
  useLive();
  useServerNews();
  useAlerts();
  const activity = useActivity((state) => state.activity);
  const lastCall = useActivity((state) => state.lastCall);
  const stage = stageFor(activity, useCameFromPreview(activity));
  const cover = stage ? <Stage>{stage}</Stage> : lastCall && <Summary call={lastCall} />;
  const covering = stage ? 'stage' : lastCall && 'summary';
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
      <Cover by={cover}>
        <OfflineBanner>{children}</OfflineBanner>
      </Cover>
      <ArrivalAnnouncer />
      <MemberSheets />
      <MicrophoneSheet />
    </>
  );
}

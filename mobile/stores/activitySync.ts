import {
  isOwn,
  RECONNECT_MS,
  type Activity,
  type OwnActivity,
  SILENCE_MS,
  PING_MS,
} from '@voicematch/protocol';
import { useConnection } from '../api/connection';
import { command, onServerEvent } from '../api/socket';
import type { MicrophoneProblem } from '../platform/mediaTypes';
import { devicePresence, watchPresence } from '../platform/presence';
import { setTabBusy } from '../platform/tabLock';
import { awakeTimeout } from '../utils/awakeTimeout';
import { clockNow } from '../utils/clock';
import { dispatch, useActivity } from './activity';
import { channelOf, hasLeft, type ActivityEvent, type Times } from './activityReducer';
import { callReady, receiveSignal, setVoiceOnline, soundTime, stopVoice, syncVoice } from './call';
import { restoreDeparture, saveDepartures } from './savedDeparture';

/** The longest that the call screen waits for the call's sound. */
const DRAW_WITHIN_MS = 120;

/** By then the server, which may notice a drop later than the app, has ended a search. */
export const GIVE_UP_MS = RECONNECT_MS + SILENCE_MS + PING_MS;

const times = (): Times => ({ now: clockNow(), talkedMs: soundTime().talkedMs });

/** Applies an event, and brings the voice in line if the activity changed. */
function apply(event: ActivityEvent): void {
  const before = useActivity.getState().activity;
  dispatch(event);
  const { activity, outgoingPreview } = useActivity.getState();
  if (activity === before) return;
  setTabBusy(isOwn(activity));
  const soundOn = syncVoice(activity, { microphoneFailed, gaveUp: () => quit('network') });
  if (!outgoingPreview) return;
  const showCall = (): void => {
    clearTimeout(timer);
    dispatch({ type: 'soundStarted' });
  };
  const timer = setTimeout(showCall, DRAW_WITHIN_MS);
  void soundOn.then(showCall);
}

function microphoneFailed(microphone: MicrophoneProblem, midCall: boolean): void {
  dispatch({ type: 'microphoneChecked', microphone });
  const { activity } = useActivity.getState();
  if (midCall && activity.state === 'in_call') return quit('network');
  // A ring is accepted only once the microphone is open, so it can go on ringing.
  const ringing =
    isOwn(activity) && activity.state === 'previewing' && activity.proposal.role === 'callee';
  if (!ringing) skip();
}

/** Each command names what it leaves, so a late or repeated one can't end anything newer. */
function leaveCommand(activity: OwnActivity): Promise<unknown> {
  const { leaving } = useActivity.getState();
  if (activity.state === 'searching') return command('ticket.cancel', { id: activity.ticket.id });
  if (activity.state === 'in_call')
    return command('call.hangup', {
      callId: activity.call.callId,
      reason: leaving?.reason,
      keepSearching: leaving ? undefined : true,
    });
  if (leaving && activity.ticketId) return command('ticket.cancel', { id: activity.ticketId });
  return command('proposal.decide', { proposalId: activity.proposal.proposalId, decision: 'skip' });
}

/** A failure needs no handling: the server repeats the activity on connecting, and this runs again. */
function sendLeave(activity: Activity): void {
  if (isOwn(activity)) leaveCommand(activity).catch(() => {});
}

function onActivityChanged(activity: Activity): void {
  if (hasLeft(useActivity.getState(), activity)) sendLeave(activity);
  else apply({ type: 'serverUpdated', activity, ...times() });
}

/** The server's first word waits until the device has read what the member left last time. */
function followActivity(): () => void {
  let restored = false;
  let waiting: Activity | null = null;
  async function restore(): Promise<void> {
    restored = false;
    await restoreDeparture();
    restored = true;
    if (waiting) onActivityChanged(waiting);
    waiting = null;
  }
  void restore();
  const unsubscribes = [
    onServerEvent('activity.changed', (activity) => {
      if (restored) onActivityChanged(activity);
      else waiting = activity;
    }),
    // They may have left something in the tab that this one takes over from.
    useConnection.subscribe(({ replaced }, before) => {
      if (before.replaced && !replaced) void restore();
    }),
  ];
  return () => {
    waiting = null;
    for (const unsubscribe of unsubscribes) unsubscribe();
  };
}

/** Leaves the search, preview or call at once, also offline. */
export function quit(reason?: 'network'): void {
  const { activity } = useActivity.getState();
  apply({ type: 'memberLeft', reason, ...times() });
  sendLeave(activity);
}

/** Returns to the search at once, also offline. A call that became ready meanwhile is undone. */
export function skip(): void {
  const { activity } = useActivity.getState();
  apply({ type: 'memberSkipped', ...times() });
  if (channelOf(activity)) sendLeave(activity);
}

function reset(): void {
  stopVoice();
  setTabBusy(false);
  dispatch({ type: 'reset' });
}

/** Keeps the activity and the voice in step with the server, until the returned function is called. */
export function startActivitySync(): () => void {
  let cancelTimeout = (): void => {};
  /** The server holds the search of a device in the background, so only time in front counts. */
  function timeOutage(): void {
    cancelTimeout();
    if (useConnection.getState().online || devicePresence() !== 'active') return;
    cancelTimeout = awakeTimeout(
      () => apply({ type: 'reconnectTimedOut', ...times() }),
      GIVE_UP_MS,
    );
  }
  const unsubscribes = [
    saveDepartures(),
    followActivity(),
    onServerEvent('call.ready', callReady),
    onServerEvent('call.signal', receiveSignal),
    onServerEvent('call.closed', ({ reason }) => dispatch({ type: 'callClosed', reason })),
    useConnection.subscribe(({ online, replaced }, before) => {
      if (replaced) return reset();
      if (online === before.online) return;
      setVoiceOnline(online);
      timeOutage();
    }),
    watchPresence(timeOutage),
  ];
  return () => {
    for (const unsubscribe of unsubscribes) unsubscribe();
    cancelTimeout();
    reset();
  };
}

import {
  isOwn,
  type Activity,
  type Card,
  type ChannelView,
  type EndReason,
  type Origin,
} from '@voicematch/protocol';
import { create } from 'zustand';
import type { MicrophoneProblem } from '../platform/mediaTypes';

export interface EndedCall {
  callId: string;
  partner: Card;
  origin: Origin;
  reason: EndReason;
  /** Zero if no sound ever arrived. */
  durationMs: number;
}

export interface ActivityState {
  /** What the server last said, unless the member has left that since. */
  activity: Activity;
  /** When the search began, by `clockNow` and without its pauses. */
  since: number | null;
  /** When the ticket or the proposal runs out, by `clockNow`. */
  deadline: number | null;
  /** A preview stays on screen until its call's sound is on: drawing the call would delay that. */
  outgoingPreview: Activity | null;
  /** The call that the summary screen shows. */
  lastCall: EndedCall | null;
  /** The reason to show if the current call ends now. */
  endReason: EndReason;
  /** Set from Cancel or Hang up until the server agrees that this device is idle. */
  leaving: { reason?: 'network'; channelName?: string } | null;
  /** The last proposal that the member skipped or declined. */
  skippedChannel: string | null;
  microphone: 'unknown' | 'granted' | MicrophoneProblem;
}

/** What the reducer needs to know of the outside world. */
export interface Times {
  now: number;
  /** When the current call's sound first arrived. */
  liveSince: number | null;
}

export type ActivityEvent =
  | ({ type: 'serverUpdated'; activity: Activity } & Times)
  | ({ type: 'memberLeft'; reason?: 'network' } & Times)
  | ({ type: 'reconnectTimedOut' } & Times)
  | { type: 'memberSkipped' }
  | { type: 'soundStarted' }
  | { type: 'callClosed'; reason: EndReason }
  | { type: 'microphoneChecked'; microphone: ActivityState['microphone'] }
  | { type: 'summaryDismissed' }
  | { type: 'causeDismissed' }
  | { type: 'reset' };

const IDLE: Activity = { state: 'idle' };

export const INITIAL_ACTIVITY: ActivityState = {
  activity: IDLE,
  since: null,
  deadline: null,
  outgoingPreview: null,
  lastCall: null,
  endReason: 'network',
  leaving: null,
  skippedChannel: null,
  microphone: 'unknown',
};

/** The preview or call that this device is in. */
export function channelOf(activity: Activity): ChannelView | null {
  if (!isOwn(activity) || activity.state === 'searching') return null;
  return activity.state === 'in_call' ? activity.call : activity.proposal;
}

/** Whether the server still reports something that the member has already left. */
export function hasLeft({ leaving, skippedChannel }: ActivityState, activity: Activity): boolean {
  if (!isOwn(activity)) return false;
  const channelName = channelOf(activity)?.channelName;
  // A ring that crossed a Cancel is not what the member turned down.
  const newRing =
    activity.state === 'previewing' &&
    activity.proposal.role === 'callee' &&
    channelName !== leaving?.channelName;
  return (leaving !== null && !newRing) || channelName === skippedChannel;
}

function lastCallAfter(state: ActivityState, next: Activity, times: Times): EndedCall | null {
  const before = state.outgoingPreview ?? state.activity;
  const call = isOwn(before) && before.state === 'in_call' ? before.call : null;
  if (call && call.channelName !== channelOf(next)?.channelName) {
    const { callId, partner, origin } = call;
    const durationMs = times.liveSince === null ? 0 : times.now - times.liveSince;
    return { callId, partner, origin, reason: state.endReason, durationMs };
  }
  return next.state === 'searching' || next.state === 'in_call' ? null : state.lastCall;
}

function enter(state: ActivityState, activity: Activity, times: Times): ActivityState {
  const own = isOwn(activity) ? activity : null;
  const entered = { ...state, activity, lastCall: lastCallAfter(state, activity, times) };
  if (own?.state === 'in_call') {
    const outgoingPreview =
      state.activity.state === 'previewing' ? state.activity : state.outgoingPreview;
    // Unless the server says otherwise, a call that is gone after a drop was lost to the network.
    return { ...entered, since: null, outgoingPreview, endReason: 'network' };
  }
  const ticket = own?.state === 'searching' ? own.ticket : null;
  const timed = ticket ?? (own?.state === 'previewing' ? own.proposal : null);
  return {
    ...entered,
    since: ticket && times.now - ticket.elapsedMs,
    deadline: timed && times.now + timed.expiresInMs,
    outgoingPreview: null,
  };
}

/** Pure. `activitySync` feeds it, and does what follows for the socket and the voice. */
export function reduceActivity(state: ActivityState, event: ActivityEvent): ActivityState {
  const { activity } = state;
  const channelName = channelOf(activity)?.channelName;
  switch (event.type) {
    case 'serverUpdated':
      if (hasLeft(state, event.activity)) return state;
      return enter({ ...state, leaving: null }, event.activity, event);
    case 'memberLeft': {
      if (!isOwn(activity)) return state;
      const leaving = { reason: event.reason, channelName };
      return enter({ ...state, leaving, endReason: event.reason ?? 'hangup' }, IDLE, event);
    }
    case 'reconnectTimedOut':
      // The call engine times a call's reconnection itself.
      if (activity.state === 'idle' || (activity.state === 'in_call' && !activity.elsewhere))
        return state;
      return enter(state, activity.elsewhere ? IDLE : { state: 'idle', cause: 'dropped' }, event);
    case 'memberSkipped':
      return { ...state, skippedChannel: channelName ?? null };
    case 'soundStarted':
      return { ...state, outgoingPreview: null };
    case 'callClosed':
      return { ...state, endReason: event.reason };
    case 'microphoneChecked':
      return { ...state, microphone: event.microphone };
    case 'summaryDismissed':
      return { ...state, lastCall: null };
    case 'causeDismissed':
      return activity.state === 'idle' ? { ...state, activity: IDLE } : state;
    case 'reset':
      return INITIAL_ACTIVITY;
  }
}

/** What the member is doing. Screens change it through `actions`. */
export const useActivity = create<ActivityState>(() => INITIAL_ACTIVITY);

export function dispatch(event: ActivityEvent): void {
  useActivity.setState((state) => reduceActivity(state, event), true);
}

/** The activity that the live screens draw. */
export const selectShown = (state: ActivityState): Activity =>
  state.outgoingPreview ?? state.activity;

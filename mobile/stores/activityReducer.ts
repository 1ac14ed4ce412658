import {
  isOwn,
  type Activity,
  type Card,
  type ChannelView,
  type EndReason,
  type Origin,
  type TicketView,
} from '@voicematch/protocol';
import type { MicrophoneProblem } from '../platform/mediaTypes';

export interface EndedCall {
  callId: string;
  partner: Card;
  origin: Origin;
  reason: EndReason;
  /** The time with sound, by this device's count. Zero if none ever arrived. */
  talkedMs: number;
}

export interface ActivityState {
  /** What the server last said, unless the member has left that since. */
  activity: Activity;
  /** When the search began, by `clockNow` and without its pauses. */
  since: number | null;
  /** When the ticket or the proposal runs out, by `clockNow`. */
  deadline: number | null;
  /** The running search or, until another activity begins, the one that has just ended. */
  lastTicket: TicketView | null;
  /** The member has put the search away, into the bar above the screens. */
  minimised: boolean;
  /** What last interrupted the running search. */
  resumedAfter: 'preview' | 'hold' | null;
  /** A preview stays on screen until its call's sound is on: drawing the call would delay that. */
  outgoingPreview: Activity | null;
  /** The call that the summary screen shows. */
  lastCall: EndedCall | null;
  /** The reason to show if the current call ends now. */
  endReason: EndReason;
  /** Set from Cancel, Hang up or a long outage until the server agrees that this device is idle. */
  leaving: { reason?: 'network'; channelName?: string } | null;
  /** The last proposal that the member skipped or declined. */
  skippedChannel: string | null;
  microphone: 'unknown' | 'granted' | MicrophoneProblem;
}

/** What the reducer needs to know of the outside world. */
export interface Times {
  now: number;
  /** The current call's time with sound. */
  talkedMs: number;
}

/** What the member has left, as far as the server may not know it yet. */
export type Departure = Pick<ActivityState, 'leaving' | 'skippedChannel'>;

export type ActivityEvent =
  | ({ type: 'serverUpdated'; activity: Activity } & Times)
  | ({ type: 'memberLeft'; reason?: 'network' } & Times)
  | ({ type: 'reconnectTimedOut' } & Times)
  | ({ type: 'memberSkipped' } & Times)
  | { type: 'departureRestored'; departure: Departure }
  | { type: 'searchMinimised'; minimised: boolean }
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
  lastTicket: null,
  minimised: false,
  resumedAfter: null,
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

/** This device's search, also while a preview has paused it. */
export function ticketIdOf(activity: Activity): string | undefined {
  if (!isOwn(activity) || activity.state === 'in_call') return undefined;
  return activity.state === 'searching' ? activity.ticket.id : activity.ticketId;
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
  if (next.state === 'searching') return null;
  const before = state.outgoingPreview ?? state.activity;
  const call = isOwn(before) && before.state === 'in_call' ? before.call : null;
  if (call && call.channelName !== channelOf(next)?.channelName) {
    const { callId, partner, origin } = call;
    return { callId, partner, origin, reason: state.endReason, talkedMs: times.talkedMs };
  }
  return next.state === 'in_call' ? null : state.lastCall;
}

type SearchDetails = Pick<ActivityState, 'lastTicket' | 'minimised' | 'resumedAfter'>;

function searchAfter(state: ActivityState, next: Activity): SearchDetails {
  const { lastTicket, minimised, resumedAfter } = state;
  const none = { lastTicket: null, minimised: false, resumedAfter: null };
  if (next.state === 'idle') return { ...none, lastTicket };
  if (!isOwn(next) || next.state === 'in_call') return none;
  if (next.state === 'previewing') {
    if (!next.ticketId) return none;
    // A Start that finds someone at once goes straight to the preview.
    const paused = lastTicket?.id === next.ticketId ? lastTicket : null;
    return { lastTicket: paused, minimised, resumedAfter: 'preview' };
  }
  const { ticket } = next;
  const wasHeld = lastTicket?.id === ticket.id && lastTicket.hold !== null;
  return { lastTicket: ticket, minimised, resumedAfter: wasHeld ? 'hold' : resumedAfter };
}

function enter(state: ActivityState, activity: Activity, times: Times): ActivityState {
  const own = isOwn(activity) ? activity : null;
  const entered = {
    ...state,
    ...searchAfter(state, activity),
    activity,
    lastCall: lastCallAfter(state, activity, times),
  };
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

/** What the server will say once it has the Skip. */
function afterSkip({ outgoingPreview, activity }: ActivityState): Activity {
  const preview = outgoingPreview ?? activity;
  const paused = isOwn(preview) && preview.state === 'previewing' && preview.pausedTicket;
  return paused
    ? { state: 'searching', elsewhere: false, ticket: { ...paused, hold: null } }
    : IDLE;
}

/** Pure. `activitySync` feeds it, and does what follows for the socket and the voice. */
export function reduceActivity(state: ActivityState, event: ActivityEvent): ActivityState {
  const { activity } = state;
  const channelName = channelOf(activity)?.channelName;
  switch (event.type) {
    case 'serverUpdated':
      if (hasLeft(state, event.activity)) return state;
      // Being told "idle" again, as on each connect, must not wipe or change the reason on screen.
      if (
        activity.state === 'idle' &&
        event.activity.state === 'idle' &&
        (state.leaving || !event.activity.cause)
      )
        return { ...state, leaving: null };
      return enter({ ...state, leaving: null }, event.activity, event);
    case 'memberLeft': {
      if (!isOwn(activity)) return state;
      const leaving = { reason: event.reason, channelName };
      return enter({ ...state, leaving, endReason: event.reason ?? 'hangup' }, IDLE, event);
    }
    case 'reconnectTimedOut': {
      if (!isOwn(activity)) return activity.state === 'idle' ? state : enter(state, IDLE, event);
      // The call engine times a call's reconnection itself.
      if (activity.state === 'in_call') return state;
      const ended: Activity = ticketIdOf(activity) ? { state: 'idle', cause: 'dropped' } : IDLE;
      // Should the server still have it, it is cancelled: the member has been told that it ended.
      return enter({ ...state, leaving: { channelName } }, ended, event);
    }
    case 'searchMinimised':
      return ticketIdOf(activity) ? { ...state, minimised: event.minimised } : state;
    case 'memberSkipped': {
      if (!channelName) return state;
      const entered = enter(state, afterSkip(state), event);
      return {
        ...entered,
        skippedChannel: channelName,
        lastCall: activity.state === 'in_call' ? null : entered.lastCall,
      };
    }
    case 'departureRestored':
      return { ...state, ...event.departure };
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

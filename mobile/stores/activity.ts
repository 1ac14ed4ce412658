import {
  isOwn,
  RECONNECT_MS,
  type Activity,
  type OwnActivity,
  type Card,
  type EndReason,
  type Origin,
} from '@voicematch/protocol';
import { create } from 'zustand';
import { command, onServerEvent } from '../api/socket';
import { isAway } from '../platform/away';
import { steadyTimeout } from '../utils/steadyTimeout';
import type { MicrophoneProblem } from '../voice/types';
import { channelOf, followWithVoice, hearSignal, setVoiceOnline, stopVoice, useCall } from './call';
import { useConnection } from './connection';

export interface EndedCall {
  callId: string;
  partner: Card;
  origin: Origin;
  reason: EndReason;
  /** Zero if no sound ever arrived. */
  durationMs: number;
}

interface ActivityState {
  activity: Activity;
  /** When the search began, on this device's clock and without its pauses. */
  since: number | null;
  /** When the ticket or the proposal runs out, on this device's clock. */
  deadline: number | null;
  lastCall: EndedCall | null;
  microphone: 'unknown' | 'granted' | MicrophoneProblem;
}

const IDLE: Activity = { state: 'idle' };
const FIRST_STATE: ActivityState = {
  activity: IDLE,
  since: null,
  deadline: null,
  lastCall: null,
  microphone: 'unknown',
};

/** What the member is doing, as the server last said. Screens change it through `intentions`. */
export const useActivity = create<ActivityState>(() => FIRST_STATE);

/** Drawing the call screen would hold up its sound, so it waits for that, at most this long. */
const DRAW_WITHIN_MS = 120;

let latest: Pick<ActivityState, 'activity' | 'since' | 'deadline'> = FIRST_STATE;
let endReason: EndReason = 'network';
/** Set from Cancel or Hang up until the server agrees that this device is idle. */
let quitting: { reason?: 'network'; channelName?: string } | null = null;
let skippedChannel: string | null = null;

function draw(): void {
  const { activity: before, lastCall: earlier } = useActivity.getState();
  const { activity } = latest;
  let lastCall = activity.state === 'searching' || activity.state === 'in_call' ? null : earlier;
  if (
    before.state === 'in_call' &&
    !before.elsewhere &&
    channelOf(activity)?.channelName !== before.call.channelName
  ) {
    const { callId, partner, origin } = before.call;
    const { liveSince } = useCall.getState();
    lastCall = {
      callId,
      partner,
      origin,
      reason: endReason,
      durationMs: liveSince ? Date.now() - liveSince : 0,
    };
  }
  useActivity.setState({ activity, since: latest.since, deadline: latest.deadline, lastCall });
}

function adopt(activity: Activity): void {
  const now = Date.now();
  const own = isOwn(activity) ? activity : null;
  const ticket = own?.state === 'searching' ? own.ticket : null;
  const timed = ticket ?? (own?.state === 'previewing' ? own.proposal : null);
  latest = {
    activity,
    since: ticket && now - ticket.elapsedMs,
    deadline: timed && now + timed.expiresInMs,
  };

  const beginning =
    own?.state === 'in_call' && useActivity.getState().activity.state === 'previewing';
  if (!beginning) draw();
  // Unless the server says otherwise, a call that is gone after a drop was lost to the network.
  if (own?.state === 'in_call') endReason = 'network';
  const switchedOn = followWithVoice(activity, {
    microphoneFailed(microphone) {
      useActivity.setState({ microphone });
      quit();
    },
    gaveUp: () => quit('network'),
  });
  if (!beginning) return;
  const timer = setTimeout(draw, DRAW_WITHIN_MS);
  void switchedOn.then(() => {
    clearTimeout(timer);
    draw();
  });
}

/** Each of these names what it leaves, so a late or repeated one can't end anything newer. */
function leave(activity: OwnActivity): Promise<unknown> {
  if (activity.state === 'searching') return command('ticket.cancel', { id: activity.ticket.id });
  if (activity.state === 'in_call')
    return command('call.hangup', { callId: activity.call.callId, reason: quitting?.reason });
  if (quitting && activity.ticketId) return command('ticket.cancel', { id: activity.ticketId });
  return command('proposal.decide', { proposalId: activity.proposal.proposalId, decision: 'skip' });
}

/** What the member has left is not shown again. If the server still has it, it is told again. */
function hear(activity: Activity): void {
  const proposal = isOwn(activity) && activity.state === 'previewing' ? activity.proposal : null;
  // A ring that crossed a Cancel is not what the member turned down.
  const newRing = proposal?.role === 'callee' && proposal.channelName !== quitting?.channelName;
  if (!isOwn(activity) || newRing) quitting = null;
  if (isOwn(activity) && (quitting || channelOf(activity)?.channelName === skippedChannel)) {
    leave(activity).catch(() => {});
  } else {
    adopt(activity);
  }
}

/** Leaves the search, preview or call at once, also offline. */
export function quit(reason?: 'network'): void {
  const { activity } = latest;
  if (!isOwn(activity)) return;
  quitting = { reason, channelName: channelOf(activity)?.channelName };
  endReason = reason ?? 'hangup';
  hear(activity);
  adopt(IDLE);
}

/** Should the call become ready before the Skip arrives, it is hung up unheard. */
export function skip(): void {
  const { activity } = latest;
  skippedChannel = channelOf(activity)?.channelName ?? null;
  stopVoice();
  hear(activity);
}

/** Follows the server's word on the activity, until the returned function is called. */
export function followActivity(): () => void {
  let cancelGiveUp = (): void => {};
  const forget = (): void => {
    stopVoice();
    latest = FIRST_STATE;
    quitting = skippedChannel = null;
    useActivity.setState(FIRST_STATE);
  };
  const unsubscribes = [
    onServerEvent('activity.changed', hear),
    onServerEvent('call.signal', hearSignal),
    onServerEvent('call.closed', ({ reason }) => void (endReason = reason)),
    useConnection.subscribe(({ online, replaced }, before) => {
      if (replaced) return forget();
      if (online === before.online) return;
      setVoiceOnline(online);
      cancelGiveUp();
      // By then the server has dropped the search. A call keeps its own window.
      if (!online) cancelGiveUp = steadyTimeout(giveUpSearch, RECONNECT_MS);
    }),
  ];
  function giveUpSearch(): void {
    const { activity } = latest;
    if (activity.state === 'idle' || (activity.state === 'in_call' && !activity.elsewhere)) return;
    if (isAway()) cancelGiveUp = steadyTimeout(giveUpSearch, RECONNECT_MS);
    else adopt(activity.elsewhere ? IDLE : { state: 'idle', cause: 'dropped' });
  }
  return () => {
    for (const unsubscribe of unsubscribes) unsubscribe();
    cancelGiveUp();
    forget();
  };
}

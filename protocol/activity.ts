import type { Filters } from './matching';
import type { Card } from './people';

/** `redial` is a ring to the stranger from a call that dropped or never connected. */
export type Origin = 'match' | 'friend' | 'invite' | 'redial';
export type EndReason = 'hangup' | 'network' | 'report';

/** An `RTCConfiguration`. */
export interface IceSettings {
  iceServers: { urls: string[]; username?: string; credential?: string }[];
  iceTransportPolicy: 'relay' | 'all';
}

/**
 * Why a ticket is proposed to nobody for now. Its five minutes keep running.
 * - `away`: its device said so, or was a hidden tab that fell silent. `presence` ends this.
 * - `unanswered`: its member let two previews in a row run out. `ticket.resume` ends this.
 */
export type Hold = 'away' | 'unanswered';

export interface TicketView extends Filters {
  id: string;
  hold: Hold | null;
  elapsedMs: number;
  expiresInMs: number;
}

/** What a preview and the call that follows it have in common. */
export interface ChannelView {
  channelName: string;
  origin: Origin;
  partner: Card;
  offerer: boolean;
  ice: IceSettings;
  /** In a preview: connect now. In a call: keep that connection rather than make a fresh one. */
  connectEarly: boolean;
}

export interface ProposalView extends ChannelView {
  proposalId: string;
  expiresInMs: number;
  /** `caller` and `callee` belong to direct calls. */
  role: 'match' | 'caller' | 'callee';
  /** Whether this member has said Call. The partner's decision is never told. */
  saidCall: boolean;
}

export interface CallView extends ChannelView {
  callId: string;
  /** Since both said Call. */
  elapsedMs: number;
  /** The part of that with sound. */
  talkedMs: number;
  partnerMuted: boolean;
  /** While the partner's socket is down: how long until the call ends as `network`. */
  partnerReturnsInMs: number | null;
}

/**
 * Why a search ended, when its own device didn't end it.
 * - `no_match`, or the name of a hold: the five minutes ran out while searching, or while so held.
 * - `dropped`: the device had no socket for too long.
 * - `ended_elsewhere`: another of the member's devices ended it.
 * - `not_allowed`: the terms changed, or the account was paused or sanctioned.
 */
export type SearchEnding = 'no_match' | Hold | 'dropped' | 'ended_elsewhere' | 'not_allowed';

/** Why a device is idle, if not by its own choice. `unavailable` means that a ring wasn't taken. */
export type IdleCause = SearchEnding | 'unavailable';

export type Activity =
  | { state: 'idle'; cause?: IdleCause }
  | { state: 'searching'; elsewhere: false; ticket: TicketView }
  /** `ticketId` names the search that the preview has paused, if there is one. */
  | {
      state: 'previewing';
      elsewhere: false;
      proposal: ProposalView;
      ticketId?: string;
      /** That search as it stood then, so that a Skip can return to it without the server. */
      pausedTicket?: Omit<TicketView, 'hold'>;
    }
  | { state: 'in_call'; elsewhere: false; call: CallView }
  /** Another of the member's devices owns the ticket, proposal or call that `activityId` names. */
  | { state: 'searching' | 'previewing' | 'in_call'; elsewhere: true; activityId: string };

/** An activity of this very device. */
export type OwnActivity = Extract<Activity, { elsewhere: false }>;

export function isOwn(activity: Activity): activity is OwnActivity {
  return activity.state !== 'idle' && !activity.elsewhere;
}

/**
 * Why a search has found nobody yet.
 * - `alone`: nobody else is searching.
 * - `wider_filters`: searching for anyone would find someone now.
 * - `met_everyone`: the member has met everyone who is searching within the last day.
 * - `others_filters`: others are searching, but for someone else.
 */
export type Outlook = 'alone' | 'wider_filters' | 'met_everyone' | 'others_filters';

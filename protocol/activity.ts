import type { Filters } from './matching';
import type { Card } from './people';

export type Origin = 'match' | 'friend' | 'invite';
export type EndReason = 'hangup' | 'network' | 'report';

/** An `RTCConfiguration`. */
export interface IceSettings {
  iceServers: { urls: string[]; username?: string; credential?: string }[];
  iceTransportPolicy: 'relay' | 'all';
}

export interface TicketView extends Filters {
  id: string;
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
  elapsedMs: number;
  partnerMuted: boolean;
  /** While the partner's socket is down: how long until the call ends as `network`. */
  partnerReturnsInMs: number | null;
}

/** Why a member is idle, when something other than their own choice made it so. */
export type IdleCause = 'no_match' | 'unavailable' | 'dropped';

export type Activity =
  | { state: 'idle'; cause?: IdleCause }
  | { state: 'searching'; elsewhere: false; ticket: TicketView }
  /** `ticketId` names the search that the preview has paused, if there is one. */
  | { state: 'previewing'; elsewhere: false; proposal: ProposalView; ticketId?: string }
  | { state: 'in_call'; elsewhere: false; call: CallView }
  /** Another of the member's devices owns the activity. `activity.end` stops it. */
  | { state: 'searching' | 'previewing' | 'in_call'; elsewhere: true };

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

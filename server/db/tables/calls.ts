import type { EndReason, Gender, Origin, SearchEnding, TypeCode } from '@voicematch/protocol';

export type TicketState = 'searching' | 'proposed' | 'matched' | 'cancelled' | 'expired';
export type ProposalState = 'open' | 'accepted' | 'skipped' | 'expired';
export type Decision = 'pending' | 'call' | 'skip';

/** Only the switchboard writes live rows of these tables. */
export interface CallTables {
  tickets: {
    userId: string;
    /** Made by the client, so unique only for one member. */
    id: string;
    deviceId: string;
    /** Orders live tickets by age, also within one millisecond. */
    rank: number;
    type: TypeCode;
    gender: Gender;
    /** Comma-separated; empty for any type. */
    typeFilter: string;
    genderFilter: Gender | null;
    away: number;
    /** How many previews in a row its member has let run out. */
    unanswered: number;
    state: TicketState;
    /** Why it ended, unless that was a call or its own device's Cancel. */
    ending: SearchEnding | null;
    createdAt: number;
    expiresAt: number;
  };
  /** A is the older ticket's member, or the caller. */
  proposals: {
    id: string;
    origin: Origin;
    ringId: string | null;
    /** The callee's own ring, if that crossed the caller's. */
    crossedRingId: string | null;
    userA: string;
    userB: string;
    deviceA: string | null;
    deviceB: string | null;
    decisionA: Decision;
    decisionB: Decision;
    connectEarly: number;
    state: ProposalState;
    createdAt: number;
    expiresAt: number;
  };
  calls: {
    /** The id of the proposal that led to it, which is also its channel's name. */
    id: string;
    origin: Origin;
    userA: string;
    userB: string;
    startedAt: number;
    endedAt: number | null;
    endReason: EndReason | null;
    /** The time with sound. Null if neither device has reported it. */
    talkedMs: number | null;
  };
  genderSearches: { userId: string; count: number; resetsAt: number; timeZone: string };
}

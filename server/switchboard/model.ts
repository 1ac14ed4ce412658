import type { Card, Description, EndReason, Gender, Origin } from '@voicematch/protocol';
import type { Decision, ProposalState, TicketState } from '../db/tables/calls';
import type { GenderQuota } from './genderQuota';
import type { Waiter } from './pool';

/** What the database says of a member. Read when they start or ring, or are named in a `reread`. */
export interface Facts {
  card: Card;
  /** Null until the profile is set. */
  gender: Gender | null;
  /** Why the member may take part in nothing. */
  barred: 'unauthorized' | 'suspended' | 'banned' | null;
  termsCurrent: boolean;
  premium: boolean;
  timeZone: string;
  quota: GenderQuota | null;
  /** Blocked by them, or blocking them. */
  blocked: Set<string>;
  /** When each of the last day's partners may be proposed again, soonest first. */
  met: Map<string, number>;
  /** The member's recent rings. */
  rings: { id: string; toId: string; at: number; answered: boolean }[];
  /** Those ids of the tickets being started that the member has used before. */
  usedTicketIds: Set<string>;
}

export interface Member {
  id: string;
  facts: Facts;
  /** Set while searching, and during a preview or ring that pauses the search. */
  ticket: Ticket | null;
  /** Set while previewing or in a call. */
  seat: Seat | null;
  /** When the device that owns the activity lost its socket. */
  droppedAt: number | null;
  /** The time of the member's next deadline. */
  wakeAt: number;
}

export interface Ticket extends Waiter {
  id: string;
  member: Member;
  deviceId: string;
  away: boolean;
  state: TicketState;
  createdAt: number;
  expiresAt: number;
}

/** Two members together: first a proposal and then, if both say Call, a call. */
export interface Meeting {
  /** The proposal's id, the call's id and the channel's name. */
  id: string;
  origin: Origin;
  ringId: string | null;
  /** The first seat makes the WebRTC offer. It is the older ticket's, or the caller's. */
  seats: [Seat, Seat];
  connectEarly: boolean;
  offer: Description | null;
  state: ProposalState;
  createdAt: number;
  expiresAt: number;
  call: CallRecord | null;
}

export interface CallRecord {
  startedAt: number;
  endedAt: number | null;
  endReason: EndReason | null;
}

export interface Seat {
  member: Member;
  meeting: Meeting;
  /** Null for a member who is being rung on several devices. */
  deviceId: string | null;
  decision: Decision;
  muted: boolean;
}

/** Makes the meeting, and sits the two members in it. */
export function seatPair(
  fields: Omit<Meeting, 'seats' | 'offer'>,
  pair: [Omit<Seat, 'meeting' | 'muted'>, Omit<Seat, 'meeting' | 'muted'>],
): Meeting {
  const meeting = { ...fields, offer: null } as Meeting;
  meeting.seats = pair.map(
    (place) => (place.member.seat = { ...place, meeting, muted: false }),
  ) as Meeting['seats'];
  return meeting;
}

export function otherSeat(seat: Seat): Seat {
  const [first, second] = seat.meeting.seats;
  return seat === first ? second : first;
}

export function isBeingRung({ meeting, decision }: Seat): boolean {
  return meeting.origin !== 'match' && decision === 'pending';
}

/** The device that began an activity owns it. A ring belongs to every device until one answers. */
export function owns({ seat, ticket }: Member, deviceId: string): boolean {
  if (seat) return seat.deviceId === deviceId || isBeingRung(seat);
  return ticket?.deviceId === deviceId;
}

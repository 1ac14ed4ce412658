import type { Card, Description, EndReason, Gender, Origin } from '@voicematch/protocol';
import type { Decision, ProposalState, TicketState } from '../../db/tables/calls';
import type { GenderQuota } from './genderQuota';
import type { PoolItem } from './pool';

/** What the database says of a member. Read when they start or ring, or are named in a `membersChanged`. */
export interface MemberSnapshot {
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
  snapshot: MemberSnapshot;
  /** Set while searching, and during a preview or ring that pauses the search. */
  ticket: Ticket | null;
  /** Set while previewing or in a call. */
  participant: Participant | null;
  /** When the device that owns the activity lost its socket. */
  droppedAt: number | null;
  /** The time of the member's next deadline. */
  deadlineAt: number;
}

export interface Ticket extends PoolItem {
  id: string;
  member: Member;
  deviceId: string;
  away: boolean;
  state: TicketState;
  createdAt: number;
  expiresAt: number;
}

/** Two members together: first a proposal and then, if both say Call, a call. */
export interface CallSession {
  /** The proposal's id, the call's id and the channel's name. */
  id: string;
  origin: Origin;
  ringId: string | null;
  /** The first participant makes the WebRTC offer. It is the older ticket's, or the caller's. */
  participants: [Participant, Participant];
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

export interface Participant {
  member: Member;
  session: CallSession;
  /** Null for a member who is being rung on several devices. */
  deviceId: string | null;
  decision: Decision;
  muted: boolean;
}

/** Makes the session, and sets each member's `participant`. */
export function createSession(
  fields: Omit<CallSession, 'participants' | 'offer'>,
  pair: [Omit<Participant, 'session' | 'muted'>, Omit<Participant, 'session' | 'muted'>],
): CallSession {
  const session = { ...fields, offer: null } as CallSession;
  session.participants = pair.map(
    (place) => (place.member.participant = { ...place, session, muted: false }),
  ) as CallSession['participants'];
  return session;
}

export function partnerOf(participant: Participant): Participant {
  const [first, second] = participant.session.participants;
  return participant === first ? second : first;
}

export function isBeingRung({ session, decision }: Participant): boolean {
  return session.origin !== 'match' && decision === 'pending';
}

/** The device that began an activity owns it. A ring belongs to every device until one answers. */
export function owns({ participant, ticket }: Member, deviceId: string): boolean {
  if (participant) return participant.deviceId === deviceId || isBeingRung(participant);
  return ticket?.deviceId === deviceId;
}

import {
  MAX_UNANSWERED,
  type Card,
  type Description,
  type EndReason,
  type Gender,
  type Hold,
  type IceSettings,
  type Origin,
  type SearchEnding,
} from '@voicematch/protocol';
import type { Decision, ProposalState, TicketState } from '../../db/tables/calls';
import type { GenderQuota } from './genderQuota';
import type { History } from './history';
import type { PoolItem } from './pool';

/** What the database says of a member. `readsFor` says when it is read. */
export interface MemberSnapshot {
  card: Card;
  /** Null until the profile is set. */
  gender: Gender | null;
  /** Why the member may take part in nothing. */
  barred: 'unauthorized' | 'suspended' | 'banned' | 'under_review' | null;
  termsCurrent: boolean;
  premium: boolean;
  timeZone: string;
  quota: GenderQuota | null;
  /** Blocked by them, or blocking them. */
  blocked: Set<string>;
  /** Read only where friends may call without the relay. */
  friends: Set<string>;
  /** Null unless it was asked for. */
  history: History | null;
  /** Those of the tickets named in this batch that the member has started, and why each ended. */
  namedTickets: Map<string, SearchEnding | null>;
}

export interface Member {
  id: string;
  snapshot: MemberSnapshot;
  history: History;
  /** Set while searching, and during a preview or ring that pauses the search. */
  ticket: Ticket | null;
  /** The ticket that ended last. The database doesn't know that until the batch is committed. */
  endedTicket: Ticket | null;
  /** Set while previewing or in a call. */
  participant: Participant | null;
  /** When the device that owns the activity lost its socket. */
  droppedAt: number | null;
  /** When more idle members hear of the ticket. Null while it isn't in the pool. */
  nextWaveAt: number | null;
  /** The time of the member's next deadline. */
  deadlineAt: number;
}

export interface Ticket extends PoolItem {
  id: string;
  member: Member;
  deviceId: string;
  away: boolean;
  /** How many previews in a row its member has let run out. */
  unanswered: number;
  state: TicketState;
  ending: SearchEnding | null;
  createdAt: number;
  expiresAt: number;
}

/** Two members together: first a proposal and then, if both say Call, a call. */
export interface CallSession {
  /** The proposal's id, the call's id and the channel's name. */
  id: string;
  origin: Origin;
  ringId: string | null;
  /** The callee's own ring, if that crossed the caller's and so answered it. */
  crossedRingId: string | null;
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
  /** The time with sound, as last reported. Null until a device has reported. */
  talkedMs: number | null;
  /** When that report came, if it said that sound was arriving. It is not stored. */
  flowingSince: number | null;
}

/** A call's time with sound, on the assumption that nothing has changed since the last report. */
export function talkedBy({ talkedMs, flowingSince }: CallRecord, time: number): number | null {
  return talkedMs === null ? null : talkedMs + Math.max(0, time - (flowingSince ?? time));
}

export interface Participant {
  member: Member;
  session: CallSession;
  /** What the partner is shown. A later change to the profile doesn't reach them. */
  card: Card;
  /** Null for a member who is being rung on several devices. */
  deviceId: string | null;
  decision: Decision;
  muted: boolean;
  /** Digests of the signals that this participant's socket was last sent. */
  delivered: { socketId: string; digests: string[] } | null;
  lastIce: { at: number; direct: boolean; settings: IceSettings } | null;
}

type Joining = Pick<Participant, 'member' | 'deviceId' | 'decision'>;

/** With the type that was matched, also if they have retaken the quiz since. */
function cardOf({ snapshot, ticket }: Member): Card {
  return ticket ? { ...snapshot.card, type: ticket.type } : snapshot.card;
}

/** Makes the session, and sets each member's `participant`. */
export function createSession(
  fields: Omit<CallSession, 'participants' | 'offer'>,
  pair: [Joining, Joining],
): CallSession {
  const session = { ...fields, offer: null } as CallSession;
  session.participants = pair.map(
    ({ member, deviceId, decision }) =>
      (member.participant = {
        member,
        session,
        card: cardOf(member),
        deviceId,
        decision,
        muted: false,
        delivered: null,
        lastIce: null,
      }),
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

export function holdOf({ away, unanswered }: Ticket): Hold | null {
  if (away) return 'away';
  return unanswered >= MAX_UNANSWERED ? 'unanswered' : null;
}

/** The refusal for a member who may neither search nor take a call, or null. */
export function whyNotAllowed({
  barred,
  termsCurrent,
}: MemberSnapshot): MemberSnapshot['barred'] | 'terms_required' {
  return barred ?? (termsCurrent ? null : 'terms_required');
}

/** Whether a block or the 24 hour rule keeps a member from another. Both hold either way round. */
export function isKeptApart({ snapshot, history }: Member, otherId: string, now: number): boolean {
  return snapshot.blocked.has(otherId) || (history.met.get(otherId) ?? 0) > now;
}

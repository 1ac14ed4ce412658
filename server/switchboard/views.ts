import {
  RECONNECT_MS,
  TICKET_MS,
  type Activity,
  type CallView,
  type ChannelView,
  type IceSettings,
  type IdleCause,
  type ProposalView,
} from '@voicematch/protocol';
import { iceSettings } from '../relay/credentials';
import type { Board } from './board';
import { otherSeat, owns, type CallRecord, type Meeting, type Member, type Seat } from './model';

/** Whether the pair may go around the relay: only friends, once both have accepted, if allowed. */
export function mayGoDirect({ rules }: Board, meeting: Meeting): boolean {
  return rules.directFriendCalls && meeting.origin === 'friend' && meeting.call !== null;
}

export function iceFor(board: Board, { member, meeting }: Seat): IceSettings {
  const who = { userId: member.id, channelName: meeting.id };
  return iceSettings(board.rules.relay, who, board.now, mayGoDirect(board, meeting));
}

function channelView(board: Board, seat: Seat): ChannelView {
  const { meeting } = seat;
  const { facts, ticket } = otherSeat(seat).member;
  return {
    channelName: meeting.id,
    origin: meeting.origin,
    // The type that was matched, also if they have retaken the quiz since.
    partner: ticket ? { ...facts.card, type: ticket.type } : facts.card,
    offerer: seat === meeting.seats[0],
    ice: iceFor(board, seat),
    connectEarly: meeting.connectEarly,
  };
}

export function proposalView(board: Board, seat: Seat): ProposalView {
  const { id, origin, seats, expiresAt } = seat.meeting;
  return {
    ...channelView(board, seat),
    proposalId: id,
    expiresInMs: expiresAt - board.now,
    role: origin === 'match' ? 'match' : seat === seats[0] ? 'caller' : 'callee',
    saidCall: seat.decision === 'call',
  };
}

function callView(board: Board, seat: Seat, call: CallRecord): CallView {
  const { muted, member } = otherSeat(seat);
  return {
    ...channelView(board, seat),
    callId: seat.meeting.id,
    elapsedMs: board.now - call.startedAt,
    partnerMuted: muted,
    partnerReturnsInMs:
      member.droppedAt === null ? null : Math.max(0, member.droppedAt + RECONNECT_MS - board.now),
  };
}

/** A member's activity, as one of their devices sees it. */
export function activityView(
  board: Board,
  member: Member | undefined,
  deviceId: string,
  cause?: IdleCause,
): Activity {
  if (member?.seat) {
    const { seat } = member;
    const { call } = seat.meeting;
    if (!owns(member, deviceId)) return { state: call ? 'in_call' : 'previewing', elsewhere: true };
    return call
      ? { state: 'in_call', elsewhere: false, call: callView(board, seat, call) }
      : {
          state: 'previewing',
          elsewhere: false,
          proposal: proposalView(board, seat),
          ticketId: member.ticket?.id,
        };
  }
  if (!member?.ticket) return cause ? { state: 'idle', cause } : { state: 'idle' };
  if (!owns(member, deviceId)) return { state: 'searching', elsewhere: true };
  const { id, wants, expiresAt } = member.ticket;
  const expiresInMs = expiresAt - board.now;
  const ticket = { id, ...wants, expiresInMs, elapsedMs: TICKET_MS - expiresInMs };
  return { state: 'searching', elsewhere: false, ticket };
}

import { Refusal } from '../refusal';
import type { Board } from './board';
import type { Command } from './commands';
import { closeProposal, endTicket } from './endings';
import { isBeingRung, otherSeat, owns, seatPair, type Meeting, type Seat } from './model';
import { iceFor, mayGoDirect, proposalView } from './views';

/** Shows two members to each other, and pauses their searches. */
export function openProposal(
  board: Board,
  fields: Pick<Meeting, 'origin' | 'ringId' | 'expiresAt'>,
  pair: Parameters<typeof seatPair>[1],
): void {
  const connectEarly = pair.every(({ member, deviceId }) =>
    board.linesOf(member.id).some((line) => line.deviceId === deviceId && line.connectsEarly),
  );
  const id = board.rules.newId();
  const meeting = seatPair(
    { ...fields, id, connectEarly, state: 'open', createdAt: board.now, call: null },
    pair,
  );
  board.meetings.add(meeting);
  board.output.proposals.add(meeting);
  for (const seat of meeting.seats) {
    const { member } = seat;
    if (member.ticket) {
      member.ticket.state = 'proposed';
      board.pool.remove(member.ticket);
      board.output.tickets.add(member.ticket);
    }
    board.tell(member, 'proposal.created', proposalView(board, seat));
    board.changed(member);
  }
}

function beginCall(board: Board, meeting: Meeting): void {
  const { id, origin, seats } = meeting;
  meeting.state = 'accepted';
  meeting.call = { startedAt: board.now, endedAt: null, endReason: null };
  // An early connection is bound to the relay.
  if (mayGoDirect(board, meeting)) meeting.connectEarly = false;
  board.output.calls.add(meeting);
  for (const ring of seats[0].member.facts.rings) ring.answered ||= ring.id === meeting.ringId;
  const offer = meeting.connectEarly ? meeting.offer : null;
  for (const seat of seats) {
    const { member } = seat;
    endTicket(board, member, origin === 'match' ? 'matched' : 'cancelled');
    board.tell(member, 'call.ready', {
      callId: id,
      channelName: id,
      offer,
      ice: iceFor(board, seat),
    });
    board.changed(member);
  }
}

export function sayCall(board: Board, seat: Seat, deviceId: string): void {
  const { meeting, member } = seat;
  if (!owns(member, deviceId)) throw new Refusal('busy', 'This is open on another device.');
  if (seat.decision === 'call') return;
  if (isBeingRung(seat) && seat.deviceId !== deviceId) {
    // Any early connection was made with another device.
    meeting.connectEarly = false;
    seat.deviceId = deviceId;
  }
  seat.decision = 'call';
  board.output.proposals.add(meeting);
  board.changed(member);
  if (otherSeat(seat).decision === 'call') beginCall(board, meeting);
}

export function seatIn(board: Board, userId: string, meetingId: string): Seat | null {
  const seat = board.members.get(userId)?.seat;
  return seat?.meeting.id === meetingId ? seat : null;
}

/** Leaving twice is no error. Leaving somebody else's meeting is. */
export function requireHasLeft(board: Board, userId: string, meetingId: string): void {
  if (!board.ended.peek(meetingId)?.includes(userId)) throw new Refusal('closed');
}

export function decide(board: Board, command: Command<'decide'>): void {
  const { userId, deviceId, proposalId, decision } = command;
  const seat = seatIn(board, userId, proposalId);
  if (decision === 'call') {
    if (!seat) throw new Refusal('closed');
    sayCall(board, seat, deviceId);
  } else if (!seat) {
    requireHasLeft(board, userId, proposalId);
  } else if (seat.meeting.call) {
    throw new Refusal('closed', 'The call has already begun.');
  } else {
    closeProposal(board, seat.meeting, seat);
  }
}

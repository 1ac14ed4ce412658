import type { EndReason, IdleCause } from '@voicematch/protocol';
import type { Board } from './board';
import type { CallRecord, Meeting, Member, Seat } from './model';

export function endTicket(
  board: Board,
  member: Member,
  state: 'matched' | 'cancelled' | 'expired',
  cause?: IdleCause,
): void {
  const { ticket } = member;
  if (!ticket) return;
  ticket.state = state;
  member.ticket = null;
  board.pool.remove(ticket);
  board.output.tickets.add(ticket);
  board.changed(member, cause);
}

function disband(board: Board, meeting: Meeting): void {
  board.meetings.delete(meeting);
  board.ended.set(
    meeting.id,
    meeting.seats.map(({ member }) => member.id),
  );
  for (const { member } of meeting.seats) {
    member.seat = null;
    board.changed(member);
  }
}

/** Returns a paused ticket to the search, with the time of the pause given back. */
function resumeSearch(board: Board, { member, meeting, decision }: Seat): void {
  const { ticket } = member;
  if (!ticket) return;
  const ignored =
    meeting.origin === 'match' && meeting.state === 'expired' && decision === 'pending';
  if (!ignored) ticket.expiresAt += Math.min(board.now, meeting.expiresAt) - meeting.createdAt;
  ticket.state = 'searching';
  board.output.tickets.add(ticket);
  if (ticket.expiresAt <= board.now) endTicket(board, member, 'expired', 'no_match');
}

/** Closes a proposal, which `leaver` turned down or else ran out. Nobody is told which. */
export function closeProposal(board: Board, meeting: Meeting, leaver?: Seat): void {
  for (const { member } of meeting.seats) {
    board.tell(member, 'proposal.closed', { proposalId: meeting.id });
  }
  meeting.state = leaver ? 'skipped' : 'expired';
  if (leaver) leaver.decision = 'skip';
  board.output.proposals.add(meeting);
  disband(board, meeting);
  for (const seat of meeting.seats) resumeSearch(board, seat);
  const [caller] = meeting.seats;
  if (meeting.origin !== 'match' && leaver !== caller) board.changed(caller.member, 'unavailable');
}

function endCall(board: Board, leaver: Seat, call: CallRecord, reason: EndReason): void {
  const { meeting } = leaver;
  for (const seat of meeting.seats) {
    // Whoever is reported sees an ordinary hang-up.
    const shown = reason === 'report' && seat !== leaver ? 'hangup' : reason;
    board.tell(seat.member, 'call.closed', { callId: meeting.id, reason: shown });
  }
  call.endedAt = board.now;
  call.endReason = reason;
  board.output.calls.add(meeting);
  board.output.happenings.push({ kind: 'callEnded', reason });
  disband(board, meeting);
}

/** Takes a member out of their preview or call. */
export function leaveMeeting(board: Board, seat: Seat, reason: EndReason = 'hangup'): void {
  const { meeting } = seat;
  if (meeting.call) endCall(board, seat, meeting.call, reason);
  else closeProposal(board, meeting, seat);
}

/** Makes a member idle. */
export function endActivity(board: Board, member: Member): void {
  endTicket(board, member, 'cancelled');
  if (member.seat) leaveMeeting(board, member.seat);
}

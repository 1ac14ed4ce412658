import { RECONNECT_MS } from '@voicematch/protocol';
import type { Board } from './board';
import { closeProposal, endTicket, leaveMeeting } from './endings';
import type { Member } from './model';

/** A phone that said it was away keeps its ticket without a socket. A call waits for nobody. */
function givesUpAt({ droppedAt, ticket }: Member): number {
  return droppedAt === null || ticket?.away ? Infinity : droppedAt + RECONNECT_MS;
}

function expiresAt({ seat, ticket }: Member): number {
  if (seat) return seat.meeting.call ? Infinity : seat.meeting.expiresAt;
  return ticket?.expiresAt ?? Infinity;
}

/** When someone the member has met next becomes a stranger again, and might be a match. */
function forgetsAt({ now, pool }: Board, { ticket, facts }: Member): number {
  if (!ticket || !pool.has(ticket)) return Infinity;
  for (const until of facts.met.values()) if (until > now) return until;
  return Infinity;
}

export function schedule(board: Board, member: Member): void {
  const at = Math.min(givesUpAt(member), expiresAt(member), forgetsAt(board, member));
  if (at === member.wakeAt) return;
  member.wakeAt = at;
  if (at < Infinity) board.deadlines.push({ at, userId: member.id });
}

/** The member whose deadline is the next. */
export function nextDue({ deadlines, members }: Board): Member | undefined {
  for (let next = deadlines.peek(); next; next = deadlines.peek()) {
    const member = members.get(next.userId);
    if (member?.wakeAt === next.at) return member;
    deadlines.pop();
  }
  return undefined;
}

function wake(board: Board, member: Member): void {
  if (expiresAt(member) <= Math.min(board.now, givesUpAt(member))) {
    if (member.seat) closeProposal(board, member.seat.meeting);
    else endTicket(board, member, 'expired', 'no_match');
  }
  if (givesUpAt(member) <= board.now) {
    endTicket(board, member, 'cancelled', 'dropped');
    if (member.seat) leaveMeeting(board, member.seat, 'network');
  }
  // Joining the pool anew makes the ticket look for a match again.
  if (member.ticket) board.pool.remove(member.ticket);
  board.unsettled.add(member);
}

export function passDeadlines(board: Board): void {
  for (let member = nextDue(board); member && member.wakeAt <= board.now; member = nextDue(board)) {
    member.wakeAt = Infinity;
    wake(board, member);
  }
}

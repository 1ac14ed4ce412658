import { RECONNECT_MS } from '@voicematch/protocol';
import { closeProposal, endTicket, leaveSession } from './endings';
import type { Member } from './model';
import type { SwitchboardState } from './state';

/** A phone that said it was away keeps its ticket without a socket. A call gets no such allowance. */
function reconnectDeadline({ droppedAt, ticket }: Member): number {
  return droppedAt === null || ticket?.away ? Infinity : droppedAt + RECONNECT_MS;
}

function expiresAt({ participant, ticket }: Member): number {
  if (participant) return participant.session.call ? Infinity : participant.session.expiresAt;
  return ticket?.expiresAt ?? Infinity;
}

/** When the 24 hours with an earlier partner next run out, so that they might be a match. */
function rematchAt({ now, pool }: SwitchboardState, { ticket, snapshot }: Member): number {
  if (!ticket || !pool.has(ticket)) return Infinity;
  for (const until of snapshot.met.values()) if (until > now) return until;
  return Infinity;
}

export function schedule(state: SwitchboardState, member: Member): void {
  const at = Math.min(reconnectDeadline(member), expiresAt(member), rematchAt(state, member));
  if (at === member.deadlineAt) return;
  member.deadlineAt = at;
  if (at < Infinity) state.deadlines.push({ at, userId: member.id });
}

/** The member whose deadline is the next. */
export function nextDue({ deadlines, members }: SwitchboardState): Member | undefined {
  for (let next = deadlines.peek(); next; next = deadlines.peek()) {
    const member = members.get(next.userId);
    if (member?.deadlineAt === next.at) return member;
    deadlines.pop();
  }
  return undefined;
}

function passDeadline(state: SwitchboardState, member: Member): void {
  if (expiresAt(member) <= Math.min(state.now, reconnectDeadline(member))) {
    if (member.participant) closeProposal(state, member.participant.session);
    else endTicket(state, member, 'expired', 'no_match');
  }
  if (reconnectDeadline(member) <= state.now) {
    endTicket(state, member, 'cancelled', 'dropped');
    if (member.participant) leaveSession(state, member.participant, 'network');
  }
  // Joining the pool anew makes the ticket look for a match again.
  if (member.ticket) state.pool.remove(member.ticket);
  state.unsettled.add(member);
}

export function passDeadlines(state: SwitchboardState): void {
  for (
    let member = nextDue(state);
    member && member.deadlineAt <= state.now;
    member = nextDue(state)
  ) {
    member.deadlineAt = Infinity;
    passDeadline(state, member);
  }
}

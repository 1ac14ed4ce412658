import { RECONNECT_MS } from '@voicematch/protocol';
import { closeProposal, endTicket, expireTicket, leaveSession } from './endings';
import type { Member } from './model';
import type { SwitchboardState } from './state';

/** A device that is away keeps its ticket without a socket. A call gets no such allowance. */
function reconnectDeadline({ droppedAt, ticket }: Member): number {
  return droppedAt === null || ticket?.away ? Infinity : droppedAt + RECONNECT_MS;
}

function expiresAt({ participant, ticket }: Member): number {
  if (participant) return participant.session.call ? Infinity : participant.session.expiresAt;
  return ticket?.expiresAt ?? Infinity;
}

/** When the 24 hours with an earlier partner next run out, so that they might be a match. */
function rematchAt({ pool }: SwitchboardState, { ticket, history }: Member): number {
  if (!ticket || !pool.has(ticket)) return Infinity;
  return history.met.values().next().value ?? Infinity;
}

/** When a ticket that was kept from the pool for going too fast may return to it. */
function paceEndsAt({ now }: SwitchboardState, { ticket, history }: Member): number {
  if (!ticket) return Infinity;
  const { readyAt } = ticket.away ? history.starts : history.skips;
  return readyAt > now ? readyAt : Infinity;
}

export function schedule(state: SwitchboardState, member: Member): void {
  const at = Math.min(
    reconnectDeadline(member),
    expiresAt(member),
    rematchAt(state, member),
    paceEndsAt(state, member),
    member.nextWaveAt ?? Infinity,
  );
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
    else if (member.ticket) expireTicket(state, member.ticket);
  }
  if (reconnectDeadline(member) <= state.now) {
    endTicket(state, member, 'cancelled', 'dropped');
    if (member.participant) leaveSession(state, member.participant, 'network');
  }
  // Joining the pool anew makes the ticket look for a match again.
  if (member.ticket && member.history.expire(state.now)) state.pool.remove(member.ticket);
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

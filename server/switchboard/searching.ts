import { ANYONE, TICKET_MS, type Outlook } from '@voicematch/protocol';
import { Refusal } from '../refusal';
import type { Board } from './board';
import type { Answer, Command } from './commands';
import { endTicket, leaveMeeting } from './endings';
import { chargeSearch, genderSearchesLeft } from './genderQuota';
import { keptApart } from './matching';
import type { Member, Ticket } from './model';

/** Throws unless the member may begin a search or a call. */
export function requireFree({ facts, ticket, seat }: Member): void {
  if (facts.barred) throw new Refusal(facts.barred);
  if (!facts.termsCurrent) throw new Refusal('terms_required');
  if (ticket || seat) throw new Refusal('busy');
}

export function start(board: Board, command: Command<'start'>): void {
  const { id, deviceId } = command;
  const { now } = board;
  const member = board.known(command.userId);
  const { facts } = member;
  if (facts.usedTicketIds.has(id)) return;
  requireFree(member);
  if (!facts.card.type || !facts.gender) throw new Refusal('quiz_required');
  if (command.gender && !facts.premium) {
    if (genderSearchesLeft(facts.quota, now) <= 0) throw new Refusal('gender_limit');
    facts.quota = chargeSearch(facts.quota, now, facts.timeZone);
    board.output.quotas.add(member);
  }
  facts.usedTicketIds.add(id);
  member.ticket = {
    id,
    member,
    deviceId,
    rank: ++board.lastRank,
    place: null,
    type: facts.card.type,
    gender: facts.gender,
    wants: { types: [...new Set(command.types)], gender: command.gender },
    away: false,
    state: 'searching',
    createdAt: now,
    expiresAt: now + TICKET_MS,
  };
  board.output.tickets.add(member.ticket);
  board.changed(member);
}

function liveTicket(board: Board, { userId, id }: { userId: string; id: string }): Ticket | null {
  const ticket = board.members.get(userId)?.ticket;
  return ticket?.id === id ? ticket : null;
}

export function cancel(board: Board, command: Command<'cancel'>): void {
  const member = liveTicket(board, command)?.member;
  if (!member) return;
  endTicket(board, member, 'cancelled');
  if (member.seat?.meeting.origin === 'match') leaveMeeting(board, member.seat);
}

export function widen(board: Board, command: Command<'widen'>): void {
  const ticket = liveTicket(board, command);
  if (!ticket) throw new Refusal('closed');
  board.pool.remove(ticket);
  ticket.wants = ANYONE;
  board.output.tickets.add(ticket);
  board.changed(ticket.member);
}

/** Blocked members count as absent. The loop ends at the first stranger, so it stays short. */
function outlookOf(board: Board, ticket: Ticket): Outlook {
  const { member } = ticket;
  if (board.pool.oldestFit(ticket, keptApart(board, member), ANYONE)) return 'wider_filters';
  let anyMet = false;
  for (const { member: other } of board.pool.values()) {
    if (other === member || member.facts.blocked.has(other.id)) continue;
    if ((member.facts.met.get(other.id) ?? 0) <= board.now) return 'others_filters';
    anyMet = true;
  }
  return anyMet ? 'met_everyone' : 'alone';
}

export function outlook(board: Board, command: Command<'outlook'>): Answer<'outlook'> {
  const ticket = liveTicket(board, command);
  if (!ticket) throw new Refusal('closed');
  return { outlook: outlookOf(board, ticket) };
}

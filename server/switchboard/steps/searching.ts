import { ANYONE, TICKET_MS, type Outlook } from '@voicematch/protocol';
import { Refusal } from '../../utils/refusal';
import type { Answer, Command } from './commands';
import { endTicket, leaveSession } from './endings';
import { chargeSearch, genderSearchesLeft } from './genderQuota';
import { isExcluded } from './matching';
import type { Member, Ticket } from './model';
import type { SwitchboardState } from './state';

/** Throws unless the member may begin a search or a call. */
export function requireFree({ snapshot, ticket, participant }: Member): void {
  if (snapshot.barred) throw new Refusal(snapshot.barred);
  if (!snapshot.termsCurrent) throw new Refusal('terms_required');
  if (ticket || participant) throw new Refusal('busy');
}

export function start(state: SwitchboardState, command: Command<'start'>): void {
  const { id, deviceId } = command;
  const { now } = state;
  const member = state.requireMember(command.userId);
  const { snapshot } = member;
  if (snapshot.usedTicketIds.has(id)) return;
  requireFree(member);
  if (!snapshot.card.type || !snapshot.gender) throw new Refusal('quiz_required');
  if (command.gender && !snapshot.premium) {
    if (genderSearchesLeft(snapshot.quota, now) <= 0) throw new Refusal('gender_limit');
    snapshot.quota = chargeSearch(snapshot.quota, now, snapshot.timeZone);
    state.output.quotas.add(member);
  }
  snapshot.usedTicketIds.add(id);
  member.ticket = {
    id,
    member,
    deviceId,
    rank: ++state.lastRank,
    place: null,
    type: snapshot.card.type,
    gender: snapshot.gender,
    wants: { types: [...new Set(command.types)], gender: command.gender },
    away: false,
    state: 'searching',
    createdAt: now,
    expiresAt: now + TICKET_MS,
  };
  state.output.tickets.add(member.ticket);
  state.changed(member);
}

function liveTicket(
  state: SwitchboardState,
  { userId, id }: { userId: string; id: string },
): Ticket | null {
  const ticket = state.members.get(userId)?.ticket;
  return ticket?.id === id ? ticket : null;
}

export function cancel(state: SwitchboardState, command: Command<'cancel'>): void {
  const member = liveTicket(state, command)?.member;
  if (!member) return;
  endTicket(state, member, 'cancelled');
  if (member.participant?.session.origin === 'match') leaveSession(state, member.participant);
}

export function widen(state: SwitchboardState, command: Command<'widen'>): void {
  const ticket = liveTicket(state, command);
  if (!ticket) throw new Refusal('closed');
  state.pool.remove(ticket);
  ticket.wants = ANYONE;
  state.output.tickets.add(ticket);
  state.changed(ticket.member);
}

/** Blocked members count as absent. The loop ends at the first stranger, so it stays short. */
function outlookOf(state: SwitchboardState, ticket: Ticket): Outlook {
  const { member } = ticket;
  if (state.pool.oldestFit(ticket, isExcluded(state, member), ANYONE)) return 'wider_filters';
  let anyMet = false;
  for (const { member: other } of state.pool.values()) {
    if (other === member || member.snapshot.blocked.has(other.id)) continue;
    if ((member.snapshot.met.get(other.id) ?? 0) <= state.now) return 'others_filters';
    anyMet = true;
  }
  return anyMet ? 'met_everyone' : 'alone';
}

export function outlook(state: SwitchboardState, command: Command<'outlook'>): Answer<'outlook'> {
  const ticket = liveTicket(state, command);
  if (!ticket) throw new Refusal('closed');
  return { outlook: outlookOf(state, ticket) };
}

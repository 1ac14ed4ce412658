import { ANYONE, TICKET_MS, type Outlook } from '@voicematch/protocol';
import { Refusal } from '../../utils/refusal';
import type { Answer, Command } from './commands';
import { cancelTicket, leaveSession } from './endings';
import { chargeSearch, genderSearchesLeft } from './genderQuota';
import { noteAnswer } from './holds';
import { isExcluded } from './matching';
import { isKeptApart, whyNotAllowed, type Member, type Ticket } from './model';
import type { SwitchboardState } from './state';

/** Throws unless the member may begin a search or a call. */
export function requireFree({ snapshot, ticket, participant }: Member): void {
  const refusal = whyNotAllowed(snapshot);
  if (refusal) throw new Refusal(refusal);
  if (ticket || participant) throw new Refusal('busy');
}

/** Counts a Start or a ring, and throws if they come faster than a person makes them. */
export function keepPace({ now }: SwitchboardState, { history: { starts } }: Member): void {
  const retryAfterMs = starts.readyAt - now;
  if (retryAfterMs > 0) throw new Refusal('rate_limited', undefined, { retryAfterMs });
  starts.spend(now);
}

function chargeGenderSearch(state: SwitchboardState, member: Member): void {
  const { now, output } = state;
  const { snapshot } = member;
  if (genderSearchesLeft(snapshot.quota, now) <= 0) throw new Refusal('gender_limit');
  const quota = (snapshot.quota = chargeSearch(snapshot.quota, now, snapshot.timeZone));
  output.quotas.add(member);
  output.events.push({
    to: { userId: member.id },
    event: 'genderSearches.changed',
    payload: { left: genderSearchesLeft(quota, now), resetsInMs: quota.resetsAt - now },
  });
}

export function start(state: SwitchboardState, command: Command<'start'>): void {
  const { id, deviceId } = command;
  const { now } = state;
  const member = state.requireMember(command.userId);
  const { snapshot } = member;
  if (snapshot.namedTickets.has(id)) return;
  requireFree(member);
  if (!snapshot.card.type || !snapshot.gender) throw new Refusal('quiz_required');
  keepPace(state, member);
  if (command.gender && !snapshot.premium) chargeGenderSearch(state, member);
  snapshot.namedTickets.set(id, null);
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
    unanswered: 0,
    state: 'searching',
    ending: null,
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

function requireTicket(state: SwitchboardState, command: { userId: string; id: string }): Ticket {
  const ticket = liveTicket(state, command);
  if (!ticket) throw new Refusal('closed');
  return ticket;
}

export function cancel(state: SwitchboardState, command: Command<'cancel'>): void {
  const member = liveTicket(state, command)?.member;
  if (!member) return;
  cancelTicket(state, member, command.deviceId);
  if (member.participant?.session.origin === 'match') leaveSession(state, member.participant);
}

export function widen(state: SwitchboardState, command: Command<'widen'>): void {
  const ticket = requireTicket(state, command);
  const { wants } = ticket;
  const types = command.keep === 'types' ? wants.types : [];
  const gender = command.keep === 'gender' ? wants.gender : null;
  if (types.length === wants.types.length && gender === wants.gender) return;
  state.pool.remove(ticket);
  ticket.wants = { types, gender };
  state.output.tickets.add(ticket);
  state.changed(ticket.member);
}

export function resume(state: SwitchboardState, command: Command<'resume'>): void {
  noteAnswer(state, requireTicket(state, command).member);
}

/** Blocked members count as absent. The loop ends at the first stranger, so it stays short. */
function outlookOf(state: SwitchboardState, ticket: Ticket): Outlook {
  const { member } = ticket;
  if (state.pool.oldestFit(ticket, isExcluded(state, member), ANYONE)) return 'wider_filters';
  let anyMet = false;
  for (const { member: other } of state.pool.values()) {
    if (other === member || member.snapshot.blocked.has(other.id)) continue;
    if (!isKeptApart(member, other.id, state.now)) return 'others_filters';
    anyMet = true;
  }
  return anyMet ? 'met_everyone' : 'alone';
}

export function outlook(state: SwitchboardState, command: Command<'outlook'>): Answer<'outlook'> {
  const ticket = requireTicket(state, command);
  const told = Boolean(state.audience.notices.get(command.userId)?.listeners.size);
  return { outlook: outlookOf(state, ticket), told };
}

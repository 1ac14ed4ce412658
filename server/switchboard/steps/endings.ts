import { RECONNECT_MS, type EndReason, type SearchEnding } from '@voicematch/protocol';
import type { Command } from './commands';
import {
  holdOf,
  talkedBy,
  whyNotAllowed,
  type CallRecord,
  type CallSession,
  type Member,
  type Participant,
  type Ticket,
} from './model';
import type { SwitchboardState } from './state';

export function endTicket(
  state: SwitchboardState,
  member: Member,
  outcome: 'matched' | 'cancelled' | 'expired',
  cause?: SearchEnding,
): void {
  const { ticket } = member;
  if (!ticket) return;
  ticket.state = outcome;
  ticket.ending = cause ?? null;
  member.ticket = null;
  member.endedTicket = ticket;
  state.pool.remove(ticket);
  state.output.tickets.add(ticket);
  state.changed(member, cause && { cause, deviceId: ticket.deviceId });
}

export function expireTicket(state: SwitchboardState, ticket: Ticket): void {
  endTicket(state, ticket.member, 'expired', holdOf(ticket) ?? 'no_match');
}

/** Ends the member's search, if any, at the wish of one of their devices. */
export function cancelTicket(
  state: SwitchboardState,
  member: Member,
  deviceId: string | null,
): void {
  const elsewhere = member.ticket?.deviceId !== deviceId;
  endTicket(state, member, 'cancelled', elsewhere ? 'ended_elsewhere' : undefined);
}

function removeSession(state: SwitchboardState, session: CallSession): void {
  state.sessions.delete(session);
  state.ended.set(
    session.id,
    session.participants.map(({ member }) => member.id),
  );
  for (const { member } of session.participants) {
    member.participant = null;
    state.changed(member);
  }
}

/** Returns a paused ticket to the search, with the time of the pause given back. */
function resumeSearch(state: SwitchboardState, { member, session, decision }: Participant): void {
  const { ticket } = member;
  if (!ticket) return;
  const ignored =
    session.origin === 'match' && session.state === 'expired' && decision === 'pending';
  if (ignored) ticket.unanswered++;
  else ticket.expiresAt += Math.min(state.now, session.expiresAt) - session.createdAt;
  ticket.state = 'searching';
  state.output.tickets.add(ticket);
  if (ticket.expiresAt <= state.now) expireTicket(state, ticket);
}

/** Closes a proposal, which `leaver` turned down or which expired. Neither member is told which. */
export function closeProposal(
  state: SwitchboardState,
  session: CallSession,
  leaver?: Participant,
  reason?: EndReason,
): void {
  for (const { member } of session.participants) {
    state.sendToOwner(member, 'proposal.closed', { proposalId: session.id });
  }
  session.state = leaver ? 'skipped' : 'expired';
  if (leaver) leaver.decision = 'skip';
  state.output.proposals.add(session);
  removeSession(state, session);
  for (const participant of session.participants) resumeSearch(state, participant);
  const {
    origin,
    participants: [caller, callee],
  } = session;
  if (origin === 'match') return leaver?.member.history.skips.spend(state.now);
  if (leaver !== caller)
    state.changed(caller.member, { cause: 'unavailable', deviceId: caller.deviceId });
  const declined = leaver === callee && reason !== 'network';
  if (!declined)
    state.output.domainEvents.push({
      kind: 'ringMissed',
      caller: caller.card,
      calleeId: callee.member.id,
      origin,
    });
}

function endCall(
  state: SwitchboardState,
  leaver: Participant,
  call: CallRecord,
  reason: EndReason,
): void {
  const { session } = leaver;
  for (const participant of session.participants) {
    // Whoever is reported sees an ordinary hang-up.
    const shown = reason === 'report' && participant !== leaver ? 'hangup' : reason;
    state.sendToOwner(participant.member, 'call.closed', { callId: session.id, reason: shown });
  }
  call.endedAt = state.now;
  call.endReason = reason;
  // If neither device could report the silence, the sound is taken to have ended with a socket.
  const drops = session.participants.map(({ member }) => member.droppedAt ?? state.now);
  call.talkedMs = talkedBy(call, Math.min(...drops));
  state.output.calls.add(session);
  const neverConnected = call.talkedMs === 0 && reason !== 'report';
  state.output.domainEvents.push({
    kind: 'callEnded',
    reason: neverConnected ? 'never_connected' : reason,
  });
  removeSession(state, session);
}

/** Takes a member out of their preview or call. */
export function leaveSession(
  state: SwitchboardState,
  participant: Participant,
  reason: EndReason = 'hangup',
): void {
  const { session } = participant;
  if (session.call) endCall(state, participant, session.call, reason);
  else closeProposal(state, session, participant, reason);
}

/**
 * Takes back a member's Call. If it has already made a call, and that has had no sound yet, both
 * get back the tickets that the match used up.
 */
export function withdraw(state: SwitchboardState, participant: Participant): void {
  const { call, origin, createdAt, participants } = participant.session;
  const unheard =
    call &&
    !call.talkedMs &&
    call.flowingSince === null &&
    state.now <= call.startedAt + RECONNECT_MS;
  if (unheard) call.talkedMs = 0;
  leaveSession(state, participant);
  if (!unheard || origin !== 'match') return;
  for (const { member } of participants) {
    const ticket = member.endedTicket;
    if (ticket?.state !== 'matched' || whyNotAllowed(member.snapshot)) continue;
    member.ticket = ticket;
    member.endedTicket = null;
    ticket.state = 'searching';
    ticket.expiresAt += state.now - createdAt;
    state.output.tickets.add(ticket);
  }
}

/** Makes a member idle, unless the activity that the command names has already ended. */
export function endActivity(
  state: SwitchboardState,
  { userId, deviceId, activityId }: Command<'end'>,
): void {
  const member = state.members.get(userId);
  if (!member) return;
  const { ticket, participant } = member;
  if (activityId && activityId !== ticket?.id && activityId !== participant?.session.id) return;
  cancelTicket(state, member, deviceId);
  if (participant) leaveSession(state, participant);
}

import type { EndReason, IdleCause } from '@voicematch/protocol';
import type { CallRecord, CallSession, Member, Participant } from './model';
import type { SwitchboardState } from './state';

export function endTicket(
  state: SwitchboardState,
  member: Member,
  outcome: 'matched' | 'cancelled' | 'expired',
  cause?: IdleCause,
): void {
  const { ticket } = member;
  if (!ticket) return;
  ticket.state = outcome;
  member.ticket = null;
  state.pool.remove(ticket);
  state.output.tickets.add(ticket);
  state.changed(member, cause);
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
  if (!ignored) ticket.expiresAt += Math.min(state.now, session.expiresAt) - session.createdAt;
  ticket.state = 'searching';
  state.output.tickets.add(ticket);
  if (ticket.expiresAt <= state.now) endTicket(state, member, 'expired', 'no_match');
}

/** Closes a proposal, which `leaver` turned down or which expired. Neither member is told which. */
export function closeProposal(
  state: SwitchboardState,
  session: CallSession,
  leaver?: Participant,
): void {
  for (const { member } of session.participants) {
    state.sendToOwner(member, 'proposal.closed', { proposalId: session.id });
  }
  session.state = leaver ? 'skipped' : 'expired';
  if (leaver) leaver.decision = 'skip';
  state.output.proposals.add(session);
  removeSession(state, session);
  for (const participant of session.participants) resumeSearch(state, participant);
  const [caller] = session.participants;
  if (session.origin !== 'match' && leaver !== caller) state.changed(caller.member, 'unavailable');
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
  state.output.calls.add(session);
  state.output.domainEvents.push({ kind: 'callEnded', reason });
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
  else closeProposal(state, session, participant);
}

/** Makes a member idle. */
export function endActivity(state: SwitchboardState, member: Member): void {
  endTicket(state, member, 'cancelled');
  if (member.participant) leaveSession(state, member.participant);
}

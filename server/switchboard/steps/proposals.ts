import { Refusal } from '../../utils/refusal';
import type { Command } from './commands';
import { cancelTicket, closeProposal, endTicket } from './endings';
import { noteAnswer } from './holds';
import {
  createSession,
  isBeingRung,
  owns,
  partnerOf,
  type CallSession,
  type Participant,
} from './model';
import type { SwitchboardState } from './state';
import { iceFor, mayGoDirect, proposalView } from './views';

/** Shows two members to each other, and pauses their searches. */
export function openProposal(
  state: SwitchboardState,
  fields: Pick<CallSession, 'origin' | 'ringId' | 'expiresAt'>,
  pair: Parameters<typeof createSession>[1],
): void {
  const connectEarly = pair.every(
    ({ member, deviceId }) => state.connectionOf(member.id, deviceId)?.connectsEarly,
  );
  const id = state.rules.newId();
  const session = createSession(
    {
      ...fields,
      id,
      crossedRingId: null,
      connectEarly,
      state: 'open',
      createdAt: state.now,
      call: null,
    },
    pair,
  );
  state.sessions.add(session);
  state.output.proposals.add(session);
  for (const participant of session.participants) {
    const { member } = participant;
    if (member.ticket) {
      member.ticket.state = 'proposed';
      state.pool.remove(member.ticket);
      state.output.tickets.add(member.ticket);
    }
    state.sendToOwner(member, 'proposal.created', proposalView(state, participant));
    state.changed(member);
  }
}

function beginCall(state: SwitchboardState, session: CallSession): void {
  const { id, origin, participants } = session;
  session.state = 'accepted';
  session.call = {
    startedAt: state.now,
    endedAt: null,
    endReason: null,
    talkedMs: null,
    flowingSince: null,
  };
  // An early connection is bound to the relay.
  if (mayGoDirect(state, session)) session.connectEarly = false;
  state.output.calls.add(session);
  if (origin !== 'match') {
    const [{ member: caller }, { member: callee }] = participants;
    for (const ring of caller.history.rings) ring.answered ||= ring.id === session.ringId;
    state.output.domainEvents.push({
      kind: 'ringAnswered',
      callerId: caller.id,
      calleeId: callee.id,
    });
  }
  const offer = session.connectEarly ? session.offer : null;
  for (const participant of participants) {
    const { member } = participant;
    if (origin === 'match') endTicket(state, member, 'matched');
    else cancelTicket(state, member, participant.deviceId);
    state.sendToOwner(member, 'call.ready', {
      callId: id,
      channelName: id,
      offer,
      ice: iceFor(state, participant),
    });
    state.changed(member);
  }
}

export function sayCall(state: SwitchboardState, participant: Participant, deviceId: string): void {
  const { session, member } = participant;
  if (!owns(member, deviceId)) throw new Refusal('busy', 'This is open on another device.');
  if (participant.decision === 'call') return;
  if (isBeingRung(participant) && participant.deviceId !== deviceId) {
    // Any early connection was made with another device.
    session.connectEarly = false;
    participant.deviceId = deviceId;
  }
  participant.decision = 'call';
  noteAnswer(state, member);
  state.output.proposals.add(session);
  state.changed(member);
  if (partnerOf(participant).decision === 'call') beginCall(state, session);
}

export function participantIn(
  state: SwitchboardState,
  userId: string,
  sessionId: string,
): Participant | null {
  const participant = state.members.get(userId)?.participant;
  return participant?.session.id === sessionId ? participant : null;
}

/** Leaving twice is no error. Leaving somebody else's session is. */
export function requireHasLeft(state: SwitchboardState, userId: string, sessionId: string): void {
  if (!state.ended.peek(sessionId)?.includes(userId)) throw new Refusal('closed');
}

export function decide(state: SwitchboardState, command: Command<'decide'>): void {
  const { userId, deviceId, proposalId, decision } = command;
  const participant = participantIn(state, userId, proposalId);
  if (decision === 'call') {
    if (!participant) throw new Refusal('closed');
    sayCall(state, participant, deviceId);
  } else if (!participant) {
    requireHasLeft(state, userId, proposalId);
  } else if (participant.session.call) {
    throw new Refusal('closed', 'The call has already begun.');
  } else {
    noteAnswer(state, participant.member);
    closeProposal(state, participant.session, participant);
  }
}

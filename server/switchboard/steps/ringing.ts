import { MAX_RINGS, RING_MS, RING_WINDOW_MS } from '@voicematch/protocol';
import { Refusal } from '../../utils/refusal';
import type { Answer, Command } from './commands';
import { isBeingRung, partnerOf, whyNotAllowed, type Member, type Participant } from './model';
import { openProposal, sayCall } from './proposals';
import { keepPace, requireFree } from './searching';
import type { SwitchboardState } from './state';

function requireRingAllowed({ now }: SwitchboardState, { history }: Member, toId: string): void {
  const unanswered = history.rings.filter(
    (ring) => ring.toId === toId && !ring.answered && ring.at > now - RING_WINDOW_MS,
  );
  const first = unanswered.at(-MAX_RINGS);
  if (!first) return;
  throw new Refusal('rate_limited', "They haven't answered. Give them a few minutes.", {
    retryAfterMs: first.at + RING_WINDOW_MS - now,
  });
}

/** Whether the member is connected, and in no preview or call. */
function isReachable({ connections, members }: SwitchboardState, userId: string): boolean {
  return connections.has(userId) && !members.get(userId)?.participant;
}

/** Whether a ring to `callee` is one of two that the pair sent each other at the same time. */
function crosses(participant: Participant, callee: Member): boolean {
  const { session } = participant;
  if (session.origin === 'match' || partnerOf(participant).member !== callee) return false;
  return isBeingRung(participant) || session.call !== null;
}

/** Takes a ring as the answer to the other's. It is kept, so that a repeat starts no second call. */
function answerByRinging(
  state: SwitchboardState,
  participant: Participant,
  { id, deviceId, toId }: Command<'ring'>,
): void {
  const { session, member } = participant;
  sayCall(state, participant, deviceId);
  if (session.crossedRingId || participant === session.participants[0]) return;
  session.crossedRingId = id;
  state.output.proposals.add(session);
  member.history.rings.push({ id, toId, at: state.now, answered: true });
}

/** A direct call is a proposal whose caller has already said Call. */
export function ring(state: SwitchboardState, command: Command<'ring'>): void {
  const { id, deviceId, toId, origin } = command;
  const caller = state.requireMember(command.userId);
  const callee = state.requireMember(toId);
  const { history, participant, snapshot } = caller;
  if (history.rings.some((earlier) => earlier.id === id)) return;
  if (participant && crosses(participant, callee))
    return answerByRinging(state, participant, command);
  // A ring pauses the search of the device that it comes from, as it does the callee's.
  if (participant || caller.ticket?.deviceId !== deviceId) requireFree(caller);
  if (!snapshot.gender) throw new Refusal('profile_required');
  requireRingAllowed(state, caller, toId);
  keepPace(state, caller);

  if (callee === caller || whyNotAllowed(callee.snapshot) || snapshot.blocked.has(toId))
    throw new Refusal('unavailable');
  if (!isReachable(state, toId)) {
    // Strangers can see beforehand that an invite's author isn't there.
    if (origin === 'friend')
      state.output.domainEvents.push({
        kind: 'ringMissed',
        caller: snapshot.card,
        calleeId: toId,
        origin,
      });
    throw new Refusal('unavailable');
  }
  history.expire(state.now);
  history.rings.push({ id, toId, at: state.now, answered: false });
  const [only, another] = state.connectionsOf(toId);
  openProposal(state, { origin, ringId: id, expiresAt: state.now + RING_MS }, [
    { member: caller, deviceId, decision: 'call' },
    { member: callee, deviceId: only && !another ? only.deviceId : null, decision: 'pending' },
  ]);
}

export function whoCanBeRung(
  state: SwitchboardState,
  { userIds }: Command<'whoCanBeRung'>,
): Answer<'whoCanBeRung'> {
  const { summaries } = state.audience;
  return { ringable: userIds.filter((id) => isReachable(state, id) && summaries.get(id)?.allowed) };
}

import { MAX_RINGS, RING_MS, RING_WINDOW_MS } from '@voicematch/protocol';
import { Refusal } from '../../utils/refusal';
import type { Command } from './commands';
import { isBeingRung, partnerOf, type Member } from './model';
import { openProposal, sayCall } from './proposals';
import { requireFree } from './searching';
import type { SwitchboardState } from './state';

function requireRingAllowed({ now }: SwitchboardState, { snapshot }: Member, toId: string): void {
  const unanswered = snapshot.rings.filter(
    (ring) => ring.toId === toId && !ring.answered && ring.at > now - RING_WINDOW_MS,
  );
  const first = unanswered.at(-MAX_RINGS);
  if (!first) return;
  throw new Refusal('rate_limited', "They haven't answered. Give them a few minutes.", {
    retryAfterMs: first.at + RING_WINDOW_MS - now,
  });
}

/** A direct call is a proposal whose caller has already said Call. */
export function ring(state: SwitchboardState, command: Command<'ring'>): void {
  const { id, deviceId, toId, origin } = command;
  const caller = state.requireMember(command.userId);
  const callee = state.requireMember(toId);
  if (caller.snapshot.rings.some((earlier) => earlier.id === id)) return;
  if (
    caller.participant &&
    caller.participant.session.origin !== 'match' &&
    partnerOf(caller.participant).member === callee
  ) {
    // The two rang each other at once, so this ring is the answer to the other.
    if (isBeingRung(caller.participant) || caller.participant.session.call)
      return sayCall(state, caller.participant, deviceId);
  }
  requireFree(caller);
  if (!caller.snapshot.gender) throw new Refusal('profile_required');
  requireRingAllowed(state, caller, toId);

  const { barred, termsCurrent, blocked } = callee.snapshot;
  const [connection, ...otherConnections] = state.connectionsOf(toId);
  if (
    !connection ||
    callee.participant ||
    callee === caller ||
    barred ||
    !termsCurrent ||
    blocked.has(caller.id)
  ) {
    throw new Refusal('unavailable');
  }
  caller.snapshot.rings.push({ id, toId, at: state.now, answered: false });
  openProposal(state, { origin, ringId: id, expiresAt: state.now + RING_MS }, [
    { member: caller, deviceId, decision: 'call' },
    {
      member: callee,
      deviceId: otherConnections.length ? null : connection.deviceId,
      decision: 'pending',
    },
  ]);
}

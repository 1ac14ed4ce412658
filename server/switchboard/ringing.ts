import { MAX_RINGS, RING_MS, RING_WINDOW_MS } from '@voicematch/protocol';
import { Refusal } from '../refusal';
import type { Board } from './board';
import type { Command } from './commands';
import { isBeingRung, otherSeat, type Member } from './model';
import { openProposal, sayCall } from './proposals';
import { requireFree } from './searching';

function requirePatience({ now }: Board, { facts }: Member, toId: string): void {
  const unanswered = facts.rings.filter(
    (ring) => ring.toId === toId && !ring.answered && ring.at > now - RING_WINDOW_MS,
  );
  const first = unanswered.at(-MAX_RINGS);
  if (!first) return;
  throw new Refusal('rate_limited', "They haven't answered. Give them a few minutes.", {
    retryAfterMs: first.at + RING_WINDOW_MS - now,
  });
}

/** A direct call is a proposal whose caller has already said Call. */
export function ring(board: Board, command: Command<'ring'>): void {
  const { id, deviceId, toId, origin } = command;
  const caller = board.known(command.userId);
  const callee = board.known(toId);
  if (caller.facts.rings.some((earlier) => earlier.id === id)) return;
  if (
    caller.seat &&
    caller.seat.meeting.origin !== 'match' &&
    otherSeat(caller.seat).member === callee
  ) {
    // The two rang each other at once, so this ring is the answer to the other.
    if (isBeingRung(caller.seat) || caller.seat.meeting.call)
      return sayCall(board, caller.seat, deviceId);
  }
  requireFree(caller);
  if (!caller.facts.gender) throw new Refusal('profile_required');
  requirePatience(board, caller, toId);

  const { barred, termsCurrent, blocked } = callee.facts;
  const [line, ...otherLines] = board.linesOf(toId);
  if (
    !line ||
    callee.seat ||
    callee === caller ||
    barred ||
    !termsCurrent ||
    blocked.has(caller.id)
  ) {
    throw new Refusal('unavailable');
  }
  caller.facts.rings.push({ id, toId, at: board.now, answered: false });
  openProposal(board, { origin, ringId: id, expiresAt: board.now + RING_MS }, [
    { member: caller, deviceId, decision: 'call' },
    { member: callee, deviceId: otherLines.length ? null : line.deviceId, decision: 'pending' },
  ]);
}

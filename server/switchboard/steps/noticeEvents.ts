import { INTERRUPTION_GAP_MS } from '@voicematch/protocol';
import type { Connection } from './commands';
import type { SwitchboardState } from './state';

const WITHDRAWN = { waiting: false, interrupt: false };

/** Whether the member may be interrupted now. If so, it counts as done. */
function claimInterruption(
  { audience: { quietUntil }, now }: SwitchboardState,
  userId: string,
): boolean {
  for (const [otherId, until] of quietUntil) {
    if (until > now) break;
    quietUntil.delete(otherId);
  }
  if (quietUntil.has(userId)) return false;
  quietUntil.set(userId, now + INTERRUPTION_GAP_MS);
  return true;
}

/** Sends `match.waiting` to those of the member's sockets for which it has changed. */
export function sendNotices(state: SwitchboardState, userId: string): void {
  const { listeners, shownOn } = state.audience;
  const waiting = Boolean(listeners.get(userId)?.notice);
  const before = shownOn.get(userId);
  if (!waiting && !before) return;

  const connections = state.connectionsOf(userId);
  const showing = waiting ? connections.filter(({ notices }) => notices) : [];
  // The device in front of the member, or else the one that connected last.
  const nearest = showing.findLast(({ presence }) => presence === 'active') ?? showing.at(-1);
  for (const connection of connections) {
    const shows = showing.includes(connection);
    if (shows === Boolean(before?.includes(connection.socketId))) continue;
    const interrupt = !before && connection === nearest && claimInterruption(state, userId);
    state.send(userId, connection, 'match.waiting', { waiting: shows, interrupt });
  }
  if (waiting)
    shownOn.set(
      userId,
      showing.map(({ socketId }) => socketId),
    );
  else shownOn.delete(userId);
}

/** For a socket that an earlier switchboard may have told. If it still holds, it is told anew. */
export function withdrawStaleNotice(
  state: SwitchboardState,
  userId: string,
  connection: Connection,
): void {
  const { shownOn, unsettled } = state.audience;
  const others = shownOn.get(userId)?.filter((socketId) => socketId !== connection.socketId);
  if (others) shownOn.set(userId, others);
  if (connection.notices) state.send(userId, connection, 'match.waiting', WITHDRAWN);
  unsettled.add(userId);
}

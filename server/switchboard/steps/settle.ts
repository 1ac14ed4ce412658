import { schedule } from './deadlines';
import { mayBeProposed, setAway } from './holds';
import { matchArrivals } from './matching';
import { partnerOf, type Member, type Ticket } from './model';
import { settleNotices } from './notices';
import type { SwitchboardState } from './state';
import { activityView } from './views';

/** Notes whether the device that owns the member's activity is connected, and in the foreground. */
function updatePresence(state: SwitchboardState, member: Member): void {
  const { ticket, participant, droppedAt } = member;
  const present = !(ticket || participant) || state.ownerConnection(member) !== undefined;
  member.droppedAt = present ? null : (droppedAt ?? state.now);
  if (participant?.session.call && member.droppedAt !== droppedAt)
    state.changed(partnerOf(participant).member);
  if (!ticket) return;
  const connection = state.connectionOf(member.id, ticket.deviceId);
  if (connection) setAway(state, ticket, connection.presence === 'away');
}

/**
 * Works out what follows from a step's changes, so that no command has to: who is waiting, who is
 * matched, who must be told, and when each next deadline is.
 */
export function settle(state: SwitchboardState): void {
  const { pool, unsettled, toNotify } = state;
  if (unsettled.size === 0 && state.audience.unsettled.size === 0) return;
  const arrivals: Ticket[] = [];
  for (const member of unsettled) {
    updatePresence(state, member);
    const { ticket, history } = member;
    if (!ticket) continue;
    if (!mayBeProposed(state, ticket)) {
      pool.remove(ticket);
    } else if (!pool.has(ticket)) {
      history.expire(state.now);
      pool.add(ticket);
      arrivals.push(ticket);
    }
  }
  matchArrivals(state, arrivals);
  for (const [member, ending] of toNotify) {
    for (const connection of state.connectionsOf(member.id)) {
      const cause = ending?.deviceId === connection.deviceId ? ending.cause : undefined;
      const activity = activityView(state, member, connection.deviceId, cause);
      state.send(member.id, connection, 'activity.changed', activity);
    }
  }
  settleNotices(state);
  for (const member of unsettled) {
    schedule(state, member);
    state.output.seen.add(member);
  }
  unsettled.clear();
  toNotify.clear();
}

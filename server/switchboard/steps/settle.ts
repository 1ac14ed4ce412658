import { schedule } from './deadlines';
import { matchArrivals } from './matching';
import { partnerOf, type Member, type Ticket } from './model';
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
  const connection = state
    .connectionsOf(member.id)
    .find(({ deviceId }) => deviceId === ticket.deviceId);
  if (connection && connection.away !== ticket.away) {
    ticket.away = connection.away;
    state.output.tickets.add(ticket);
  }
}

/**
 * Works out what follows from a step's changes, so that no command has to: who is waiting, who is
 * matched, when each next deadline is, and who must be told.
 */
export function settle(state: SwitchboardState): void {
  const { pool, unsettled, toNotify } = state;
  if (unsettled.size === 0) return;
  const arrivals: Ticket[] = [];
  for (const member of unsettled) {
    updatePresence(state, member);
    const { ticket, participant, droppedAt } = member;
    if (!ticket) continue;
    if (participant || ticket.away || droppedAt !== null) {
      pool.remove(ticket);
    } else if (!pool.has(ticket)) {
      pool.add(ticket);
      arrivals.push(ticket);
    }
  }
  matchArrivals(state, arrivals);
  for (const member of unsettled) {
    schedule(state, member);
    state.output.seen.add(member);
  }
  for (const [member, cause] of toNotify) {
    for (const connection of state.connectionsOf(member.id)) {
      const activity = activityView(state, member, connection.deviceId, cause);
      state.send(member.id, connection, 'activity.changed', activity);
    }
  }
  unsettled.clear();
  toNotify.clear();
}

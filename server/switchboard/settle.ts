import type { Board } from './board';
import { schedule } from './deadlines';
import { matchArrivals } from './matching';
import { otherSeat, type Member, type Ticket } from './model';
import { activityView } from './views';

/** Notes whether the device that owns the member's activity is connected, and in the foreground. */
function noteWhereabouts(board: Board, member: Member): void {
  const { ticket, seat, droppedAt } = member;
  const present = !(ticket || seat) || board.ownerLine(member) !== undefined;
  member.droppedAt = present ? null : (droppedAt ?? board.now);
  if (seat?.meeting.call && member.droppedAt !== droppedAt) board.changed(otherSeat(seat).member);
  if (!ticket) return;
  const line = board.linesOf(member.id).find(({ deviceId }) => deviceId === ticket.deviceId);
  if (line && line.away !== ticket.away) {
    ticket.away = line.away;
    board.output.tickets.add(ticket);
  }
}

/**
 * Works out what follows from a step's changes, so that no command has to: who is waiting, who is
 * matched, when each next deadline is, and who must be told.
 */
export function settle(board: Board): void {
  const { pool, unsettled, news } = board;
  if (unsettled.size === 0) return;
  const arrivals: Ticket[] = [];
  for (const member of unsettled) {
    noteWhereabouts(board, member);
    const { ticket, seat, droppedAt } = member;
    if (!ticket) continue;
    if (seat || ticket.away || droppedAt !== null) {
      pool.remove(ticket);
    } else if (!pool.has(ticket)) {
      pool.add(ticket);
      arrivals.push(ticket);
    }
  }
  matchArrivals(board, arrivals);
  for (const member of unsettled) {
    schedule(board, member);
    board.output.seen.add(member);
  }
  for (const [member, cause] of news) {
    for (const line of board.linesOf(member.id)) {
      const activity = activityView(board, member, line.deviceId, cause);
      board.send(member.id, line, 'activity.changed', activity);
    }
  }
  unsettled.clear();
  news.clear();
}

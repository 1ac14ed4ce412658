import type { Board } from './board';
import type { Command, Line } from './commands';
import { activityView } from './views';

function setLines(board: Board, userId: string, lines: readonly Line[]): void {
  const online = lines.length > 0;
  if (online !== board.lines.has(userId)) {
    board.output.happenings.push({ kind: 'presence', userId, online });
  }
  if (online) board.lines.set(userId, lines);
  else board.lines.delete(userId);
  const member = board.members.get(userId);
  if (member) board.unsettled.add(member);
}

export function connect(board: Board, { userId, line }: Command<'connect'>): void {
  const lines = board.linesOf(userId);
  const rival = lines.find(({ deviceId }) => deviceId === line.deviceId);
  if (rival && rival.socketId !== line.socketId) {
    const loser = rival.since > line.since ? line : rival;
    board.send(userId, loser, 'session.ended', { cause: 'replaced' });
    if (loser === line) return;
  }
  setLines(board, userId, [...lines.filter((other) => other !== rival), { ...line }]);
  const member = board.members.get(userId);
  if (member?.ticket || member?.seat) board.changed(member);
  else board.send(userId, line, 'activity.changed', activityView(board, member, line.deviceId));
}

function dropLines(board: Board, userId: string, isLost: (line: Line) => boolean): void {
  const lines = board.linesOf(userId);
  if (lines.some(isLost))
    setLines(
      board,
      userId,
      lines.filter((line) => !isLost(line)),
    );
}

export function disconnect(board: Board, { userId, socketId }: Command<'disconnect'>): void {
  dropLines(board, userId, (line) => line.socketId === socketId);
}

export function serverLost(board: Board, { serverId, except }: Command<'serverLost'>): void {
  const kept = new Set(except);
  for (const userId of board.lines.keys()) {
    dropLines(board, userId, (line) => line.serverId === serverId && !kept.has(line.socketId));
  }
}

export function presence(board: Board, { userId, deviceId, away }: Command<'presence'>): void {
  const lines = board.linesOf(userId);
  setLines(
    board,
    userId,
    lines.map((line) => (line.deviceId === deviceId ? { ...line, away } : line)),
  );
}

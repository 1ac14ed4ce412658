import type { SearchEnding } from '@voicematch/protocol';
import type { Command, Connection } from './commands';
import { setAway } from './holds';
import type { Member } from './model';
import { withdrawStaleNotice } from './noticeEvents';
import type { SwitchboardState } from './state';
import { activityView } from './views';

function setConnections(
  state: SwitchboardState,
  userId: string,
  connections: readonly Connection[],
): void {
  const online = connections.length > 0;
  if (online !== state.connections.has(userId)) {
    state.output.domainEvents.push({ kind: 'presence', userId, online });
  }
  if (online) state.connections.set(userId, connections);
  else state.connections.delete(userId);
  state.audience.unsettled.add(userId);
  const member = state.members.get(userId);
  if (member) state.unsettled.add(member);
}

function endingOf({ endedTicket, snapshot }: Member, ticketId: string): SearchEnding | undefined {
  const ending =
    endedTicket?.id === ticketId ? endedTicket.ending : snapshot.namedTickets.get(ticketId);
  return ending ?? undefined;
}

export function connect(state: SwitchboardState, command: Command<'connect'>): void {
  const { userId, connection, ticketId, resync } = command;
  const connections = state.connectionsOf(userId);
  const rival = state.connectionOf(userId, connection.deviceId);
  if (rival && rival.socketId !== connection.socketId) {
    const loser = rival.since > connection.since ? connection : rival;
    state.send(userId, loser, 'session.ended', { cause: 'replaced' });
    if (loser === connection) return;
  }
  setConnections(state, userId, [
    ...connections.filter((other) => other !== rival),
    { ...connection },
  ]);
  const member = state.members.get(userId);
  if (member?.ticket || member?.participant) {
    state.changed(member);
  } else {
    const cause = member && ticketId ? endingOf(member, ticketId) : undefined;
    state.send(
      userId,
      connection,
      'activity.changed',
      activityView(state, member, connection.deviceId, cause),
    );
  }
  if (resync) withdrawStaleNotice(state, userId, connection);
}

function dropConnections(
  state: SwitchboardState,
  userId: string,
  isLost: (connection: Connection) => boolean,
): void {
  const connections = state.connectionsOf(userId);
  if (!connections.some(isLost)) return;
  const ticket = state.members.get(userId)?.ticket;
  const searching = ticket && state.connectionOf(userId, ticket.deviceId);
  // Browsers freeze a hidden tab, often without warning it, so it can't say that it is away.
  if (ticket && searching?.presence === 'hidden' && isLost(searching)) setAway(state, ticket, true);
  setConnections(
    state,
    userId,
    connections.filter((connection) => !isLost(connection)),
  );
}

export function disconnect(
  state: SwitchboardState,
  { userId, socketId }: Command<'disconnect'>,
): void {
  dropConnections(state, userId, (connection) => connection.socketId === socketId);
}

export function serverLost(
  state: SwitchboardState,
  { serverId, except }: Command<'serverLost'>,
): void {
  const kept = new Set(except);
  for (const userId of state.connections.keys()) {
    dropConnections(
      state,
      userId,
      (connection) => connection.serverId === serverId && !kept.has(connection.socketId),
    );
  }
}

export function presence(
  state: SwitchboardState,
  { userId, deviceId, presence, notices }: Command<'presence'>,
): void {
  const connections = state.connectionsOf(userId);
  setConnections(
    state,
    userId,
    connections.map((connection) =>
      connection.deviceId === deviceId ? { ...connection, presence, notices } : connection,
    ),
  );
}

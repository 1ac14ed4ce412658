import type { Command, Connection } from './commands';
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
  const member = state.members.get(userId);
  if (member) state.unsettled.add(member);
}

export function connect(state: SwitchboardState, { userId, connection }: Command<'connect'>): void {
  const connections = state.connectionsOf(userId);
  const rival = connections.find(({ deviceId }) => deviceId === connection.deviceId);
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
  if (member?.ticket || member?.participant) state.changed(member);
  else
    state.send(
      userId,
      connection,
      'activity.changed',
      activityView(state, member, connection.deviceId),
    );
}

function dropConnections(
  state: SwitchboardState,
  userId: string,
  isLost: (connection: Connection) => boolean,
): void {
  const connections = state.connectionsOf(userId);
  if (connections.some(isLost))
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
  { userId, deviceId, away }: Command<'presence'>,
): void {
  const connections = state.connectionsOf(userId);
  setConnections(
    state,
    userId,
    connections.map((connection) =>
      connection.deviceId === deviceId ? { ...connection, away } : connection,
    ),
  );
}

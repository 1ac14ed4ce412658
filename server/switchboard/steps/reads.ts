import type { Command } from './commands';
import { nextDue } from './deadlines';
import { UNREAD_HISTORY } from './history';
import type { SwitchboardState } from './state';

/** What the database must be asked before a batch of steps. */
export interface Reads {
  userIds: string[];
  /** Those of them whose history is needed, and isn't in memory. */
  historyIds: string[];
  /** The tickets that they name, which may have ended long ago. */
  tickets: { userId: string; id: string }[];
}

/** Few enough that reading them holds up no batch for long. */
const LISTENERS_PER_BATCH = 200;

/** Idle members are read only once there is someone to tell them of. */
function needsListeners({ audience, pool }: SwitchboardState): boolean {
  return audience.unread.size > 0 && pool.size > 0;
}

function hasHistory({ members, histories }: SwitchboardState, userId: string): boolean {
  const member = members.get(userId);
  return member ? member.history !== UNREAD_HISTORY : histories.has(userId);
}

function membersNamedBy({ audience, connections }: SwitchboardState, command: Command): string[] {
  switch (command.kind) {
    case 'start':
      return [command.userId];
    case 'ring':
      return [command.userId, command.toId];
    case 'connect':
      return command.ticketId ? [command.userId] : [];
    case 'membersChanged':
      return command.userIds;
    case 'whoCanBeRung':
      return command.userIds.filter((id) => connections.has(id) && !audience.summaries.has(id));
    default:
      return [];
  }
}

/** Whose snapshots `applySnapshots` must be given before these commands' steps. */
export function readsFor(state: SwitchboardState, commands: readonly Command[]): Reads {
  const userIds = new Set<string>();
  const historyIds = new Set<string>();
  const tickets: Reads['tickets'] = [];
  for (const command of commands) {
    for (const id of membersNamedBy(state, command)) userIds.add(id);
    if ((command.kind === 'start' || command.kind === 'ring') && !hasHistory(state, command.userId))
      historyIds.add(command.userId);
    if (command.kind === 'start') tickets.push({ userId: command.userId, id: command.id });
    if (command.kind === 'connect' && command.ticketId)
      tickets.push({ userId: command.userId, id: command.ticketId });
  }
  if (needsListeners(state)) {
    const limit = userIds.size + LISTENERS_PER_BATCH;
    for (const id of state.audience.unread) if (userIds.add(id).size === limit) break;
  }
  return { userIds: [...userIds], historyIds: [...historyIds], tickets };
}

/** When the next batch is due, even if no command arrives. */
export function nextBatchAt(state: SwitchboardState): number {
  return needsListeners(state) ? state.now : (nextDue(state)?.deadlineAt ?? Infinity);
}

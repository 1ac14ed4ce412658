import { Refusal } from '../refusal';
import { Output, type Board } from './board';
import { credentials, hangUp, mute, report, signal } from './calling';
import type { Answer, Command, CommandKind, Outcome } from './commands';
import { passDeadlines } from './deadlines';
import { endActivity, endTicket, leaveMeeting } from './endings';
import { connect, disconnect, presence, serverLost } from './lines';
import { otherSeat, type Facts, type Member } from './model';
import { decide } from './proposals';
import { ring } from './ringing';
import { cancel, outlook, start, widen } from './searching';
import { settle } from './settle';

type Handler<K extends CommandKind> =
  | ((board: Board, command: Command<K>) => Answer<K>)
  | ((board: Board, command: Command<K>) => void);

const handlers: { [K in CommandKind]: Handler<K> } = {
  connect,
  disconnect,
  serverLost,
  presence,
  start,
  cancel,
  widen,
  outlook,
  decide,
  ring,
  signal,
  credentials,
  mute,
  hangUp,
  report,
  end(board, { userId }) {
    const member = board.members.get(userId);
    if (member) endActivity(board, member);
  },
  whoIsOnline: ({ lines }, { userIds }) => ({ online: userIds.filter((id) => lines.has(id)) }),
  census({ lines, pool, meetings }) {
    const calls = [...meetings].filter(({ call }) => call).length;
    return { online: lines.size, waiting: pool.size, previews: meetings.size - calls, calls };
  },
  // Reading the members is all there is to it, and `learn` has done that.
  reread() {},
  tick() {},
};

/** Whose facts `learn` must be given before this command's step. */
export function membersToRead(command: Command): string[] {
  if (command.kind === 'start') return [command.userId];
  if (command.kind === 'ring') return [command.userId, command.toId];
  return command.kind === 'reread' ? command.userIds : [];
}

export function memberWith(board: Board, id: string, facts: Facts): Member {
  const member = board.members.get(id) ?? {
    id,
    facts,
    ticket: null,
    seat: null,
    droppedAt: null,
    wakeAt: Infinity,
  };
  member.facts = facts;
  board.members.set(id, member);
  return member;
}

/** Ends whatever the member's facts no longer allow. New terms let a call under way go on. */
function enforce(board: Board, member: Member): void {
  const { facts, seat } = member;
  const lapsed = facts.barred || (!facts.termsCurrent && !seat?.meeting.call);
  if (lapsed) endTicket(board, member, 'cancelled');
  if (seat && (lapsed || facts.blocked.has(otherSeat(seat).member.id))) leaveMeeting(board, seat);
  // A lifted block can make a match, so the ticket joins the pool anew.
  if (member.ticket) board.pool.remove(member.ticket);
  board.unsettled.add(member);
}

/** Takes in what the database now says of some members. */
export function learn(board: Board, facts: Map<string, Facts>, now: number): void {
  board.now = now;
  const members = [...facts].map(([id, fresh]) => memberWith(board, id, fresh));
  passDeadlines(board);
  for (const member of members) enforce(board, member);
  settle(board);
}

/** Applies one command at one time. What it leaves to write and to send gathers until `flush`. */
export function step(board: Board, command: Command, now: number): Outcome {
  board.now = now;
  passDeadlines(board);
  settle(board);
  try {
    const handle = handlers[command.kind] as (board: Board, command: Command) => object | undefined;
    return { answer: handle(board, command) ?? {} };
  } catch (error) {
    if (error instanceof Refusal) return { refused: error.body };
    throw error;
  } finally {
    settle(board);
  }
}

/** Ends a batch of steps: hands over their output, and forgets the members who are idle. */
export function flush(board: Board): Output {
  const { output } = board;
  for (const { id, ticket, seat } of output.seen) if (!ticket && !seat) board.members.delete(id);
  board.output = new Output();
  return output;
}

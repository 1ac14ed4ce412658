import type { TypeCode } from '@voicematch/protocol';
import type { CallTables } from '../db/tables/calls';
import type { Board, Output } from './board';
import { schedule } from './deadlines';
import { seatPair, type Facts, type Meeting, type Ticket } from './model';
import { learn, memberWith } from './step';

export type Rows = { [Table in keyof CallTables]: CallTables[Table][] };
/** The rows of every search, preview and call that is going on, with each call's proposal. */
export type LiveRows = Omit<Rows, 'genderSearches'>;

function ticketRow(ticket: Ticket): CallTables['tickets'] {
  const { id, deviceId, rank, type, gender, state, createdAt, expiresAt } = ticket;
  return {
    id,
    userId: ticket.member.id,
    deviceId,
    rank,
    type,
    gender,
    typeFilter: ticket.wants.types.join(),
    genderFilter: ticket.wants.gender,
    away: Number(ticket.away),
    state,
    createdAt,
    expiresAt,
  };
}

function proposalRow(meeting: Meeting): CallTables['proposals'] {
  const { id, origin, ringId, state, createdAt, expiresAt } = meeting;
  const [a, b] = meeting.seats;
  return {
    id,
    origin,
    ringId,
    userA: a.member.id,
    userB: b.member.id,
    deviceA: a.deviceId,
    deviceB: b.deviceId,
    decisionA: a.decision,
    decisionB: b.decision,
    connectEarly: Number(meeting.connectEarly),
    state,
    createdAt,
    expiresAt,
  };
}

export function rowsOf({ tickets, proposals, calls, quotas }: Output): Rows {
  return {
    tickets: [...tickets].map(ticketRow),
    proposals: [...proposals].map(proposalRow),
    calls: [...calls].flatMap(({ id, origin, seats: [a, b], call }) =>
      call ? { id, origin, userA: a.member.id, userB: b.member.id, ...call } : [],
    ),
    genderSearches: [...quotas].flatMap(({ id, facts: { quota } }) =>
      quota ? { userId: id, ...quota } : [],
    ),
  };
}

export function membersIn({ tickets, proposals }: LiveRows): string[] {
  const pairs = proposals.flatMap(({ userA, userB }) => [userA, userB]);
  return [...new Set([...tickets.map(({ userId }) => userId), ...pairs])];
}

/** Fills an empty board from the tables. A device without a line counts as dropped just now. */
export function restore(
  board: Board,
  rows: LiveRows,
  facts: Map<string, Facts>,
  now: number,
): void {
  for (const [id, known] of facts) board.changed(memberWith(board, id, known));
  for (const { userId, typeFilter, genderFilter, away, ...fields } of rows.tickets) {
    const member = board.known(userId);
    const types = typeFilter ? (typeFilter.split(',') as TypeCode[]) : [];
    const wants = { types, gender: genderFilter };
    member.ticket = { ...fields, member, wants, away: away === 1, place: null };
    board.lastRank = Math.max(board.lastRank, fields.rank);
  }
  const starts = new Map(rows.calls.map(({ id, startedAt }) => [id, startedAt]));
  for (const row of rows.proposals) {
    const { userA, userB, deviceA, deviceB, decisionA, decisionB, connectEarly, ...fields } = row;
    const startedAt = starts.get(row.id);
    const call = startedAt === undefined ? null : { startedAt, endedAt: null, endReason: null };
    const meeting = seatPair({ ...fields, connectEarly: connectEarly === 1, call }, [
      { member: board.known(userA), deviceId: deviceA, decision: decisionA },
      { member: board.known(userB), deviceId: deviceB, decision: decisionB },
    ]);
    board.meetings.add(meeting);
  }
  // A commit that seemed to fail may have ended what these were doing.
  for (const [userId, lines] of board.lines) {
    if (facts.has(userId)) continue;
    for (const line of lines) board.send(userId, line, 'activity.changed', { state: 'idle' });
  }
  // What ran out meanwhile must end before anything is matched.
  board.now = now;
  for (const member of board.members.values()) schedule(board, member);
  learn(board, facts, now);
}

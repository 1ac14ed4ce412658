import type { TypeCode } from '@voicematch/protocol';
import type { CallTables } from '../../db/tables/calls';
import { schedule } from './deadlines';
import {
  createSession,
  type CallRecord,
  type CallSession,
  type MemberSnapshot,
  type Ticket,
} from './model';
import { withdrawStaleNotice } from './noticeEvents';
import type { Reads } from './reads';
import type { Output, SwitchboardState } from './state';
import { applySnapshots, upsertMember } from './step';

export type Rows = { [Table in keyof CallTables]: CallTables[Table][] };
/** The rows of every search, preview and call that is going on, with each call's proposal. */
export type LiveRows = Omit<Rows, 'genderSearches'>;

function ticketRow(ticket: Ticket): CallTables['tickets'] {
  const { id, deviceId, rank, type, gender, unanswered, state, ending, createdAt, expiresAt } =
    ticket;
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
    unanswered,
    state,
    ending,
    createdAt,
    expiresAt,
  };
}

function proposalRow(session: CallSession): CallTables['proposals'] {
  const { id, origin, ringId, crossedRingId, state, createdAt, expiresAt } = session;
  const [a, b] = session.participants;
  return {
    id,
    origin,
    ringId,
    crossedRingId,
    userA: a.member.id,
    userB: b.member.id,
    deviceA: a.deviceId,
    deviceB: b.deviceId,
    decisionA: a.decision,
    decisionB: b.decision,
    connectEarly: Number(session.connectEarly),
    state,
    createdAt,
    expiresAt,
  };
}

function callRow({ id, origin, participants: [a, b], call }: CallSession): CallTables['calls'][] {
  if (!call) return [];
  const { flowingSince, ...stored } = call;
  return [{ id, origin, userA: a.member.id, userB: b.member.id, ...stored }];
}

export function rowsOf({ tickets, proposals, calls, quotas }: Output): Rows {
  return {
    tickets: [...tickets].map(ticketRow),
    proposals: [...proposals].map(proposalRow),
    calls: [...calls].flatMap(callRow),
    genderSearches: [...quotas].flatMap(({ id, snapshot: { quota } }) =>
      quota ? { userId: id, ...quota } : [],
    ),
  };
}

export function readsToRestore({ tickets, proposals }: LiveRows): Reads {
  const pairs = proposals.flatMap(({ userA, userB }) => [userA, userB]);
  const userIds = [...new Set([...tickets.map(({ userId }) => userId), ...pairs])];
  return { userIds, historyIds: userIds, tickets: [] };
}

/** Fills an empty state from the tables. A device without a connection counts as dropped just now. */
export function restore(
  state: SwitchboardState,
  rows: LiveRows,
  snapshots: Map<string, MemberSnapshot>,
  now: number,
): void {
  for (const [id, snapshot] of snapshots) state.changed(upsertMember(state, id, snapshot));
  for (const { userId, typeFilter, genderFilter, away, ...fields } of rows.tickets) {
    const member = state.requireMember(userId);
    const types = typeFilter ? (typeFilter.split(',') as TypeCode[]) : [];
    const wants = { types, gender: genderFilter };
    member.ticket = { ...fields, member, wants, away: away === 1, place: null };
    state.lastRank = Math.max(state.lastRank, fields.rank);
  }
  const calls = new Map(
    rows.calls.map(({ id, startedAt, talkedMs }): [string, CallRecord] => [
      id,
      { startedAt, endedAt: null, endReason: null, talkedMs, flowingSince: null },
    ]),
  );
  for (const row of rows.proposals) {
    const { userA, userB, deviceA, deviceB, decisionA, decisionB, connectEarly, ...fields } = row;
    const call = calls.get(row.id) ?? null;
    const session = createSession({ ...fields, connectEarly: connectEarly === 1, call }, [
      { member: state.requireMember(userA), deviceId: deviceA, decision: decisionA },
      { member: state.requireMember(userB), deviceId: deviceB, decision: decisionB },
    ]);
    state.sessions.add(session);
  }
  // A commit that seemed to fail may have ended what these were doing.
  for (const [userId, connections] of state.connections) {
    for (const connection of connections) {
      if (!snapshots.has(userId))
        state.send(userId, connection, 'activity.changed', { state: 'idle' });
      withdrawStaleNotice(state, userId, connection);
    }
  }
  // What ran out meanwhile must end before anything is matched.
  state.now = now;
  for (const member of state.members.values()) schedule(state, member);
  applySnapshots(state, snapshots, now);
}

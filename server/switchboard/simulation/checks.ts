import { fitEachOther, RECONNECT_MS, REMATCH_MS, type Activity } from '@voicematch/protocol';
import assert from 'node:assert/strict';
import { Board, Output } from '../board';
import { nextDue } from '../deadlines';
import type { Facts, Meeting } from '../model';
import { restore, rowsOf, type LiveRows } from '../rows';
import { activityView } from '../views';
import { eitherBlocks, type Person } from './world';

type People = Map<string, Person>;
type Asking = Person & Required<Pick<Person, 'asked'>>;

/**
 * Compares the matches that a step made with a brute-force search, which knows only what people
 * asked for. Equal pairs also mean that no filter, block or 24 hour rule was broken, that nobody
 * absent was proposed, and that no two fitting tickets were left waiting.
 */
export function checkMatches(board: Board, people: People, made: Meeting[]): void {
  const pairs = made.map(({ seats }) => seats.map(({ member }) => member.id));
  const waiting = [...people.values()]
    .filter((person): person is Asking => {
      const member = board.members.get(person.id);
      if (!member?.ticket || (member.seat && !made.includes(member.seat.meeting))) return false;
      assert.equal(member.ticket.id, person.asked?.id, 'a ticket that nobody asked for');
      return person.asked?.device.line?.away === false;
    })
    .sort((a, b) => a.asked.order - b.asked.order);

  const fits = (a: Asking, b: Asking): boolean =>
    fitEachOther({ ...a, wants: a.asked.wants }, { ...b, wants: b.asked.wants }) &&
    !eitherBlocks(a, b) &&
    (a.proposedAt.get(b.id) ?? -Infinity) + REMATCH_MS <= board.now;

  const expected: string[][] = [];
  for (let oldest = waiting.shift(); oldest; oldest = waiting.shift()) {
    const index = waiting.findIndex((other) => fits(oldest, other));
    if (index >= 0) expected.push([oldest.id, ...waiting.splice(index, 1).map(({ id }) => id)]);
  }
  assert.deepEqual(pairs.sort(), expected.sort(), 'matches differ from the oldest-first oracle');
}

/** Checks the committed rows: one activity each, nothing forbidden, and nothing overdue. */
export function checkRows(board: Board, people: People, { tickets, proposals }: LiveRows): void {
  const alarm = nextDue(board)?.wakeAt ?? Infinity;
  const due = (at: number, what: string): void => {
    assert.ok(alarm <= at, `no alarm is set for ${what}`);
    assert.ok(at >= board.now, `${what} is overdue`);
  };
  const seated = new Map<string, string>();
  for (const {
    userA,
    userB,
    deviceA,
    deviceB,
    state,
    expiresAt,
    decisionA,
    decisionB,
  } of proposals) {
    const [a, b] = [people.get(userA), people.get(userB)] as [Person, Person];
    assert.ok(
      !a.banned && !b.banned && !eitherBlocks(a, b),
      'a blocked or banned member is in a meeting',
    );
    for (const { id } of [a, b]) {
      assert.ok(!seated.has(id), 'a member is in two meetings');
      seated.set(id, state);
    }
    if (state === 'open') {
      due(expiresAt, 'a proposal');
      continue;
    }
    assert.deepEqual([decisionA, decisionB], ['call', 'call'], 'a call without both agreeing');
    for (const device of [...a.devices, ...b.devices]) {
      const inCall = device.id === deviceA || device.id === deviceB;
      if (inCall && !device.line)
        due(Math.max(board.now, device.droppedAt + RECONNECT_MS), 'a dropped call');
    }
  }
  assert.equal(new Set(tickets.map(({ userId }) => userId)).size, tickets.length, 'two tickets');
  for (const { userId, state, expiresAt } of tickets) {
    assert.ok(!people.get(userId)?.banned, 'a banned member is searching');
    assert.equal(seated.get(userId), state === 'proposed' ? 'open' : undefined, 'two activities');
    if (state === 'searching') due(expiresAt, 'a ticket');
  }
}

function gist(activity: Activity | null): string {
  if (!activity || activity.state === 'idle') return String(activity?.state);
  if (activity.elsewhere) return `${activity.state} elsewhere`;
  if (activity.state === 'searching')
    return `${activity.ticket.id} ${activity.ticket.types} ${activity.ticket.gender}`;
  if (activity.state === 'previewing')
    return `${activity.proposal.proposalId} ${activity.proposal.saidCall}`;
  return `call ${activity.call.callId} ${activity.call.partnerReturnsInMs === null}`;
}

/** Every connected device has been told the truth, so that no screen is stuck. */
export function checkDevices(board: Board, people: People): void {
  for (const { id, devices } of people.values()) {
    for (const device of devices.filter(({ line }) => line)) {
      const truth = activityView(board, board.members.get(id), device.id);
      assert.equal(gist(device.heard), gist(truth), 'a device was left out of date');
    }
  }
}

function snapshot({ members, pool, meetings }: Board): unknown {
  const everything = new Output();
  for (const { ticket } of members.values()) if (ticket) everything.tickets.add(ticket);
  for (const meeting of meetings) {
    everything.proposals.add(meeting);
    everything.calls.add(meeting);
  }
  const { tickets, proposals, calls } = rowsOf(everything);
  const byId = <Row extends { id: string }>(rows: Row[]): unknown =>
    new Map(rows.map((row) => [row.id, row]));
  const waiting = new Set([...pool.values()].map(({ id }) => id));
  return {
    members: new Set(members.keys()),
    waiting,
    rows: [byId(tickets), byId(proposals), byId(calls)],
  };
}

export function checkRebuild(board: Board, rows: LiveRows, facts: Map<string, Facts>): void {
  const rebuilt = new Board(board.rules, board.lines);
  restore(rebuilt, rows, facts, board.now);
  assert.deepEqual(
    snapshot(rebuilt),
    snapshot(board),
    'the rebuilt state differs from the live one',
  );
}

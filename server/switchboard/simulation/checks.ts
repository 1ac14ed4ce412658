import { fitEachOther, MAX_UNANSWERED, RECONNECT_MS, type Activity } from '@voicematch/protocol';
import assert from 'node:assert/strict';
import { nextDue } from '../steps/deadlines';
import type { CallSession, Member, MemberSnapshot } from '../steps/model';
import { restore, rowsOf, type LiveRows } from '../steps/rows';
import { Output, SwitchboardState } from '../steps/state';
import { activityView } from '../steps/views';
import { eitherBlocks, mayMeet, type Asking, type People, type Person } from './world';

/** Whether the member is kept from the pool for going too fast. A restart forgets that. */
export function isSlowedDown({ ticket, history }: Member, now: number): boolean {
  return Boolean(ticket && (ticket.away ? history.starts : history.skips).readyAt > now);
}

/** Who could be proposed, oldest first, were it not for the matches just `made`. */
export function whoIsWaiting(
  state: SwitchboardState,
  people: People,
  made: CallSession[] = [],
): Asking[] {
  return [...people.values()]
    .filter((person): person is Asking => {
      const member = state.members.get(person.id);
      if (!member?.ticket || (member.participant && !made.includes(member.participant.session)))
        return false;
      assert.equal(member.ticket.id, person.asked?.id, 'a ticket that nobody asked for');
      const { device, unanswered } = (person as Asking).asked;
      const present = device.connection !== null && device.connection.presence !== 'away';
      return present && unanswered < MAX_UNANSWERED && !isSlowedDown(member, state.now);
    })
    .sort((a, b) => a.asked.order - b.asked.order);
}

/**
 * Compares the matches that a step made with a brute-force search, which knows only what people
 * asked for. Equal pairs also mean that no filter, block or 24 hour rule was broken, that nobody
 * absent or held was proposed, and that no two fitting tickets were left waiting.
 */
export function checkMatches(state: SwitchboardState, people: People, made: CallSession[]): void {
  const pairs = made.map(({ participants }) => participants.map(({ member }) => member.id));
  const waiting = whoIsWaiting(state, people, made);
  const fits = (a: Asking, b: Asking): boolean =>
    fitEachOther(a.asked, b.asked) && mayMeet(a, b, state.now);

  const expected: string[][] = [];
  for (let oldest = waiting.shift(); oldest; oldest = waiting.shift()) {
    const index = waiting.findIndex((other) => fits(oldest, other));
    if (index >= 0) expected.push([oldest.id, ...waiting.splice(index, 1).map(({ id }) => id)]);
  }
  assert.deepEqual(pairs.sort(), expected.sort(), 'matches differ from the oldest-first oracle');
}

/** Checks the committed rows: one activity each, nothing forbidden, and nothing overdue. */
export function checkRows(
  state: SwitchboardState,
  people: People,
  { tickets, proposals }: LiveRows,
): void {
  const alarm = nextDue(state)?.deadlineAt ?? Infinity;
  const due = (at: number, what: string): void => {
    assert.ok(alarm <= at, `no alarm is set for ${what}`);
    assert.ok(at >= state.now, `${what} is overdue`);
  };
  const inSession = new Map<string, string>();
  for (const {
    userA,
    userB,
    deviceA,
    deviceB,
    state: status,
    expiresAt,
    decisionA,
    decisionB,
  } of proposals) {
    const [a, b] = [people.get(userA), people.get(userB)] as [Person, Person];
    assert.ok(
      !a.banned && !b.banned && !eitherBlocks(a, b),
      'a blocked or banned member is in a session',
    );
    for (const { id } of [a, b]) {
      assert.ok(!inSession.has(id), 'a member is in two sessions');
      inSession.set(id, status);
    }
    if (status === 'open') {
      due(expiresAt, 'a proposal');
      continue;
    }
    assert.deepEqual([decisionA, decisionB], ['call', 'call'], 'a call without both agreeing');
    for (const device of [...a.devices, ...b.devices]) {
      const inCall = device.id === deviceA || device.id === deviceB;
      if (inCall && !device.connection)
        due(Math.max(state.now, device.droppedAt + RECONNECT_MS), 'a dropped call');
    }
  }
  assert.equal(new Set(tickets.map(({ userId }) => userId)).size, tickets.length, 'two tickets');
  for (const { userId, state, expiresAt } of tickets) {
    assert.ok(!people.get(userId)?.banned, 'a banned member is searching');
    assert.equal(
      inSession.get(userId),
      state === 'proposed' ? 'open' : undefined,
      'two activities',
    );
    if (state === 'searching') due(expiresAt, 'a ticket');
  }
}

function gist(activity: Activity | null): string {
  if (!activity || activity.state === 'idle') return String(activity?.state);
  if (activity.elsewhere) return `${activity.state} elsewhere ${activity.activityId}`;
  if (activity.state === 'searching')
    return `${activity.ticket.id} ${activity.ticket.types} ${activity.ticket.gender} ${activity.ticket.hold}`;
  if (activity.state === 'previewing')
    return `${activity.proposal.proposalId} ${activity.proposal.saidCall}`;
  return `call ${activity.call.callId} ${activity.call.partnerReturnsInMs === null}`;
}

/** Every connected device has been told the truth, so that no screen is stuck. */
export function checkDevices(state: SwitchboardState, people: People): void {
  for (const { id, devices } of people.values()) {
    for (const device of devices.filter(({ connection }) => connection)) {
      const truth = activityView(state, state.members.get(id), device.id);
      assert.equal(gist(device.heard), gist(truth), 'a device was left out of date');
    }
  }
}

function summarize({ members, pool, sessions }: SwitchboardState): unknown {
  const everything = new Output();
  for (const { ticket } of members.values()) if (ticket) everything.tickets.add(ticket);
  for (const session of sessions) {
    everything.proposals.add(session);
    everything.calls.add(session);
  }
  const { tickets, proposals, calls } = rowsOf(everything);
  const byId = <Row extends { id: string }>(rows: Row[]): unknown =>
    new Map(rows.map((row) => [row.id, row]));
  const waiting = new Set([...pool.values()].map(({ id }) => id));
  // A call's time with sound is left out: it is stored only about once a second.
  return {
    members: new Set(members.keys()),
    waiting,
    rows: [byId(tickets), byId(proposals), byId(calls.map(({ talkedMs, ...call }) => call))],
  };
}

export function checkRebuild(
  state: SwitchboardState,
  rows: LiveRows,
  snapshot: Map<string, MemberSnapshot>,
): void {
  const rebuilt = new SwitchboardState(state.rules, state.connections);
  restore(rebuilt, rows, snapshot, state.now);
  assert.deepEqual(
    summarize(rebuilt),
    summarize(state),
    'the rebuilt state differs from the live one',
  );
}

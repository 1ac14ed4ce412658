import { HOUR, MINUTE, REMATCH_MS, SECOND } from '@voicematch/protocol';
import assert from 'node:assert/strict';
import type { OutboundEvent } from '../../members/outboundEvents';
import { SeededRandom } from '../../testing/seededRandom';
import type { Command } from '../steps/commands';
import { nextDue } from '../steps/deadlines';
import type { CallSession, MemberSnapshot } from '../steps/model';
import { nextBatchAt, readsFor, type Reads } from '../steps/reads';
import { readsToRestore, restore, rowsOf } from '../steps/rows';
import { SwitchboardState, type Rules } from '../steps/state';
import { applySnapshots, flush, step } from '../steps/step';
import { checkDevices, checkMatches, checkRebuild, checkRows, isSlowedDown } from './checks';
import { followClosing, followCommand, followMatch, followRestart } from './follow';
import { createPerson, nextChange, nextMove, type Scenario } from './moves';
import { checkInterruption, checkNotices, followWaits } from './noticeChecks';
import { FakeDatabase, type People, type Person } from './world';

const POPULATION = 16;

/** Drives the switchboard in batches, with seeded random members, and checks every step. */
export class Simulation {
  /** How often each kind of event, refusal and ending occurred. */
  readonly tally: Record<string, number> = {};
  #steps = 0;
  #ids = 0;
  #now = Date.UTC(2027, 0, 1);
  #state: SwitchboardState;
  readonly #people: People;
  readonly #scenario: Scenario;
  readonly #database: FakeDatabase;
  #open = new Set<CallSession>();

  /** `tamper` lies to the switchboard, to show that the checks notice a broken rule. */
  constructor(
    seed: number,
    private readonly tamper: (snapshot: MemberSnapshot) => void = () => {},
  ) {
    const random = new SeededRandom(seed);
    const people = Array.from({ length: POPULATION }, (_, index) => createPerson(random, index));
    const newId = (): string => String(++this.#ids);
    const rules: Rules = {
      relay: { urls: [], secret: 'simulated' },
      directFriendCalls: true,
      // Small and quick, so that so few people fill them.
      waves: { gapsMs: [SECOND, 2 * SECOND], size: 1 },
      newId,
    };
    this.#people = new Map(people.map((person) => [person.id, person]));
    this.#scenario = { random, people, newId, sessionIds: [] };
    this.#database = new FakeDatabase(this.#people);
    this.#state = new SwitchboardState(rules);
  }

  run(steps: number): void {
    const { random, people } = this.#scenario;
    while (this.#steps < steps) {
      if (random.chance(40)) this.#passTime();
      if (random.below(400) === 0) this.#restart();
      if (random.chance(3)) this.#batch([nextChange(this.#scenario, random.pick(people))]);
      // Often one member's commands share a batch, as a double tap's do.
      const person = random.pick(people);
      const move = (): Command =>
        nextMove(
          this.#scenario,
          random.pick((random.chance(40) ? person : random.pick(people)).devices),
        );
      this.#batch(Array.from({ length: random.pick([1, 1, 2, 6]) }, move));
    }
    this.#drain();
  }

  #passTime(): void {
    const { random, people } = this.#scenario;
    const due = nextDue(this.#state)?.deadlineAt ?? Infinity;
    const lapse = Math.min(
      ...[...random.pick(people).proposedAt.values()]
        .map((at) => at + REMATCH_MS)
        .filter((at) => at > this.#now),
    );
    const roll = random.below(200);
    let time = this.#now + random.below(SECOND);
    if (roll < 12 && due < this.#now + 6 * MINUTE) time = due - random.below(2);
    else if (roll === 12 && lapse < Infinity) time = lapse - random.below(20 * SECOND);
    else if (roll === 13) time += random.below(12 * HOUR);
    this.#now = Math.max(this.#now, time);
    this.#batch([{ kind: 'tick' }]);
  }

  /** A crash loses every socket. A failed commit rebuilds the state and keeps them. */
  #restart(): void {
    const crashed = this.#scenario.random.chance(50);
    followRestart(this.#people, crashed, this.#now);
    this.#state = new SwitchboardState(
      this.#state.rules,
      crashed ? new Map() : this.#state.connections,
    );
    const rows = this.#database.live();
    restore(this.#state, rows, this.#read(readsToRestore(rows)), this.#now);
    const stored = new Set(rows.proposals.map(({ id }) => id));
    this.#open = new Set([...this.#state.sessions].filter(({ id }) => stored.has(id)));
    this.#count('restart');
    this.#batch([{ kind: 'tick' }]);
  }

  /** With everybody gone, nothing may be left once the longest deadline has passed. */
  #drain(): void {
    this.#batch(['east', 'west', 'north'].map((serverId) => ({ kind: 'serverLost', serverId })));
    this.#now += 6 * MINUTE;
    this.#batch([{ kind: 'tick' }]);
    const { members, sessions, pool, audience } = this.#state;
    const { quietUntil, lastRank, ...collections } = audience;
    for (const [name, { size }] of Object.entries({ members, sessions, pool, ...collections }))
      assert.equal(size, 0, `${name} isn't empty`);
  }

  #batch(commands: Command[]): void {
    const state = this.#state;
    const people = this.#people;
    applySnapshots(state, this.#read(readsFor(state, commands)), this.#now);
    this.#checkSessions();
    for (const command of commands) {
      const { ticket, participant } =
        state.members.get('userId' in command ? command.userId : '') ?? {};
      const outcome = step(state, command, this.#now);
      this.#steps++;
      if ('refused' in outcome) this.#count(outcome.refused.code);
      else followCommand(state, people, command, { ticket, participant, order: this.#steps });
      this.#checkSessions();
    }
    const output = flush(state);
    this.#database.commit(rowsOf(output), this.#now);
    for (const event of output.events) this.#deliver(event);
    const rows = this.#database.live();
    checkRows(state, people, rows);
    checkDevices(state, people);
    if (nextBatchAt(state) <= this.#now) return this.#batch([{ kind: 'tick' }]);
    checkNotices(state, people);
    const slowed = [...state.members.values()].some((member) => isSlowedDown(member, this.#now));
    if (this.#scenario.random.chance(3) && !slowed)
      checkRebuild(state, rows, this.#read(readsToRestore(rows)));
  }

  #deliver({ to, event, payload }: OutboundEvent): void {
    const person = this.#people.get(to.userId) as Person;
    const device = person.devices.find(({ connection }) => connection?.socketId === to.socketId);
    if (event === 'activity.changed') {
      if (device) device.heard = payload;
      if ('ticket' in payload && payload.ticket.hold) this.#count(`held ${payload.ticket.hold}`);
    }
    if (event === 'match.waiting') {
      if (device) device.showsNotice = payload.waiting;
      if (payload.interrupt) checkInterruption(person, this.#now);
      if (payload.waiting) this.#count(payload.interrupt ? 'interruption' : 'quiet notice');
    }
    this.#count(
      event === 'call.closed' ? payload.reason : 'cause' in payload ? String(payload.cause) : event,
    );
  }

  /** Takes in the proposals that closed and opened in a step, and checks the new matches. */
  #checkSessions(): void {
    const { sessions } = this.#state;
    for (const session of this.#open)
      if (!sessions.has(session)) followClosing(this.#people, session);
    const opened = [...sessions].filter((session) => !this.#open.has(session));
    this.#open = new Set(sessions);
    const matches = opened.filter(({ origin }) => origin === 'match');
    checkMatches(this.#state, this.#people, matches);
    for (const session of opened) {
      this.#scenario.sessionIds = [...this.#scenario.sessionIds.slice(-9), session.id];
      this.#count(session.origin);
    }
    for (const session of matches) followMatch(this.#people, session);
    followWaits(this.#state, this.#people);
  }

  #read(reads: Reads): Map<string, MemberSnapshot> {
    const snapshots = this.#database.read(reads, this.#now);
    snapshots.forEach(this.tamper);
    return snapshots;
  }

  #count(what: string): void {
    this.tally[what] = (this.tally[what] ?? 0) + 1;
  }
}

import {
  ANYONE,
  DAY,
  FREE_GENDER_SEARCHES,
  GENDERS,
  HOUR,
  MINUTE,
  REMATCH_MS,
  SECOND,
} from '@voicematch/protocol';
import assert from 'node:assert/strict';
import { SeededRandom } from '../../testing/seededRandom';
import type { Command, Outcome } from '../steps/commands';
import { nextDue } from '../steps/deadlines';
import type { CallSession, MemberSnapshot } from '../steps/model';
import { membersIn, restore, rowsOf } from '../steps/rows';
import { SwitchboardState, type Rules } from '../steps/state';
import { applySnapshots, flush, membersToRead, step } from '../steps/step';
import { checkDevices, checkMatches, checkRebuild, checkRows } from './checks';
import { nextMove, nextSanction, TYPES, type Scenario } from './moves';
import { FakeDatabase, type Device, type Person } from './world';

const POPULATION = 16;

function createPerson(random: SeededRandom, index: number): Person {
  const person: Person = {
    id: `member-${index}`,
    type: random.pick(TYPES),
    gender: random.pick(GENDERS),
    premium: random.chance(20),
    banned: false,
    blocks: new Set(),
    devices: [],
    proposedAt: new Map(),
    genderSearches: { day: 0, count: 0 },
  };
  const names = random.chance(40) ? ['phone', 'laptop'] : ['phone'];
  person.devices = names.map((name) => ({
    id: `${person.id}-${name}`,
    person,
    connection: null,
    droppedAt: 0,
    heard: null,
  }));
  return person;
}

/** Drives the switchboard as the runner does, with seeded random members, and checks every step. */
export class Simulation {
  /** How often each kind of event, refusal and ending occurred. */
  readonly tally: Record<string, number> = {};
  #steps = 0;
  #ids = 0;
  #now = Date.UTC(2027, 0, 1);
  #state: SwitchboardState;
  readonly #people: Map<string, Person>;
  readonly #scenario: Scenario;
  readonly #database: FakeDatabase;
  readonly #seen = new WeakSet<CallSession>();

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
      if (random.chance(3)) this.#batch([nextSanction(this.#scenario, random.pick(people))]);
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
    for (const device of this.#devices()) if (crashed || !device.connection) this.#drop(device);
    this.#state = new SwitchboardState(
      this.#state.rules,
      crashed ? new Map() : this.#state.connections,
    );
    const rows = this.#database.live();
    restore(this.#state, rows, this.#snapshot(membersIn(rows)), this.#now);
    for (const session of this.#state.sessions) this.#seen.add(session);
    this.#count('restart');
    this.#batch([{ kind: 'tick' }]);
  }

  /** With everybody gone, nothing may be left once the longest deadline has passed. */
  #drain(): void {
    this.#batch(['east', 'west', 'north'].map((serverId) => ({ kind: 'serverLost', serverId })));
    this.#now += 6 * MINUTE;
    this.#batch([{ kind: 'tick' }]);
    const { members, sessions, pool } = this.#state;
    assert.deepEqual([members.size, sessions.size, pool.size], [0, 0, 0], 'somebody is stuck');
  }

  #batch(commands: Command[]): void {
    const state = this.#state;
    applySnapshots(state, this.#snapshot(commands.flatMap(membersToRead)), this.#now);
    this.#checkNewMatches();
    for (const command of commands) {
      const before = state.members.get('userId' in command ? command.userId : '')?.ticket;
      const outcome = step(state, command, this.#now);
      this.#steps++;
      this.#follow(command, outcome, !before);
      this.#checkNewMatches();
    }
    const output = flush(state);
    this.#database.commit(rowsOf(output), this.#now);
    for (const { to, event, payload } of output.events) {
      const device = this.#people
        .get(to.userId)
        ?.devices.find(({ connection }) => connection?.socketId === to.socketId);
      if (event === 'activity.changed' && device) device.heard = payload;
      this.#count(
        event === 'call.closed'
          ? payload.reason
          : 'cause' in payload
            ? String(payload.cause)
            : event,
      );
    }
    const rows = this.#database.live();
    checkRows(state, this.#people, rows);
    checkDevices(state, this.#people);
    if (this.#scenario.random.chance(3) && (nextDue(state)?.deadlineAt ?? Infinity) > this.#now) {
      checkRebuild(state, rows, this.#snapshot(membersIn(rows)));
    }
  }

  /** Keeps the world's own record of what was asked for and who is connected. */
  #follow(command: Command, outcome: Outcome, hadNoTicket: boolean): void {
    if ('refused' in outcome) return this.#count(outcome.refused.code);
    for (const device of this.#devices()) {
      const { connection, person } = device;
      if (command.kind === 'connect' && command.connection.deviceId === device.id)
        device.connection = command.connection;
      if (command.kind === 'disconnect' && connection?.socketId === command.socketId)
        this.#drop(device);
      if (command.kind === 'serverLost' && connection?.serverId === command.serverId)
        this.#drop(device);
      if (!('deviceId' in command) || command.deviceId !== device.id) continue;
      if (command.kind === 'presence' && connection)
        device.connection = { ...connection, away: command.away };
      if (command.kind === 'widen' && person.asked) person.asked.wants = ANYONE;
      if (command.kind === 'start' && hadNoTicket && this.#state.members.get(person.id)?.ticket) {
        assert.notEqual(command.id, person.asked?.id, 'a repeated Start made a second ticket');
        person.asked = { id: command.id, order: this.#steps, wants: command, device };
        if (command.gender && !person.premium) this.#chargeGenderSearch(person);
      }
    }
  }

  #chargeGenderSearch(person: Person): void {
    const day = Math.floor(this.#now / DAY);
    const count = person.genderSearches.day === day ? person.genderSearches.count + 1 : 1;
    assert.ok(count <= FREE_GENDER_SEARCHES, 'too many gender searches');
    person.genderSearches = { day, count };
  }

  #checkNewMatches(): void {
    const opened = [...this.#state.sessions].filter((session) => !this.#seen.has(session));
    const matches = opened.filter(({ origin }) => origin === 'match');
    checkMatches(this.#state, this.#people, matches);
    for (const session of opened) {
      this.#seen.add(session);
      this.#scenario.sessionIds = [...this.#scenario.sessionIds.slice(-9), session.id];
      this.#count(session.origin);
    }
    for (const { participants } of matches) {
      const [a, b] = participants.map(({ member }) => this.#people.get(member.id)) as [
        Person,
        Person,
      ];
      a.proposedAt.set(b.id, this.#now);
      b.proposedAt.set(a.id, this.#now);
    }
  }

  #snapshot(userIds: string[]): Map<string, MemberSnapshot> {
    const snapshot = new Map(userIds.map((id) => [id, this.#database.snapshot(id, this.#now)]));
    snapshot.forEach(this.tamper);
    return snapshot;
  }

  #devices(): Device[] {
    return this.#scenario.people.flatMap(({ devices }) => devices);
  }

  #drop(device: Device): void {
    Object.assign(device, { connection: null, heard: null, droppedAt: this.#now });
  }

  #count(what: string): void {
    this.tally[what] = (this.tally[what] ?? 0) + 1;
  }
}

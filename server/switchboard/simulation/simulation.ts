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
import { Dice } from '../../testing/dice';
import { Board, type Rules } from '../board';
import type { Command, Outcome } from '../commands';
import { nextDue } from '../deadlines';
import type { Facts, Meeting } from '../model';
import { membersIn, restore, rowsOf } from '../rows';
import { flush, learn, membersToRead, step } from '../step';
import { checkDevices, checkMatches, checkRebuild, checkRows } from './checks';
import { nextMove, nextSanction, TYPES, type Table } from './moves';
import { Ledger, type Device, type Person } from './world';

const POPULATION = 16;

function createPerson(dice: Dice, index: number): Person {
  const person: Person = {
    id: `member-${index}`,
    type: dice.pick(TYPES),
    gender: dice.pick(GENDERS),
    premium: dice.chance(20),
    banned: false,
    blocks: new Set(),
    devices: [],
    proposedAt: new Map(),
    genderSearches: { day: 0, count: 0 },
  };
  const names = dice.chance(40) ? ['phone', 'laptop'] : ['phone'];
  person.devices = names.map((name) => ({
    id: `${person.id}-${name}`,
    person,
    line: null,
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
  #board: Board;
  readonly #people: Map<string, Person>;
  readonly #table: Table;
  readonly #ledger: Ledger;
  readonly #seen = new WeakSet<Meeting>();

  /** `tamper` lies to the switchboard, to show that the checks notice a broken rule. */
  constructor(
    seed: number,
    private readonly tamper: (facts: Facts) => void = () => {},
  ) {
    const dice = new Dice(seed);
    const people = Array.from({ length: POPULATION }, (_, index) => createPerson(dice, index));
    const newId = (): string => String(++this.#ids);
    const rules: Rules = {
      relay: { urls: [], secret: 'simulated' },
      directFriendCalls: true,
      newId,
    };
    this.#people = new Map(people.map((person) => [person.id, person]));
    this.#table = { dice, people, newId, meetingIds: [] };
    this.#ledger = new Ledger(this.#people);
    this.#board = new Board(rules);
  }

  run(steps: number): void {
    const { dice, people } = this.#table;
    while (this.#steps < steps) {
      if (dice.chance(40)) this.#passTime();
      if (dice.below(400) === 0) this.#restart();
      if (dice.chance(3)) this.#batch([nextSanction(this.#table, dice.pick(people))]);
      // Often one member's commands share a batch, as a double tap's do.
      const person = dice.pick(people);
      const move = (): Command =>
        nextMove(this.#table, dice.pick((dice.chance(40) ? person : dice.pick(people)).devices));
      this.#batch(Array.from({ length: dice.pick([1, 1, 2, 6]) }, move));
    }
    this.#drain();
  }

  #passTime(): void {
    const { dice, people } = this.#table;
    const due = nextDue(this.#board)?.wakeAt ?? Infinity;
    const lapse = Math.min(
      ...[...dice.pick(people).proposedAt.values()]
        .map((at) => at + REMATCH_MS)
        .filter((at) => at > this.#now),
    );
    const roll = dice.below(200);
    let time = this.#now + dice.below(SECOND);
    if (roll < 12 && due < this.#now + 6 * MINUTE) time = due - dice.below(2);
    else if (roll === 12 && lapse < Infinity) time = lapse - dice.below(20 * SECOND);
    else if (roll === 13) time += dice.below(12 * HOUR);
    this.#now = Math.max(this.#now, time);
    this.#batch([{ kind: 'tick' }]);
  }

  /** A crash loses every socket. A failed commit rebuilds the state and keeps them. */
  #restart(): void {
    const crashed = this.#table.dice.chance(50);
    for (const device of this.#devices()) if (crashed || !device.line) this.#drop(device);
    this.#board = new Board(this.#board.rules, crashed ? new Map() : this.#board.lines);
    const rows = this.#ledger.live();
    restore(this.#board, rows, this.#facts(membersIn(rows)), this.#now);
    for (const meeting of this.#board.meetings) this.#seen.add(meeting);
    this.#count('restart');
    this.#batch([{ kind: 'tick' }]);
  }

  /** With everybody gone, nothing may be left once the longest deadline has passed. */
  #drain(): void {
    this.#batch(['east', 'west', 'north'].map((serverId) => ({ kind: 'serverLost', serverId })));
    this.#now += 6 * MINUTE;
    this.#batch([{ kind: 'tick' }]);
    const { members, meetings, pool } = this.#board;
    assert.deepEqual([members.size, meetings.size, pool.size], [0, 0, 0], 'somebody is stuck');
  }

  #batch(commands: Command[]): void {
    const board = this.#board;
    learn(board, this.#facts(commands.flatMap(membersToRead)), this.#now);
    this.#checkNewMatches();
    for (const command of commands) {
      const before = board.members.get('userId' in command ? command.userId : '')?.ticket;
      const outcome = step(board, command, this.#now);
      this.#steps++;
      this.#follow(command, outcome, !before);
      this.#checkNewMatches();
    }
    const output = flush(board);
    this.#ledger.commit(rowsOf(output), this.#now);
    for (const { to, event, payload } of output.letters) {
      const device = this.#people
        .get(to.userId)
        ?.devices.find(({ line }) => line?.socketId === to.socketId);
      if (event === 'activity.changed' && device) device.heard = payload;
      this.#count(
        event === 'call.closed'
          ? payload.reason
          : 'cause' in payload
            ? String(payload.cause)
            : event,
      );
    }
    const rows = this.#ledger.live();
    checkRows(board, this.#people, rows);
    checkDevices(board, this.#people);
    if (this.#table.dice.chance(3) && (nextDue(board)?.wakeAt ?? Infinity) > this.#now) {
      checkRebuild(board, rows, this.#facts(membersIn(rows)));
    }
  }

  /** Keeps the world's own record of what was asked for and who is connected. */
  #follow(command: Command, outcome: Outcome, hadNoTicket: boolean): void {
    if ('refused' in outcome) return this.#count(outcome.refused.code);
    for (const device of this.#devices()) {
      const { line, person } = device;
      if (command.kind === 'connect' && command.line.deviceId === device.id)
        device.line = command.line;
      if (command.kind === 'disconnect' && line?.socketId === command.socketId) this.#drop(device);
      if (command.kind === 'serverLost' && line?.serverId === command.serverId) this.#drop(device);
      if (!('deviceId' in command) || command.deviceId !== device.id) continue;
      if (command.kind === 'presence' && line) device.line = { ...line, away: command.away };
      if (command.kind === 'widen' && person.asked) person.asked.wants = ANYONE;
      if (command.kind === 'start' && hadNoTicket && this.#board.members.get(person.id)?.ticket) {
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
    const opened = [...this.#board.meetings].filter((meeting) => !this.#seen.has(meeting));
    const matches = opened.filter(({ origin }) => origin === 'match');
    checkMatches(this.#board, this.#people, matches);
    for (const meeting of opened) {
      this.#seen.add(meeting);
      this.#table.meetingIds = [...this.#table.meetingIds.slice(-9), meeting.id];
      this.#count(meeting.origin);
    }
    for (const { seats } of matches) {
      const [a, b] = seats.map(({ member }) => this.#people.get(member.id)) as [Person, Person];
      a.proposedAt.set(b.id, this.#now);
      b.proposedAt.set(a.id, this.#now);
    }
  }

  #facts(userIds: string[]): Map<string, Facts> {
    const facts = new Map(userIds.map((id) => [id, this.#ledger.facts(id, this.#now)]));
    facts.forEach(this.tamper);
    return facts;
  }

  #devices(): Device[] {
    return this.#table.people.flatMap(({ devices }) => devices);
  }

  #drop(device: Device): void {
    Object.assign(device, { line: null, heard: null, droppedAt: this.#now });
  }

  #count(what: string): void {
    this.tally[what] = (this.tally[what] ?? 0) + 1;
  }
}

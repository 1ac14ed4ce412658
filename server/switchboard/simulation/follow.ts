// Keeps the world's own record of what was asked for and who is connected, for the checks to use.
import { DAY, FREE_GENDER_SEARCHES } from '@voicematch/protocol';
import assert from 'node:assert/strict';
import type { Command } from '../steps/commands';
import type { CallSession, Member } from '../steps/model';
import type { SwitchboardState } from '../steps/state';
import type { Device, People, Person } from './world';

/** What the command's sender was doing before it, and the command's place among all. */
type Before = Partial<Pick<Member, 'ticket' | 'participant'>> & { order: number };

function drop(device: Device, now: number): void {
  Object.assign(device, { connection: null, heard: null, showsNotice: false, droppedAt: now });
}

function chargeGenderSearch(person: Person, now: number): void {
  const day = Math.floor(now / DAY);
  const count = person.genderSearches.day === day ? person.genderSearches.count + 1 : 1;
  assert.ok(count <= FREE_GENDER_SEARCHES, 'too many gender searches');
  person.genderSearches = { day, count };
}

function followOwnCommand(
  { members, now }: SwitchboardState,
  device: Device,
  command: Command,
  before: Before,
): void {
  const { connection, person } = device;
  const { asked, type, gender } = person;
  if (command.kind === 'presence' && connection)
    device.connection = { ...connection, presence: command.presence, notices: command.notices };
  if (command.kind === 'widen' && asked) {
    asked.wants = {
      types: command.keep === 'types' ? asked.wants.types : [],
      gender: command.keep === 'gender' ? asked.wants.gender : null,
    };
  }
  const answered =
    command.kind === 'decide' && command.proposalId === before.participant?.session.id;
  if (asked && (answered || command.kind === 'resume')) asked.unanswered = 0;
  if (command.kind === 'start' && !before.ticket && members.get(person.id)?.ticket) {
    const { id } = command;
    assert.notEqual(id, asked?.id, 'a repeated Start made a second ticket');
    person.asked = {
      id,
      order: before.order,
      type,
      gender,
      wants: command,
      device,
      unanswered: 0,
      waitingSince: null,
    };
    if (command.gender && !person.premium) chargeGenderSearch(person, now);
  }
}

/** For a command that wasn't refused. */
export function followCommand(
  state: SwitchboardState,
  people: People,
  command: Command,
  before: Before,
): void {
  for (const { devices } of people.values()) {
    for (const device of devices) {
      const { connection } = device;
      if (command.kind === 'connect' && command.connection.deviceId === device.id) {
        if (connection && connection.since > command.connection.since) continue;
        if (connection?.socketId !== command.connection.socketId) drop(device, state.now);
        device.connection = command.connection;
      }
      if (command.kind === 'disconnect' && connection?.socketId === command.socketId)
        drop(device, state.now);
      if (command.kind === 'serverLost' && connection?.serverId === command.serverId)
        drop(device, state.now);
      if ('deviceId' in command && command.deviceId === device.id)
        followOwnCommand(state, device, command, before);
    }
  }
}

export function followMatch(people: People, { participants, createdAt }: CallSession): void {
  const [a, b] = participants.map(({ member }) => people.get(member.id)) as [Person, Person];
  a.proposedAt.set(b.id, createdAt);
  b.proposedAt.set(a.id, createdAt);
}

export function followClosing(people: People, { origin, state, participants }: CallSession): void {
  if (origin !== 'match' || state !== 'expired') return;
  for (const { member, decision } of participants) {
    const asked = people.get(member.id)?.asked;
    if (asked && decision === 'pending') asked.unanswered++;
  }
}

/** A crash loses every socket. Either way, waves begin again and interruptions are forgotten. */
export function followRestart(people: People, crashed: boolean, now: number): void {
  for (const person of people.values()) {
    person.interruptedAt = -Infinity;
    if (person.asked) person.asked.waitingSince = null;
    for (const device of person.devices) if (crashed || !device.connection) drop(device, now);
  }
}

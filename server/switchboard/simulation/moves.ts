import { GENDERS, SECOND, type Presence, type TypeCode } from '@voicematch/protocol';
import type { SeededRandom } from '../../testing/seededRandom';
import type { Command } from '../steps/commands';
import type { Device, Person } from './world';

/** Few enough that filters often fit. */
const TYPES: TypeCode[] = ['INTJ', 'ENFP', 'ISFJ', 'ESTP'];

const PRESENCES: Presence[] = ['active', 'active', 'hidden', 'away'];

export interface Scenario {
  random: SeededRandom;
  people: Person[];
  newId(): string;
  /** The ids of recent proposals, anyone's, for commands that come late or from a third member. */
  sessionIds: string[];
}

export function createPerson(random: SeededRandom, index: number): Person {
  const person: Person = {
    id: `member-${index}`,
    type: random.pick(TYPES),
    gender: random.pick(GENDERS),
    premium: random.chance(20),
    banned: false,
    inattentive: index % 4 === 0,
    interruptedAt: -Infinity,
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
    showsNotice: false,
  }));
  return person;
}

function connect({ random, newId }: Scenario, { id, person }: Device): Command {
  const socketId = newId();
  const serverId = random.pick(['east', 'west', 'north']);
  const connection = {
    deviceId: id,
    socketId,
    serverId,
    since: Number(socketId),
    connectsEarly: true,
    presence: random.chance(20) ? random.pick(PRESENCES) : 'active',
    notices: random.chance(85),
  };
  return { kind: 'connect', userId: person.id, connection, ticketId: person.asked?.id };
}

/** What a device does next: mostly what its screen offers, and sometimes anything at all. */
export function nextMove(scenario: Scenario, device: Device): Command {
  const { random, people, newId, sessionIds } = scenario;
  const { person, connection, heard } = device;
  if (!connection || random.chance(1)) return connect(scenario, device);
  const from = { userId: person.id, deviceId: device.id };
  if (random.chance(4))
    return { kind: 'disconnect', userId: person.id, socketId: connection.socketId };
  if (random.chance(connection.presence === 'away' ? 50 : 6))
    return {
      kind: 'presence',
      ...from,
      presence: random.pick(PRESENCES),
      notices: random.chance(85),
    };
  if (random.chance(1)) return { kind: 'connect', userId: person.id, connection, resync: true };
  if (random.chance(1))
    return random.chance(10)
      ? { kind: 'serverLost', serverId: connection.serverId }
      : { kind: 'end', ...from, activityId: random.pick([undefined, person.asked?.id]) };

  const ticketId = person.asked?.id ?? newId();
  const shown = heard && heard.state !== 'idle' && !heard.elsewhere ? heard : null;
  const channel =
    shown?.state === 'previewing' ? shown.proposal : shown?.state === 'in_call' ? shown.call : null;
  const sessionId = channel?.channelName ?? random.pick(sessionIds) ?? newId();
  const otherId = channel && random.chance(80) ? channel.partner.id : random.pick(people).id;
  const ring: Command = {
    kind: 'ring',
    ...from,
    id: newId(),
    toId: otherId,
    origin: random.pick(['friend', 'invite'] as const),
  };
  if (random.chance(2))
    return random.chance(60) ? ring : { kind: 'report', userId: person.id, otherId };

  switch (
    random.chance(10) ? random.pick(['idle', 'searching', 'previewing', 'in_call']) : heard?.state
  ) {
    case 'searching':
      if (random.chance(15))
        return {
          kind: 'widen',
          ...from,
          id: ticketId,
          keep: random.pick([undefined, 'types', 'gender'] as const),
        };
      return {
        kind: random.chance(25) ? random.pick(['cancel', 'cancel', 'resume'] as const) : 'outlook',
        ...from,
        id: ticketId,
      };
    case 'previewing':
      if (person.inattentive && random.chance(90)) return { kind: 'tick' };
      return {
        kind: 'decide',
        ...from,
        proposalId: sessionId,
        decision: random.chance(70) ? 'call' : 'skip',
      };
    case 'in_call':
      if (random.chance(20))
        return {
          kind: 'sound',
          ...from,
          callId: sessionId,
          talkedMs: random.below(3) * SECOND,
          flowing: random.chance(70),
        };
      return random.chance(50)
        ? { kind: 'hangUp', ...from, callId: sessionId, keepSearching: random.chance(30) }
        : { kind: 'mute', ...from, callId: sessionId, muted: random.chance(50) };
    default:
      if (random.chance(8)) return ring;
      if (random.chance(40)) return { kind: 'whoCanBeRung', userIds: [otherId] };
      return {
        kind: 'start',
        ...from,
        id: random.chance(5) ? ticketId : newId(),
        types: Array.from({ length: random.pick([0, 0, 1, 2, 4]) }, () => random.pick(TYPES)),
        gender: random.chance(35) ? random.pick(GENDERS) : null,
      };
  }
}

/** A block, an unblock, a ban, its lifting or a new type. It is stored first, as the features do. */
export function nextChange({ random, people }: Scenario, person: Person): Command {
  if (random.chance(15)) {
    person.type = random.pick(TYPES);
    return { kind: 'membersChanged', userIds: [person.id] };
  }
  const heard = person.devices[0]?.heard;
  const partnerId =
    heard?.state === 'in_call' && !heard.elsewhere ? heard.call.partner.id : undefined;
  if (person.banned || random.chance(10)) {
    person.banned = !person.banned;
    return { kind: 'membersChanged', userIds: [person.id] };
  }
  const [blocked] = person.blocks;
  const otherId =
    blocked ?? partnerId ?? random.pick(people.filter((other) => other !== person)).id;
  if (!person.blocks.delete(otherId)) person.blocks.add(otherId);
  return { kind: 'membersChanged', userIds: [person.id, otherId] };
}

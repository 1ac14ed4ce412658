import { GENDERS, type TypeCode } from '@voicematch/protocol';
import type { Dice } from '../../testing/dice';
import type { Command } from '../commands';
import type { Device, Person } from './world';

/** Few enough that filters often fit. */
export const TYPES: TypeCode[] = ['INTJ', 'ENFP', 'ISFJ', 'ESTP'];

export interface Table {
  dice: Dice;
  people: Person[];
  newId(): string;
  /** The ids of recent proposals, anyone's, for commands that come late or from a third member. */
  meetingIds: string[];
}

function connect({ dice, newId }: Table, { id, person }: Device): Command {
  const socketId = newId();
  const serverId = dice.pick(['east', 'west', 'north']);
  const line = {
    deviceId: id,
    socketId,
    serverId,
    since: Number(socketId),
    connectsEarly: true,
    away: dice.chance(5),
  };
  return { kind: 'connect', userId: person.id, line };
}

/** What a device does next: mostly what its screen offers, and sometimes anything at all. */
export function nextMove(table: Table, device: Device): Command {
  const { dice, people, newId, meetingIds } = table;
  const { person, line, heard } = device;
  if (!line || dice.chance(1)) return connect(table, device);
  const from = { userId: person.id, deviceId: device.id };
  if (dice.chance(4)) return { kind: 'disconnect', userId: person.id, socketId: line.socketId };
  if (dice.chance(line.away ? 50 : 3)) return { kind: 'presence', ...from, away: !line.away };
  if (dice.chance(1))
    return dice.chance(10)
      ? { kind: 'serverLost', serverId: line.serverId }
      : { kind: 'end', ...from };

  const ticketId = person.asked?.id ?? newId();
  const shown = heard && heard.state !== 'idle' && !heard.elsewhere ? heard : null;
  const channel =
    shown?.state === 'previewing' ? shown.proposal : shown?.state === 'in_call' ? shown.call : null;
  const meetingId = channel?.channelName ?? dice.pick(meetingIds) ?? newId();
  const otherId = channel && dice.chance(80) ? channel.partner.id : dice.pick(people).id;
  const ring: Command = {
    kind: 'ring',
    ...from,
    id: newId(),
    toId: otherId,
    origin: dice.pick(['friend', 'invite'] as const),
  };
  if (dice.chance(2))
    return dice.chance(60) ? ring : { kind: 'report', userId: person.id, otherId };

  switch (
    dice.chance(10) ? dice.pick(['idle', 'searching', 'previewing', 'in_call']) : heard?.state
  ) {
    case 'searching':
      return {
        kind: dice.pick(['cancel', 'widen', 'outlook', 'outlook', 'outlook', 'outlook'] as const),
        ...from,
        id: ticketId,
      };
    case 'previewing':
      return {
        kind: 'decide',
        ...from,
        proposalId: meetingId,
        decision: dice.chance(70) ? 'call' : 'skip',
      };
    case 'in_call':
      return dice.chance(50)
        ? { kind: 'hangUp', ...from, callId: meetingId }
        : { kind: 'mute', ...from, callId: meetingId, muted: dice.chance(50) };
    default:
      if (dice.chance(8)) return ring;
      return {
        kind: 'start',
        ...from,
        id: dice.chance(5) ? ticketId : newId(),
        types: Array.from({ length: dice.pick([0, 0, 1, 2, 4]) }, () => dice.pick(TYPES)),
        gender: dice.chance(35) ? dice.pick(GENDERS) : null,
      };
  }
}

/** A block, an unblock, a ban or its lifting. It is stored first, as the features do. */
export function nextSanction({ dice, people }: Table, person: Person): Command {
  const heard = person.devices[0]?.heard;
  const partnerId =
    heard?.state === 'in_call' && !heard.elsewhere ? heard.call.partner.id : undefined;
  if (person.banned || dice.chance(10)) {
    person.banned = !person.banned;
    return { kind: 'reread', userIds: [person.id] };
  }
  const [blocked] = person.blocks;
  const otherId = blocked ?? partnerId ?? dice.pick(people.filter((other) => other !== person)).id;
  if (!person.blocks.delete(otherId)) person.blocks.add(otherId);
  return { kind: 'reread', userIds: [person.id, otherId] };
}

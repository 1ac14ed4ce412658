import type { IdleCause, ServerEvent, ServerEvents } from '@voicematch/protocol';
import { LRUCache } from 'lru-cache';
import TinyQueue from 'tinyqueue';
import type { OutboundEvent } from '../../members/outboundEvents';
import type { RelayAccess } from '../../relay/credentials';
import { Audience, type Waves } from './audience';
import type { Connection, DomainEvent } from './commands';
import { createHistoryCache } from './history';
import { owns, type CallSession, type Member, type Ticket } from './model';
import { Pool } from './pool';

export interface Rules {
  relay: RelayAccess;
  directFriendCalls: boolean;
  waves: Waves;
  newId(): string;
}

/** What the steps since the last flush have left to write and to send. */
export class Output {
  readonly tickets = new Set<Ticket>();
  readonly proposals = new Set<CallSession>();
  readonly calls = new Set<CallSession>();
  readonly quotas = new Set<Member>();
  readonly events: OutboundEvent[] = [];
  readonly domainEvents: DomainEvent[] = [];
  /** Members whom the steps touched. `flush` forgets those of them who are idle. */
  readonly seen = new Set<Member>();
}

/** Why a member became idle. Only the device that owned their activity is told. */
export interface Ending {
  cause: IdleCause;
  deviceId: string | null;
}

const NO_CONNECTIONS: readonly Connection[] = [];

/** The switchboard's whole state. It does no I/O and reads no clock. */
export class SwitchboardState {
  now = 0;
  lastRank = 0;
  output = new Output();
  /** The members who are searching, previewing or in a call, and those named in this batch. */
  readonly members = new Map<string, Member>();
  readonly pool = new Pool<Ticket>();
  readonly audience = new Audience();
  /** Of members who are not in `members`. */
  readonly histories = createHistoryCache();
  readonly sessions = new Set<CallSession>();
  /** An entry counts only while it agrees with its member's `deadlineAt`. */
  readonly deadlines = new TinyQueue<{ at: number; userId: string }>([], (a, b) => a.at - b.at);
  /** Who was in the sessions that ended last, so that a repeated Skip or Hang up is no error. */
  readonly ended = new LRUCache<string, string[]>({ max: 10_000 });
  /** Members whose place in the pool and next deadline this step has yet to work out. */
  readonly unsettled = new Set<Member>();
  /** Members to be told their activity at the end of this step. */
  readonly toNotify = new Map<Member, Ending | undefined>();

  /** `connections` holds each member's connected devices, and outlives a rebuilt state. */
  constructor(
    readonly rules: Rules,
    readonly connections = new Map<string, readonly Connection[]>(),
  ) {}

  connectionsOf(userId: string): readonly Connection[] {
    return this.connections.get(userId) ?? NO_CONNECTIONS;
  }

  connectionOf(userId: string, deviceId: string | null): Connection | undefined {
    return this.connectionsOf(userId).find((connection) => connection.deviceId === deviceId);
  }

  /** The connected device that owns the member's activity. */
  ownerConnection(member: Member): Connection | undefined {
    return this.connectionsOf(member.id).find(({ deviceId }) => owns(member, deviceId));
  }

  /** For commands whose members were read for this batch. */
  requireMember(userId: string): Member {
    const member = this.members.get(userId);
    if (!member) throw new Error('The switchboard was not given the snapshot of a member.');
    return member;
  }

  changed(member: Member, ending?: Ending): void {
    this.unsettled.add(member);
    this.toNotify.set(member, ending ?? this.toNotify.get(member));
  }

  send<E extends ServerEvent>(
    userId: string,
    connection: Connection,
    event: E,
    payload: ServerEvents[E],
  ): void {
    this.output.events.push({
      to: { userId, socketId: connection.socketId, serverId: connection.serverId },
      event,
      payload,
    } as OutboundEvent);
  }

  /** Sends to the devices that own the member's activity. */
  sendToOwner<E extends ServerEvent>(member: Member, event: E, payload: ServerEvents[E]): void {
    for (const connection of this.connectionsOf(member.id)) {
      if (owns(member, connection.deviceId)) this.send(member.id, connection, event, payload);
    }
  }
}

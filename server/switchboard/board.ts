import type { IdleCause, ServerEvent, ServerEvents } from '@voicematch/protocol';
import { LRUCache } from 'lru-cache';
import TinyQueue from 'tinyqueue';
import type { RelayAccess } from '../relay/credentials';
import type { Letter } from '../socket/letters';
import type { Happening, Line } from './commands';
import { owns, type Meeting, type Member, type Ticket } from './model';
import { Pool } from './pool';

export interface Rules {
  relay: RelayAccess;
  directFriendCalls: boolean;
  newId(): string;
}

/** What the steps since the last flush have left to write and to send. */
export class Output {
  readonly tickets = new Set<Ticket>();
  readonly proposals = new Set<Meeting>();
  readonly calls = new Set<Meeting>();
  readonly quotas = new Set<Member>();
  readonly letters: Letter[] = [];
  readonly happenings: Happening[] = [];
  /** Members who may have gone idle, and need not be kept. */
  readonly seen = new Set<Member>();
}

const NO_LINES: readonly Line[] = [];

/** The switchboard's whole state. It does no I/O and reads no clock. */
export class Board {
  now = 0;
  lastRank = 0;
  output = new Output();
  /** Those who are doing something, or are about to. */
  readonly members = new Map<string, Member>();
  readonly pool = new Pool<Ticket>();
  readonly meetings = new Set<Meeting>();
  /** An entry counts only while it agrees with its member's `wakeAt`. */
  readonly deadlines = new TinyQueue<{ at: number; userId: string }>([], (a, b) => a.at - b.at);
  /** Who was in the meetings that ended last, so that a repeated Skip or Hang up is no error. */
  readonly ended = new LRUCache<string, string[]>({ max: 10_000 });
  /** Members whose place in the pool and next deadline this step has yet to work out. */
  readonly unsettled = new Set<Member>();
  /** Members to be told their activity at the end of this step. */
  readonly news = new Map<Member, IdleCause | undefined>();

  /** `lines` holds each member's connected devices, and outlives a rebuilt board. */
  constructor(
    readonly rules: Rules,
    readonly lines = new Map<string, readonly Line[]>(),
  ) {}

  linesOf(userId: string): readonly Line[] {
    return this.lines.get(userId) ?? NO_LINES;
  }

  /** The connected device that owns the member's activity. */
  ownerLine(member: Member): Line | undefined {
    return this.linesOf(member.id).find(({ deviceId }) => owns(member, deviceId));
  }

  /** For commands whose members the runner has just read. */
  known(userId: string): Member {
    const member = this.members.get(userId);
    if (!member) throw new Error('The switchboard was not given the facts of a member.');
    return member;
  }

  changed(member: Member, cause?: IdleCause): void {
    this.unsettled.add(member);
    this.news.set(member, cause ?? this.news.get(member));
  }

  send<E extends ServerEvent>(
    userId: string,
    line: Line,
    event: E,
    payload: ServerEvents[E],
  ): void {
    this.output.letters.push({ to: { userId, socketId: line.socketId }, event, payload } as Letter);
  }

  /** Sends to the devices that own the member's activity. */
  tell<E extends ServerEvent>(member: Member, event: E, payload: ServerEvents[E]): void {
    for (const line of this.linesOf(member.id)) {
      if (owns(member, line.deviceId)) this.send(member.id, line, event, payload);
    }
  }
}

import {
  REMATCH_MS,
  type Activity,
  type Filters,
  type Gender,
  type TypeCode,
} from '@voicematch/protocol';
import type { CallTables } from '../../db/tables/calls';
import { blankSnapshot, noteProposal } from '../snapshots';
import type { Connection } from '../steps/commands';
import type { MemberSnapshot } from '../steps/model';
import type { LiveRows, Rows } from '../steps/rows';

export interface Device {
  id: string;
  person: Person;
  /** Null while it has no socket. */
  connection: Connection | null;
  droppedAt: number;
  /** The last activity that it was sent. */
  heard: Activity | null;
}

export interface Person {
  id: string;
  type: TypeCode;
  gender: Gender;
  premium: boolean;
  banned: boolean;
  blocks: Set<string>;
  devices: Device[];
  /** Their latest accepted Start, as they asked for it. */
  asked?: { id: string; order: number; wants: Filters; device: Device };
  /** When they were last proposed to each other person. */
  proposedAt: Map<string, number>;
  genderSearches: { day: number; count: number };
}

export const eitherBlocks = (a: Person, b: Person): boolean =>
  a.blocks.has(b.id) || b.blocks.has(a.id);

/** Stands in for the database: it keeps committed rows, and answers the runner's reads. */
export class FakeDatabase {
  readonly #tickets = new Map<string, CallTables['tickets']>();
  readonly #usedIds = new Map<string, string[]>();
  readonly #proposals = new Map<string, CallTables['proposals']>();
  readonly #open = new Set<string>();
  readonly #calls = new Map<string, CallTables['calls']>();
  readonly #quotas = new Map<string, CallTables['genderSearches']>();

  constructor(private readonly people: Map<string, Person>) {}

  commit(rows: Rows, now: number): void {
    for (const row of rows.tickets) {
      const used = this.#usedIds.get(row.userId) ?? [];
      if (!used.includes(row.id)) this.#usedIds.set(row.userId, [...used.slice(-4), row.id]);
      if (row.state === 'searching' || row.state === 'proposed') this.#tickets.set(row.id, row);
      else this.#tickets.delete(row.id);
    }
    for (const row of rows.proposals) {
      this.#proposals.set(row.id, row);
      if (row.state === 'open') this.#open.add(row.id);
      else this.#open.delete(row.id);
    }
    for (const row of rows.calls) {
      if (row.endedAt === null) this.#calls.set(row.id, row);
      else this.#calls.delete(row.id);
    }
    for (const row of rows.genderSearches) this.#quotas.set(row.userId, row);
    for (const [id, { createdAt }] of this.#proposals) {
      if (createdAt > now - REMATCH_MS) break;
      if (!this.#calls.has(id) && !this.#open.has(id)) this.#proposals.delete(id);
    }
  }

  live(): LiveRows {
    return {
      tickets: [...this.#tickets.values()].sort((a, b) => a.rank - b.rank),
      proposals: [...this.#open, ...this.#calls.keys()].flatMap(
        (id) => this.#proposals.get(id) ?? [],
      ),
      calls: [...this.#calls.values()],
    };
  }

  snapshot(id: string, now: number): MemberSnapshot {
    const person = this.people.get(id) as Person;
    const snapshot = blankSnapshot(id);
    snapshot.card.type = person.type;
    snapshot.gender = person.gender;
    snapshot.barred = person.banned ? 'banned' : null;
    snapshot.termsCurrent = true;
    snapshot.premium = person.premium;
    snapshot.quota = this.#quotas.get(id) ?? null;
    snapshot.usedTicketIds = new Set(this.#usedIds.get(id));
    for (const other of this.people.values())
      if (eitherBlocks(person, other)) snapshot.blocked.add(other.id);
    for (const row of this.#proposals.values()) {
      if (row.createdAt > now - REMATCH_MS)
        noteProposal((userId) => (userId === id ? snapshot : undefined), row);
    }
    return snapshot;
  }
}

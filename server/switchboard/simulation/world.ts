import {
  REMATCH_MS,
  type Activity,
  type Gender,
  type Seeker,
  type TypeCode,
} from '@voicematch/protocol';
import type { CallTables } from '../../db/tables/calls';
import { blankSnapshot } from '../snapshots';
import type { Connection } from '../steps/commands';
import { History } from '../steps/history';
import type { MemberSnapshot } from '../steps/model';
import type { Reads } from '../steps/reads';
import type { LiveRows, Rows } from '../steps/rows';

export interface Device {
  id: string;
  person: Person;
  /** Null while it has no socket. */
  connection: Connection | null;
  droppedAt: number;
  /** The last activity that it was sent. */
  heard: Activity | null;
  /** Whether it was last told that someone is waiting. */
  showsNotice: boolean;
}

/** An accepted Start, as the member asked for it and as they were then. */
interface Search extends Seeker {
  id: string;
  order: number;
  device: Device;
  unanswered: number;
  /** Since when it could have been proposed without a break, if it could now. */
  waitingSince: number | null;
}

export interface Person {
  id: string;
  type: TypeCode;
  gender: Gender;
  premium: boolean;
  banned: boolean;
  /** Whether they tend to let previews run out. */
  inattentive: boolean;
  blocks: Set<string>;
  devices: Device[];
  /** Their latest. */
  asked?: Search;
  interruptedAt: number;
  /** When they were last proposed to each other person. */
  proposedAt: Map<string, number>;
  genderSearches: { day: number; count: number };
}

export type People = Map<string, Person>;
export type Asking = Person & { asked: Search };

export const eitherBlocks = (a: Person, b: Person): boolean =>
  a.blocks.has(b.id) || b.blocks.has(a.id);

export const mayMeet = (a: Person, b: Person, now: number): boolean =>
  !eitherBlocks(a, b) && (a.proposedAt.get(b.id) ?? -Infinity) + REMATCH_MS <= now;

/** Stands in for the database: it keeps committed rows, and answers a batch's reads. */
export class FakeDatabase {
  readonly #tickets = new Map<string, CallTables['tickets']>();
  readonly #lastTickets = new Map<string, CallTables['tickets'][]>();
  readonly #proposals = new Map<string, CallTables['proposals']>();
  readonly #open = new Set<string>();
  readonly #calls = new Map<string, CallTables['calls']>();
  readonly #quotas = new Map<string, CallTables['genderSearches']>();

  constructor(private readonly people: People) {}

  commit(rows: Rows, now: number): void {
    for (const row of rows.tickets) {
      const others = this.#lastTickets.get(row.userId)?.filter(({ id }) => id !== row.id) ?? [];
      this.#lastTickets.set(row.userId, [...others.slice(-4), row]);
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

  read({ userIds, historyIds }: Reads, now: number): Map<string, MemberSnapshot> {
    return new Map(
      userIds.map((id) => {
        const history = historyIds.includes(id) ? this.#history(id, now) : null;
        return [id, { ...this.#snapshot(id), history }];
      }),
    );
  }

  #history(id: string, now: number): History {
    const history = new History();
    for (const row of this.#proposals.values()) {
      const own = row.userA === id || row.userB === id;
      if (own && row.createdAt > now - REMATCH_MS) history.addProposal(id, row);
    }
    return history;
  }

  #snapshot(id: string): MemberSnapshot {
    const person = this.people.get(id) as Person;
    const snapshot = blankSnapshot(id);
    snapshot.card.type = person.type;
    snapshot.gender = person.gender;
    snapshot.barred = person.banned ? 'banned' : null;
    snapshot.termsCurrent = true;
    snapshot.premium = person.premium;
    snapshot.quota = this.#quotas.get(id) ?? null;
    snapshot.namedTickets = new Map(this.#lastTickets.get(id)?.map((row) => [row.id, row.ending]));
    for (const other of this.people.values())
      if (eitherBlocks(person, other)) snapshot.blocked.add(other.id);
    return snapshot;
  }
}

import { GENDERS, TYPE_CODES, type Filters, type Seeker } from '@voicematch/protocol';

export interface PoolItem extends Seeker {
  /** Lower is older. */
  rank: number;
  /** The pool's own: the item's place in its first queue, or null while it isn't waiting. */
  place: QueueNode<this> | null;
}

interface QueueNode<T> {
  item: T;
  rank: number;
  queue: number;
  older: QueueNode<T> | null;
  newer: QueueNode<T> | null;
  /** The same item's place in another queue. */
  sibling: QueueNode<T> | null;
}

const indexesOf = <Key extends string>(keys: readonly Key[]): Record<Key, number> =>
  Object.fromEntries(keys.map((key, index) => [key, index])) as Record<Key, number>;

const TYPE = indexesOf(TYPE_CODES);
const GENDER = indexesOf(GENDERS);
const ANY_TYPE = TYPE_CODES.length;
const ANY_GENDER = GENDERS.length;
const KINDS = TYPE_CODES.length * GENDERS.length;
const QUEUES = (ANY_TYPE + 1) * (ANY_GENDER + 1) * KINDS;

/** The first of the queues that hold those who want this type and gender, one for each own kind. */
const queueGroupOf = (type: number, gender: number): number =>
  (type * (ANY_GENDER + 1) + gender) * KINDS;
const kindOf = (type: number, gender: number): number => type * GENDERS.length + gender;

const EVERY_TYPE = TYPE_CODES.map((code) => TYPE[code]);

/**
 * The waiting tickets, in age-ordered queues: one for each own type and gender, wanted type and
 * wanted gender. Everyone in a queue fits the same arrivals, so finding the oldest fit reads at most
 * 192 queue heads, however many are waiting.
 */
export class Pool<T extends PoolItem> {
  #size = 0;
  readonly #oldest = new Array<QueueNode<T> | null>(QUEUES).fill(null);
  readonly #newest = new Array<QueueNode<T> | null>(QUEUES).fill(null);
  /** Each queue's oldest rank, side by side, so that the search stays in the CPU's cache. */
  readonly #oldestRank = new Float64Array(QUEUES).fill(Infinity);

  get size(): number {
    return this.#size;
  }

  has(item: T): boolean {
    return item.place !== null;
  }

  /** Everyone who is waiting, in no order. An item that wants several types comes once for each. */
  *values(): Generator<T> {
    for (const oldest of this.#oldest)
      for (let node = oldest; node; node = node.newer) yield node.item;
  }

  add(item: T): void {
    const { types, gender } = item.wants;
    const kind = kindOf(TYPE[item.type], GENDER[item.gender]);
    const wantedGender = gender ? GENDER[gender] : ANY_GENDER;
    if (types.length === 0) this.#insert(item, queueGroupOf(ANY_TYPE, wantedGender) + kind);
    for (const code of types) this.#insert(item, queueGroupOf(TYPE[code], wantedGender) + kind);
    this.#size++;
  }

  remove(item: T): void {
    if (!item.place) return;
    for (let node: QueueNode<T> | null = item.place; node; node = node.sibling) {
      this.#join(node.queue, node.older, node.newer);
    }
    item.place = null;
    this.#size--;
  }

  /** The oldest other item that fits `seeker` both ways and is not excluded. */
  oldestFit(
    seeker: Seeker,
    excluded: (item: T) => boolean,
    wants: Filters = seeker.wants,
  ): T | null {
    const [ownType, ownGender] = [TYPE[seeker.type], GENDER[seeker.gender]];
    const groups = [
      queueGroupOf(ANY_TYPE, ANY_GENDER),
      queueGroupOf(ANY_TYPE, ownGender),
      queueGroupOf(ownType, ANY_GENDER),
      queueGroupOf(ownType, ownGender),
    ];
    const types = wants.types.length ? wants.types.map((code) => TYPE[code]) : EVERY_TYPE;
    const firstGender = wants.gender ? GENDER[wants.gender] : 0;
    const lastGender = wants.gender ? firstGender : GENDERS.length - 1;
    let best: T | null = null;
    let bestRank = Infinity;
    for (const group of groups) {
      for (const type of types) {
        for (let gender = firstGender; gender <= lastGender; gender++) {
          const queue = group + kindOf(type, gender);
          if ((this.#oldestRank[queue] as number) >= bestRank) continue;
          for (let node = this.#oldest[queue]; node && node.rank < bestRank; node = node.newer) {
            if (node.item === seeker || excluded(node.item)) continue;
            best = node.item;
            bestRank = node.rank;
          }
        }
      }
    }
    return best;
  }

  /** A new ticket goes last at once. A returning one is usually among the oldest. */
  #insert(item: T, queue: number): void {
    const { rank } = item;
    let older = this.#newest[queue] ?? null;
    let newer: QueueNode<T> | null = null;
    if (older && older.rank > rank) {
      newer = this.#oldest[queue] as QueueNode<T>;
      while (newer.rank < rank) newer = newer.newer as QueueNode<T>;
      older = newer.older;
    }
    const node: QueueNode<T> = { item, rank, queue, older, newer, sibling: item.place };
    this.#join(queue, older, node);
    this.#join(queue, node, newer);
    item.place = node;
  }

  #join(queue: number, older: QueueNode<T> | null, newer: QueueNode<T> | null): void {
    if (newer) newer.older = older;
    else this.#newest[queue] = older;
    if (older) {
      older.newer = newer;
    } else {
      this.#oldest[queue] = newer;
      this.#oldestRank[queue] = newer?.rank ?? Infinity;
    }
  }
}

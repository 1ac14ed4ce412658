import { SECOND, type Gender, type TypeCode } from '@voicematch/protocol';
import type { Member } from './model';
import { Pool, type PoolItem } from './pool';

/** How a waiting ticket's audience grows. */
export interface Waves {
  /** The wait before each wave. A ticket that is matched or cancelled in the first tells nobody. */
  gapsMs: readonly [number, ...number[]];
  /** How many more idle members each wave tells. */
  size: number;
}

/** Tuned with the `community` benchmark. In a small community, everyone has heard within 5 s. */
export const WAVES: Waves = {
  gapsMs: [2 * SECOND, 2 * SECOND, 11 * SECOND, 15 * SECOND, 15 * SECOND, 15 * SECOND],
  size: 4,
};

/** The little that is kept of a connected member's snapshot while they are idle. */
export interface Summary {
  type: TypeCode | null;
  gender: Gender | null;
  /** Whether they may search and take calls. */
  allowed: boolean;
}

/** An idle member who wants to hear that someone is waiting. Their own filters play no part. */
export interface Listener extends PoolItem {
  userId: string;
  /** Whether one of their devices is in front of them. */
  looking: boolean;
  /** The notice that they are being shown. */
  notice: Notice | null;
}

/** "Someone is waiting", on behalf of one ticket in the pool. */
export interface Notice extends PoolItem {
  member: Member;
  listeners: Set<Listener>;
  /** How many listeners the waves so far allow. */
  capacity: number;
}

/** Who can be told that someone is waiting, and who has been. None of it is stored. */
export class Audience {
  /** Of connected members, once they have been read. */
  readonly summaries = new Map<string, Summary>();
  /** Connected members who want notices and have no summary yet. */
  readonly unread = new Set<string>();
  /** Members whose connections or notice changed in this step. */
  readonly unsettled = new Set<string>();
  readonly listeners = new Map<string, Listener>();
  /** By the id of the member who is waiting. */
  readonly notices = new Map<string, Notice>();
  /** Listeners without a notice, in the order in which they will be given one. */
  readonly freeLooking = new Pool<Listener>();
  readonly freeInBackground = new Pool<Listener>();
  /** Notices with fewer listeners than their capacity. */
  readonly unfilled = new Pool<Notice>();
  /** The sockets of each member whose last `match.waiting` was true. */
  readonly shownOn = new Map<string, string[]>();
  /** When each recently interrupted member may be interrupted again, soonest first. */
  readonly quietUntil = new Map<string, number>();
  lastRank = 0;

  freeListeners({ looking }: Listener): Pool<Listener> {
    return looking ? this.freeLooking : this.freeInBackground;
  }

  /** Puts a listener in the queue for a notice. */
  enqueue(listener: Listener, end: 'front' | 'back'): void {
    this.lastRank++;
    listener.rank = end === 'front' ? -this.lastRank : this.lastRank;
    this.freeListeners(listener).add(listener);
  }

  attach(listener: Listener, notice: Notice): void {
    this.freeListeners(listener).remove(listener);
    listener.notice = notice;
    notice.listeners.add(listener);
    if (notice.listeners.size >= notice.capacity) this.unfilled.remove(notice);
    this.unsettled.add(listener.userId);
  }

  detach(listener: Listener): void {
    listener.notice?.listeners.delete(listener);
    listener.notice = null;
    this.unsettled.add(listener.userId);
  }
}

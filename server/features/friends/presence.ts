import { setTimeout as pause } from 'node:timers/promises';
import { inChunks } from '../../db/chunks';
import type { OutboundEvent } from '../../members/outboundEvents';
import type { Context } from '../context';
import { markSeen } from '../profiles/queries';

/** The least time between two batches. A lone change goes out at once. */
const BATCH_GAP_MS = 200;

async function announce(
  { db, clock, switchboard, emit }: Context,
  changes: Map<string, boolean>,
): Promise<void> {
  for (const userIds of inChunks([...changes.keys()])) {
    const friendships = db.selectFrom('friendships');
    const links = await friendships
      .select(['userLow as userId', 'userHigh as friendId'])
      .where('userLow', 'in', userIds)
      .unionAll(
        friendships
          .select(['userHigh as userId', 'userLow as friendId'])
          .where('userHigh', 'in', userIds),
      )
      .execute();
    if (links.length > 0) {
      const friendIds = [...new Set(links.map(({ friendId }) => friendId))];
      const { online } = await switchboard.send({ kind: 'whoIsOnline', userIds: friendIds });
      const listening = new Set(online);
      emit(
        links
          .filter(({ friendId }) => listening.has(friendId))
          .map(({ userId, friendId }): OutboundEvent => ({
            to: { userId: friendId },
            event: 'presence.changed',
            payload: { userId, online: changes.get(userId) === true },
          })),
      );
    }
    await markSeen(db, userIds, clock.now());
  }
}

/** Tells friends who comes and goes, a batch at a time. Returns a function that stops it. */
export function relayPresence(context: Context): () => Promise<void> {
  let waiting = new Map<string, boolean>();
  let draining: Promise<void> | undefined;
  const stopping = new AbortController();
  const { signal } = stopping;

  async function drain(): Promise<void> {
    while (waiting.size > 0 && !signal.aborted) {
      const changes = waiting;
      waiting = new Map();
      await announce(context, changes).catch((error: unknown) => {
        if (!signal.aborted) context.log.warn({ err: error }, 'presence not announced');
      });
      await pause(BATCH_GAP_MS, undefined, { signal }).catch(() => {});
    }
    draining = undefined;
  }

  context.domainEvents.on('presence', ({ userId, online }) => {
    waiting.set(userId, online);
    draining ??= drain();
  });
  return async () => {
    stopping.abort();
    await draining;
  };
}

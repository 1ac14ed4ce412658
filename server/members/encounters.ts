// Requests and friendships can be erased by the other person, so each leaves a row here for a week.
// Previews, rings and calls need none: `proposals` already keeps them that long.
import { REPORTABLE_MS } from '@voicematch/protocol';
import { randomUUID } from 'node:crypto';
import { inChunks } from '../db/chunks';
import type { Db, Tables } from '../db/tables';

export async function recordEncounters(
  db: Db,
  encounters: Omit<Tables['encounters'], 'id'>[],
): Promise<void> {
  for (const chunk of inChunks(encounters)) {
    await db
      .insertInto('encounters')
      .values(chunk.map((encounter) => ({ id: randomUUID(), ...encounter })))
      .execute();
  }
}

/** Erases whom a deleted member met. Those who met them keep their rows. */
export async function eraseEncounters(db: Db, viewerId: string): Promise<void> {
  await db.deleteFrom('encounters').where('viewerId', '=', viewerId).execute();
}

export async function expireEncounters(db: Db, now: number): Promise<void> {
  await db
    .deleteFrom('encounters')
    .where('at', '<=', now - REPORTABLE_MS)
    .execute();
}

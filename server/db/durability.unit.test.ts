import { DAY } from '@voicematch/protocol';
import { sql } from 'kysely';
import { execFileSync, spawnSync } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { rmSync, statfsSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { expect, onTestFinished, test } from 'vitest';
import { runCommand, spawnServer } from '../testing/commandLine';
import { search } from '../testing/matchmaking';
import { requestAt } from '../testing/request';
import { openSeeding, seedFriendship, seedMember } from '../testing/seed';
import { SeededRandom } from '../testing/seededRandom';
import { createTestDatabase } from '../testing/testDatabase';
import { TestSocket } from '../testing/testSocket';

async function seedFriends(env, count) {
  const seeding = await openSeeding(env);
  const members = [];
  while (members.length < count) {
    const [a, b] = [await seedMember(seeding), await seedMember(seeding)];
    await seedFriendship(seeding, a.id, b.id);
    members.push({ ...a, friendId: b.id });
  }
  await seeding.db.destroy();
  return members;
}

/** Posts, sends a message and starts a search. Notes what is acknowledged, and returns the refusals. */
async function write(url, member, socket, acknowledged) {
  const id = randomUUID();
  const post = await requestAt(url, 'POST /posts', {
    ...member,
    body: { kind: 'post', text: 'Hello' },
  });
  if (post.status === 200) acknowledged.push(`posts ${post.body.id}`);
  const message = await socket.send('message.send', { id, toId: member.friendId, text: 'Hello' });
  if (message.ok) acknowledged.push(`messages ${id}`);
  await socket.send('activity.end', {});
  const start = await search(socket, { id });
  if (start.ok) acknowledged.push(`tickets ${id}`);
  return [post.body.code, message.code, start.code];
}

async function expectStored(env, acknowledged) {
  const { db } = await openSeeding(env);
  const stored = new Set();
  for (const table of ['posts', 'messages', 'tickets']) {
    for (const { id } of await db.selectFrom(table).select('id').execute())
      stored.add(`${table} ${id}`);
  }
  const { rows } = await sql`pragma integrity_check`.execute(db);
  await db.destroy();
  expect(rows).toEqual([{ integrity_check: 'ok' }]);
  expect(acknowledged.filter((row) => !stored.has(row))).toEqual([]);
}

test(
  'twenty kills under writes lose nothing that was acknowledged',
  { timeout: 400_000 },
  async () => {
    const { env, drop } = await createTestDatabase(false);
    onTestFinished(drop);
    const members = await seedFriends(env, 6);
    const random = new SeededRandom(9);
    const acknowledged = [];
    for (let round = 0; round < 20; round++) {
      const server = await spawnServer({ env });
      const enough = acknowledged.length + 20 + random.below(60);
      const writers = members.map(async (member) => {
        const socket = await TestSocket.connect(server.url, member);
        while (acknowledged.length < enough) await write(server.url, member, socket, acknowledged);
      });
      // The first to finish finds the others in mid-write.
      await Promise.race(writers).finally(() => server.stop('SIGKILL'));
    }
    expect(acknowledged.length).toBeGreaterThan(400);
    await expectStored(env, acknowledged);
  },
);

test('a full disk gives errors and no false acknowledgement, until there is room again', async ({
  skip,
}) => {
  const { env, drop } = await createTestDatabase(false);
  onTestFinished(drop);
  const mounted = spawnSync('mount', ['-t', 'tmpfs', '-o', 'size=16m', 'tmpfs', env.DATA_DIR]);
  skip(mounted.status !== 0, 'it needs the right to mount a small file system');
  onTestFinished(() => void execFileSync('umount', [env.DATA_DIR]));
  const [member] = await seedFriends(env, 1);
  const server = await spawnServer({ env });
  onTestFinished(() => server.stop('SIGKILL'));
  const socket = await TestSocket.connect(server.url, member);
  const acknowledged = [];
  const attempt = () => write(server.url, member, socket, acknowledged);
  await attempt();

  // The token's next use is then one that the server records.
  const { db } = await openSeeding(env);
  await db
    .updateTable('sessions')
    .set({ lastUsedAt: Date.now() - DAY })
    .execute();
  await db.destroy();

  const ballast = join(env.DATA_DIR, 'ballast');
  const { bavail, bsize } = statfsSync(env.DATA_DIR);
  writeFileSync(ballast, Buffer.alloc(bavail * bsize));
  expect(await attempt()).toEqual(['try_again', 'try_again', 'try_again']);
  for (const route of ['GET /me', 'GET /friends', 'GET /posts?kind=invite']) {
    expect((await requestAt(server.url, route, member)).status).toBe(200);
  }
  expect(await requestAt(server.url, 'GET /healthz')).toMatchObject({
    status: 503,
    body: { message: expect.stringContaining('disk is full') },
  });
  const doctor = await runCommand(['doctor'], { env });
  expect(doctor).toMatchObject({ code: 1, stdout: expect.stringMatching(/FAULT +Disk: 0 MB/) });

  rmSync(ballast);
  await expect.poll(attempt, { interval: 500 }).toEqual([undefined, undefined, undefined]);
  await server.stop('SIGKILL');
  await expectStored(env, acknowledged);
});

// Writes this version's database to server/db/releases, with a row in every table.
// The rows come through the real API, so that they are what this release really writes.
import { randomUUID } from 'node:crypto';
import { readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { gzipSync } from 'node:zlib';
import sharp from 'sharp';
import { version } from '../server/config/installation';
import { backUp } from '../server/operations/backup';
import { search } from '../server/testing/matchmaking';
import { moderatorOf, report } from '../server/testing/safety';
import { register, signIn, signUp } from '../server/testing/signUp';
import { createTestClock } from '../server/testing/testClock';
import { TestServer } from '../server/testing/testServer';
import { root } from './run';

const server = await TestServer.start({
  clock: createTestClock(Date.now()),
  settings: { switchboardScript: undefined },
});
const ada = await signUp(server, 'ada');
const ben = await signUp(server, 'ben');
const cal = await signUp(server, 'cal');
await register(server, await signIn(server, 'too-young'), {
  birthDate: `${new Date().getFullYear() - 10}-01-01`,
});

const photo = sharp({ create: { width: 8, height: 8, channels: 3, background: 'teal' } }).png();
await ada.request('PUT /me/avatar', await photo.toBuffer());
await ben.request('POST /me/entitlement/test');

const first = await server.connect({ token: ada.token });
const second = await server.connect({ token: ben.token });
await search(first, { gender: 'other' });
await search(second);
const { proposalId } = await first.next('proposal.created');
for (const socket of [first, second])
  await socket.send('proposal.decide', { proposalId, decision: 'call' });
await first.send('call.hangup', { callId: proposalId });

const asked = await ada.request('POST /friend-requests', { toId: ben.id });
await ben.request(`POST /friend-requests/${asked.body.id}/accept`);
await second.send('message.send', { id: randomUUID(), toId: ada.id, text: 'Good to meet you' });
await second.send('call.ring', { id: randomUUID(), toId: ada.id });
await second.send('activity.end', {});
await first.next('missedCalls.changed');
await ben.request('POST /posts', { kind: 'post', text: 'Good evening' });
const post = await cal.request('POST /posts', { kind: 'post', text: 'Buy my hats' });
await ada.request('POST /reports', { targetKind: 'post', targetId: post.body.id, reason: 'spam' });
await ada.request(`PUT /blocks/${cal.id}`);

// A case, against an account that was deleted first.
const dan = await signUp(server, 'dan');
const rude = await dan.request('POST /posts', { kind: 'post', text: 'Go away' });
const filed = await report(ben, 'post', rude.body.id);
await dan.request('DELETE /me');
await (await moderatorOf(server)).resolve(filed, 'ban');

const copy = join(server.database.env.DATA_DIR, 'copy.sqlite');
await backUp(server.context.settings.database, copy);
const target = join(root, 'server/db/releases', `${version}.sqlite.gz`);
await writeFile(target, gzipSync(await readFile(copy), { level: 9 }));
await server.close();
console.log(`Wrote ${target}.`);

import { SUSPENSION_MS } from '@voicematch/protocol';
import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { updateAccount } from '../../members/accounts';
import { connectedMember, dropSocket, search } from '../../testing/matchmaking';
import { serverForTest } from '../../testing/serverForTest';
import { readTexts, write } from '../../testing/social';

const INVITES = '/posts?kind=invite';

async function invite(author) {
  return (await author.request('POST /posts', { kind: 'invite', text: 'Ring me' })).body.id;
}

test('an invite says whether its author can be rung now', async () => {
  const server = await serverForTest();
  const [author, reader] = [await connectedMember(server), await connectedMember(server)];
  const postId = await invite(author);
  const ringable = async ({ request } = reader) => {
    const [listed] = (await request(`GET ${INVITES}`)).body.items;
    expect((await request(`GET /posts/${postId}`)).body).toEqual(listed);
    return listed.ringable;
  };
  expect([await ringable(), await ringable(author)]).toEqual([true, false]);
  await search(author.socket);
  expect(await ringable()).toBe(true);

  await reader.socket.send('call.ring', { id: randomUUID(), toId: author.id, postId });
  expect(await ringable()).toBe(false);
  await reader.socket.send('activity.end', {});
  expect(await ringable()).toBe(true);
  await dropSocket(server, author);
  expect(await ringable()).toBe(false);
});

test("a suspended member's invites are gone until the suspension lapses, and their posts stay", async () => {
  const server = await serverForTest();
  const [author, reader] = [await server.member(), await server.member()];
  const id = await invite(author);
  await write(author, 'Hello');
  await updateAccount(server.context.db, author.id, {
    status: 'suspended',
    suspendedUntil: server.clock.now() + SUSPENSION_MS,
  });
  expect(await readTexts(reader, INVITES)).toEqual([]);
  expect((await reader.request(`GET /posts/${id}`)).status).toBe(404);
  expect(await readTexts(reader, '/posts?kind=post')).toEqual(['Hello']);

  server.clock.advance(SUSPENSION_MS);
  expect(await readTexts(reader, INVITES)).toEqual(['Ring me']);
});

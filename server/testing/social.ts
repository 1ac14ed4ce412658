import type { Ack, Page } from '@voicematch/protocol';
import { randomUUID } from 'node:crypto';
import { seedFriendship } from './seed';
import type { TestMember, TestServer } from './testServer';
import type { TestSocket } from './testSocket';

export interface Connected extends TestMember {
  socket: TestSocket;
}

export async function connectedMember(server: TestServer, nickname: string): Promise<Connected> {
  const member = await server.member({ nickname });
  return { ...member, socket: await member.connect() };
}

export async function connectedFriends(server: TestServer): Promise<[Connected, Connected]> {
  const ada = await connectedMember(server, 'Ada');
  const ben = await connectedMember(server, 'Ben');
  await seedFriendship(server.context, ada.id, ben.id);
  return [ada, ben];
}

export function say(
  from: Connected,
  to: { id: string },
  text: string,
  id: string = randomUUID(),
): Promise<Ack<'message.send'>> {
  return from.socket.send('message.send', { id, toId: to.id, text });
}

/** Opens a thread, or replies in one. Resolves to the post's id. */
export async function write(author: TestMember, text: string, parentId?: string): Promise<string> {
  const { status, body } = await author.request('POST /posts', { kind: 'post', text, parentId });
  if (status !== 200) throw new Error(body.message);
  return body.id;
}

/** The texts of a whole list, page after page. */
export async function readTexts(reader: TestMember, path: string): Promise<string[]> {
  const texts: string[] = [];
  const url = new URL(path, 'http://localhost');
  for (;;) {
    const { status, body } = await reader.request(`GET ${url.pathname}${url.search}`);
    if (status !== 200) throw new Error(body.message);
    const { items, next }: Page<{ text: string }> = body;
    texts.push(...items.map(({ text }) => text));
    if (!next) return texts;
    url.searchParams.set('cursor', next);
  }
}

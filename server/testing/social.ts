import type { Ack, Page } from '@voicematch/protocol';
import { randomUUID } from 'node:crypto';
import type { Connected } from './matchmaking';
import type { TestMember } from './testServer';

export function say(
  from: Connected,
  to: { id: string },
  text: string,
  id: string = randomUUID(),
): Promise<Ack<'message.send'>> {
  return from.socket.send('message.send', { id, toId: to.id, text });
}

/** Opens a thread, or replies in one. Resolves to the post's id. */
export async function write(
  author: Pick<TestMember, 'request'>,
  text: string,
  parentId?: string,
): Promise<string> {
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

import { PAGE_SIZE, STATEMENTS, TYPE_CODES } from '@voicematch/protocol';
import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { answersFor } from '../../testing/quizAnswers';
import { serverForTest } from '../../testing/serverForTest';

test('every type can be reached; a retake replaces the type and keeps the past', async () => {
  const server = await serverForTest();
  const [member, other] = [await server.member(), await server.member()];
  expect((await member.request('GET /quiz')).body).toEqual({ statements: STATEMENTS });

  const taken = [...TYPE_CODES, ...TYPE_CODES];
  for (const type of taken) {
    server.clock.advance(1000);
    expect((await member.request('POST /me/quiz', { answers: answersFor(type) })).body.type).toBe(
      type,
    );
  }

  const first = (await member.request('GET /me/quiz')).body;
  const second = (await member.request(`GET /me/quiz?cursor=${first.next}`)).body;
  expect(first.items).toHaveLength(PAGE_SIZE);
  expect(first.items[0].scores).toEqual({ EI: 10, SN: 10, TF: -10, JP: -10 });
  expect([...first.items, ...second.items].map(({ type }) => type)).toEqual(taken.toReversed());
  expect(second.next).toBeNull();
  expect((await other.request('GET /me/quiz')).body.items).toEqual([]);

  const profile = await member.request('PUT /me/profile', { nickname: 'Robin', gender: 'other' });
  expect(profile.body.type).toBe('ESFP');
});

test('an attempt has one result however often it is sent, and its key is no use to others', async () => {
  const server = await serverForTest();
  const [member, other] = [await server.member(), await server.member()];
  const retryKey = randomUUID();
  const send = (who, type) => who.request('POST /me/quiz', { answers: answersFor(type), retryKey });
  const types = async (who) =>
    (await who.request('GET /me/quiz')).body.items.map(({ type }) => type);
  await Promise.all([send(member, 'ENTP'), send(member, 'ENTP'), send(other, 'ISFJ')]);
  expect([await types(member), await types(other)]).toEqual([['ENTP'], ['ISFJ']]);

  // The reply was lost, and an answer was changed before the retry.
  await send(member, 'ENTJ');
  expect(await types(member)).toEqual(['ENTJ']);
  expect((await member.request('GET /me')).body.profile.type).toBe('ENTJ');
});

test('bad answers are refused by name, and nothing is stored', async () => {
  const member = await (await serverForTest()).member();
  const nineteen = Array(19).fill(3);
  for (const answers of [undefined, 'all', nineteen, [...nineteen, 3, 3]]) {
    expect((await member.request('POST /me/quiz', { answers })).body).toMatchObject({
      code: 'invalid',
      message: 'Answer all 20 statements.',
    });
  }
  for (const last of [0, 6, 2.5, '3', null]) {
    const { body } = await member.request('POST /me/quiz', { answers: [...nineteen, last] });
    expect(body.message).toBe('Each answer is a whole number from 1 to 5.');
  }
  expect((await member.request('GET /me/quiz')).body.items).toEqual([]);
});

test('the profile comes before the quiz', async () => {
  const server = await serverForTest();
  const member = await server.member();
  await server.context.db.deleteFrom('profiles').execute();
  const reply = await member.request('POST /me/quiz', { answers: answersFor('INTJ') });
  expect(reply.body.code).toBe('profile_required');
});

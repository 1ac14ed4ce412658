import { HOUR } from '@voicematch/protocol';
import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { issueToken } from '../../members/sessions';
import { chargeSearch } from '../../switchboard/steps/genderQuota';
import { search } from '../../testing/matchmaking';
import { serverForTest } from '../../testing/serverForTest';
import { createTestClock } from '../../testing/testClock';

/** Starts and cancels without waiting between the two. Resolves to the Start's outcome. */
async function genderSearch(socket) {
  const id = randomUUID();
  const [ack] = await Promise.all([
    search(socket, { id, gender: 'male' }),
    socket.send('ticket.cancel', { id }),
  ]);
  return ack.code ?? 'started';
}

const twenty = (attempt) => Promise.all(Array.from({ length: 20 }, (_, index) => attempt(index)));

test('twenty racing Starts from two devices make five gender searches, until local midnight', async () => {
  const server = await serverForTest({
    clock: createTestClock(Date.parse('2027-03-01T23:00+09:00')),
  });
  const member = await server.member({ timeZone: 'Asia/Tokyo' });
  const sockets = [
    await member.connect(),
    await server.connect({ token: await issueToken(server.context, member.id) }),
  ];
  const outcomes = await twenty((index) => genderSearch(sockets[index % 2]));
  expect(outcomes.filter((outcome) => outcome === 'started')).toHaveLength(5);
  expect((await member.request('GET /me')).body.genderSearchesLeft).toBe(0);

  server.clock.advance(HOUR - 1);
  const movedEast = await member.connect({ timeZone: 'Pacific/Auckland' });
  expect(await genderSearch(movedEast)).toBe('gender_limit');
  server.clock.advance(1);
  expect((await member.request('GET /me')).body.genderSearchesLeft).toBe(5);
  expect(await genderSearch(movedEast)).toBe('started');
});

test('premium has no limit', async () => {
  const server = await serverForTest();
  const socket = await (await server.member({ premium: true })).connect();
  expect(await twenty(() => genderSearch(socket))).toEqual(Array(20).fill('started'));
});

test.each([
  [
    'a day of 23 hours',
    null,
    '2027-03-14T00:30-05:00',
    'America/New_York',
    '2027-03-15T00:00-04:00',
  ],
  [
    'a midnight that is skipped',
    null,
    '2027-03-27T12:00+02:00',
    'Asia/Beirut',
    '2027-03-28T01:00+03:00',
  ],
  [
    'a move to where it is nearly midnight',
    'Europe/Berlin',
    '2027-01-10T00:10+01:00',
    'UTC',
    '2027-01-11T00:00Z',
  ],
  [
    'a move to a zone with the same time',
    'Europe/London',
    '2027-01-10T09:00Z',
    'UTC',
    '2027-01-11T00:00Z',
  ],
])('the next reset after %s', (_, oldZone, now, timeZone, reset) => {
  const lapsed = oldZone && { count: 5, resetsAt: 0, timeZone: oldZone };
  expect(chargeSearch(lapsed, Date.parse(now), timeZone)).toEqual({
    count: 1,
    resetsAt: Date.parse(reset),
    timeZone,
  });
});

test("the member's other devices hear of a gender search, and when it comes back", async () => {
  const server = await serverForTest({ clock: createTestClock(Date.UTC(2027, 0, 1, 23)) });
  const member = await server.member({ timeZone: 'UTC' });
  const me = async () => (await member.request('GET /me')).body;
  const laptop = await server.connect({ token: await issueToken(server.context, member.id) });
  await search(await member.connect(), { gender: 'male' });
  expect(await laptop.next('genderSearches.changed')).toEqual({ left: 4, resetsInMs: HOUR });
  expect(await me()).toMatchObject({ genderSearchesLeft: 4, genderSearchesResetInMs: HOUR });
  server.clock.advance(HOUR);
  expect(await me()).toMatchObject({ genderSearchesLeft: 5, genderSearchesResetInMs: null });
});

import NetInfo from '@react-native-community/netinfo';
import { SILENCE_MS } from '@voicematch/protocol';
import { Platform } from 'react-native';
import { serverUrl } from '../platform/serverUrl';
import { startSearch } from '../stores/actions';
import { useActivity } from '../stores/activity';
import { GIVE_UP_MS } from '../stores/activitySync';
import { fakeSocket } from '../testing/fakeSocket';
import { become, pass, setAppState, withLiveApp } from '../testing/liveScript';
import { useConnection } from './connection';
import { useSession } from './session';
import { reclaimSession } from './socket';

withLiveApp();

const anyone = { types: [], gender: null };
const attempts = () => fakeSocket.handshakes.length;
const search = () =>
  become({
    state: 'searching',
    elsewhere: false,
    ticket: { id: 'ticket', ...anyone, hold: null, elapsedMs: 0, expiresInMs: 300_000 },
  });

test('silence is a drop during a search, and not while idle', async () => {
  await jest.advanceTimersByTimeAsync(60_000);
  await search();
  await pass(60_000);
  expect(fakeSocket.handshakes).toMatchObject([
    { token: 'token', platform: Platform.OS, away: false },
  ]);
  await jest.advanceTimersByTimeAsync(SILENCE_MS);
  expect(attempts()).toBe(2);
});

test('the wait between attempts grows while idle, and the foreground skips it', async () => {
  const waits = [];
  for (let failure = 0; failure < 8; failure++) {
    const [before, from] = [attempts(), Date.now()];
    fakeSocket.cut();
    while (attempts() === before) await jest.advanceTimersByTimeAsync(50);
    waits.push(Date.now() - from);
  }
  expect(waits[0]).toBeLessThanOrEqual(200);
  expect(waits[7]).toBeGreaterThanOrEqual(5000);
  expect(waits[7]).toBeLessThanOrEqual(10_000);

  fakeSocket.cut();
  const before = attempts();
  await setAppState('active');
  expect(attempts()).toBe(before + 1);
});

test('a change of network connects again at once, and reachability is asked of our server', async () => {
  expect(NetInfo.configure).toHaveBeenCalledWith(
    expect.objectContaining({ reachabilityUrl: `${serverUrl}/healthz` }),
  );
  const [sendOnce] = jest.mocked(NetInfo.addEventListener).mock.lastCall!;
  for (const type of ['wifi', 'wifi', 'cellular'])
    sendOnce({ type, isConnected: true, details: {} } as never);
  expect(attempts()).toBe(2);
});

test('a Start whose answer was lost is sent again with the same id', async () => {
  fakeSocket.answers['ticket.start'] = () => new Promise(() => {});
  const started = startSearch(anyone);
  await pass();
  fakeSocket.cut();
  delete fakeSocket.answers['ticket.start'];
  await pass(1000);
  fakeSocket.restore();
  expect(await started).toBe(true);
  const [first, ...repeats] = fakeSocket.sentAs('ticket.start');
  expect(repeats).toEqual([first]);
});

test('a search outlasts any time away, and a long outage in front ends it for good', async () => {
  await search();
  await setAppState('background');
  expect(fakeSocket.sentAs('presence').at(-1)).toEqual({ state: 'away' });
  fakeSocket.cut();
  await pass(3 * GIVE_UP_MS);
  expect(fakeSocket.handshakes.at(-1)).toMatchObject({ away: true, ticketId: expect.any(String) });
  await setAppState('active');
  await pass(GIVE_UP_MS - 1);
  expect(useActivity.getState().activity.state).toBe('searching');
  await pass(1);

  fakeSocket.restore();
  await search();
  expect(fakeSocket.sentAs('ticket.cancel')).toHaveLength(1);
  expect(useActivity.getState().activity).toEqual({ state: 'idle', cause: 'dropped' });
});

test('a tab that was replaced leaves the other alone until asked', async () => {
  fakeSocket.emit('session.ended', { cause: 'replaced' });
  await setAppState('active');
  await pass(60_000);
  expect(attempts()).toBe(1);
  expect(useConnection.getState()).toEqual({ online: false, replaced: true });
  reclaimSession();
  await pass();
  expect(useConnection.getState()).toEqual({ online: true, replaced: false });
});

test.each([
  ['unauthorized', { session: null }],
  ['banned', { sanction: { code: 'banned' } }],
  ['try_again', { session: { token: 'token' }, sanction: null }],
] as const)('a handshake refused as %s leaves the session as %j', (code, state) => {
  fakeSocket.cut({ code, message: 'No.' });
  expect(useSession.getState()).toMatchObject(state);
});

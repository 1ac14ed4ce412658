import { MINUTE, RECONNECT_MS, SILENCE_MS } from '@voicematch/protocol';
import { hangUp } from '../stores/actions';
import { useActivity } from '../stores/activity';
import { setMuted, useCall } from '../stores/call';
import { fakeSocket } from '../testing/fakeSocket';
import { webrtc } from '../testing/fakeWebrtc';
import {
  become,
  FRESH_ICE,
  partnerDescribes,
  partnerSends,
  pass,
  ready,
  reopenApp,
  sentSignals,
  talk,
  withLiveApp,
} from '../testing/liveScript';
import { clockNow } from '../utils/clock';
import type { SoundTime } from './types';

withLiveApp();
beforeEach(() => talk());

const phase = () => useCall.getState().phase;
const microphonesOn = () => [...webrtc.tracks].map(({ enabled }) => enabled);

test('a 7 s cut restarts ICE with fresh credentials, and keeps mute, and leaves the gap off the timer', async () => {
  const { liveSince } = useCall.getState();
  await pass(MINUTE);
  webrtc.flowing = false;
  fakeSocket.cut();
  setMuted(true);
  await pass(7000);
  expect(phase()).toBe('reconnecting');

  fakeSocket.restore();
  await ready({ ice: FRESH_ICE });
  expect(fakeSocket.sentAs('call.refresh')).toEqual([]);
  await partnerDescribes('answer', 'sendrecv', { round: 1 });
  webrtc.flowing = true;
  await pass(RECONNECT_MS);
  expect(useCall.getState()).toMatchObject({ phase: 'live', muted: true });
  expect(useCall.getState().liveSince! - liveSince!).toBeCloseTo(7000, -3);
  const flowing = fakeSocket.sentAs('call.sound').map((report) => (report as SoundTime).flowing);
  expect(flowing.filter((now, at) => now !== flowing[at - 1])).toEqual([false, true, false, true]);
  expect(webrtc.peers).toMatchObject([{ restarts: 1, configuration: FRESH_ICE }]);
  expect(microphonesOn()).toEqual([false]);
  expect(fakeSocket.sentAs('call.mute')).toEqual([
    { callId: 'one', muted: false },
    { callId: 'one', muted: true },
  ]);
});

test('a connection that is replaced late in a call gets new credentials first', async () => {
  await pass(MINUTE);
  await partnerSends({ request: 'fresh' });
  expect(webrtc.peers).toMatchObject([{ connectionState: 'closed' }, { configuration: FRESH_ICE }]);
});

test('one window covers trouble of every kind', async () => {
  webrtc.flowing = false;
  await pass(SILENCE_MS + 300);
  const { giveUpAt } = useCall.getState();
  await pass(4000);
  fakeSocket.cut();
  webrtc.flowing = true;
  await pass(5000);
  expect(useCall.getState()).toMatchObject({ phase: 'reconnecting', giveUpAt });
  await pass(1200);
  expect(useActivity.getState()).toMatchObject({
    activity: { state: 'idle' },
    lastCall: { reason: 'network' },
  });
});

test('an offer waits for a partner whose socket is down', async () => {
  webrtc.flowing = false;
  await ready({ partnerReturnsInMs: 8000 });
  expect(useCall.getState()).toMatchObject({ phase: 'reconnecting', giveUpAt: clockNow() + 8000 });
  await pass(6000);
  expect(sentSignals()).toHaveLength(1);
  await ready();
  // The partner's own request crosses the offer.
  await partnerSends({ request: 'restart' });
  expect(sentSignals()).toMatchObject([{ round: 0 }, { round: 1 }]);
});

test('a lost offer is made again, and a late answer to it is ignored', async () => {
  webrtc.flowing = false;
  await pass(7500);
  expect(sentSignals().map(({ round }) => round)).toEqual([0, 1, 2]);
  const before = webrtc.peers[0]!.remoteDescription;
  await partnerDescribes('answer', 'sendrecv', { round: 1 });
  expect(webrtc.peers[0]!.remoteDescription).toBe(before);
  await partnerDescribes('answer', 'sendrecv', { round: 2 });
  expect(webrtc.peers[0]!.remoteDescription).not.toBe(before);
});

test('a failed connection is replaced at once', async () => {
  webrtc.peers[0]!.connectionState = 'failed';
  webrtc.peers[0]!.onconnectionstatechange();
  await pass();
  await partnerDescribes('answer', 'sendrecv');
  await pass(RECONNECT_MS + SILENCE_MS);
  expect(phase()).toBe('live');
  expect(webrtc.peers.map(({ connectionState }) => connectionState)).toEqual([
    'closed',
    'connected',
  ]);
});

test('a reload rejoins the call muted, with its time, and asks for a new connection', async () => {
  setMuted(true);
  await reopenApp();
  await ready({ offerer: false, talkedMs: MINUTE });
  expect(microphonesOn()).toEqual([false]);
  await partnerDescribes('offer', 'sendrecv', { connection: 'old', round: 1 });
  expect(sentSignals().slice(1)).toMatchObject([{ request: 'fresh' }, { request: 'fresh' }]);
  await partnerDescribes('offer', 'sendrecv', { connection: 'new', round: 0 });
  await pass(200);
  expect(useCall.getState()).toMatchObject({ phase: 'live', muted: true });
  expect(clockNow() - useCall.getState().liveSince!).toBeGreaterThanOrEqual(MINUTE);
});

test('the call survives a minute of frozen timers', async () => {
  const { liveSince } = useCall.getState();
  jest.setSystemTime(Date.now() + MINUTE);
  // The timers thaw before the next ping is read.
  await jest.advanceTimersByTimeAsync(SILENCE_MS);
  expect(useCall.getState()).toMatchObject({ phase: 'live', liveSince });
  expect(fakeSocket.handshakes).toHaveLength(1);
  hangUp();
  expect(useActivity.getState().lastCall?.talkedMs).toBe(clockNow() - liveSince!);
});

test('Hang up offline ends the call here, and tells the server on its return', async () => {
  fakeSocket.cut();
  hangUp();
  expect(webrtc.tracks.size).toBe(0);
  await pass(2000);
  fakeSocket.restore();
  await ready();
  expect(fakeSocket.sentAs('call.hangup')).toContainEqual({ callId: 'one' });
  expect(useActivity.getState()).toMatchObject({
    activity: { state: 'idle' },
    lastCall: { reason: 'hangup' },
  });
  expect(webrtc.peers).toHaveLength(1);

  await become({ state: 'idle' });
  await talk('two');
  expect(phase()).toBe('live');
});

import { RECONNECT_MS } from '@voicematch/protocol';
import InCallManager from 'react-native-incall-manager';
import { decide } from '../stores/actions';
import { useActivity } from '../stores/activity';
import { useCall } from '../stores/call';
import { fakeSocket } from '../testing/fakeSocket';
import { webrtc } from '../testing/fakeWebrtc';
import {
  FRESH_ICE,
  partnerDescribes,
  partnerSends,
  pass,
  preview,
  ready,
  sentSignals,
  withLiveApp,
} from '../testing/liveScript';

withLiveApp();

const peer = () => webrtc.peers.at(-1)!;
const directions = () =>
  sentSignals().flatMap(
    ({ description }) => description?.sdp.match(/(?<=a=)(inactive|sendrecv)/g) ?? [],
  );

async function expectLive() {
  await pass(500);
  expect(useCall.getState()).toMatchObject({ phase: 'live', giveUpAt: null });
}

test.each([true, false])(
  'connects in silence, then speaks without a signal (offerer: %s)',
  async (offerer) => {
    await preview({ offerer });
    await partnerDescribes(offerer ? 'answer' : 'offer', 'inactive');
    await pass(10_000);
    expect(peer().configuration.iceTransportPolicy).toBe('relay');
    expect(webrtc.tracks.size).toBe(0);

    await decide('call');
    await pass();
    expect(webrtc.tracks.size).toBe(1);
    expect(peer().transceivers).toMatchObject([{ direction: 'inactive', sender: { track: null } }]);
    expect(InCallManager.start).not.toHaveBeenCalled();

    // The partner's first packet is still on its way at the first readings.
    webrtc.flowing = false;
    await ready({ offerer });
    await pass(600);
    expect(useCall.getState()).toMatchObject({ phase: 'connecting', liveSince: null });
    webrtc.flowing = true;
    await expectLive();
    expect(sentSignals()).toHaveLength(1);
    expect(directions()).toEqual(['inactive']);
    for (const description of [sentSignals()[0]?.description, peer().remoteDescription])
      expect(description?.sdp).toContain('minptime=10;useinbandfec=1;usedtx=1\r\n');
  },
);

test('sound starts at call.ready, and only for the proposal that it names', async () => {
  await preview();
  await partnerDescribes('answer', 'inactive');
  await decide('call');
  for (const [channelName, direction] of [
    ['earlier', 'inactive'],
    ['one', 'sendrecv'],
  ] as const) {
    fakeSocket.emit('call.ready', {
      callId: channelName,
      channelName,
      offer: null,
      ice: FRESH_ICE,
    });
    await pass();
    expect(peer().localDescription?.sdp).toContain(`a=${direction}`);
  }
});

test('an offer of sound during the preview is answered with silence', async () => {
  await preview({ offerer: false });
  await decide('call');
  await partnerDescribes('offer', 'sendrecv');
  expect(directions()).toEqual(['inactive']);
  expect(peer().transceivers[0]?.sender.track).toBeNull();
});

test.each([true, false])(
  'the call can be ready in mid-negotiation (offerer: %s)',
  async (offerer) => {
    await preview({ offerer });
    await decide('call');
    await ready({ offerer });
    await partnerDescribes(offerer ? 'answer' : 'offer', 'inactive');
    await expectLive();
    expect(webrtc.peers).toHaveLength(1);
    expect(sentSignals()).toHaveLength(1);
  },
);

test('a failed early connection is replaced when the call is ready', async () => {
  await preview();
  await partnerDescribes('answer', 'sendrecv');
  await decide('call');
  await ready();
  await partnerDescribes('answer', 'sendrecv');
  await expectLive();
  expect(webrtc.peers.map(({ connectionState }) => connectionState)).toEqual([
    'closed',
    'connected',
  ]);
  expect(directions()).toEqual(['inactive', 'sendrecv']);
});

test('without early connection, nothing is made before the call', async () => {
  await preview({ connectEarly: false });
  await decide('call');
  await pass(3000);
  expect(webrtc.peers).toEqual([]);
  await ready({ connectEarly: false });
  await partnerDescribes('answer', 'sendrecv');
  await expectLive();
  expect(directions()).toEqual(['sendrecv']);
});

test('candidates wait for their description, and stray ones are harmless', async () => {
  const found = (candidate: string, more = {}) =>
    partnerSends({ candidate: { candidate, sdpMid: '0' }, connection: 'a', round: 0, ...more });
  await preview({ offerer: false });
  await found('early');
  await found('');
  await found('for another channel', { channelName: 'earlier' });
  await found('for another connection', { connection: 'b' });
  await found('for the next round', { round: 1 });
  await partnerDescribes('offer', 'inactive', { connection: 'a', round: 0 });
  await found('late');
  const added = () => peer().candidates.map(({ candidate }) => candidate);
  expect(added()).toEqual(['early', 'late']);
  await partnerDescribes('offer', 'inactive', { connection: 'a', round: 1 });
  expect(added()).toEqual(['early', 'late', 'for the next round']);
});

test('candidates are sent as they are found, after an offer that did not wait', async () => {
  await preview();
  const candidate = { candidate: 'found', sdpMid: '0', sdpMLineIndex: 0 };
  peer().onicecandidate({ candidate });
  peer().onicecandidate({ candidate: null });
  const { connection } = sentSignals()[0]!;
  expect(sentSignals()).toMatchObject([
    { description: { type: 'offer' } },
    { candidate, connection, round: 0 },
  ]);
});

test('a call that never connects keeps offering, then ends as network', async () => {
  await preview();
  await decide('call');
  await ready();
  await pass(RECONNECT_MS - 500);
  expect(useCall.getState().phase).toBe('connecting');
  expect(sentSignals().length).toBeGreaterThan(2);
  await pass(1000);
  expect(useActivity.getState().lastCall).toMatchObject({ reason: 'network', talkedMs: 0 });
  expect(fakeSocket.sentAs('call.hangup')).toEqual([{ callId: 'one', reason: 'network' }]);
});

test('a Skip that the call overtakes hangs up unheard', async () => {
  await preview();
  await partnerDescribes('answer', 'inactive');
  await decide('call');
  await decide('skip');
  await ready();
  expect(fakeSocket.sentAs('call.hangup')).toEqual([{ callId: 'one', keepSearching: true }]);
  expect(useActivity.getState().lastCall).toBeNull();
  expect(peer().transceivers[0]?.sender.track).toBeNull();
  expect(webrtc.tracks.size).toBe(0);
});

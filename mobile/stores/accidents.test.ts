import AsyncStorage from '@react-native-async-storage/async-storage';
import { MINUTE, RECONNECT_MS, SECOND } from '@voicematch/protocol';
import { reclaimSession } from '../api/socket';
import { fakeSocket } from '../testing/fakeSocket';
import { webrtc } from '../testing/fakeWebrtc';
import { become, pass, preview, ready, reopenApp, talk, withLiveApp } from '../testing/liveScript';
import { cancelSearch, hangUp } from './actions';
import { useActivity } from './activity';
import { useCall } from './call';

withLiveApp();

const ticket = { id: 'mine', types: [], gender: null, hold: null, elapsedMs: 0, expiresInMs: 1000 };
const searching = { state: 'searching', elsewhere: false, ticket } as const;

async function reopenAfterCut(act: () => void) {
  fakeSocket.cut();
  act();
  await pass();
  fakeSocket.reset();
  await reopenApp();
}

test('a call that was hung up during a cut is not rejoined by the reopened app', async () => {
  await talk();
  await reopenAfterCut(hangUp);
  await ready();
  expect(useActivity.getState().activity).toEqual({ state: 'idle' });
  expect(webrtc.tracks.size).toBe(0);
  expect(fakeSocket.sentAs('call.hangup').at(-1)).toEqual({ callId: 'one' });
});

test('nor by another tab that takes over', async () => {
  await talk();
  fakeSocket.cut();
  hangUp();
  await pass();
  const savedByFirstTab = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());

  fakeSocket.restore();
  fakeSocket.emit('session.ended', { cause: 'replaced' });
  await AsyncStorage.multiSet(savedByFirstTab as [string, string][]);
  reclaimSession();
  await pass();
  await ready();
  expect(useActivity.getState().activity).toEqual({ state: 'idle' });
  expect(webrtc.tracks.size).toBe(0);
});

test('nor is a cancelled search, and the next one is', async () => {
  await become(searching);
  await reopenAfterCut(cancelSearch);
  await become(searching);
  expect(useActivity.getState().activity).toEqual({ state: 'idle' });
  await become({ state: 'idle' });
  await reopenApp();
  await become(searching);
  expect(useActivity.getState().activity).toEqual(searching);
});

test('a microphone that stays away ends the call after the wait, and says why', async () => {
  await talk();
  webrtc.permitted = false;
  for (const track of [...webrtc.tracks]) track.onended?.();
  await pass(RECONNECT_MS - 1000);
  expect(useCall.getState().microphoneDeadline).not.toBeNull();
  expect(fakeSocket.sentAs('call.hangup')).toEqual([]);
  await pass(1500);
  expect(fakeSocket.sentAs('call.hangup')).toEqual([{ callId: 'one', reason: 'network' }]);
  expect(useActivity.getState().microphone).toBe('denied');
});

test('a call with no sound says so at once, since the server may be the one to end it', async () => {
  await preview();
  await ready();
  expect(fakeSocket.sentAs('call.sound').at(-1)).toEqual({
    callId: 'one',
    talkedMs: 0,
    flowing: false,
  });
});

test('a call that ended during an outage reports its length before it hangs up', async () => {
  await talk();
  await pass(53 * SECOND);
  webrtc.flowing = false;
  fakeSocket.cut();
  await pass(MINUTE);
  fakeSocket.sent = [];
  fakeSocket.restore();
  await pass(SECOND);
  await ready();
  expect(fakeSocket.sent.filter(({ event }) => event.startsWith('call.'))).toMatchObject([
    { event: 'call.sound', payload: { talkedMs: expect.closeTo(53 * SECOND, -3), flowing: false } },
    { event: 'call.hangup' },
  ]);
});

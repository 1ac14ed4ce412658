import { DeviceEventEmitter, PermissionsAndroid, Platform } from 'react-native';
import BackgroundService from 'react-native-background-actions';
import InCallManager from 'react-native-incall-manager';
import { decide, hangUp, ring } from '../stores/actions';
import { useActivity } from '../stores/activity';
import { setMuted, setSpeaker, useCall } from '../stores/call';
import { fakeSocket } from '../testing/fakeSocket';
import { webrtc } from '../testing/fakeWebrtc';
import {
  become,
  pass,
  preview,
  ready,
  reopenApp,
  setAppState,
  talk,
  withLiveApp,
} from '../testing/liveScript';

withLiveApp();

const android = Platform.OS === 'android';
const microphonesOn = () => [...webrtc.tracks].map(({ enabled }) => enabled);

test.each([
  ['Hang up', hangUp],
  ["the partner's hang-up", () => become({ state: 'idle' })],
  ['a lost network', () => fakeSocket.cut()],
  ['another tab', () => fakeSocket.emit('session.ended', { cause: 'replaced' })],
  ['closing the app', reopenApp],
])('everything is given back once after %s', async (_, end) => {
  await talk();
  await end();
  await pass(11_000);
  hangUp();
  expect(webrtc.tracks.size).toBe(0);
  expect(webrtc.peers).toMatchObject([{ connectionState: 'closed' }]);
  for (const once of [InCallManager.start, InCallManager.stop])
    expect(once).toHaveBeenCalledTimes(1);
  for (const once of [BackgroundService.start, BackgroundService.stop])
    expect(once).toHaveBeenCalledTimes(android ? 1 : 0);
});

test('a microphone that opens after the call has ended is released', async () => {
  await preview();
  void ready();
  hangUp();
  await pass();
  expect(webrtc.tracks.size).toBe(0);
  expect(InCallManager.start).not.toHaveBeenCalled();
  expect(BackgroundService.start).not.toHaveBeenCalled();
});

test('without the permission, a ring starts nothing, and a call is left', async () => {
  webrtc.permitted = false;
  expect(await ring('theo')).toBe(false);
  expect(fakeSocket.sentAs('call.ring')).toEqual([]);
  await ready();
  expect(useActivity.getState()).toMatchObject({
    microphone: 'denied',
    activity: { state: 'idle' },
  });
  expect(fakeSocket.sentAs('call.hangup')).toHaveLength(1);
  expect(BackgroundService.start).not.toHaveBeenCalled();
});

test('an unplugged microphone is replaced, still muted', async () => {
  await talk();
  setMuted(true);
  const [first] = webrtc.tracks;
  first?.onended?.();
  await pass();
  const [second] = webrtc.tracks;
  expect(second).not.toBe(first);
  expect(webrtc.peers[0]?.transceivers[0]?.sender.track).toBe(second);
  expect(microphonesOn()).toEqual([false]);
});

test('a speaker chosen early is applied after the start, and the next call begins afresh', async () => {
  await preview();
  setSpeaker(true);
  await talk();
  setMuted(true);
  const force = jest.mocked(InCallManager.setForceSpeakerphoneOn).mock;
  expect(force.calls).toEqual([[true]]);
  expect(force.invocationCallOrder[0]).toBeGreaterThan(
    jest.mocked(InCallManager.start).mock.invocationCallOrder[0]!,
  );

  await become({ state: 'idle' });
  await talk('two');
  expect(InCallManager.setForceSpeakerphoneOn).toHaveBeenLastCalledWith(null);
  expect(useCall.getState()).toMatchObject({ speaker: false, muted: false });
  expect(microphonesOn()).toEqual([true]);
});

test('the route follows a headset', async () => {
  await talk();
  if (android)
    DeviceEventEmitter.emit('onAudioDeviceChanged', { selectedAudioDevice: 'WIRED_HEADSET' });
  else DeviceEventEmitter.emit('WiredHeadset', { isPlugged: true });
  expect(useCall.getState().route).toBe('wired');
});

if (android) {
  const focus = (change: string) =>
    DeviceEventEmitter.emit('onAudioFocusChange', { eventText: `AUDIOFOCUS_${change}` });

  test.each([false, true])(
    'a cellular call mutes, then restores (muted before: %s)',
    async (muted) => {
      await talk();
      setMuted(muted);
      setSpeaker(true);
      focus('LOSS_TRANSIENT');
      expect(microphonesOn()).toEqual([false]);
      expect(fakeSocket.sentAs('call.mute').at(-1)).toMatchObject({ muted: true });

      jest.mocked(InCallManager.setForceSpeakerphoneOn).mockClear();
      focus('GAIN');
      expect(microphonesOn()).toEqual([!muted]);
      expect(fakeSocket.sentAs('call.mute').at(-1)).toMatchObject({ muted });
      expect(InCallManager.setForceSpeakerphoneOn).toHaveBeenCalledWith(true);
    },
  );

  test('audio that another app took for good is asked for again on return', async () => {
    await talk();
    focus('LOSS');
    expect(useCall.getState().interrupted).toBe(true);
    await setAppState('active');
    expect(microphonesOn()).toEqual([true]);
    hangUp();
    expect(InCallManager.abandonAudioFocus).toHaveBeenCalledTimes(1);
  });

  test('the service never starts from the background', async () => {
    await setAppState('background');
    await talk();
    expect(BackgroundService.start).not.toHaveBeenCalled();
    await setAppState('active');
    await setAppState('active');
    expect(jest.mocked(BackgroundService.start).mock.calls).toMatchObject([
      [expect.any(Function), { foregroundServiceType: ['microphone'] }],
    ]);
  });

  test('refusing Bluetooth does not stand in the way of a call', async () => {
    jest.spyOn(Platform, 'Version', 'get').mockReturnValueOnce(34);
    const ask = jest.spyOn(PermissionsAndroid, 'request').mockResolvedValue('denied');
    await preview({ role: 'callee' });
    expect(await decide('call')).toBe(true);
    expect(ask).toHaveBeenCalledWith('android.permission.BLUETOOTH_CONNECT');
  });
}

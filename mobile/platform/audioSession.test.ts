// The library's own JavaScript runs here, over a stand-in for its native module.
import { RING_MS } from '@voicematch/protocol';
import { dismissNotificationAsync } from 'expo-notifications';
import { AppState, DeviceEventEmitter, Platform, Vibration } from 'react-native';
import { QUIET_PHONE } from '../testing/native/inCallModule';
import { startAudioSession } from './audioSession';
import { keepAwake } from './keepAwake';
import { startRinging } from './ringer';

jest.mock('react-native-incall-manager', () => {
  const native = jest.requireActual('react-native');
  const { createInCallModule, QUIET_PHONE } = jest.requireActual('../testing/native/inCallModule');
  const state = { ...QUIET_PHONE };
  native.NativeModules.InCallManager = {
    ...createInCallModule(native.Platform.OS, state, (event: string, payload: object) =>
      native.DeviceEventEmitter.emit(event, payload),
    ),
    state,
  };
  return jest.requireActual('react-native-incall-manager');
});

const phone = jest.requireActual('react-native').NativeModules.InCallManager.state;
const android = Platform.OS === 'android';
const listener = { routed: jest.fn(), interrupted: jest.fn() };
const appStateListeners = new Set<() => void>();
const pass = (ms = 0) => jest.advanceTimersByTimeAsync(ms);

function setAppState(state: 'active' | 'background') {
  AppState.currentState = state;
  appStateListeners.forEach((heard) => heard());
}

beforeEach(() => {
  jest.useFakeTimers();
  jest.clearAllMocks();
  Object.assign(phone, QUIET_PHONE);
  AppState.currentState = 'active';
  jest.mocked(AppState.addEventListener).mockImplementation((_, heard) => {
    appStateListeners.add(heard as () => void);
    return { remove: () => void appStateListeners.delete(heard as () => void) };
  });
});
afterEach(async () => {
  await pass(500);
  expect(phone).toMatchObject({ inCall: false, ringtone: null, ringback: null });
  expect(jest.getTimerCount()).toBe(0);
});

test('a match chimes once with our own sound, and Android needs no timer to end it', async () => {
  const stop = startRinging('found');
  expect(phone.ringtone).toEqual({
    sound: '_BUNDLE_',
    ...(android && { seconds: 1, vibrates: false }),
  });
  await pass(1000);
  expect(phone.ringtone).toBeNull();
  stop();
});

test('a ring sounds and buzzes in front, and is left to its notification in the background', () => {
  const vibrate = jest.spyOn(Vibration, 'vibrate').mockImplementation();
  setAppState('background');
  const stop = startRinging('incoming');
  expect(phone.ringtone).toBeNull();
  expect(dismissNotificationAsync).not.toHaveBeenCalled();
  setAppState('active');
  expect(dismissNotificationAsync).toHaveBeenCalledWith('ring');
  expect(phone.ringtone).toEqual({
    sound: '_BUNDLE_',
    ...(android && { seconds: RING_MS / 1000, vibrates: true }),
  });
  expect(vibrate).toHaveBeenCalledTimes(android ? 0 : 1);
  setAppState('background');
  expect(phone.ringtone).toBeNull();
  stop();
});

test('a ringback holds the audio, and hands it to the call without a gap', async () => {
  phone.headset = true;
  const stopRinging = startRinging('outgoing');
  expect(phone).toMatchObject({ inCall: true, ringback: '_BUNDLE_' });
  const session = startAudioSession(listener);
  session.setSpeaker(false);
  expect(phone).toMatchObject({ inCall: true, ringback: null });
  stopRinging();
  await pass();
  expect(phone.inCall).toBe(true);
  expect(listener.routed).toHaveBeenLastCalledWith('wired');
  session.stop();
});

test('an unanswered ringback gives the audio back, and the screen unless a search needs it', async () => {
  startRinging('outgoing')();
  await pass(500);
  expect(phone).toMatchObject({ inCall: false, proximitySensor: false, screenKeptOn: false });

  const endSearch = keepAwake('search');
  startRinging('outgoing')();
  await pass(500);
  expect(phone.screenKeptOn).toBe(true);
  endSearch();
});

test.each(['found', 'incoming', 'outgoing'] as const)(
  'ringing that is "%s" never disturbs a call, whichever begins first',
  async (ringing) => {
    const early = startRinging(ringing);
    const session = startAudioSession(listener);
    const late = startRinging(ringing);
    setAppState('active');
    await pass(1000);
    expect(phone).toMatchObject({ inCall: true, ringtone: null, ringback: null });
    early();
    late();
    expect(phone.inCall).toBe(true);
    session.stop();
  },
);

if (android) {
  test('audio focus that is lost for good is asked for until it comes, but only in front', async () => {
    const session = startAudioSession(listener);
    await pass();
    setAppState('background');
    DeviceEventEmitter.emit('onAudioFocusChange', { eventText: 'AUDIOFOCUS_LOSS' });
    await pass(10_000);
    phone.focusAvailable = false;
    setAppState('active');
    await pass(10_000);
    expect(listener.interrupted.mock.calls).toEqual([[true]]);
    phone.focusAvailable = true;
    await pass(10_000);
    expect(listener.interrupted.mock.calls).toEqual([[true], [false]]);
    session.stop();
  });

  test('a call that begins during a cellular call is interrupted until that ends', async () => {
    const stopRinging = startRinging('outgoing');
    setAppState('background');
    phone.focusAvailable = false;
    DeviceEventEmitter.emit('onAudioFocusChange', { eventText: 'AUDIOFOCUS_LOSS_TRANSIENT' });
    const session = startAudioSession(listener);
    stopRinging();
    await pass();
    expect(listener.interrupted.mock.calls).toEqual([[true]]);
    DeviceEventEmitter.emit('onAudioFocusChange', { eventText: 'AUDIOFOCUS_GAIN' });
    expect(listener.interrupted.mock.calls).toEqual([[true], [false]]);
    session.stop();
  });
} else {
  test('the proximity sensor is on only at the earpiece', () => {
    const session = startAudioSession(listener);
    const sensorAfter = (change: () => void) => (change(), phone.proximitySensor);
    expect(sensorAfter(() => session.setSpeaker(true))).toBe(false);
    expect(sensorAfter(() => session.setSpeaker(false))).toBe(true);
    expect(sensorAfter(() => DeviceEventEmitter.emit('WiredHeadset', { isPlugged: true }))).toBe(
      false,
    );
    session.stop();
  });

  test('a speaker that iOS has dropped comes back, so the control stays true', async () => {
    const session = startAudioSession(listener);
    session.setSpeaker(true);
    phone.onSpeaker = false;
    DeviceEventEmitter.emit('WiredHeadset', { isPlugged: false });
    expect(phone.onSpeaker).toBe(true);
    phone.onSpeaker = false;
    await pass(1000);
    expect(phone.onSpeaker).toBe(true);
    session.setSpeaker(false);
    await pass(5000);
    expect(phone.onSpeaker).toBe(false);
    session.stop();
  });
}

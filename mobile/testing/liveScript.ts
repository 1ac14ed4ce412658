import AsyncStorage from '@react-native-async-storage/async-storage';
import {
  PING_MS,
  type Activity,
  type CallView,
  type ProposalView,
  type Signal,
} from '@voicematch/protocol';
import { AppState, type AppStateStatus } from 'react-native';
import { beginSession, endSession } from '../api/session';
import { decide } from '../stores/actions';
import { startServerSync } from '../stores/serverSync';
import { fakeSocket } from './fakeSocket';
import { sdpFor } from './fakeWebrtc';
import { stubServer } from './stubServer';

export const FRESH_ICE = {
  iceServers: [{ urls: ['turn:relay.test'], username: 'fresh' }],
  iceTransportPolicy: 'relay' as const,
};

const channel = {
  channelName: 'one',
  origin: 'match' as const,
  partner: { id: 'theo', nickname: 'Theo', avatarUrl: null, type: 'ENTP' as const, bio: '' },
  offerer: true,
  connectEarly: true,
  ice: { ...FRESH_ICE, iceServers: [{ urls: ['turn:relay.test'], username: 'first' }] },
};

/** Lets time pass, with the server's pings. */
export async function pass(ms = 0): Promise<void> {
  let left = ms;
  do {
    fakeSocket.ping();
    await jest.advanceTimersByTimeAsync(Math.min(left, PING_MS));
  } while ((left -= PING_MS) > 0);
}

export async function become(activity: Activity): Promise<void> {
  fakeSocket.emit('activity.changed', activity);
  await pass();
}

export function preview(change?: Partial<ProposalView>): Promise<void> {
  const view = {
    ...channel,
    role: 'match' as const,
    saidCall: false,
    expiresInMs: 15_000,
    ...change,
  };
  return become({
    state: 'previewing',
    elsewhere: false,
    proposal: { proposalId: view.channelName, ...view },
  });
}

export function ready(change?: Partial<CallView>): Promise<void> {
  const view = {
    ...channel,
    elapsedMs: 0,
    partnerMuted: false,
    talkedMs: 0,
    partnerReturnsInMs: null,
    ...change,
  };
  return become({
    state: 'in_call',
    elsewhere: false,
    call: { callId: view.channelName, ...view },
  });
}

export const sentSignals = (): Signal[] => fakeSocket.sentAs('call.signal') as Signal[];

export async function partnerSends(signal: Partial<Signal>): Promise<void> {
  fakeSocket.emit('call.signal', { channelName: channel.channelName, ...signal });
  await pass();
}

export function partnerDescribes(
  type: 'offer' | 'answer',
  direction: string,
  more?: Partial<Signal>,
): Promise<void> {
  return partnerSends({ description: { type, sdp: sdpFor(direction) }, ...more });
}

/** Goes from a preview to a live call, as the offerer. */
export async function talk(channelName = channel.channelName): Promise<void> {
  await preview({ channelName });
  await partnerDescribes('answer', 'inactive', { channelName });
  await decide('call');
  await ready({ channelName });
  await pass(500);
}

const appStateListeners = new Set<(state: AppStateStatus) => void>();

export async function setAppState(state: AppStateStatus): Promise<void> {
  AppState.currentState = state;
  for (const listener of [...appStateListeners]) listener(state);
  await pass();
}

let closers: (() => void)[] = [];
const closeApp = (): void => closers.splice(0).forEach((close) => close());

/** Starts the live layer anew, keeping only what is on the device. */
export async function reopenApp(): Promise<void> {
  closeApp();
  closers = [startServerSync()];
  await pass();
}

/** Gives each test of the file a signed-in, connected app without screens, on fake timers. */
export function withLiveApp(): void {
  beforeEach(async () => {
    jest.useFakeTimers();
    jest.clearAllMocks();
    AppState.currentState = 'active';
    jest.mocked(AppState.addEventListener).mockImplementation((_, listener) => {
      appStateListeners.add(listener);
      return { remove: () => void appStateListeners.delete(listener) };
    });
    stubServer({});
    fakeSocket.answers['call.refresh'] = () => ({ ok: true, ice: FRESH_ICE });
    await AsyncStorage.clear();
    await beginSession({ token: 'token', userId: 'own-id' });
    await reopenApp();
  });
  afterEach(async () => {
    closeApp();
    await endSession();
    await pass();
    jest.clearAllTimers();
  });
}

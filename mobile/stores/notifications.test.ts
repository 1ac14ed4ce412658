import type { Activity, Card } from '@voicematch/protocol';
import * as Notifications from 'expo-notifications';
import { AppState } from 'react-native';
import type { Topic } from '../alerts/types';
import { openSocket } from '../api/socket';
import { fakeSocket } from '../testing/fakeSocket';
import { useActivity } from './activity';
import { useAlertChoices } from './alertChoices';
import { startNotifications } from './notifications';
import { useWaiting } from './waiting';

const ada: Card = { id: 'ada', nickname: 'Ada', avatarUrl: null, type: 'INTJ', bio: '' };
const ringing = {
  state: 'previewing',
  elsewhere: false,
  proposal: { proposalId: 'ring-1', role: 'callee', partner: ada },
} as Activity;
const system = jest.mocked(Notifications);
let onScreen: Topic | undefined;
let stops: (() => void)[];

const settled = () => new Promise((resolve) => setTimeout(resolve));
const receive = (text: string, from = ada) =>
  fakeSocket.emit('message.new', {
    unreadChats: 1,
    id: text,
    senderId: from.id,
    toId: '',
    text,
    sentAt: 1,
    from,
  });

async function shown() {
  await settled();
  return system.scheduleNotificationAsync.mock.calls.map(([request]) => request);
}

beforeEach(async () => {
  await settled();
  jest.clearAllMocks();
  system.getPermissionsAsync.mockResolvedValue({ granted: true } as never);
  useAlertChoices.setState({ messages: true, requests: true, rings: true });
  useActivity.setState({ activity: { state: 'idle' } });
  AppState.currentState = 'active';
  onScreen = undefined;
  stops = [openSocket(() => ({})), startNotifications('me', () => onScreen)];
  await settled();
});
afterEach(() => stops.forEach((stop) => stop()));

test('a message and a request are announced, and reading takes the message down', async () => {
  receive('Hello');
  fakeSocket.emit('friend.request', { id: 'request', from: ada });
  fakeSocket.emit('chat.read', { friendId: 'ada', upTo: 1, unreadChats: 0 });
  expect(await shown()).toMatchObject([
    { identifier: 'chat/ada', content: { title: 'Ada', body: 'Hello', sound: true } },
    { identifier: 'requests', content: { title: 'Ada' } },
  ]);
  expect(system.dismissNotificationAsync.mock.calls).toEqual([['chat/ada']]);
});

test('own messages and those of the chat in view are not announced', async () => {
  receive('Mine', { ...ada, id: 'me' });
  onScreen = 'chat/ada';
  receive('Seen');
  AppState.currentState = 'background';
  receive('Unseen');
  expect(await shown()).toMatchObject([{ content: { body: 'Unseen' } }]);
});

test('nothing is announced of a kind that is off, or without permission', async () => {
  useAlertChoices.setState({ requests: false });
  fakeSocket.emit('friend.request', { id: 'request', from: ada });
  await settled();
  system.getPermissionsAsync.mockResolvedValue({ granted: false } as never);
  receive('Hello');
  expect(await shown()).toEqual([]);
});

test('a moderator who is away is told of a new report', async () => {
  AppState.currentState = 'background';
  fakeSocket.emit('report.new', { id: 'report' });
  expect(await shown()).toMatchObject([{ identifier: 'reports' }]);
});

test('during a call an alert makes no sound', async () => {
  useActivity.setState({ activity: { state: 'in_call', elsewhere: false, call: {} } as Activity });
  receive('Hello');
  expect(await shown()).toMatchObject([
    { content: { sound: false }, trigger: { channelId: 'silent' } },
  ]);
});

test('a ring is announced once, only in the background, and until it ends', async () => {
  useActivity.setState({ activity: ringing });
  useActivity.setState({ activity: { state: 'idle' } });
  expect(await shown()).toEqual([]);

  system.dismissNotificationAsync.mockClear();
  AppState.currentState = 'background';
  useActivity.setState({ activity: ringing });
  useActivity.setState({ activity: { ...ringing } });
  expect(await shown()).toMatchObject([{ identifier: 'ring', content: { sound: 'ring.wav' } }]);
  useActivity.setState({ activity: { state: 'idle' } });
  await settled();
  expect(system.dismissNotificationAsync.mock.calls).toEqual([['ring']]);
});

test('a locked phone says that its search is paused, until it goes on', async () => {
  const searching = (hold: string | null) =>
    useActivity.setState({
      activity: {
        state: 'searching',
        elsewhere: false,
        ticket: { hold, expiresInMs: 60_000 },
      } as Activity,
    });
  searching(null);
  AppState.currentState = 'background';
  searching('away');
  searching('away');
  expect(await shown()).toMatchObject([
    { content: { title: 'Your search is paused', sound: false } },
  ]);
  searching(null);
  await settled();
  expect(system.dismissNotificationAsync.mock.calls).toEqual([['search']]);
});

test('a waiting member is announced only when the server allows an interruption', async () => {
  AppState.currentState = 'background';
  useWaiting.setState({ waiting: true, interrupt: false });
  expect(await shown()).toEqual([]);
  useWaiting.setState({ waiting: true, interrupt: true });
  expect(await shown()).toMatchObject([{ identifier: 'waiting', content: { sound: true } }]);
  useWaiting.setState({ waiting: false, interrupt: false });
  await settled();
  expect(system.dismissNotificationAsync.mock.calls).toEqual([['waiting']]);
});

test("signing out takes down all of the account's notifications", async () => {
  stops.splice(0).forEach((stop) => stop());
  await settled();
  expect(system.dismissAllNotificationsAsync).toHaveBeenCalledTimes(1);
});

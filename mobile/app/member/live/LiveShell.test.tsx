import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, screen } from '@testing-library/react-native';
import type { Activity, ProposalView } from '@voicematch/protocol';
import InCallManager from 'react-native-incall-manager';
import { beginSession, endSession } from '../../../api/session';
import { useCall } from '../../../stores/call';
import { fakeSocket } from '../../../testing/fakeSocket';
import { webrtc } from '../../../testing/fakeWebrtc';
import { renderScreen } from '../../../testing/renderScreen';
import { refusal, stubServer } from '../../../testing/stubServer';
import { clockNow } from '../../../utils/clock';
import { MatchTab } from '../MatchTab';
import { LiveShell } from './LiveShell';

const proposal: ProposalView = {
  proposalId: 'one',
  channelName: 'one',
  origin: 'match',
  role: 'match',
  saidCall: false,
  expiresInMs: 15_000,
  partner: {
    id: 'theo',
    nickname: 'Theo',
    avatarUrl: null,
    type: 'ENTP',
    bio: 'First line\nSecond line',
  },
  offerer: true,
  connectEarly: true,
  ice: { iceServers: [], iceTransportPolicy: 'relay' },
};

const pass = (ms: number) => act(() => jest.advanceTimersByTimeAsync(ms));
const press = (name: string, role = 'button') => fireEvent.press(screen.getByRole(role, { name }));
const become = (activity: Activity) =>
  act(async () => fakeSocket.emit('activity.changed', activity));
const preview = (change?: Partial<ProposalView>) =>
  become({
    state: 'previewing',
    elsewhere: false,
    ticketId: 'ticket',
    proposal: { ...proposal, ...change },
  });
const search = () =>
  become({
    state: 'searching',
    elsewhere: false,
    ticket: {
      id: 'ticket',
      types: ['INTJ'],
      gender: null,
      hold: null,
      elapsedMs: 0,
      expiresInMs: 300_000,
    },
  });
async function talk(partnerMuted = false) {
  const call = {
    ...proposal,
    callId: 'one',
    elapsedMs: 0,
    talkedMs: 0,
    partnerMuted,
    partnerReturnsInMs: null,
  };
  await become({ state: 'in_call', elsewhere: false, call });
  await pass(200);
}

beforeEach(async () => {
  jest.useFakeTimers();
  stubServer({});
  fakeSocket.answers['ticket.outlook'] = () => ({ ok: true, outlook: 'alone', told: false });
  await AsyncStorage.clear();
  await beginSession({ token: 'token', userId: 'own-id' });
  await renderScreen(
    <LiveShell>
      <MatchTab />
    </LiveShell>,
  );
  await pass(0);
});
afterEach(() => act(endSession));

test('Start sends the chosen filters, of at most four types', async () => {
  await press('Choose', 'radio');
  for (const type of ['INTJ', 'INTP', 'ENTJ', 'ENTP', 'INFJ']) {
    await fireEvent.press(screen.getByRole('checkbox', { name: new RegExp(type) }));
  }
  await press('Male', 'radio');
  await press('Start');
  await pass(0);
  expect(fakeSocket.sentAs('ticket.start')).toMatchObject([
    { types: ['INTJ', 'INTP', 'ENTJ', 'ENTP'], gender: 'male' },
  ]);
});

test('a preview ignores its first moment, then leads to a call and its summary', async () => {
  await preview();
  expect(screen.getByText('First line')).toBeOnTheScreen();
  expect(InCallManager.startRingtone).toHaveBeenCalled();
  await press('Call');
  await pass(700);
  expect(fakeSocket.sentAs('proposal.decide')).toEqual([]);

  jest.mocked(InCallManager.stopRingtone).mockClear();
  await press('Call');
  await pass(0);
  expect(InCallManager.stopRingtone).toHaveBeenCalled();
  expect(fakeSocket.sentAs('proposal.decide')).toEqual([{ proposalId: 'one', decision: 'call' }]);

  await talk(true);
  expect(screen.getByText('Theo is muted')).toBeOnTheScreen();
  await press('Mute', 'switch');
  expect(screen.getByRole('switch', { name: 'Mute' })).toBeChecked();
  await press('Hang up');
  expect(screen.getByRole('heading', { name: 'Call ended' })).toBeOnTheScreen();
  expect(webrtc.tracks.size).toBe(0);
});

test('accepting a ring without the microphone offers Settings and starts nothing', async () => {
  webrtc.permitted = false;
  await preview({ role: 'callee', origin: 'friend' });
  await pass(700);
  await press('Accept');
  await pass(0);
  expect(screen.getByRole('button', { name: 'Open settings' })).toBeOnTheScreen();
  expect(fakeSocket.sentAs('proposal.decide')).toEqual([]);
});

test('a search on another device can be ended from here', async () => {
  await become({ state: 'searching', elsewhere: true, activityId: 'ticket' });
  expect(screen.getByText('Active on another device')).toBeOnTheScreen();
  await press('End that search');
  await pass(0);
  expect(fakeSocket.sentAs('activity.end')).toHaveLength(1);
});

test('a preview is announced by name, with the letters in common', async () => {
  await preview();
  expect(screen.getByText('Found Theo, E N T P. Call or skip.')).toBeOnTheScreen();
  expect(screen.getByText('Imaginative')).toBeOnTheScreen();
  expect(screen.queryByText('Reflective')).toBeNull();
  await pass(5000);
  expect(screen.getByText('10 s left')).toBeOnTheScreen();
});

test('a tap meant for a preview that has just closed does not cancel the search', async () => {
  await search();
  expect(screen.queryByText(/No call this time/)).toBeNull();
  await preview();
  await pass(700);
  await search();
  expect(screen.getByText(/No call this time/)).toBeOnTheScreen();
  await press('Cancel');
  expect(fakeSocket.sentAs('ticket.cancel')).toEqual([]);
  await pass(700);
  await press('Cancel');
  await pass(0);
  expect(fakeSocket.sentAs('ticket.cancel')).toEqual([{ id: 'ticket' }]);
});

test('a second tap on Hang up starts no search', async () => {
  await talk();
  await press('Hang up');
  await press('Match again');
  await pass(700);
  expect(fakeSocket.sentAs('ticket.start')).toEqual([]);
  await press('Match again');
  await pass(0);
  expect(fakeSocket.sentAs('ticket.start')).toHaveLength(1);
});

test('“Leave and block” leaves in one tap, and sends a failed block again', async () => {
  const received = stubServer({ 'PUT /blocks/:userId': () => refusal('try_again') });
  await talk();
  await pass(700);
  await press('Leave and block');
  await pass(0);
  expect(fakeSocket.sentAs('call.hangup')).toHaveLength(1);
  const blocks = () => received.filter(({ route }) => route === 'PUT /blocks/:userId');
  expect(blocks()).toHaveLength(1);
  await pass(5000);
  expect(blocks()).toHaveLength(2);
});

test('crossed rings stop the chime before the call takes the audio session', async () => {
  await preview({ role: 'callee', origin: 'friend' });
  jest.mocked(InCallManager.stopRingtone).mockClear();
  jest.mocked(InCallManager.start).mockClear();
  await talk();
  const [stopped] = jest.mocked(InCallManager.stopRingtone).mock.invocationCallOrder;
  const [started] = jest.mocked(InCallManager.start).mock.invocationCallOrder;
  expect(stopped).toBeLessThan(started!);
});

test.each([
  [{ phase: 'live', weak: true }, 'Weak connection'],
  [{ silentMicrophone: true }, /No sound is coming/],
  [{ interrupted: true }, /Another app/],
  [{ phase: 'reconnecting' }, /Trying for \d+ s more/],
] as const)('a call shows its onFailure: %j', async (status, words) => {
  await talk();
  await act(async () => useCall.setState({ giveUpAt: clockNow() + 8000, ...status }));
  expect(screen.getByText(words)).toBeOnTheScreen();
});

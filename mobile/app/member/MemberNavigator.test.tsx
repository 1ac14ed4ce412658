import { act, render, screen } from '@testing-library/react-native';
import { getLastNotificationResponse } from 'expo-notifications';
import { DeviceEventEmitter, Platform } from 'react-native';
import { beginSession, endSession } from '../../api/session';
import { App } from '../../App';
import { webrtc } from '../../testing/fakeWebrtc';
import { become, pass, ready } from '../../testing/liveScript';
import { someMember, stubServer } from '../../testing/stubServer';

const recentCalls = () =>
  screen.queryByText('No calls in the last day', { includeHiddenElements: true });
const pressBack = () => act(async () => DeviceEventEmitter.emit('hardwareBackPress'));

beforeEach(async () => {
  jest.useFakeTimers();
  stubServer({ 'GET /me': () => someMember, 'GET /calls': () => ({ items: [], next: null }) });
  const tap = { notification: { request: { identifier: 'missed' } } };
  jest.mocked(getLastNotificationResponse).mockReturnValueOnce(tap as never);
  await beginSession({ token: 'token', userId: someMember.user.id });
  await render(<App />);
  await act(() => pass(100));
  await act(() => pass(100));
});
afterEach(() => act(endSession));

test('a notification that launches the app opens its screen', () => {
  expect(recentCalls()).toBeVisible();
});

if (Platform.OS === 'android') {
  test('Back neither ends a call nor moves the screens beneath, and closes its summary', async () => {
    await act(() => ready());
    await pressBack();
    expect(webrtc.tracks.size).toBe(1);
    await act(() => become({ state: 'idle' }));
    expect(screen.getByRole('button', { name: 'Match again' })).toBeOnTheScreen();
    await pressBack();
    expect(screen.queryByRole('button', { name: 'Match again' })).toBeNull();
    expect(recentCalls()).toBeVisible();
    await pressBack();
    expect(recentCalls()).toBeNull();
  });
}

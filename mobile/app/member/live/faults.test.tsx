import { act, fireEvent, screen } from '@testing-library/react-native';
import { beginSession, endSession } from '../../../api/session';
import { Text } from '../../../components/ui';
import { fakeSocket } from '../../../testing/fakeSocket';
import { webrtc } from '../../../testing/fakeWebrtc';
import { pass, ready } from '../../../testing/liveScript';
import { renderScreen } from '../../../testing/renderScreen';
import { stubServer } from '../../../testing/stubServer';
import { LiveShell } from './LiveShell';

const mockBroken = { call: false, beneath: false };

jest.mock('./Call', () => ({
  Call() {
    if (mockBroken.call) throw new Error('A fault in the call screen');
    return null;
  },
}));

function Beneath() {
  if (mockBroken.beneath) throw new Error('A fault in a screen');
  return <Text>The board</Text>;
}

const press = (name: string) => fireEvent.press(screen.getByRole('button', { name }));

async function openCall(broken: Partial<typeof mockBroken>) {
  Object.assign(mockBroken, { call: false, beneath: false }, broken);
  jest.useFakeTimers();
  // React reports each fault that a boundary catches.
  jest.spyOn(console, 'error').mockImplementation();
  stubServer({});
  await beginSession({ token: 'token', userId: 'own-id' });
  await renderScreen(
    <LiveShell>
      <Beneath />
    </LiveShell>,
  );
  await act(() => pass());
  await act(() => ready());
  expect(webrtc.tracks.size).toBe(1);
  expect(fakeSocket.sentAs('call.hangup')).toEqual([]);
}

afterEach(() => act(endSession));

test('a fault in the call screen leaves the call running, and Hang up within reach', async () => {
  await openCall({ call: true });
  expect(screen.getByText('This screen couldn’t be shown')).toBeOnTheScreen();
  await press('Try again');
  expect(webrtc.tracks.size).toBe(1);
  await press('Hang up');
  expect(webrtc.tracks.size).toBe(0);
  expect(screen.queryByText('This screen couldn’t be shown')).toBeNull();
});

test('a fault in another screen leaves a call alone, and the screen can be tried again', async () => {
  await openCall({ beneath: true });
  mockBroken.beneath = false;
  await fireEvent.press(screen.getByText('Try again', { includeHiddenElements: true }));
  expect(screen.getByText('The board', { includeHiddenElements: true })).toBeOnTheScreen();
  expect(webrtc.tracks.size).toBe(1);
});

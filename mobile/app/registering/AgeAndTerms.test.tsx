import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { DAY } from '@voicematch/protocol';
import { Linking } from 'react-native';
import { useAccountNotices } from '../../api/accountNotices';
import { isDeviceHeld, liftHold, wasRefusedBefore } from '../../api/deviceHold';
import { queryClient } from '../../api/queryClient';
import { beginSession, useSession } from '../../api/session';
import { serverUrl } from '../../platform/serverUrl';
import { renderScreen } from '../../testing/renderScreen';
import { refusal, someMember, stubServer } from '../../testing/stubServer';
import { AgeAndTerms } from './AgeAndTerms';

async function open(answer?: ReturnType<typeof refusal>) {
  const operator = { name: 'Example Ltd', contact: 'help@example.com' };
  const received = stubServer({
    'GET /me': () => someMember,
    'GET /terms': () => ({
      version: 'v1',
      url: '/legal/terms/v1',
      summary: ['Be kind.'],
      operator,
      trial: false,
    }),
    'GET /terms/:version': () => ({ html: '<h1>Terms</h1>' }),
    'POST /me/registration': () => answer,
  });
  await beginSession({ token: 'token', userId: someMember.user.id });
  await renderScreen(<AgeAndTerms />);
  await screen.findByText('Be kind.');
  return () => received.find(({ route }) => route === 'POST /me/registration')?.body;
}

async function pick(year: number) {
  // On iOS the wheels stay open after a choice.
  if (!screen.queryByTestId('date-picker')) {
    await fireEvent.press(screen.getByRole('button', { name: /Date of birth/ }));
  }
  await fireEvent(
    screen.getByTestId('date-picker'),
    'valueChange',
    {},
    new Date(Date.UTC(year, 4, 4)),
  );
}

const termsView = () => screen.getByLabelText('Terms of use');
const proceed = () => screen.getByRole('button', { name: 'Continue' });

beforeEach(liftHold);

test('an adult needs the tick, and sends the picked day with the version that was shown', async () => {
  const sent = await open();
  await pick(1965);
  expect(screen.getByText(/^4 May 1965\. You are \d+\./)).toBeOnTheScreen();
  expect(proceed()).toBeDisabled();
  expect(screen.getByRole('checkbox')).toBeDisabled();
  await fireEvent(termsView(), 'load');
  await fireEvent.press(screen.getByRole('checkbox'));

  // The system ends the web view's process, which takes the text off the screen.
  await fireEvent(termsView(), 'contentProcessDidTerminate');
  expect(proceed()).toBeDisabled();
  await fireEvent(termsView(), 'load');
  await fireEvent.press(proceed());
  await waitFor(() =>
    expect(sent()).toMatchObject({ birthDate: '1965-05-04', termsVersion: 'v1' }),
  );
});

test('a child is signed out without ticking, and the device remembers', async () => {
  await open(refusal('under_age'));
  await pick(new Date().getFullYear() - 12);
  await fireEvent.press(proceed());
  await waitFor(() => expect(useSession.getState().session).toBeNull());
  expect(useAccountNotices.getState().signedOut?.cause).toBe('under_age');
  expect(await isDeviceHeld()).toBe(true);
  expect(await wasRefusedBefore()).toBe(true);
});

test("a child's date holds the device even if it never arrives, and production offers no way out", async () => {
  await open();
  stubServer({});
  await pick(new Date().getFullYear() - 12);
  await fireEvent.press(proceed());
  await screen.findByText(/can’t start a new account until/);

  await pick(1965);
  await fireEvent(termsView(), 'load');
  await fireEvent.press(screen.getByRole('checkbox'));
  expect(proceed()).toBeDisabled();
  expect(screen.queryByRole('button', { name: /lift this hold/ })).toBeNull();
  const later = jest.spyOn(Date, 'now').mockReturnValue(Date.now() + 30 * DAY);
  expect(await isDeviceHeld()).toBe(false);
  later.mockRestore();
});

test("a fault on the server doesn't lift the hold that a child's date began", async () => {
  await open(refusal('internal'));
  await pick(new Date().getFullYear() - 12);
  await fireEvent.press(proceed());
  await screen.findByText(/went wrong on our side/);
  expect(screen.getByText(/can’t start a new account until/)).toBeOnTheScreen();
});

test('a device whose calendar runs behind is not held once the server admits its member', async () => {
  const sent = await open();
  await pick(new Date().getFullYear() - 12);
  await fireEvent.press(proceed());
  await waitFor(() => expect(sent()).toBeDefined());
  await waitFor(() => expect(queryClient.isMutating()).toBe(0));
  expect(await isDeviceHeld()).toBe(false);
});

test('the terms run no scripts, and their links open outside', async () => {
  const openURL = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
  await open();
  const { javaScriptEnabled, onShouldStartLoadWithRequest: mayLoad } = termsView().props;
  expect(javaScriptEnabled).toBe(false);
  expect(mayLoad({ url: `${serverUrl}/` })).toBe(true);
  expect(mayLoad({ url: `${serverUrl}/legal/privacy` })).toBe(false);
  expect(openURL.mock.calls).toEqual([[`${serverUrl}/legal/privacy`]]);
});

test('"Wrong name?" spares an account that has registered on another device meanwhile', async () => {
  await open();
  const received = stubServer({ 'GET /me': () => someMember, 'DELETE /me': () => undefined });
  await fireEvent.press(screen.getByRole('button', { name: 'Wrong name?' }));
  await waitFor(() => expect(received).not.toEqual([]));
  await waitFor(() => expect(queryClient.isMutating()).toBe(0));
  expect(received.map(({ route }) => route)).not.toContain('DELETE /me');
  expect(useSession.getState().session).not.toBeNull();
});

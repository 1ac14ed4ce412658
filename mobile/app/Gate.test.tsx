import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { scoreQuiz, STATEMENTS } from '@voicematch/protocol';
import { DeviceEventEmitter, Platform } from 'react-native';
import { useRecoveryOffer } from '../api/recoveryOffer';
import { beginSession, endSession } from '../api/session';
import { App } from '../App';
import { refusal, someMember, stubServer } from '../testing/stubServer';

const press = async (name: string, role = 'button') =>
  fireEvent.press(await screen.findByRole(role, { name }));
const type = (label: string, text: string) =>
  fireEvent.changeText(screen.getByLabelText(label), text);

beforeEach(endSession);

test('a wrong password is shown, and what was typed is kept', async () => {
  stubServer({
    'POST /auth/session': () => refusal('unauthorized', { message: 'Wrong password.' }),
  });
  await render(<App />);
  await press('Sign in');
  await type('Username', 'river');
  await type('Password', 'not the one');
  await press('Continue');

  expect(await screen.findByRole('alert')).toHaveTextContent('Wrong password.');
  expect(screen.getByLabelText('Password')).toHaveDisplayValue('not the one');
});

test('a registered account goes through profile, quiz and result', async () => {
  const answers = STATEMENTS.map(() => 4);
  const received = stubServer({
    'GET /me': () => ({ ...someMember, profile: null }),
    'PUT /me/profile': () => ({ ...someMember.profile, type: null }),
    'GET /quiz': () => ({ statements: [...STATEMENTS] }),
    'POST /me/quiz': () => ({ id: 'result', takenAt: 0, ...scoreQuiz(answers) }),
  });
  await beginSession({ token: 'token', userId: someMember.user.id });
  await render(<App />);

  await press('Continue');
  expect(await screen.findByText('Choose a gender.')).toBeOnTheScreen();
  await type('Nickname', '  River ');
  await press('Other', 'radio');
  await press('Continue');
  for (const { text } of STATEMENTS) {
    await screen.findByText(text);
    await press('Agree', 'radio');
  }

  expect(await screen.findByRole('heading', { name: 'ESTJ' })).toBeOnTheScreen();
  expect(received.flatMap(({ body }) => body ?? [])).toEqual([
    { nickname: 'River', gender: 'other', bio: '' },
    { answers, retryKey: expect.any(String) },
  ]);
});

test('an unreachable server gets a retry card', async () => {
  stubServer({});
  await beginSession({ token: 'token', userId: someMember.user.id });
  await render(<App />);
  await screen.findByText(/reach the server/);

  stubServer({ 'GET /me': () => ({ ...someMember, profile: null }) });
  await press('Try again');
  expect(await screen.findByText('Set up your profile')).toBeOnTheScreen();
});

if (Platform.OS === 'android') {
  test('Back asks before it leaves an offered recovery code unsaved', async () => {
    stubServer({ 'GET /me': () => someMember, 'POST /me/recovery-code': () => ({ code: 'K7QM' }) });
    useRecoveryOffer.setState({ due: true, password: 'lantern harbour' });
    await beginSession({ token: 'token', userId: someMember.user.id });
    await render(<App />);
    await press('Make a code');
    await screen.findByText('K7QM');
    await act(async () => DeviceEventEmitter.emit('hardwareBackPress'));
    await press('Stay');
    expect(screen.getByText('K7QM')).toBeOnTheScreen();
  });
}

import { fireEvent, screen } from '@testing-library/react-native';
import { beginSession, useSession } from '../../api/session';
import { renderScreen } from '../../testing/renderScreen';
import { someMember, stubServer } from '../../testing/stubServer';
import { ProfileTab } from './ProfileTab';

test('shows the own card, and signs out after asking', async () => {
  const received = stubServer({ 'DELETE /auth/session': () => undefined });
  await beginSession({ token: 'token', userId: someMember.user.id });
  await renderScreen(<ProfileTab />);
  expect(screen.getByRole('heading', { name: 'River' })).toBeOnTheScreen();
  expect(screen.getByText('The Open Notebook')).toBeOnTheScreen();

  await fireEvent.press(screen.getByRole('button', { name: 'Sign out' }));
  expect(useSession.getState().session).not.toBeNull();
  await fireEvent.press(screen.getAllByRole('button', { name: 'Sign out' }).at(-1)!);
  expect(useSession.getState().session).toBeNull();
  expect(received).toMatchObject([{ route: 'DELETE /auth/session', token: 'token' }]);
});

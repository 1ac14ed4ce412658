import { fireEvent, screen } from '@testing-library/react-native';
import { getPermissionsAsync, requestPermissionsAsync } from 'expo-notifications';
import { push } from '../../platform/push';
import { useAlertChoices } from '../../stores/alertChoices';
import { renderScreen } from '../../testing/renderScreen';
import { stubServer } from '../../testing/stubServer';
import { Notifications } from './Notifications';

async function answerPrompt(granted: boolean) {
  stubServer({});
  const permissions = jest.mocked(getPermissionsAsync);
  permissions.mockResolvedValue({ granted: false, canAskAgain: true } as never);
  await renderScreen(<Notifications />);
  const turnOn = await screen.findByRole('button', { name: 'Turn on notifications' });
  const answer = { granted, canAskAgain: false } as never;
  jest.mocked(requestPermissionsAsync).mockResolvedValue(answer);
  permissions.mockResolvedValue(answer);
  await fireEvent.press(turnOn);
}

test('once permitted, the device registers and each kind can be turned off', async () => {
  await answerPrompt(true);
  await fireEvent.press(await screen.findByRole('checkbox', { name: 'Messages' }));
  expect(useAlertChoices.getState()).toMatchObject({ messages: false, requests: true });
  expect(screen.queryByRole('checkbox', { name: 'New reports' })).toBeNull();
  expect(await push.register()).toBe('local');
});

test('a refusal is shown with a way to the settings, and there is no token', async () => {
  await answerPrompt(false);
  expect(await screen.findByText('Permission was refused')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Open settings' })).toBeOnTheScreen();
  expect(screen.getByText(/A closed app is not woken/)).toBeOnTheScreen();
  expect(await push.register()).toBeNull();
});

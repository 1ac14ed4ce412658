import { render, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { useConnection } from '../../api/connection';
import { renderScreen } from '../../testing/renderScreen';
import { TopBanners } from '../TopBanners';
import { FieldError, Screen, Text } from '.';

test('a live text and a field error are spoken once, as they appear or change', async () => {
  const spoken = jest.mocked(AccessibilityInfo.announceForAccessibility).mockClear();
  const form = (name: string, error?: string) => (
    <>
      <Text>Not live</Text>
      <Text aria-live="polite">Waiting for {name}</Text>
      <FieldError message={error} />
    </>
  );
  await render(form('Ada'));
  await screen.rerender(form('Ada', 'Too short.'));
  await screen.rerender(form('Ben', 'Too short.'));
  expect(spoken.mock.calls.flat()).toEqual(['Waiting for Ada', 'Too short.', 'Waiting for Ben']);
});

test('under the offline banner, a footer is kept above the keyboard by measuring', async () => {
  useConnection.setState({ online: false });
  await renderScreen(
    <TopBanners>
      <Screen footer={<Text>Message box</Text>}>{null}</Screen>
    </TopBanners>,
  );
  const avoider = screen.getByText('Message box').parent?.parent;
  expect(avoider?.props).toMatchObject({ behavior: 'padding', automaticOffset: true });
  expect(avoider?.props).not.toHaveProperty('keyboardVerticalOffset');
});

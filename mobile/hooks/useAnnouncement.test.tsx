import { NavigationContext } from '@react-navigation/native';
import { render, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { FieldError, Notice, Overlay, Text } from '../components/ui';

const announce = jest.mocked(AccessibilityInfo.announceForAccessibilityWithOptions);
const spoken = () => announce.mock.calls.map(([message]) => message);

beforeEach(() => announce.mockClear());

test('a live text and a field error are spoken once, as they appear or change', async () => {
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
  expect(spoken()).toEqual(['Waiting for Ada', 'Too short.', 'Waiting for Ben']);
});

test('messages that appear together wait their turn, and those out of sight stay unspoken', async () => {
  const call = (
    <>
      <Text aria-live="polite">Reconnecting…</Text>
      <Notice message="Weak connection" />
    </>
  );
  await render(
    <>
      <Overlay by={call}>
        <Notice message="Beneath the call" />
      </Overlay>
      <NavigationContext value={{ isFocused: () => false } as never}>
        <Notice message="On another tab" />
      </NavigationContext>
    </>,
  );
  expect(announce.mock.calls).toEqual([
    ['Reconnecting…', { queue: true }],
    ['Weak connection', { queue: true }],
  ]);
});

import { act, fireEvent, screen } from '@testing-library/react-native';
import { HOUR, MINUTE } from '@voicematch/protocol';
import { useState } from 'react';
import { useRecentCalls } from '../../api/calls';
import { renderScreen } from '../../testing/renderScreen';
import { someMember, stubServer } from '../../testing/stubServer';
import { Button } from '../ui';
import { CallAgain } from './CallAgain';

beforeEach(() => void jest.useFakeTimers());
afterEach(() => void jest.useRealTimers());

/** Like a row that is drawn only once it has been scrolled to. */
function LateRow() {
  const call = useRecentCalls().data?.pages[0]?.items[0];
  const [shown, setShown] = useState(false);
  if (!call) return null;
  return shown ? <CallAgain call={call} /> : <Button label="Show" onPress={() => setShown(true)} />;
}

test('the offer to call again ends on time, although the device’s clock was set back', async () => {
  const call = {
    id: 'call',
    partner: someMember.profile,
    startedAt: 0,
    endedAt: 1,
    talkedMs: 0,
    endReason: 'network' as const,
    ringBackInMs: 10 * MINUTE,
  };
  stubServer({ 'GET /calls': () => ({ items: [call], next: null }) });
  await renderScreen(<LateRow />);
  const show = await screen.findByText('Show');
  await act(() => jest.advanceTimersByTimeAsync(MINUTE));
  jest.setSystemTime(Date.now() - HOUR);
  await fireEvent.press(show);

  await act(() => jest.advanceTimersByTimeAsync(8 * MINUTE));
  expect(screen.getByText(/^Call .* again$/)).toBeTruthy();
  await act(() => jest.advanceTimersByTimeAsync(MINUTE));
  expect(screen.queryByText(/^Call .* again$/)).toBeNull();
});

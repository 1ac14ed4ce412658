import { HOUR, MINUTE, SECOND } from '@voicematch/protocol';
import { clockNow } from './clock';

test('the clock counts time asleep, and goes on evenly when the date is set back', () => {
  jest.useFakeTimers();
  const start = clockNow();
  jest.setSystemTime(Date.now() + MINUTE);
  expect(clockNow() - start).toBe(MINUTE);

  jest.setSystemTime(Date.now() - HOUR);
  jest.advanceTimersByTime(SECOND);
  expect(clockNow() - start).toBe(MINUTE + SECOND);

  jest.setSystemTime(Date.now() + HOUR);
  expect(clockNow() - start).toBe(MINUTE + SECOND);
});

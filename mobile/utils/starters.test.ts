import { TYPE_CODES } from '@voicematch/protocol';
import { starterFor } from './starters';
import { stopwatch } from './stopwatch';

test('both people get the same starter, and all twelve are used', () => {
  const seen = new Set<string>();
  for (const a of TYPE_CODES)
    for (const b of TYPE_CODES)
      for (const callId of 'abcd') {
        expect(starterFor(a, b, callId)).toBe(starterFor(b, a, callId));
        seen.add(starterFor(a, b, callId));
      }
  expect(seen.size).toBe(12);
});

test('the timer reads right at its edges', () => {
  expect([-5, 59_999, 60_000, 3_600_000].map(stopwatch)).toEqual([
    '0:00',
    '0:59',
    '1:00',
    '1:00:00',
  ]);
});

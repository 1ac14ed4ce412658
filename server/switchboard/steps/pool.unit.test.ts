import { fitEachOther, GENDERS, TYPE_CODES } from '@voicematch/protocol';
import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { Pool } from './pool';

const ticket = fc.record({
  rank: fc.nat(),
  place: fc.constant(null),
  type: fc.constantFrom(...TYPE_CODES),
  gender: fc.constantFrom(...GENDERS),
  wants: fc.record({
    types: fc.oneof(fc.constant([]), fc.subarray([...TYPE_CODES], { maxLength: 4 })),
    gender: fc.constantFrom(null, null, ...GENDERS),
  }),
  fate: fc.constantFrom('waits', 'waits', 'leaves', 'excluded'),
});

test('the pool finds what a scan finds, for all types, after arrivals and departures in any order', () => {
  const tickets = fc.uniqueArray(ticket, {
    selector: ({ rank }) => rank,
    maxLength: 120,
    size: 'max',
  });
  const agreesWithScan = fc.property(tickets, (all) => {
    const pool = new Pool();
    for (const one of all) pool.add(one);
    for (const one of all) if (one.fate === 'leaves') pool.remove(one);
    const byAge = all.filter(({ fate }) => fate === 'waits').sort((a, b) => a.rank - b.rank);
    for (const seeker of all) {
      const scanned = byAge.find((other) => other !== seeker && fitEachOther(seeker, other));
      expect(pool.oldestFit(seeker, ({ fate }) => fate === 'excluded')).toBe(scanned ?? null);
    }
  });
  fc.assert(agreesWithScan, { seed: 16, numRuns: 150 });
});

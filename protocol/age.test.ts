import * as fc from 'fast-check';
import { Temporal } from 'temporal-polyfill';
import { expect, test } from 'vitest';
import { ageOn, birthDateSchema, dateIn } from './age';

// The two ends of the day, odd offsets, and zones whose clocks change at midnight or by half an hour.
const ZONES = `Etc/GMT+12 Pacific/Kiritimati UTC Pacific/Pago_Pago America/St_Johns America/Santiago
  America/Havana America/Los_Angeles Europe/London Asia/Beirut Asia/Kathmandu Australia/Lord_Howe
  Pacific/Chatham`.split(/\s+/);

test('adulthood begins at local midnight on the 18th birthday, as Temporal reckons it', () => {
  const anyDay = fc
    .nat(12 * 365)
    .map((days) => Temporal.PlainDate.from('2000-01-01').add({ days }));
  const awkwardDay = fc
    .constantFrom(
      '2004-02-29',
      '2008-02-29',
      '2006-02-28',
      '2006-03-01',
      '2008-12-31',
      '2008-03-08',
      '2008-09-06',
      '2008-03-29',
    )
    .map((date) => Temporal.PlainDate.from(date));
  const property = fc.property(
    fc.oneof(anyDay, awkwardDay),
    fc.constantFrom(...ZONES),
    (born, zone) => {
      // Counted from the first of the month, 29 February falls on 1 March.
      const birthday = born
        .with({ day: 1 })
        .add({ years: 18 })
        .add({ days: born.day - 1 });
      const startOf = (days) => birthday.add({ days }).toZonedDateTime(zone).epochMilliseconds;
      const instants = [startOf(-1), startOf(0) - 1, startOf(0), startOf(1) - 1, startOf(1)];
      expect(instants.map((instant) => ageOn(dateIn(zone, instant), born.toString()))).toEqual([
        17, 17, 18, 18, 18,
      ]);
    },
  );
  fc.assert(property, { seed: 18, numRuns: 1500 });
});

test('a birth date reads the same in the digits of every script', () => {
  const systems = Intl.supportedValuesOf('numberingSystem').filter((name) => name !== 'hanidec');
  expect(systems).toEqual(expect.arrayContaining(['arab', 'arabext', 'deva', 'thai', 'mathmono']));
  for (const numberingSystem of systems) {
    const { format } = new Intl.NumberFormat('en', { numberingSystem });
    for (const date of ['1992-03-04', '1965-07-28']) {
      const typed = date.replace(/\d/g, (digit) => format(Number(digit)));
      expect(birthDateSchema.parse(typed), numberingSystem).toBe(date);
    }
  }
});

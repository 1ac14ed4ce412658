import { DAY, HOUR, SECOND } from '@voicematch/protocol';
import { expect, test } from 'vitest';
import { createSystemClock } from './clock';

function setUp() {
  const machine = { time: 1000 * DAY, elapsed: 0 };
  const clock = createSystemClock(
    () => machine.time,
    () => machine.elapsed,
  );
  const pass = (ms) =>
    Object.assign(machine, { time: machine.time + ms, elapsed: machine.elapsed + ms });
  return { machine, clock, pass, began: clock.now() };
}

test('time keeps passing when the system is set back, and the two agree again in the end', () => {
  const { machine, clock, pass, began } = setUp();
  machine.time -= HOUR;
  pass(15 * SECOND);
  expect(clock.now() - began).toBe(14_850);
  pass(5 * DAY);
  expect(clock.now()).toBe(machine.time);
});

test('the clock follows a step forward, as after the machine has slept', () => {
  const { machine, clock } = setUp();
  machine.time += HOUR;
  expect(clock.now()).toBe(machine.time);
});

test('the clock can be moved on, and not back', () => {
  const { clock, began } = setUp();
  clock.notBefore(began + HOUR);
  clock.notBefore(began);
  expect(clock.now()).toBe(began + HOUR);
});

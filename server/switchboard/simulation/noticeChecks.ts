import { ANYONE, fitEachOther, INTERRUPTION_GAP_MS } from '@voicematch/protocol';
import assert from 'node:assert/strict';
import type { SwitchboardState } from '../steps/state';
import { whoIsWaiting } from './checks';
import { mayMeet, type Asking, type Device, type People, type Person } from './world';

const wantsNotices = ({ connection }: Device): boolean => Boolean(connection?.notices);

/** Call after every step, so that a break in someone's wait is seen. */
export function followWaits(state: SwitchboardState, people: People): void {
  const waiting = new Set<Person>(whoIsWaiting(state, people));
  for (const person of people.values()) {
    const { asked } = person;
    if (asked) asked.waitingSince = waiting.has(person) ? (asked.waitingSince ?? state.now) : null;
  }
}

export function checkInterruption(person: Person, now: number): void {
  assert.ok(now - person.interruptedAt >= INTERRUPTION_GAP_MS, 'interrupted too soon again');
  person.interruptedAt = now;
}

/**
 * Checks what the devices show against the people themselves. A notice is true: a search for anyone
 * would be matched. Notices are few. And a ticket that has waited long enough has had its first wave.
 */
export function checkNotices(state: SwitchboardState, people: People): void {
  const { now, members, rules } = state;
  const { gapsMs, size } = rules.waves;
  const waiting = whoIsWaiting(state, people);
  const fits = (waiter: Asking, idle: Person): boolean =>
    fitEachOther(waiter.asked, { ...idle, wants: ANYONE }) && mayMeet(waiter, idle, now);
  const listening = [...people.values()].filter(
    ({ id, banned, devices }) => !members.has(id) && !banned && devices.some(wantsNotices),
  );
  const told = [...people.values()].filter(({ devices }) => devices.some((one) => one.showsNotice));

  for (const person of told) {
    assert.ok(listening.includes(person), 'a notice for a member who is busy or banned');
    assert.ok(
      waiting.some((waiter) => fits(waiter, person)),
      'a notice crosses a block, a filter or the 24 hours, or nobody is waiting',
    );
    for (const device of person.devices)
      assert.equal(device.showsNotice, wantsNotices(device), 'a notice is on the wrong devices');
  }
  assert.ok(told.length <= waiting.length * size * gapsMs.length, 'a notice was broadcast');
  for (const waiter of waiting) {
    if (now - (waiter.asked.waitingSince ?? now) < gapsMs[0]) continue;
    const fitting = listening.filter((person) => fits(waiter, person));
    const reached = fitting.filter((person) => told.includes(person));
    assert.ok(reached.length >= Math.min(size, fitting.length), 'a notice is missing');
  }
}

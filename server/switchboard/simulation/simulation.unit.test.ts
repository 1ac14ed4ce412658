import { expect, test } from 'vitest';
import { Simulation } from './simulation';

const STEPS = Number(process.env.SIMULATION_STEPS ?? 100_000);
const FIRST_SEED = Number(process.env.SIMULATION_SEED ?? 1);
const STEPS_PER_SEED = 25_000;
const seeds = Array.from(
  { length: Math.ceil(STEPS / STEPS_PER_SEED) },
  (_, index) => FIRST_SEED + index,
);

const outcomes = new Set();

test.each(seeds)(`every rule holds through ${STEPS_PER_SEED} random steps from seed %i`, (seed) => {
  const simulation = new Simulation(seed);
  simulation.run(STEPS_PER_SEED);
  expect(simulation.tally.match).toBeGreaterThan(0);
  for (const outcome of Object.keys(simulation.tally)) outcomes.add(outcome);
});

test('those runs reached every kind of outcome between them', () => {
  const reached = ['match', 'friend', 'invite', 'call.ready', 'hangup', 'network', 'restart'];
  const refused = ['no_match', 'dropped', 'unavailable', 'replaced', 'busy', 'closed'];
  const held = ['held away', 'held unanswered', 'away', 'unanswered'];
  const told = ['interruption', 'quiet notice', 'ended_elsewhere', 'not_allowed'];
  expect([...outcomes]).toEqual(expect.arrayContaining([...reached, ...refused, ...held, ...told]));
});

test.each([
  ['blocks', (snapshot) => snapshot.blocked.clear(), /oracle|blocked|crosses/],
  ['the 24 hour rule', (snapshot) => snapshot.history?.met.clear(), /oracle|rebuilt|crosses/],
  ['bans', (snapshot) => (snapshot.barred = null), /banned/],
  ['the gender filter', (snapshot) => (snapshot.gender = 'other'), /oracle|notice/],
  ['the gender limit', (snapshot) => (snapshot.premium = true), /too many gender searches/],
  ['used ticket ids', (snapshot) => snapshot.namedTickets.clear(), /repeated Start/],
])('the checks notice a switchboard that ignores %s', (_, tamper, complaint) => {
  expect(() => new Simulation(1, tamper).run(STEPS_PER_SEED)).toThrow(complaint);
});

import type { Activity, ProposalView, TicketView } from '@voicematch/protocol';
import { INITIAL_ACTIVITY, reduceActivity, type ActivityEvent } from './activityReducer';
import { selectEndingMessage } from './searchEnding';

const times = { now: 1000, talkedMs: 0 };
const server = (activity: Activity): ActivityEvent => ({
  type: 'serverUpdated',
  activity,
  ...times,
});
const searching = (change?: Partial<TicketView>) =>
  server({
    state: 'searching',
    elsewhere: false,
    ticket: {
      id: 't',
      types: [],
      gender: null,
      hold: null,
      elapsedMs: 0,
      expiresInMs: 9,
      ...change,
    },
  });
const previewing = (ticketId?: string) =>
  server({
    state: 'previewing',
    elsewhere: false,
    ticketId,
    proposal: { channelName: 'c', role: ticketId ? 'match' : 'callee' } as ProposalView,
  });
const idle = server({ state: 'idle' });
const timedOut: ActivityEvent = { type: 'reconnectTimedOut', ...times };
const minimised: ActivityEvent = { type: 'searchMinimised', minimised: true };
const after = (...events: ActivityEvent[]) => events.reduce(reduceActivity, INITIAL_ACTIVITY);

test('a search stays put away across a preview, and the next search starts in front', () => {
  expect(after(searching(), minimised, previewing('t'), searching()).minimised).toBe(true);
  expect(after(searching(), minimised, idle, searching()).minimised).toBe(false);
  expect(after(minimised, searching()).minimised).toBe(false);
});

test('a search knows what it came back from', () => {
  expect(after(searching()).resumedAfter).toBeNull();
  expect(after(searching(), previewing('t'), searching(), searching()).resumedAfter).toBe(
    'preview',
  );
  expect(after(searching({ hold: 'away' }), searching()).resumedAfter).toBe('hold');
});

test('wider filters are suggested only to a search that had a filter', () => {
  const ranOut = server({ state: 'idle', cause: 'no_match' });
  expect(selectEndingMessage(after(searching({ gender: 'male' }), ranOut))).toMatch(/wider/);
  expect(selectEndingMessage(after(searching({ gender: 'male' }), searching(), ranOut))).toBe(
    'No one found this time. Try again in a while.',
  );
});

test('a search that was called ended is not resumed, and its notice outlives the reconnect', () => {
  const state = after(searching(), timedOut, searching(), idle, idle);
  expect(state.activity).toEqual({ state: 'idle', cause: 'dropped' });
  expect(state.leaving).toBeNull();
});

test('nothing is said of a search that the member cancelled, or that never was', () => {
  const dropped = server({ state: 'idle', cause: 'dropped' });
  const cancelled: ActivityEvent = { type: 'memberLeft', ...times };
  expect(after(searching(), cancelled, dropped).activity).toEqual({ state: 'idle' });
  expect(after(previewing(), timedOut).activity).toEqual({ state: 'idle' });
});

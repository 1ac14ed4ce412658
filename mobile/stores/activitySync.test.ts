import { fakeSocket } from '../testing/fakeSocket';
import { become, preview, ready, talk, withLiveApp } from '../testing/liveScript';
import { useActivity } from './activity';
import { quit } from './activitySync';
import { setMuted } from './call';

withLiveApp();

const ticket = {
  id: 'ticket',
  types: [],
  gender: null,
  hold: null,
  elapsedMs: 0,
  expiresInMs: 300_000,
};

test.each([
  ['match', 'idle'],
  ['callee', 'previewing'],
] as const)('a proposal as %s that crosses Cancel leaves the member %s', async (role, state) => {
  await become({ state: 'searching', elsewhere: false, ticket });
  quit();
  await preview({ role });
  expect(fakeSocket.sentAs('ticket.cancel')).toEqual([{ id: 'ticket' }]);
  expect(useActivity.getState().activity.state).toBe(state);
});

test('a muted member says so again when the server repeats the call', async () => {
  await talk();
  setMuted(true);
  fakeSocket.sent = [];
  await ready();
  expect(fakeSocket.sentAs('call.mute')).toEqual([{ callId: 'one', muted: true }]);
});

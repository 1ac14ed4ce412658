import { ANYONE, RECONNECT_MS, TICKET_MS } from '@voicematch/protocol';
import { fakeSocket } from '../testing/fakeSocket';
import { become, pass, setAppState, withLiveApp } from '../testing/liveScript';
import { cancelSearch } from './actions';

withLiveApp();

const search = () =>
  become({
    state: 'searching',
    elsewhere: false,
    ticket: { id: 'ticket', ...ANYONE, hold: null, elapsedMs: 0, expiresInMs: TICKET_MS },
  });

test('a search that was cancelled offline is held until the server has the Cancel', async () => {
  await search();
  fakeSocket.cut();
  cancelSearch();
  await pass(RECONNECT_MS / 2);
  fakeSocket.restore();
  await search();
  expect(fakeSocket.handshakes.at(-1)).toMatchObject({ away: true });
  expect(fakeSocket.sentAs('presence')).toEqual([]);

  await become({ state: 'idle' });
  expect(fakeSocket.sentAs('presence')).toEqual([{ state: 'active' }]);
});

test('leaving the app while it connects is told as soon as it has', async () => {
  await search();
  fakeSocket.cut();
  await setAppState('background');
  expect(fakeSocket.handshakes.at(-1)).toMatchObject({ away: false });
  fakeSocket.restore();
  expect(fakeSocket.sentAs('presence')).toEqual([{ state: 'away' }]);
});

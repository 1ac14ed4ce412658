import AsyncStorage from '@react-native-async-storage/async-storage';
import { REQUEST_TIMEOUT_MS } from '@voicematch/protocol';
import * as SecureStore from 'expo-secure-store';
import { refusal, someMember, stubServer } from '../testing/stubServer';
import { request } from './http';
import { signOut } from './me';
import { queryClient } from './queryClient';
import { beginSession, endSession, restoreSession, useSession } from './session';

const session = { token: 'first-token', userId: 'first' };

const settle = () => jest.advanceTimersByTimeAsync(3000);
const onDevice = async () =>
  JSON.stringify(await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()));
const load = (key: string, queryFn: () => unknown, persist = true) =>
  queryClient.prefetchQuery({ queryKey: [key], queryFn, meta: { persist } });

async function reopenApp() {
  useSession.setState(useSession.getInitialState());
  // Unlike a real restart, clearing the cache schedules a save; put back what was on the device.
  const saved = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
  queryClient.clear();
  await settle();
  await AsyncStorage.multiSet(saved as [string, string][]);
  await restoreSession();
}

beforeEach(async () => {
  jest.useFakeTimers();
  await beginSession(session);
});
afterEach(endSession);

describe('the saved sign-in', () => {
  test('outlives a restart', async () => {
    await reopenApp();
    expect(useSession.getState()).toMatchObject({ phase: 'ready', session });
  });

  test('is ignored after a reinstall, although the keychain still holds it', async () => {
    await AsyncStorage.clear();
    await reopenApp();
    expect(useSession.getState()).toMatchObject({ phase: 'ready', session: null });
  });

  test('survives a locked keychain', async () => {
    jest.mocked(SecureStore.getItemAsync).mockRejectedValueOnce(new Error('locked'));
    await reopenApp();
    expect(useSession.getState().phase).toBe('unreadable');
    await restoreSession();
    expect(useSession.getState().session).toEqual(session);
  });
});

describe('the offline cache', () => {
  test('keeps marked queries only, also after a failed refresh', async () => {
    await load('board', () => 'a post');
    await load('reports', () => 'a report', false);
    await load('board', () => Promise.reject(new Error('offline')));
    await settle();
    await reopenApp();
    expect(queryClient.getQueryData(['board'])).toBe('a post');
    expect(await onDevice()).not.toContain('a report');
  });

  test('holds nothing after sign-out, with a save due and a reply on its way', async () => {
    let answer = () => {};
    stubServer({ 'GET /me': () => new Promise((resolve) => (answer = () => resolve(someMember))) });
    await load('chat', () => 'a secret');
    await settle();
    await load('board', () => 'a post');
    const late = request('GET /me').catch((error) => error.code);
    await signOut();
    await beginSession({ token: 'second-token', userId: 'second' });
    answer();
    await settle();

    expect(await late).toBe('unauthorized');
    expect(useSession.getState().session?.userId).toBe('second');
    expect(queryClient.getQueryCache().getAll()).toEqual([]);
    expect(await onDevice()).not.toMatch(/a secret|a post/);
  });
});

describe('a request', () => {
  test('gives up after 15 seconds', async () => {
    stubServer({ 'GET /me': () => new Promise(() => {}) });
    const failed = jest.fn();
    request('GET /me').catch((error) => failed(error.code));
    await jest.advanceTimersByTimeAsync(REQUEST_TIMEOUT_MS - 1);
    expect(failed).not.toHaveBeenCalled();
    await jest.advanceTimersByTimeAsync(1);
    expect(failed).toHaveBeenCalledWith('timeout');
  });

  test('that gets a 401 signs out', async () => {
    stubServer({ 'GET /me': () => refusal('unauthorized') });
    await expect(request('GET /me')).rejects.toMatchObject({ code: 'unauthorized' });
    await settle();
    await reopenApp();
    expect(useSession.getState().session).toBeNull();
  });

  test('uses the deletion-only token that came with a ban', async () => {
    await endSession();
    const received = stubServer({
      'POST /auth/session': () => refusal('banned', { token: 'deletion-only' }),
      'DELETE /me': () => undefined,
    });
    const body = { username: 'river', password: 'long enough' };
    await expect(request('POST /auth/session', { body })).rejects.toMatchObject({ code: 'banned' });
    await request('DELETE /me');
    expect(useSession.getState()).toMatchObject({ session: null, sanction: { code: 'banned' } });
    expect(received.map(({ token }) => token)).toEqual([undefined, 'deletion-only']);
  });

  test("reads a proxy's error page as a failure to retry", async () => {
    globalThis.fetch = jest.fn().mockResolvedValue({ ok: false, text: async () => '<h1>502</h1>' });
    await expect(request('GET /me')).rejects.toMatchObject({ code: 'try_again' });
  });
});

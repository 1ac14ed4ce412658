import type { ErrorBody } from '@voicematch/protocol';
import { create } from 'zustand';
import { tokenStore } from '../platform/tokenStore';
import { openOfflineCache, wipeOfflineCache } from './offlineCache';

export interface Session {
  token: string;
  userId: string;
}

interface SessionState {
  /** `unreadable`: the keychain refused, so nobody knows yet whether there is a session. */
  phase: 'restoring' | 'unreadable' | 'ready';
  session: Session | null;
  /** The refusal that told of a suspension or a ban. */
  sanction: ErrorBody | null;
}

export const useSession = create<SessionState>(() => ({
  phase: 'restoring',
  session: null,
  sanction: null,
}));

/** A sanctioned sign-in has no session, only a token that can delete the account. */
export function currentToken(): string | undefined {
  const { session, sanction } = useSession.getState();
  return sanction?.token ?? session?.token;
}

export async function restoreSession(): Promise<void> {
  try {
    const stored = await tokenStore.read();
    const session = stored ? (JSON.parse(stored) as Session) : null;
    await (session ? openOfflineCache(session.userId) : wipeOfflineCache());
    useSession.setState({ phase: 'ready', session });
  } catch {
    useSession.setState({ phase: 'unreadable' });
  }
}

export async function beginSession(session: Session): Promise<void> {
  // If the device can't store it, the session still lasts until the app closes.
  await Promise.allSettled([tokenStore.write(JSON.stringify(session)), wipeOfflineCache()]);
  await openOfflineCache(session.userId);
  useSession.setState({ phase: 'ready', session, sanction: null });
}

/** Forgets the account on this device. `signOut` also tells the server. */
export async function endSession(): Promise<void> {
  useSession.setState({ phase: 'ready', session: null, sanction: null });
  await Promise.allSettled([tokenStore.erase(), wipeOfflineCache()]);
}

export function showSanction(sanction: ErrorBody): void {
  useSession.setState((state) => ({ sanction: { token: state.sanction?.token, ...sanction } }));
}

/** For a store that holds something of the account's. */
export function onSessionEnd(forget: () => void): void {
  useSession.subscribe((state, before) => {
    if (before.session && state.session?.userId !== before.session.userId) forget();
  });
}

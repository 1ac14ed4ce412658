import type { BrowserContextOptions } from '@playwright/test';
import type { Seeded } from '../../server/testing/seed';

export type Account = Pick<Seeded, 'id' | 'token'>;

/** The entry of `localStorage` that keeps the web app signed in. */
export function storedSession({ id, token }: Account): { name: string; value: string } {
  return { name: 'voicematch.session', value: JSON.stringify({ token, userId: id }) };
}

/** The options for a browser context or page in which the app at `url` opens signed in. */
export function signedIn(url: string, account: Account): BrowserContextOptions {
  const origins = [{ origin: new URL(url).origin, localStorage: [storedSession(account)] }];
  return { storageState: { cookies: [], origins } };
}

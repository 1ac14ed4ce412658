import type { BrowserContextOptions } from '@playwright/test';
import type { Seeded } from '../../server/testing/seed';

export type Account = Pick<Seeded, 'id' | 'token'>;

/** The options for a browser context or page in which the app at `url` opens signed in. */
export function signedIn(url: string, { id, token }: Account): BrowserContextOptions {
  const session = { name: 'voicematch.session', value: JSON.stringify({ token, userId: id }) };
  const origins = [{ origin: new URL(url).origin, localStorage: [session] }];
  return { storageState: { cookies: [], origins } };
}

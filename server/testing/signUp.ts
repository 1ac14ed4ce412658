import { answersFor } from './quizAnswers';
import type { Reply } from './request';
import type { TestServer } from './testServer';

export const PASSWORD = 'quiet otters row upstream';

export interface Account {
  id: string;
  token: string;
  request(route: string, body?: unknown): Promise<Reply>;
}

export function trySignIn(
  server: TestServer,
  username: string,
  password = PASSWORD,
): Promise<Reply> {
  return server.request('POST /auth/session', { body: { username, password } });
}

/** Signs in through the API. Under a new name, that is an account which has not registered yet. */
export async function signIn(server: TestServer, username: string): Promise<Account> {
  const { token, user } = (await trySignIn(server, username)).body;
  return { id: user.id, token, request: (route, body) => server.request(route, { token, body }) };
}

export function register(
  server: TestServer,
  account: Account,
  fields: object = {},
): Promise<Reply> {
  const { termsVersion } = server.context.legal;
  return account.request('POST /me/registration', {
    birthDate: '1990-05-04',
    timeZone: 'UTC',
    termsVersion,
    ...fields,
  });
}

/** A member with a password, a profile and a type, made through the API. */
export async function signUp(server: TestServer, username: string): Promise<Account> {
  const account = await signIn(server, username);
  await register(server, account);
  await account.request('PUT /me/profile', { nickname: 'Robin', gender: 'other' });
  await account.request('POST /me/quiz', { answers: answersFor('INFP') });
  return account;
}

import {
  ERRORS,
  routes,
  type ErrorBody,
  type ErrorCode,
  type Me,
  type Route,
  type RouteReply,
} from '@voicematch/protocol';

interface Received {
  route: Route;
  url: URL;
  body: unknown;
  token: string | undefined;
}

class Refusal {
  constructor(readonly body: ErrorBody) {}
}

/** Return one from a handler to answer with that error. */
export function refusal(code: ErrorCode, extras?: Partial<ErrorBody>): Refusal {
  return new Refusal({ code, message: ERRORS[code][1], ...extras });
}

type Answer<R extends Route> = RouteReply<R> | Refusal;
type Handlers = { [R in Route]?: (request: Received) => Answer<R> | Promise<Answer<R>> };

/** Answers `fetch` from `handlers`; any other route fails as if offline. Returns what arrives. */
export function stubServer(handlers: Handlers): Received[] {
  const received: Received[] = [];
  globalThis.fetch = (async (address: string, init: RequestInit) => {
    const url = new URL(address);
    const route = (Object.keys(routes) as Route[]).find((name) =>
      new RegExp(`^${name.replace(/:\w+/g, '[^/]+')}$`).test(`${init.method} ${url.pathname}`),
    );
    const handler = route && handlers[route];
    if (!handler) throw new TypeError('Network request failed');

    const token = (init.headers as Record<string, string>).authorization?.replace('Bearer ', '');
    const request = { route, url, token, body: init.body && JSON.parse(init.body as string) };
    received.push(request);
    const aborted = new Promise((_, reject) => init.signal?.addEventListener('abort', reject));
    const answer = await Promise.race([handler(request), aborted]);
    const refused = answer instanceof Refusal;
    return { ok: !refused, text: async () => JSON.stringify(refused ? answer.body : answer) ?? '' };
  }) as typeof fetch;
  return received;
}

export const someMember = {
  user: {
    id: 'own-id',
    role: 'member',
    status: 'active',
    username: 'river',
    registered: true,
    termsCurrent: true,
    hasRecoveryCode: true,
    underReview: false,
    hasUnseenRemoval: false,
  },
  profile: {
    id: 'own-id',
    nickname: 'River',
    gender: 'other',
    bio: '',
    avatarUrl: null,
    type: 'INFP',
  },
  premium: false,
  genderSearchesLeft: 5,
  genderSearchesResetInMs: null,
} satisfies Me;

import {
  ERRORS,
  errorBodySchema,
  REQUEST_TIMEOUT_MS,
  routes,
  type ErrorBody,
  type Route,
  type RouteInput,
  type RouteReply,
  type RouteSpec,
} from '@voicematch/protocol';
import { serverUrl } from '../platform/serverUrl';
import { endSessionBecause, remindOfTerms } from './accountNotices';
import { ApiError, OFFLINE, TIMEOUT } from './ApiError';
import { holdDevice } from './deviceHold';
import { queryClient } from './queryClient';
import { queryKeys } from './queryKeys';
import { currentToken, showSanction } from './session';

export { ApiError };

type Values = Record<string, string | number | boolean | null | undefined>;

interface Input {
  params?: Values;
  query?: Values;
  body?: unknown;
}

type Arguments<R extends Route> = keyof RouteInput<R> extends never ? [] : [input: RouteInput<R>];

function addressOf(path: string, { params = {}, query = {} }: Input): string {
  const search = Object.entries(query)
    .flatMap(([name, value]) =>
      value === undefined || value === null ? [] : `${name}=${encodeURIComponent(value)}`,
    )
    .join('&');
  const filled = path.replace(/:(\w+)/g, (_, name: string) =>
    encodeURIComponent(String(params[name])),
  );
  return serverUrl + filled + (search && `?${search}`);
}

/** The time limit covers the reply's body too. */
async function fetchText(
  route: Route,
  input: Input,
  token?: string,
): Promise<{ ok: boolean; text: string }> {
  const [method, path] = route.split(' ') as [string, string];
  const file = input.body instanceof Uint8Array ? (input.body as Uint8Array<ArrayBuffer>) : null;
  const body = file ?? (input.body === undefined ? undefined : JSON.stringify(input.body));
  const headers: Record<string, string> = {};
  if (body) headers['content-type'] = file ? 'application/octet-stream' : 'application/json';
  if (token) headers.authorization = `Bearer ${token}`;

  const abort = new AbortController();
  const { timeoutMs = REQUEST_TIMEOUT_MS }: RouteSpec = routes[route];
  const timer = setTimeout(() => abort.abort(), timeoutMs);
  try {
    const response = await fetch(addressOf(path, input), {
      method,
      headers,
      body,
      signal: abort.signal,
    });
    return { ok: response.ok, text: await response.text() };
  } catch {
    throw new ApiError(abort.signal.aborted ? TIMEOUT : OFFLINE);
  } finally {
    clearTimeout(timer);
  }
}

/** What a proxy's error page or a Wi-Fi sign-in page amounts to. */
const UNREADABLE: ErrorBody = { code: 'try_again', message: ERRORS.try_again[1] };

function parse(text: string): unknown {
  try {
    return text ? JSON.parse(text) : undefined;
  } catch {
    throw new ApiError(UNREADABLE);
  }
}

/** Acts on what a refusal says about the account, whether it came over HTTP or the socket. */
export function handleRefusal(refusal: ErrorBody): ApiError {
  const { code } = refusal;
  if (code === 'unauthorized' && currentToken()) {
    void endSessionBecause(refusal.signedOut ?? 'expired');
  }
  if (code === 'suspended' || code === 'banned') showSanction(refusal);
  if (code === 'banned') void holdDevice();
  if (code === 'terms_required') {
    remindOfTerms();
    void queryClient.invalidateQueries({ queryKey: queryKeys.me });
  }
  return new ApiError(refusal);
}

/** Calls a route of the protocol's table. It rejects only with an `ApiError`. */
export async function request<R extends Route>(
  route: R,
  ...[input]: Arguments<R>
): Promise<RouteReply<R>> {
  const spec: RouteSpec = routes[route];
  const token = spec.access === 'public' ? undefined : currentToken();
  const { ok, text } = await fetchText(route, (input ?? {}) as Input, token);

  // The reply belongs to an account that has left, and must not reach the next one.
  if (token && token !== currentToken()) {
    throw new ApiError({ code: 'unauthorized', message: ERRORS.unauthorized[1] });
  }
  if (ok) return parse(text) as RouteReply<R>;

  throw handleRefusal(errorBodySchema.safeParse(parse(text)).data ?? UNREADABLE);
}

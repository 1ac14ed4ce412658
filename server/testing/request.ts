export interface Reply {
  status: number;
  headers: Headers;
  /** Parsed, if it is JSON. */
  body: ReturnType<typeof JSON.parse>;
}

export interface Sent {
  token?: string;
  body?: unknown;
}

export async function requestAt(
  url: string,
  route: string,
  { token, body }: Sent = {},
): Promise<Reply> {
  const [method, path] = route.split(' ');
  const isFile = body instanceof Uint8Array;
  const type = isFile ? 'application/octet-stream' : 'application/json';
  const response = await fetch(url + path, {
    method,
    headers: {
      ...(token && { authorization: `Bearer ${token}` }),
      ...(body !== undefined && { 'content-type': type }),
    },
    body: isFile ? (body as Uint8Array<ArrayBuffer>) : JSON.stringify(body),
  });
  const isJson = response.headers.get('content-type')?.includes('json');
  const { status, headers } = response;
  return { status, headers, body: await (isJson ? response.json() : response.text()) };
}

import type { Account } from '@athlete/core/api/accounts';

// eslint-disable-next-line @typescript-eslint/no-explicit-any -- tests assert on whatever came back
export type Json = any;

export interface Reply {
  status: number;
  headers: Headers;
  /** Parsed if it is JSON, a string if it is text, and otherwise a Buffer. */
  body: Json;
}

async function readBody(response: Response) {
  const bytes = Buffer.from(await response.arrayBuffer());
  const type = response.headers.get('content-type') ?? '';
  if (bytes.length === 0) return undefined;
  if (type.includes('json')) return JSON.parse(bytes.toString());
  return type.startsWith('text/') ? bytes.toString() : bytes;
}

/** Calls a server over real HTTP. A body is sent as JSON unless it is FormData. */
export function createClient(url: string, token?: string) {
  async function send(
    method: string,
    path: string,
    body?: unknown,
    headers: Record<string, string> = {},
  ): Promise<Reply> {
    const isJson = body !== undefined && !(body instanceof FormData);
    const response = await fetch(url + path, {
      method,
      redirect: 'manual',
      headers: {
        ...(token && { authorization: `Bearer ${token}` }),
        ...(isJson && { 'content-type': 'application/json' }),
        ...headers,
      },
      body: isJson ? JSON.stringify(body) : body,
    });
    return { status: response.status, headers: response.headers, body: await readBody(response) };
  }
  const withBody = (method: string) => (path: string, body?: unknown, headers?: Record<string, string>) =>
    send(method, path, body, headers);
  return {
    send,
    get: (path: string, headers?: Record<string, string>) => send('GET', path, undefined, headers),
    post: withBody('POST'),
    put: withBody('PUT'),
    patch: withBody('PATCH'),
    delete: withBody('DELETE'),
  };
}
export type Client = ReturnType<typeof createClient>;

export type TestAthlete = Client & { id: string; email: string; handle: string; token: string };

/** Completes Profile setup for a new token. */
export async function setUpAthlete(url: string, token: string, handle: string): Promise<TestAthlete> {
  const client = createClient(url, token);
  const { status, body } = await client.patch('/me', { handle, displayName: handle });
  if (status !== 200) throw new Error(`Profile setup failed: ${JSON.stringify(body)}`);
  const { id, email } = body as Account;
  return { ...client, id, email, handle, token };
}

import type { ErrorReply } from '@athlete/core/api/envelope';
import { create, isAxiosError, isCancel } from 'axios';
import { serverUrl } from '@/device/serverAddress';

const TIMEOUT_MS = 15_000;

/** A request that failed. `status` is 0 when the server could not be reached or did not answer in time. */
export class ApiError extends Error {
  constructor(
    readonly status: number,
    readonly code: string,
    message: string,
    readonly field?: string,
  ) {
    super(message);
  }

  /** Whether sending the same request again may succeed. */
  get isPassing(): boolean {
    return this.status === 0 || this.status >= 500;
  }
}

interface SessionHooks {
  token: () => string | null;
  onTokenRefused: () => void;
  onForbidden: () => void;
}

export const http = create({ baseURL: serverUrl, timeout: TIMEOUT_MS });

let session: SessionHooks | undefined;

export function connectSession(hooks: SessionHooks): void {
  session = hooks;
}

function bearer(): string | undefined {
  const token = session?.token();
  return token ? `Bearer ${token}` : undefined;
}

http.interceptors.request.use(
  (request) => {
    request.headers.Authorization ??= bearer();
    return request;
  },
  null,
  // A request must carry the token of the account that made it, not of one that signs in a moment later.
  { synchronous: true },
);

http.interceptors.response.use(null, (error: unknown) => {
  if (isCancel(error) || !isAxiosError<Partial<ErrorReply> | undefined>(error)) throw error;
  if (!error.response) {
    throw new ApiError(
      0,
      'unreachable',
      'The server cannot be reached. Check your connection and try again.',
    );
  }
  const { status, data, config } = error.response;
  // A late reply to an earlier session says nothing about this one.
  if (config.headers.Authorization && config.headers.Authorization === bearer()) {
    if (status === 401) session?.onTokenRefused();
    if (status === 403) session?.onForbidden();
  }
  const refusal: ErrorReply['error'] = data?.error ?? {
    code: 'server_error',
    message: 'The server had a problem. Try again in a moment.',
  };
  const { code, message, field } = refusal;
  // The message names the field for programs; people read it beside that field.
  throw new ApiError(status, code, field ? message.replace(`${field}: `, '') : message, field);
});

/** The body of a reply. */
export async function bodyOf<Body>(request: Promise<{ data: Body }>): Promise<Body> {
  return (await request).data;
}

/** What to tell the athlete about a failure. */
export function explainFailure(error: unknown): string {
  return error instanceof Error && error.message !== '' ? error.message : 'Something went wrong. Try again.';
}

/** The server gives media and shared links as paths. */
export function absoluteUrl(path: string): string {
  return `${serverUrl}${path}`;
}

/** Likes, follows and blocks are set by PUT and cleared by DELETE, so repeating one changes nothing. */
export function setMark<Body>(path: string, on: boolean): Promise<Body> {
  return bodyOf(on ? http.put(path, {}) : http.delete(path));
}

/** Whether the thing asked for does not exist, or is not this caller's to see. A mistyped link gives the 400. */
export function isMissing(error: unknown): boolean {
  return error instanceof ApiError && (error.status === 404 || error.status === 400);
}

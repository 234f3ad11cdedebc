/** A refusal with its status and the words that the athlete sees. */
export class ApiError extends Error {
  constructor(
    readonly status: number,
    readonly code: string,
    message: string,
    readonly details: { field?: string; retryAfterSec?: number; cause?: unknown } = {},
  ) {
    super(message, { cause: details.cause });
  }
}

export function invalid(field: string, message: string): ApiError {
  return new ApiError(400, 'invalid', `${field}: ${message}`, { field });
}

export function unauthorized(): ApiError {
  return new ApiError(401, 'unauthorized', 'Sign in to continue.');
}

export function forbidden(message: string, code = 'forbidden'): ApiError {
  return new ApiError(403, code, message);
}

/** Also for what exists but is hidden from this caller. */
export function notFound(thing: string): ApiError {
  return new ApiError(404, 'not_found', `This ${thing} is not available.`);
}

export function conflict(message: string, code = 'conflict', field?: string): ApiError {
  return new ApiError(409, code, message, { field });
}

export function tooLarge(message: string): ApiError {
  return new ApiError(413, 'too_large', message);
}

export function unusableFile(message: string, code = 'unusable_file'): ApiError {
  return new ApiError(422, code, message);
}

export function overLimit(message: string, waitMs: number, code = 'rate_limited'): ApiError {
  return new ApiError(429, code, message, { retryAfterSec: Math.ceil(waitMs / 1000) });
}

/** Something that the server depends on is down. The cause is logged, not sent. */
export function unavailable(message: string, cause: unknown): ApiError {
  return new ApiError(503, 'unavailable', message, { cause });
}

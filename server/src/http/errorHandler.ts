import type { ErrorReply } from '@athlete/core/api/envelope';
import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import { isDatabaseOutage, isDiskFull } from '../db/errors';
import { ApiError, invalid, tooLarge, unavailable } from './errors';

export function toApiError(error: unknown): ApiError {
  if (error instanceof ApiError) return error;
  const { validation, validationContext, statusCode = 500, message } = error as FastifyError;
  const issue = validation?.[0];
  if (issue) {
    const field = issue.instancePath.slice(1).replaceAll('/', '.');
    return invalid(field || (validationContext ?? 'body'), issue.message ?? 'Check this value.');
  }
  if (statusCode === 413) return tooLarge('This is too large to send.');
  if (statusCode < 500) return new ApiError(400, 'invalid', message);
  if (isDiskFull(error))
    return unavailable('The server is out of storage, so this was not saved. Try again later.', error);
  if (isDatabaseOutage(error))
    return unavailable('The server cannot reach its data. Try again in a moment.', error);
  return new ApiError(500, 'internal', 'Something went wrong on the server. Try again.', { cause: error });
}

export function sendError(error: unknown, request: FastifyRequest, reply: FastifyReply): void {
  const { status, code, message, details } = toApiError(error);
  if (status >= 500) {
    request.log.error(
      { err: details.cause, method: request.method, route: request.routeOptions.url },
      message,
    );
  }
  if (details.retryAfterSec) reply.header('retry-after', details.retryAfterSec);
  const body: ErrorReply = { error: { code, message, field: details.field } };
  reply.code(status).type('application/json').header('cache-control', 'no-store').send(JSON.stringify(body));
}

import rateLimit from '@fastify/rate-limit';
import type { FastifyRequest } from 'fastify';
import ipaddr from 'ipaddr.js';
import type { Settings } from '../settings';
import { overLimit } from './errors';
import type { App } from './routes';

/** The caller's address. An IPv6 subscriber owns a whole /64, so that counts as one. */
export function addressOf({ ip }: FastifyRequest): string {
  // Behind a proxy it is a header's text.
  if (!ipaddr.isValid(ip)) return ip;
  const address = ipaddr.process(ip);
  return address instanceof ipaddr.IPv6 ? address.parts.slice(0, 4).join(':') : address.toString();
}

/**
 * Limits each athlete, and guests by address, in this process. A route with `config.rateLimit` has a
 * budget of its own and the others share one.
 */
export async function limitRates(app: App, settings: Settings): Promise<void> {
  if (settings.local) return;
  await app.register(rateLimit, {
    // An athlete's phone may replay weeks of offline training at once.
    max: (request) => (request.viewer ? 3_000 : 600),
    timeWindow: '1 minute',
    cache: 100_000,
    keyGenerator: (request) => request.viewer?.id ?? addressOf(request),
    addHeadersOnExceeding: {
      'x-ratelimit-limit': false,
      'x-ratelimit-remaining': false,
      'x-ratelimit-reset': false,
    },
    errorResponseBuilder: (_request, { after, ttl }) =>
      overLimit(`That was too many requests. Try again in ${after}.`, ttl),
  });
}

/** A budget for what is not a request of its own, such as a socket's frames. Past it, the check throws. */
export function createLimit(
  app: App,
  settings: Settings,
  perMinute: number,
): (request: FastifyRequest) => Promise<void> {
  const spend = settings.local ? undefined : app.createRateLimit({ max: perMinute, timeWindow: '1 minute' });
  return async (request) => {
    const use = await spend?.(request);
    if (use && !use.isAllowed && use.isExceeded)
      throw overLimit('That was too fast. Wait a minute and try again.', use.ttl);
  };
}

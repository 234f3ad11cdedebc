import type { FastifyRequest } from 'fastify';
import helmet from 'helmet';
import { isLoopback, type Settings } from '../settings';
import { forbidden, type ApiError } from './errors';
import type { App } from './routes';

const PROXY_HEADER = /^(forwarded|via|x-forwarded-.*|x-real-ip|cf-connecting-ip|true-client-ip)$/;

function securityHeaders({ MAPBOX_TOKEN, PUBLIC_URL }: Settings): ReturnType<typeof helmet> {
  const mapbox = MAPBOX_TOKEN ? ['https://api.mapbox.com', 'https://*.tiles.mapbox.com'] : [];
  return helmet({
    contentSecurityPolicy: {
      useDefaults: false,
      directives: {
        defaultSrc: ["'self'"],
        // Skia draws the charts in WebAssembly, and react-native-web writes its styles inline.
        scriptSrc: ["'self'", "'wasm-unsafe-eval'"],
        styleSrc: ["'self'", "'unsafe-inline'"],
        imgSrc: ["'self'", 'data:', 'blob:'],
        mediaSrc: ["'self'", 'data:', 'blob:'],
        connectSrc: ["'self'", 'data:', 'blob:', ...mapbox],
        workerSrc: ["'self'", 'blob:'],
        objectSrc: ["'none'"],
        baseUri: ["'self'"],
        formAction: ["'self'"],
        frameAncestors: ["'none'"],
      },
    },
    // Mapbox checks a token's allowed sites against the referrer.
    referrerPolicy: { policy: 'strict-origin' },
    strictTransportSecurity: PUBLIC_URL?.startsWith('https:') ? { includeSubDomains: false } : false,
    xFrameOptions: { action: 'deny' },
    // Headers for browsers and plug-ins that cannot run the app.
    xDownloadOptions: false,
    xPermittedCrossDomainPolicies: false,
    xXssProtection: false,
  });
}

/** A tunnel or a rebound DNS name would open `--local`, where anyone can sign in, to strangers. */
function refuseOutsider(request: FastifyRequest): ApiError | undefined {
  if (isLoopback(request.hostname) && !Object.keys(request.headers).some((name) => PROXY_HEADER.test(name)))
    return;
  return forbidden('A server started with --local answers only this computer, at localhost.', 'local_only');
}

function refuseForeignOrigin(request: FastifyRequest, publicUrl: string | undefined): ApiError | undefined {
  const { origin, upgrade } = request.headers;
  const isRead = (request.method === 'GET' || request.method === 'HEAD') && !upgrade;
  if (isRead || origin === undefined || origin === publicUrl || URL.parse(origin)?.host === request.host)
    return;
  return forbidden('Requests from other sites are not accepted.', 'foreign_origin');
}

/** What every request passes first. */
export function guardRequests(app: App, settings: Settings): void {
  const setSecurityHeaders = securityHeaders(settings);
  app.addHook('onRequest', (request, reply, done) => {
    const { headers } = request.raw;
    // Clients name a content type even when they send nothing, which Fastify would try to parse.
    if (!headers['transfer-encoding'] && (headers['content-length'] ?? '0') === '0')
      delete headers['content-type'];
    // Unless a route says otherwise: what was hidden or deleted must not live on in a cache.
    reply.header('cache-control', 'no-store');
    setSecurityHeaders(request.raw, reply.raw, () =>
      done(
        (settings.local ? refuseOutsider(request) : undefined) ??
          refuseForeignOrigin(request, settings.PUBLIC_URL),
      ),
    );
  });
}

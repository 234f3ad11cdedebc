import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { areas } from '../areas';
import { warmUpCoach } from '../coach/warmUp';
import { checkMode } from '../db/open';
import { createApp } from '../http/app';
import { startJobs } from '../jobs/runner';
import { closeServices, openServices } from '../openServices';
import { OperatorError } from '../operatorError';
import type { Settings } from '../settings';

/** How long requests in flight get to finish after a signal to stop. */
const GRACE_MS = 8_000;

function stopSignal(): Promise<void> {
  return new Promise((resolve) => {
    for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, () => resolve());
  });
}

/** Serves until the process is told to stop. */
export async function serve(settings: Settings, withSamples: boolean): Promise<void> {
  if (!settings.local && !settings.SMTP_URL && !process.stdout.isTTY) {
    throw new OperatorError('Set SMTP_URL so that sign-in codes can be sent, or try it out with --local.');
  }
  const services = await openServices(settings);
  try {
    await checkMode(services.db, settings.local);
    if (withSamples) for (const area of areas) await area.addSamples?.(services);
    const app = await createApp(
      services,
      areas.flatMap((area) => area.routes ?? []),
      {},
    );
    const stopped = stopSignal();
    await app.ready();
    await once(app.server.listen(settings.PORT, settings.HOST), 'listening').catch((error: Error) => {
      throw new OperatorError(`The server cannot listen (${error.message}). Set another PORT or HOST.`);
    });
    const stopJobs = startJobs(
      services,
      areas.flatMap((area) => area.jobs ?? []),
    );
    warmUpCoach().catch((error: unknown) => services.log.error(error, 'The coach could not warm up'));

    const { port } = app.server.address() as AddressInfo;
    const host = settings.HOST.includes(':') ? `[${settings.HOST}]` : settings.HOST;
    console.log(`Athlete Social Fitness is at ${settings.PUBLIC_URL ?? `http://${host}:${port}`}`);
    if (settings.local) console.log('Sign in with any e-mail address and the code 000000.');
    if (settings.PUBLIC_URL?.startsWith('https:') && !settings.TRUST_PROXY) {
      services.log.warn('Set TRUST_PROXY, or all guests will share the rate limits of your proxy’s address');
    }

    await stopped;
    // A connection whose request has just finished would otherwise be kept alive for the next.
    setInterval(() => app.server.closeIdleConnections(), 100).unref();
    // Whatever is still unfinished by then was never acknowledged, and jobs are safe to cut short.
    setTimeout(() => process.exit(), GRACE_MS).unref();
    await Promise.all([once(app.server.close(), 'close'), app.close(), stopJobs()]);
  } finally {
    await closeServices(services);
  }
}

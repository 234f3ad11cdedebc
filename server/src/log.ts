import { pino, type DestinationStream, type Logger } from 'pino';
import type { Settings } from './settings';

/** Drivers attach rows, parameters and mail bodies to their errors, so only these fields are logged. */
function describeError(error: unknown): object {
  if (!(error instanceof Error)) return { message: String(error) };
  const { name, message, code, stack, cause } = error as NodeJS.ErrnoException;
  return { name, message, code, stack, cause: cause === undefined ? undefined : describeError(cause) };
}

export function createLog(settings: Settings, destination?: DestinationStream): Logger {
  return pino(
    {
      level: settings.LOG_LEVEL,
      timestamp: pino.stdTimeFunctions.isoTime,
      formatters: { level: (level) => ({ level }) },
      // The socket plugin logs the address of a request that it refuses, which can hold a token.
      redact: { paths: ['path'], remove: true },
      serializers: {
        err: describeError,
        req: (request: { method: string }) => ({ method: request.method }),
      },
    },
    destination,
  );
}

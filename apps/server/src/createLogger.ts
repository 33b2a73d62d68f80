import type { FastifyRequest } from 'fastify';
import {
  destination as createDestination,
  pino,
  type DestinationStream,
  type LevelWithSilent,
  type Logger,
} from 'pino';

const BUFFER_BYTE_COUNT = 8192;
const FLUSH_INTERVAL_MS = 200;

/** Writes many lines in one system call. It is synchronous, because exiting would drop a write that is in progress. */
function createBufferedStdout(): DestinationStream {
  const stdout = createDestination({ sync: true, minLength: BUFFER_BYTE_COUNT, periodicFlush: FLUSH_INTERVAL_MS });
  process.once('exit', () => stdout.flushSync());
  return stdout;
}

/**
 * Logs a request's route pattern instead of its URL, which can hold a signature or an OAuth code, and
 * an error's stack without its other properties, which can hold query values or a model prompt.
 */
export function createLogger(level: LevelWithSilent, destination = createBufferedStdout()): Logger {
  return pino(
    {
      level,
      serializers: {
        req: (request: FastifyRequest) => ({ method: request.method, route: request.routeOptions.url }),
        err: (error: Error) => ({ type: error.name, message: error.message, stack: error.stack }),
      },
    },
    destination,
  );
}

import type { FastifyError, FastifyInstance } from 'fastify';
import type { ErrorReporter } from '../adapters/error-reporting/ErrorReporter.ts';
import { ApiError } from './ApiError.ts';

/** Maps the errors that a request caused. Returns null for a fault of the server. */
function toExpectedError(error: Partial<FastifyError> & Error): ApiError | null {
  if (error instanceof ApiError) return error;
  const isFastifyRefusal =
    String(error.code).startsWith('FST_') && error.statusCode !== undefined && error.statusCode < 500;
  if (!isFastifyRefusal) return null;
  return new ApiError(error.statusCode === 413 ? 'limitExceeded' : 'invalidRequest', error.message);
}

export function registerErrorHandler(server: FastifyInstance, errorReporter: ErrorReporter): void {
  server.setNotFoundHandler(() => {
    throw new ApiError('notFound', 'No route matches the method and path');
  });

  server.setErrorHandler<FastifyError>((error, request, reply) => {
    let apiError = toExpectedError(error);
    if (!apiError) {
      request.log.error({ err: error }, 'Request failed');
      errorReporter.reportError(error);
      apiError = new ApiError('internal', `Request ${request.id} failed`);
    }
    return reply.status(apiError.statusCode).send(apiError.body);
  });
}

import type { FastifyError, FastifyInstance, FastifyRequest } from 'fastify';
import type { ErrorReporter } from '../adapters/error-reporting/ErrorReporter.ts';
import { isTransientDatabaseError, isUserForeignKeyViolation } from '../database/databaseErrors.ts';
import { ApiError } from './ApiError.ts';

/** `statusCode` alone is not enough, because an HTTP client's error has the status of the service that it called. */
function isMalformedRequestError(error: Partial<FastifyError>, request: FastifyRequest): boolean {
  const isFromFastify = String(error.code).startsWith('FST_');
  const isFromStaticFiles = 'expose' in error;
  const isBodyIncomplete = error === request.raw.errored;
  return (isFromFastify || isFromStaticFiles || isBodyIncomplete) && (error.statusCode ?? 500) < 500;
}

/** Returns null for a fault of the server. */
function toExpectedError(error: FastifyError, request: FastifyRequest): ApiError | null {
  if (error instanceof ApiError) return error;
  if (isMalformedRequestError(error, request)) {
    return new ApiError(error.statusCode === 413 ? 'limitExceeded' : 'invalidRequest', error.message);
  }
  if (isUserForeignKeyViolation(error)) return new ApiError('unauthorized', 'The user was deleted during the request');
  if (isTransientDatabaseError(error)) return new ApiError('unavailable', 'The database is unavailable');
  return null;
}

export function registerErrorHandler(server: FastifyInstance, errorReporter: ErrorReporter): void {
  server.setNotFoundHandler(() => {
    throw new ApiError('notFound', 'No route matches the method and path');
  });

  server.setErrorHandler<FastifyError>((error, request, reply) => {
    let apiError = toExpectedError(error, request);
    if (apiError?.body.code === 'unavailable') request.log.warn(`Request refused: ${error.message}`);
    if (!apiError) {
      request.log.error({ err: error }, 'Request failed');
      errorReporter.reportError(error);
      apiError = new ApiError('internal', `Request ${request.id} failed`);
    }
    return reply.status(apiError.statusCode).send(apiError.body);
  });
}

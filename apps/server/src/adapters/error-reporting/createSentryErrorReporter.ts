import * as Sentry from '@sentry/node';
import type { ErrorReporter } from './ErrorReporter.ts';

/**
 * Sends the exception and its stack trace only. Sentry's default integrations are off because they
 * attach request bodies, URLs, query values and model prompts. Without `dsn`, nothing is sent.
 */
export function createSentryErrorReporter(dsn: string | undefined): ErrorReporter {
  Sentry.init({ dsn, defaultIntegrations: false });
  return {
    reportError: (error) => {
      Sentry.captureException(error);
    },
  };
}

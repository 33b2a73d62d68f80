import * as Sentry from '@sentry/node';
import type { ErrorReporter } from './ErrorReporter.ts';

const FLUSH_TIMEOUT_MS = 2000;

/** Reports are sent in the background, so a process calls `flushReports` before it exits. */
type SentryErrorReporter = ErrorReporter & { flushReports: () => Promise<void> };

/**
 * Sends the exception and its stack trace only. Sentry's default integrations are off because they
 * attach request bodies, URLs, query values and model prompts. Without `dsn`, nothing is sent.
 */
export function createSentryErrorReporter(dsn: string | undefined): SentryErrorReporter {
  Sentry.init({ dsn, defaultIntegrations: false, enableRuntimeChannelInjection: false });
  return {
    reportError: (error) => {
      Sentry.captureException(error);
    },
    flushReports: async () => {
      await Sentry.flush(FLUSH_TIMEOUT_MS);
    },
  };
}

import * as Sentry from '@sentry/react-native';
import type { SystemServices } from './SystemServices.ts';

/** Breadcrumbs are off because they record labels, console output and signed URLs. Without `dsn`, nothing is sent. */
export function createErrorReporter(dsn: string | undefined): SystemServices['errorReporter'] {
  Sentry.init({ dsn, maxBreadcrumbs: 0, enableCaptureFailedRequests: false });
  return {
    reportError: (error) => {
      Sentry.captureException(error);
    },
  };
}

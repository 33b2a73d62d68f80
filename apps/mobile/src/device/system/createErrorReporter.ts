import * as Sentry from '@sentry/react-native';
import { z } from 'zod';
import type { SystemServices } from './SystemServices.ts';

/** Such as Expo's `ERR_FILE_NOT_FOUND`. */
const codedErrorSchema = z.object({ code: z.string().regex(/^(?:ERR|E)_[A-Z_]+$/) });

/**
 * Keeps each exception's type and stack trace, and a native module's error code. Messages are dropped, because
 * zod, `JSON.parse` and native modules quote their input, which can be the user's text, a token or a signed URL.
 */
function removeUserData(event: Sentry.ErrorEvent, error: unknown): Sentry.ErrorEvent {
  const errorCode = codedErrorSchema.safeParse(error).data?.code;
  const values = event.exception?.values?.map(({ type, mechanism, stacktrace }) => ({
    type,
    mechanism,
    value: errorCode,
    // The stack parser reads the later lines of a multi-line message as frames without a position.
    stacktrace: stacktrace && {
      frames: stacktrace.frames?.filter(({ lineno, instruction_addr }) => (lineno ?? instruction_addr) !== undefined),
    },
  }));
  return {
    ...event,
    exception: { values },
    message: undefined,
    extra: undefined,
    request: undefined,
    breadcrumbs: undefined,
  };
}

/** Breadcrumbs are off because they record labels, console output and signed URLs. Without `dsn`, nothing is sent. */
export function createErrorReporter(dsn: string | undefined): SystemServices['errorReporter'] {
  Sentry.init({
    dsn,
    maxBreadcrumbs: 0,
    enableCaptureFailedRequests: false,
    beforeSend: (event, hint) => removeUserData(event, hint.originalException),
  });
  return {
    reportError: (error) => {
      Sentry.captureException(error);
    },
  };
}

import { useIsFocused } from '@react-navigation/native';
import { useEffect, useRef } from 'react';
import type { RequestPayload } from '../../domain/queuedRequest.ts';
import { useRequestStatus, type RequestStatus } from '../request-queue/useRequestStatus.ts';
import { useRuntime } from '../useRuntime.ts';
import { retryGeneration } from './requestGeneration.ts';

/**
 * The status of the newest matching request. When the server refuses it for quota, the focused screen
 * opens the limit sheet once, and the request is sent again after an upgrade.
 */
export function useGenerationStatus(isMatch: (payload: RequestPayload) => boolean): RequestStatus | null {
  const runtime = useRuntime();
  const isFocused = useIsFocused();
  const status = useRequestStatus(isMatch);
  const handledRequestId = useRef<string | null>(null);
  const hasFailed = status?.state === 'failed';
  const refusedRequestId = hasFailed && status.error.code === 'quotaExceeded' ? status.requestId : null;

  useEffect(() => {
    if (hasFailed) runtime.services.playHaptic('error');
  }, [runtime, hasFailed]);

  useEffect(() => {
    if (!isFocused || refusedRequestId === null || handledRequestId.current === refusedRequestId) return;
    handledRequestId.current = refusedRequestId;
    retryGeneration(runtime, refusedRequestId).catch(runtime.services.errorReporter.reportError);
  }, [runtime, isFocused, refusedRequestId]);

  return status;
}

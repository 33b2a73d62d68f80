import type { ApiErrorBody } from '@creator/contracts/apiError';
import type { QueuedRequest, RequestPayload } from '../../domain/queuedRequest.ts';
import type { AppState } from '../../store/storeSchema.ts';
import { useAppState } from '../../store/useAppState.ts';

export type RequestStatus = { requestId: string } & (
  | { state: 'sending'; progress: number }
  /** The phone is offline or the server did not answer. Screens show "Offline — queued". */
  | { state: 'queued' }
  | { state: 'signInRequired' }
  | { state: 'failed'; error: ApiErrorBody }
);

export function selectRequestStatus(state: AppState, request: QueuedRequest): RequestStatus {
  const requestId = request.id;
  const progress = state.requestProgress.get(requestId);
  if (request.failure) return { requestId, state: 'failed', error: request.failure };
  if (state.account?.isSessionExpired) return { requestId, state: 'signInRequired' };
  return progress === undefined ? { requestId, state: 'queued' } : { requestId, state: 'sending', progress };
}

/** The signed-in user's requests, oldest first. */
export function selectUserRequests({ queuedRequests, account }: AppState): QueuedRequest[] {
  return [...queuedRequests.values()]
    .filter((request) => request.userId === account?.userId)
    .sort((left, right) => left.sequenceNumber - right.sequenceNumber);
}

/** The status of the newest matching request; null when there is none, as after it succeeded. */
export function useRequestStatus(isMatch: (payload: RequestPayload) => boolean): RequestStatus | null {
  return useAppState((state) => {
    const request = selectUserRequests(state).findLast(({ payload }) => isMatch(payload));
    return request ? selectRequestStatus(state, request) : null;
  });
}

import type { ApiErrorCode } from '@creator/contracts/apiError';
import type { ApiFailure } from '../../api/createApiClient.ts';
import type { Services } from '../../device/Services.ts';
import type { QueuedRequest, RequestPayload } from '../../domain/queuedRequest.ts';
import type { AppStore } from '../../store/createAppStore.ts';

const FIRST_RETRY_DELAY_MS = 1000;
const MAX_RETRY_DELAY_MS = 60_000;
/** The request stays queued after these. With `unauthorized`, it is sent after the next sign-in. */
const TRANSIENT_ERROR_CODES: ApiErrorCode[] = ['unauthorized', 'rateLimited', 'unavailable'];

export type RequestAttempt<Payload = RequestPayload> = Pick<QueuedRequest, 'id' | 'createdAt'> & {
  payload: Payload;
  /** Aborted when the request is removed from the queue. */
  signal: AbortSignal;
  reportProgress: (progress: number) => void;
};

export type RequestOutcome = { status: 'succeeded' } | ApiFailure;

export type RequestQueue = {
  /** Persists the request for `userId`, by default the signed-in user, and returns its id. */
  enqueueRequest: (orderingKey: string, payload: RequestPayload, userId?: string) => string;
  /** Sends a failed or delayed request again now, with the same idempotency key. */
  retryRequest: (requestId: string) => void;
  /** Drops the matching requests, and aborts those being sent. */
  removeRequests: (isMatch: (request: QueuedRequest) => boolean) => void;
  /** Sends requests until the returned function is called. */
  startSending: () => () => void;
};

type RequestQueueOptions = {
  services: Pick<Services, 'clock' | 'generateUuid' | 'errorReporter'>;
  store: AppStore;
  /** Sends the request and stores its reply. It can run again after it succeeded, so it must be idempotent. */
  handleRequest: (attempt: RequestAttempt) => Promise<RequestOutcome>;
};

export function createRequestQueue({ services, store, handleRequest }: RequestQueueOptions): RequestQueue {
  const abortControllers = new Map<string, AbortController>();
  const retryTimers = new Map<string, ReturnType<typeof setTimeout>>();
  const retryDelaysMs = new Map<string, number>();
  let isSending = false;

  function setProgress(requestId: string, progress: number | null): void {
    const requestProgress = new Map(store.getState().requestProgress);
    if (progress === null) requestProgress.delete(requestId);
    else requestProgress.set(requestId, progress);
    store.setTransientState({ requestProgress });
  }

  function clearRetryTimer(requestId: string): void {
    clearTimeout(retryTimers.get(requestId));
    retryTimers.delete(requestId);
  }

  function scheduleRetry(requestId: string): void {
    const delayMs = retryDelaysMs.get(requestId) ?? FIRST_RETRY_DELAY_MS;
    retryDelaysMs.set(requestId, Math.min(delayMs * 2, MAX_RETRY_DELAY_MS));
    const timer = setTimeout(() => {
      retryTimers.delete(requestId);
      sendReadyRequests();
    }, delayMs);
    retryTimers.set(requestId, timer);
  }

  async function attemptRequest(request: QueuedRequest, signal: AbortSignal): Promise<RequestOutcome> {
    const reportProgress = (progress: number): void => {
      if (abortControllers.has(request.id)) setProgress(request.id, progress);
    };
    try {
      return await handleRequest({ ...request, signal, reportProgress });
    } catch (error) {
      if (!signal.aborted) services.errorReporter.reportError(error);
      return { status: 'failed', error: { code: 'internal', message: `The "${request.payload.type}" handler threw` } };
    }
  }

  function recordOutcome(requestId: string, outcome: RequestOutcome): void {
    if (outcome.status === 'succeeded') {
      store.deleteRecord('queuedRequests', requestId);
    } else if (outcome.status === 'unreachable' || TRANSIENT_ERROR_CODES.includes(outcome.error.code)) {
      scheduleRetry(requestId);
    } else {
      store.updateRecord('queuedRequests', requestId, (request) => {
        request.failure = outcome.error;
      });
    }
  }

  async function sendRequest(request: QueuedRequest): Promise<void> {
    const abortController = new AbortController();
    abortControllers.set(request.id, abortController);
    setProgress(request.id, 0);
    try {
      const outcome = await attemptRequest(request, abortController.signal);
      if (!abortController.signal.aborted) recordOutcome(request.id, outcome);
    } finally {
      abortControllers.delete(request.id);
      setProgress(request.id, null);
    }
    sendReadyRequests();
  }

  /** Starts the first unfailed request of each ordering key, unless it is in progress or delayed. */
  function sendReadyRequests(): void {
    const { account, isOnline, queuedRequests } = store.getState();
    if (!isSending || !isOnline || !account || account.isSessionExpired) return;
    const requests = [...queuedRequests.values()]
      .filter((request) => request.userId === account.userId && request.failure === null)
      .sort((left, right) => left.sequenceNumber - right.sequenceNumber);
    // A retried request can precede one that is already being sent.
    const visitedOrderingKeys = new Set(
      requests.filter(({ id }) => abortControllers.has(id)).map(({ orderingKey }) => orderingKey),
    );
    for (const request of requests) {
      if (visitedOrderingKeys.has(request.orderingKey)) continue;
      visitedOrderingKeys.add(request.orderingKey);
      if (!abortControllers.has(request.id) && !retryTimers.has(request.id))
        sendRequest(request).catch(services.errorReporter.reportError);
    }
  }

  return {
    enqueueRequest: (orderingKey, payload, userId = store.getState().account?.userId) => {
      const { queuedRequests } = store.getState();
      if (!userId) throw new Error(`A "${payload.type}" request needs an account; call requireSession first`);
      const id = services.generateUuid();
      store.saveRecord('queuedRequests', {
        id,
        userId,
        createdAt: services.clock.getCurrentTime().toISOString(),
        orderingKey,
        sequenceNumber: Math.max(0, ...[...queuedRequests.values()].map((request) => request.sequenceNumber)) + 1,
        payload,
        failure: null,
      });
      return id;
    },

    retryRequest: (requestId) => {
      clearRetryTimer(requestId);
      store.updateRecord('queuedRequests', requestId, (request) => {
        request.failure = null;
      });
      sendReadyRequests();
    },

    removeRequests: (isMatch) => {
      // Newest first, so that removing one request does not start another that is about to be removed.
      const requests = [...store.getState().queuedRequests.values()]
        .filter(isMatch)
        .sort((left, right) => right.sequenceNumber - left.sequenceNumber);
      for (const { id } of requests) {
        abortControllers.get(id)?.abort();
        clearRetryTimer(id);
        store.deleteRecord('queuedRequests', id);
      }
    },

    startSending: () => {
      isSending = true;
      const unsubscribe = store.subscribe((state, previousState) => {
        const hasConnectionChanged =
          state.isOnline !== previousState.isOnline ||
          state.account?.isSessionExpired !== previousState.account?.isSessionExpired;
        if (hasConnectionChanged) [...retryTimers.keys()].forEach(clearRetryTimer);
        if (hasConnectionChanged || state.queuedRequests !== previousState.queuedRequests) sendReadyRequests();
      });
      sendReadyRequests();
      return () => {
        isSending = false;
        unsubscribe();
        [...retryTimers.keys()].forEach(clearRetryTimer);
        for (const abortController of abortControllers.values()) abortController.abort();
      };
    },
  };
}

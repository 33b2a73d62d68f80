import { generateVideoHooksRoute } from '@creator/contracts/generationApi';
import { MAX_SUMMARY_LENGTH } from '@creator/contracts/limits';
import { toast } from 'sonner-native';
import type { GenerationRequest } from '../../domain/generationRequest.ts';
import type { RequestPayload } from '../../domain/queuedRequest.ts';
import { sanitizeText } from '../../domain/sanitizeText.ts';
import type { AppRuntime } from '../AppRuntime.ts';
import { requireWritableBrand } from '../brands/requireWritableBrand.ts';
import { selectUserRequests } from '../request-queue/useRequestStatus.ts';
import { requireGeneration } from './requireGeneration.ts';

/** Whether both requests produce the same deck, the script of the same video hook, or a version of the same script. */
function hasSameTarget(left: RequestPayload, right: GenerationRequest): boolean {
  switch (right.type) {
    case 'generateVideoHooks':
      return left.type === right.type && left.ideaId === right.ideaId;
    case 'generateScript':
      return left.type === right.type && left.videoHookId === right.videoHookId;
    case 'rewriteScript':
      return left.type === right.type && left.scriptId === right.scriptId;
  }
}

/**
 * Queues `payload` unless a request for its target is already waiting, so a double tap is charged once.
 * Resolves to the payload that is in the queue, or to null when the generation cannot start.
 */
export async function requestGeneration(
  runtime: AppRuntime,
  payload: GenerationRequest,
): Promise<RequestPayload | null> {
  const { store, requestQueue } = runtime;
  const idea = store.getState().ideas.get(payload.ideaId);
  if (!idea || !(await requireWritableBrand(runtime, idea.brandId))) return null;
  if (!generateVideoHooksRoute.body.shape.summary.safeParse(sanitizeText(idea.summary)).success) {
    toast.error(`Sum up your idea first, in up to ${MAX_SUMMARY_LENGTH} characters.`);
    return null;
  }
  if (!(await requireGeneration(runtime, payload.type === 'generateVideoHooks' ? 'videoHooks' : 'other'))) return null;

  const waitingRequest = selectUserRequests(store.getState()).find(
    (request) => request.failure === null && hasSameTarget(request.payload, payload),
  );
  if (waitingRequest) return waitingRequest.payload;
  requestQueue.removeRequests((request) => hasSameTarget(request.payload, payload));
  requestQueue.enqueueRequest(payload.ideaId, payload);
  return payload;
}

export async function retryGeneration(runtime: AppRuntime, requestId: string): Promise<void> {
  const { store, requestQueue } = runtime;
  const payload = store.getState().queuedRequests.get(requestId)?.payload;
  const idea = payload && 'ideaId' in payload ? store.getState().ideas.get(payload.ideaId) : undefined;
  if (idea && !(await requireWritableBrand(runtime, idea.brandId))) return;
  if (!(await requireGeneration(runtime))) return;
  const request = store.getState().queuedRequests.get(requestId);
  if (request?.failure?.code === 'conflict') {
    // The server no longer serves this idempotency key.
    cancelGeneration(runtime, requestId);
    requestQueue.enqueueRequest(request.orderingKey, request.payload);
  } else {
    requestQueue.retryRequest(requestId);
  }
}

export function cancelGeneration({ requestQueue }: AppRuntime, requestId: string): void {
  requestQueue.removeRequests(({ id }) => id === requestId);
}

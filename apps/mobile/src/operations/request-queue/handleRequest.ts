import type { RequestPayload } from '../../domain/queuedRequest.ts';
import type { AppRuntime } from '../AppRuntime.ts';
import { generationRequestHandlers } from '../generation/generationRequestHandlers.ts';
import { publishingRequestHandlers } from '../publishing/publishingRequestHandlers.ts';
import { reviewRequestHandlers } from '../review/reviewRequestHandlers.ts';
import type { RequestOutcome } from './createRequestQueue.ts';
import type { AttemptOf, RequestHandlers } from './RequestHandlers.ts';

const requestHandlers: RequestHandlers<RequestPayload['type']> = {
  ...generationRequestHandlers,
  ...publishingRequestHandlers,
  ...reviewRequestHandlers,
};

export function handleRequest<Type extends RequestPayload['type']>(
  runtime: AppRuntime,
  attempt: AttemptOf<Type>,
): Promise<RequestOutcome> {
  const payloadType = attempt.payload.type;
  return requestHandlers[payloadType](runtime, attempt);
}

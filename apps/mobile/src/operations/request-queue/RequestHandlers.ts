import type { RequestPayload } from '../../domain/queuedRequest.ts';
import type { AppRuntime } from '../AppRuntime.ts';
import type { RequestAttempt, RequestOutcome } from './createRequestQueue.ts';

/** The attempt that the handler of one payload type receives. */
export type AttemptOf<Type extends RequestPayload['type']> = RequestAttempt<Extract<RequestPayload, { type: Type }>>;

/** One handler for each of the payload types. */
export type RequestHandlers<Types extends RequestPayload['type']> = {
  [Type in Types]: (runtime: AppRuntime, attempt: AttemptOf<Type>) => Promise<RequestOutcome>;
};

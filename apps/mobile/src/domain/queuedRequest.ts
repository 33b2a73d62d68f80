import { apiErrorBodySchema } from '@creator/contracts/apiError';
import { instantSchema } from '@creator/contracts/primitives';
import { z } from 'zod';
import { generationRequestSchema } from './generationRequest.ts';
import { publishingRequestSchema } from './publishingRequest.ts';
import { reviewRequestSchema } from './reviewRequest.ts';

export const queuedRequestSchema = z.object({
  /** Also the idempotency key. */
  id: z.uuid(),
  /** The request is sent only while this user is signed in. */
  userId: z.uuid(),
  createdAt: instantSchema,
  /** Requests with the same key, the id of the record that they concern, are sent one at a time by `sequenceNumber`. */
  orderingKey: z.string(),
  sequenceNumber: z.int(),
  payload: z.discriminatedUnion('type', [generationRequestSchema, publishingRequestSchema, reviewRequestSchema]),
  /** A failed request stays, without blocking others, until the user retries or dismisses it. */
  failure: apiErrorBodySchema.nullable(),
});
export type QueuedRequest = z.infer<typeof queuedRequestSchema>;
export type RequestPayload = QueuedRequest['payload'];

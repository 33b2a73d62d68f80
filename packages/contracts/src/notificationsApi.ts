import { z } from 'zod';
import type { ApiRoute } from './apiRoute.ts';
import { emptyResponseSchema } from './primitives.ts';

/**
 * What a push is about. It is the object under the `body` key of the APNs payload, beside `aps`, because
 * expo-notifications reads a remote notification's `content.data` from that key alone.
 */
export const pushDataSchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('postResult'), postId: z.uuid() }),
  z.object({ type: z.literal('relinkRequired'), linkedAccountId: z.uuid() }),
  z.object({ type: z.literal('reviewActivity'), reviewLinkId: z.uuid() }),
]);
export type PushData = z.infer<typeof pushDataSchema>;

/** The token belongs to the calling session, so signing out unregisters it. Null unregisters it too. */
export const setPushTokenRoute = {
  method: 'PUT',
  path: '/v1/push-token',
  access: 'signedIn',
  body: z.strictObject({
    pushToken: z
      .string()
      .regex(/^[0-9a-f]{16,400}$/i)
      .nullable(),
  }),
  response: emptyResponseSchema,
} as const satisfies ApiRoute;

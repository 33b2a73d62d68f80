import { z } from 'zod';
import type { ApiRoute } from './apiRoute.ts';
import { createTextSchema, emptyResponseSchema } from './primitives.ts';

export const createSignInChallengeRoute = {
  method: 'POST',
  path: '/v1/auth/challenges',
  access: 'public',
  response: z.object({
    /** Single-use. The identity token's `nonce` claim must equal it. */
    nonce: z.string(),
    /** The company that receives generation requests, which the consent text names. */
    aiProviderName: z.string(),
  }),
} as const satisfies ApiRoute;

export const createSessionRoute = {
  method: 'POST',
  path: '/v1/auth/sessions',
  access: 'public',
  body: z.strictObject({
    identityToken: createTextSchema(8192),
    authorizationCode: createTextSchema(1024),
  }),
  response: z.object({ sessionToken: z.string(), userId: z.uuid() }),
} as const satisfies ApiRoute;

export const deleteSessionRoute = {
  method: 'DELETE',
  path: '/v1/auth/sessions/current',
  access: 'signedIn',
  response: emptyResponseSchema,
} as const satisfies ApiRoute;

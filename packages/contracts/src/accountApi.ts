import { z } from 'zod';
import type { ApiRoute } from './apiRoute.ts';
import { emptyResponseSchema } from './primitives.ts';

/** Everything that the server holds about the user, by table, without secrets. */
export const exportAccountRoute = {
  method: 'GET',
  path: '/v1/account/export',
  access: 'signedIn',
  response: z.record(z.string(), z.array(z.record(z.string(), z.unknown()))),
} as const satisfies ApiRoute;

/** Cancels schedules, revokes the Apple and platform tokens, and deletes the user's rows and files. */
export const deleteAccountRoute = {
  method: 'DELETE',
  path: '/v1/account',
  access: 'signedIn',
  response: emptyResponseSchema,
} as const satisfies ApiRoute;

import { z } from 'zod';
import type { ApiRoute } from './apiRoute.ts';
import { MAX_UPLOAD_BYTES } from './limits.ts';

/**
 * Idempotent for one user and checksum, so the app calls it again after a relaunch to learn whether a
 * background upload finished. The file is the body of a PUT to `uploadUrl`, as `video/mp4`.
 */
export const prepareUploadRoute = {
  method: 'POST',
  path: '/v1/media',
  access: 'pro',
  body: z.strictObject({
    byteCount: z.int().positive().max(MAX_UPLOAD_BYTES),
    /** In lowercase hexadecimal. */
    sha256: z.hash('sha256'),
  }),
  response: z.discriminatedUnion('status', [
    z.object({ status: z.literal('awaitingUpload'), mediaId: z.uuid(), uploadUrl: z.url() }),
    z.object({ status: z.literal('stored'), mediaId: z.uuid() }),
  ]),
} as const satisfies ApiRoute;

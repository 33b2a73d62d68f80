import type { IncomingMessage } from 'node:http';
import { prepareUploadRoute } from '@creator/contracts/mediaApi';
import type { FastifyInstance } from 'fastify';
import type { ZodTypeProvider } from 'fastify-type-provider-zod';
import { z } from 'zod';
import type { RegisterRoute } from '../../http/createRouteRegistrar.ts';
import { buildVideoResponse } from './buildVideoResponse.ts';
import { prepareUpload, type MediaDependencies } from './mediaService.ts';
import { createDamagedUploadError, receiveUpload } from './receiveUpload.ts';
import { MEDIA_FILE_PATH, verifyMediaSignature } from './signedMediaUrls.ts';

const signedUrlSchema = { params: z.object({ mediaId: z.uuid() }), querystring: z.object({ signature: z.string() }) };

export function registerMediaRoutes(registerRoute: RegisterRoute, dependencies: MediaDependencies): void {
  registerRoute(prepareUploadRoute, ({ userId, body }) => prepareUpload(dependencies, userId, body));
}

/** Leaves the connection open when the reader stops early, so that a refusal can still be sent. */
async function* readBody(request: IncomingMessage): AsyncIterable<Uint8Array> {
  try {
    yield* request.iterator({ destroyOnReturn: false });
  } catch {
    throw createDamagedUploadError('The connection closed before the end of the body');
  }
}

/** The routes of signed URLs, which need no session. */
export function registerMediaFileRoutes(server: FastifyInstance, dependencies: MediaDependencies): void {
  const typedServer = server.withTypeProvider<ZodTypeProvider>();
  // Leaves the body unread, for the handler to stream.
  server.addContentTypeParser('video/mp4', (_request, _body, done) => done(null));

  typedServer.put(MEDIA_FILE_PATH, { schema: signedUrlSchema }, async ({ params, query, raw }) => {
    await verifyMediaSignature(dependencies, { ...params, ...query }, 'media-upload');
    try {
      await receiveUpload(dependencies, params.mediaId, readBody(raw));
    } finally {
      // A client may not read the response until the rest of its body has been consumed.
      raw.resume();
    }
    return {};
  });

  typedServer.get(MEDIA_FILE_PATH, { schema: signedUrlSchema }, async ({ params, query, headers }, reply) => {
    await verifyMediaSignature(dependencies, { ...params, ...query }, 'media-download');
    const response = await buildVideoResponse(dependencies, params.mediaId, headers.range);
    return reply
      .status(response.statusCode)
      .headers({ ...response.headers, 'Cache-Control': 'private' })
      .send(response.body);
  });
}

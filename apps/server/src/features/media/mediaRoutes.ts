import type { IncomingMessage } from 'node:http';
import { prepareUploadRoute } from '@creator/contracts/mediaApi';
import type { FastifyInstance } from 'fastify';
import type { ZodTypeProvider } from 'fastify-type-provider-zod';
import { z } from 'zod';
import { ApiError } from '../../http/ApiError.ts';
import type { RegisterRoute } from '../../http/createRouteRegistrar.ts';
import { getVideoFileName } from './mediaFileNames.ts';
import { findStoredVideo, prepareUpload, type MediaDependencies } from './mediaService.ts';
import { parseRangeHeader } from './parseRangeHeader.ts';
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
    const video = await findStoredVideo(dependencies.database, params.mediaId);
    if (!video) throw new ApiError('notFound', `mediaId (${params.mediaId}) is not stored`);

    const range = parseRangeHeader(headers.range, video.byteCount);
    if (range === 'unsatisfiable')
      return reply.status(416).header('Content-Range', `bytes */${video.byteCount}`).send();
    const { firstIndex, lastIndex } = range ?? { firstIndex: 0, lastIndex: video.byteCount - 1 };
    const byteCount = lastIndex - firstIndex + 1;
    return reply
      .status(range ? 206 : 200)
      .headers({
        'Content-Type': 'video/mp4',
        'Content-Length': byteCount,
        'Accept-Ranges': 'bytes',
        'Cache-Control': 'private',
        ...(range && { 'Content-Range': `bytes ${firstIndex}-${lastIndex}/${video.byteCount}` }),
      })
      .send(dependencies.mediaStorage.createReadStream(getVideoFileName(params.mediaId), firstIndex, byteCount));
  });
}

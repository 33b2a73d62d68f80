import type { FastifyInstance, FastifyReply, FastifyRequest } from 'fastify';
import { z } from 'zod';
import type { FakeResponse } from '../createStepResponder.ts';
import { createVideoReceiver } from '../createVideoReceiver.ts';
import { createLargeId } from '../largeIds.ts';
import type { ProtocolStep } from '../platformFaults.ts';
import { describeProcessing, findMedia, toMediaKey } from './fakeMedia.ts';
import type { FakeMedia, FakeXState } from './FakeXState.ts';
import { buildInvalidRequest } from './xResponses.ts';

const UPLOAD_PATH = '/x/api/2/media/upload';
const MEDIA_LIFETIME_SECONDS = 86_400;
/** A larger request gets status 413. */
const MAX_APPEND_BYTE_COUNT = 5_000_000;

const initializeBodySchema = z.strictObject({
  media_type: z.literal('video/mp4'),
  total_bytes: z
    .int()
    .positive()
    .max(512 * 1024 * 1024),
  media_category: z.literal('tweet_video'),
});
const appendFormSchema = z.strictObject({
  segment_index: z.coerce.number().int().min(0).max(9999),
  media: z.instanceof(Blob),
});
const mediaParamsSchema = z.object({ mediaId: z.string() });
const statusQuerySchema = z.object({ command: z.literal('STATUS'), media_id: z.string() });

async function parseMultipartForm(request: FastifyRequest, body: Buffer): Promise<Record<string, unknown>> {
  const headers = { 'Content-Type': request.headers['content-type'] ?? '' };
  return Object.fromEntries(await new Response(new Uint8Array(body), { headers }).formData());
}

function describeMedia({ id }: FakeMedia, fields: object): FakeResponse {
  return { statusCode: 200, body: { data: { id, media_key: toMediaKey(id), ...fields } } };
}

/** A segment that has already arrived is ignored. */
function appendSegment(media: FakeMedia, segmentIndex: number, bytes: Uint8Array): FakeResponse {
  if (media.processedAtMs !== null) return buildInvalidRequest('The upload has been finalized.');
  if (segmentIndex > media.segmentCount) return buildInvalidRequest('segment_index leaves a gap.');
  if (segmentIndex === media.segmentCount) {
    media.receiver.appendBytes(bytes);
    media.segmentCount += 1;
  }
  return { statusCode: 200, body: { data: { expires_at: media.expiresAtMs } } };
}

export function registerMediaRoutes(server: FastifyInstance, state: FakeXState): void {
  const { clock, respondToBearer } = state;

  function respondForMedia(
    reply: FastifyReply,
    step: ProtocolStep,
    mediaId: string,
    handleRequest: (media: FakeMedia) => FakeResponse,
  ): Promise<FastifyReply> {
    return respondToBearer(reply, {
      step,
      requiredScope: 'media',
      handleRequest: ({ username }) => {
        const media = findMedia(state, username, mediaId);
        return media ? handleRequest(media) : buildInvalidRequest('The media id is invalid.');
      },
    });
  }

  server.addContentTypeParser(
    'multipart/form-data',
    { parseAs: 'buffer', bodyLimit: MAX_APPEND_BYTE_COUNT },
    parseMultipartForm,
  );

  server.post(`${UPLOAD_PATH}/initialize`, (request, reply) =>
    respondToBearer(reply, {
      step: 'start',
      requiredScope: 'media',
      handleRequest: ({ username }) => {
        const media: FakeMedia = {
          id: createLargeId(),
          username,
          totalByteCount: initializeBodySchema.parse(request.body).total_bytes,
          segmentCount: 0,
          receiver: createVideoReceiver(),
          expiresAtMs: clock.getCurrentTime().getTime() + MEDIA_LIFETIME_SECONDS * 1000,
          processedAtMs: null,
        };
        state.mediaById.set(media.id, media);
        return describeMedia(media, { expires_after_secs: MEDIA_LIFETIME_SECONDS });
      },
    }),
  );

  server.post(`${UPLOAD_PATH}/:mediaId/append`, async (request, reply) => {
    const { mediaId } = mediaParamsSchema.parse(request.params);
    const form = appendFormSchema.parse(request.body);
    const bytes = new Uint8Array(await form.media.arrayBuffer());
    return respondForMedia(reply, 'upload', mediaId, (media) => appendSegment(media, form.segment_index, bytes));
  });

  server.post(`${UPLOAD_PATH}/:mediaId/finalize`, (request, reply) =>
    respondForMedia(reply, 'upload', mediaParamsSchema.parse(request.params).mediaId, (media) => {
      if (media.processedAtMs !== null) return buildInvalidRequest('The upload has been finalized.');
      if (media.receiver.getByteCount() !== media.totalByteCount)
        return buildInvalidRequest('The segments do not add up to total_bytes.');
      media.processedAtMs = clock.getCurrentTime().getTime() + state.consumeProcessingMs('x');
      return describeMedia(media, { processing_info: { state: 'pending', check_after_secs: 1 } });
    }),
  );

  server.get(UPLOAD_PATH, (request, reply) =>
    respondForMedia(reply, 'status', statusQuerySchema.parse(request.query).media_id, (media) => {
      const processingInfo = describeProcessing(state, media);
      return processingInfo
        ? describeMedia(media, { processing_info: processingInfo })
        : buildInvalidRequest('The upload has not been finalized.');
    }),
  );
}

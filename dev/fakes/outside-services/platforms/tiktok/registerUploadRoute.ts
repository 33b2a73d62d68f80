import type { FastifyInstance } from 'fastify';
import { z } from 'zod';
import type { FakeResponse } from '../createStepResponder.ts';
import { createLargeId } from '../largeIds.ts';
import type { FakeTikTokState, FakeUpload } from './FakeTikTokState.ts';

export const UPLOAD_PATH = '/tiktok/upload/video/';
const CONTENT_RANGE_PATTERN = /^bytes (\d+)-(\d+)\/(\d+)$/;

const chunkRequestSchema = z
  .object({
    query: z.object({ upload_id: z.string() }),
    headers: z.object({
      authorization: z.never().optional(),
      'content-type': z.literal('video/mp4'),
      'content-length': z.string(),
      'content-range': z.string().regex(CONTENT_RANGE_PATTERN),
    }),
    body: z.custom<Buffer>((body) => Buffer.isBuffer(body)),
  })
  .transform(({ query, headers, body }) => {
    const [, first, last, total] = CONTENT_RANGE_PATTERN.exec(headers['content-range']) ?? [];
    const range = { firstIndex: Number(first), lastIndex: Number(last), totalByteCount: Number(total) };
    return { ...range, publishId: query.upload_id, bytes: body };
  });
type Chunk = z.infer<typeof chunkRequestSchema>;

/** Whether the chunk is one of those that the upload was initialized with. */
function isDeclaredChunk({ sourceInfo }: FakeUpload, { firstIndex, lastIndex, totalByteCount, bytes }: Chunk): boolean {
  const chunkIndex = firstIndex / sourceInfo.chunk_size;
  const isFinal = chunkIndex === sourceInfo.total_chunk_count - 1;
  return (
    Number.isInteger(chunkIndex) &&
    chunkIndex < sourceInfo.total_chunk_count &&
    totalByteCount === sourceInfo.video_size &&
    bytes.length === lastIndex - firstIndex + 1 &&
    bytes.length === (isFinal ? totalByteCount - firstIndex : sourceInfo.chunk_size)
  );
}

export function registerUploadRoute(server: FastifyInstance, state: FakeTikTokState): void {
  const { clock, uploadsByPublishId } = state;

  function processVideo({ username, postInfo, receiver }: FakeUpload): FakeUpload['result'] {
    const processedAtMs = clock.getCurrentTime().getTime() + state.consumeProcessingMs('tiktok');
    const { failReason } = state.getSettings(username);
    if (failReason) return { processedAtMs, failReason };
    const { title: caption, ...settings } = postInfo;
    const postId = createLargeId();
    state.createPost({ ...receiver.describeVideo(), remotePostId: postId, username, title: null, caption, settings });
    return { processedAtMs, postId };
  }

  function receiveChunk(upload: FakeUpload, chunk: Chunk): FakeResponse {
    if (upload.expiresAtMs <= clock.getCurrentTime().getTime()) return { statusCode: 403 };
    if (!isDeclaredChunk(upload, chunk)) return { statusCode: 400 };
    if (chunk.firstIndex !== upload.receiver.getByteCount()) return { statusCode: 416 };
    upload.receiver.appendBytes(chunk.bytes);
    if (upload.receiver.getByteCount() < chunk.totalByteCount) return { statusCode: 206 };
    upload.result = processVideo(upload);
    return { statusCode: 201 };
  }

  server.put(UPLOAD_PATH, async (request, reply) => {
    const chunk = chunkRequestSchema.parse(request);
    const upload = uploadsByPublishId.get(chunk.publishId);
    if (!upload) return reply.status(404).send();
    return state.respondToStep(reply, {
      step: chunk.lastIndex === chunk.totalByteCount - 1 ? 'publish' : 'upload',
      // The upload URL is the authorization.
      grant: { username: upload.username, scope: '' },
      handleRequest: () => receiveChunk(upload, chunk),
    });
  });
}

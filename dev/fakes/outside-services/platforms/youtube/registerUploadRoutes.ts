import { randomBytes, randomUUID } from 'node:crypto';
import type { FastifyInstance, FastifyRequest } from 'fastify';
import { z } from 'zod';
import type { FakeResponse } from '../createStepResponder.ts';
import { createVideoReceiver } from '../createVideoReceiver.ts';
import type { ProtocolStep } from '../platformFaults.ts';
import type { FakeUploadSession, FakeYouTubeState } from './FakeYouTubeState.ts';
import { buildApiError } from './youTubeResponses.ts';

const UPLOAD_PATH = '/youtube/api/upload/youtube/v3/videos';
const UPLOAD_SCOPE = 'https://www.googleapis.com/auth/youtube.upload';
const CHUNK_ALIGNMENT_BYTE_COUNT = 262_144;
const CONTENT_RANGE_PATTERN = /^bytes (?:\*|(\d+)-(\d+))\/(\d+)$/;

const sessionRequestSchema = z.object({
  query: z.object({ uploadType: z.literal('resumable'), part: z.literal('snippet,status') }),
  headers: z.object({
    'x-upload-content-length': z.coerce.number().int().positive(),
    'x-upload-content-type': z.literal('video/mp4'),
  }),
  body: z.strictObject({
    snippet: z.strictObject({
      title: z.string(),
      description: z.string().default(''),
      categoryId: z.string().regex(/^\d+$/),
    }),
    status: z.strictObject({
      privacyStatus: z.enum(['public', 'unlisted', 'private']).default('public'),
      selfDeclaredMadeForKids: z.boolean().optional(),
    }),
  }),
});

const chunkRequestSchema = z.object({
  query: z.object({ upload_id: z.string() }),
  headers: z.object({ 'content-length': z.string(), 'content-range': z.string().regex(CONTENT_RANGE_PATTERN) }),
  body: z.custom<Buffer>((body) => Buffer.isBuffer(body)).optional(),
});

/** `range` is null in a progress query. */
type Chunk = { range: { firstIndex: number; lastIndex: number } | null; totalByteCount: number; bytes: Buffer };

function parseChunk(contentRange: string, bytes: Buffer = Buffer.alloc(0)): Chunk {
  const [, first, last, total] = CONTENT_RANGE_PATTERN.exec(contentRange) ?? [];
  const range = first === undefined ? null : { firstIndex: Number(first), lastIndex: Number(last) };
  return { range, totalByteCount: Number(total), bytes };
}

function getProtocolStep({ range, totalByteCount }: Chunk): ProtocolStep {
  if (!range) return 'status';
  return range.lastIndex === totalByteCount - 1 ? 'publish' : 'upload';
}

function findChunkDefect(session: FakeUploadSession, { range, totalByteCount, bytes }: Chunk): string | null {
  if (totalByteCount !== session.byteCount) return 'The total differs from X-Upload-Content-Length.';
  if (bytes.length !== (range ? range.lastIndex - range.firstIndex + 1 : 0)) return 'The body differs from its range.';
  if (!range) return null;
  if (range.lastIndex >= totalByteCount) return 'The range ends after the file.';
  if (range.firstIndex > session.receiver.getByteCount()) return 'The range leaves a gap.';
  const isAligned = range.lastIndex === totalByteCount - 1 || bytes.length % CHUNK_ALIGNMENT_BYTE_COUNT === 0;
  return isAligned ? null : `The chunk size is not a multiple of ${CHUNK_ALIGNMENT_BYTE_COUNT}.`;
}

function describeProgress({ videoId, receiver }: FakeUploadSession): FakeResponse {
  if (videoId) return { statusCode: 200, body: { kind: 'youtube#video', id: videoId } };
  const receivedByteCount = receiver.getByteCount();
  return { statusCode: 308, headers: receivedByteCount > 0 ? { Range: `bytes=0-${receivedByteCount - 1}` } : {} };
}

export function registerUploadRoutes(server: FastifyInstance, state: FakeYouTubeState): void {
  const { clock, respondToBearer, uploadSessionsById } = state;

  function createSession(request: FastifyRequest, username: string): FakeResponse {
    const { headers, body } = sessionRequestSchema.parse(request);
    const { title, description } = body.snippet;
    if (title.trim() === '' || Array.from(title).length > 100 || /[<>]/.test(title)) {
      return buildApiError(400, 'invalidTitle', 'The video title is empty or invalid.');
    }
    if (Buffer.byteLength(description) > 5000 || /[<>]/.test(description)) {
      return buildApiError(400, 'invalidDescription', 'The video description is invalid.');
    }
    const uploadId = randomUUID();
    uploadSessionsById.set(uploadId, {
      ...body,
      username,
      byteCount: headers['x-upload-content-length'],
      receiver: createVideoReceiver(),
      videoId: null,
    });
    return { statusCode: 200, headers: { Location: `http://${request.host}${UPLOAD_PATH}?upload_id=${uploadId}` } };
  }

  function createVideo({ username, snippet, status, receiver }: FakeUploadSession): string {
    const post = state.createPost({
      ...receiver.describeVideo(),
      remotePostId: randomBytes(8).toString('base64url'),
      username,
      title: snippet.title,
      caption: snippet.description,
      settings: status,
    });
    state.videosById.set(post.remotePostId, {
      post,
      privacyStatus: state.getSettings(username).forcedPrivacyStatus ?? status.privacyStatus,
      processedAtMs: clock.getCurrentTime().getTime() + state.consumeProcessingMs('youtube'),
    });
    return post.remotePostId;
  }

  function receiveChunk(session: FakeUploadSession, chunk: Chunk): FakeResponse {
    const defect = findChunkDefect(session, chunk);
    if (defect) return buildApiError(400, 'badContent', defect);
    if (chunk.range && !session.videoId) {
      // Bytes that the session already has are ignored.
      const { receiver } = session;
      receiver.appendBytes(chunk.bytes.subarray(receiver.getByteCount() - chunk.range.firstIndex));
      if (receiver.getByteCount() === session.byteCount) session.videoId = createVideo(session);
    }
    return describeProgress(session);
  }

  server.post(UPLOAD_PATH, (request, reply) =>
    respondToBearer(reply, {
      step: 'start',
      requiredScope: UPLOAD_SCOPE,
      handleRequest: ({ username }) => createSession(request, username),
    }),
  );

  server.put(UPLOAD_PATH, (request, reply) => {
    const { query, headers, body } = chunkRequestSchema.parse(request);
    const chunk = parseChunk(headers['content-range'], body);
    return respondToBearer(reply, {
      step: getProtocolStep(chunk),
      requiredScope: UPLOAD_SCOPE,
      handleRequest: ({ username }) => {
        const session = uploadSessionsById.get(query.upload_id);
        return session?.username === username ? receiveChunk(session, chunk) : { statusCode: 404, body: 'Not Found' };
      },
    });
  });
}

import { createHash, randomBytes, randomUUID } from 'node:crypto';
import type { FastifyInstance, FastifyRequest } from 'fastify';
import { z } from 'zod';
import { readBearerToken, type FakeResponse } from '../createStepResponder.ts';
import type { ProtocolStep } from '../platformFaults.ts';
import type { FakeUploadSession, FakeYouTubeState } from './FakeYouTubeState.ts';
import { buildApiError } from './youTubeResponses.ts';

const UPLOAD_PATH = '/youtube/api/upload/youtube/v3/videos';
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
  if (range.firstIndex > session.receivedByteCount) return 'The range leaves a gap.';
  const isAligned = range.lastIndex === totalByteCount - 1 || bytes.length % CHUNK_ALIGNMENT_BYTE_COUNT === 0;
  return isAligned ? null : `The chunk size is not a multiple of ${CHUNK_ALIGNMENT_BYTE_COUNT}.`;
}

function describeProgress({ videoId, receivedByteCount }: FakeUploadSession): FakeResponse {
  if (videoId) return { statusCode: 200, body: { kind: 'youtube#video', id: videoId } };
  return { statusCode: 308, headers: receivedByteCount > 0 ? { Range: `bytes=0-${receivedByteCount - 1}` } : {} };
}

export function registerUploadRoutes(server: FastifyInstance, state: FakeYouTubeState): void {
  const { clock, tokenIssuer, respondToStep, uploadSessionsById } = state;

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
      receivedByteCount: 0,
      checksum: createHash('sha256'),
      videoId: null,
    });
    return { statusCode: 200, headers: { Location: `http://${request.host}${UPLOAD_PATH}?upload_id=${uploadId}` } };
  }

  function createVideo(session: FakeUploadSession, processingMs: number): string {
    const { username, snippet, status, byteCount, checksum } = session;
    const id = randomBytes(8).toString('base64url');
    const uploadedAt = clock.getCurrentTime();
    state.videosById.set(id, {
      id,
      username,
      title: snippet.title,
      privacyStatus: state.settingsByUsername.get(username)?.forcedPrivacyStatus ?? status.privacyStatus,
      uploadedAt,
      processedAt: new Date(uploadedAt.getTime() + processingMs),
    });
    state.recordPost({
      platform: 'youtube',
      remotePostId: id,
      username,
      title: snippet.title,
      caption: snippet.description,
      settings: status,
      byteCount,
      sha256: checksum.digest('hex'),
      receivedAt: uploadedAt.toISOString(),
    });
    return id;
  }

  function receiveChunk(session: FakeUploadSession, chunk: Chunk, processingMs: number): FakeResponse {
    const defect = findChunkDefect(session, chunk);
    if (defect) return buildApiError(400, 'badContent', defect);
    if (chunk.range && !session.videoId) {
      // Bytes that the session already has are ignored.
      const newBytes = chunk.bytes.subarray(session.receivedByteCount - chunk.range.firstIndex);
      session.checksum.update(newBytes);
      session.receivedByteCount += newBytes.length;
      if (session.receivedByteCount === session.byteCount) session.videoId = createVideo(session, processingMs);
    }
    return describeProgress(session);
  }

  server.post(UPLOAD_PATH, (request, reply) =>
    respondToStep(reply, {
      step: 'start',
      grant: tokenIssuer.verifyToken('access', readBearerToken(request)),
      handleRequest: ({ username }) => createSession(request, username),
    }),
  );

  server.put(UPLOAD_PATH, (request, reply) => {
    const { query, headers, body } = chunkRequestSchema.parse(request);
    const chunk = parseChunk(headers['content-range'], body);
    return respondToStep(reply, {
      step: getProtocolStep(chunk),
      grant: tokenIssuer.verifyToken('access', readBearerToken(request)),
      handleRequest: ({ username }, processingMs) => {
        const session = uploadSessionsById.get(query.upload_id);
        return session?.username === username
          ? receiveChunk(session, chunk, processingMs)
          : { statusCode: 404, body: 'Not Found' };
      },
    });
  });
}

import { randomUUID } from 'node:crypto';
import { z } from 'zod';
import { remoteIdSchema, UPLOAD_TIMEOUT_MS } from '../platformHttp.ts';
import { callX, type XConnection } from './xApi.ts';

/** X documents 8 MB, but has been reported to refuse 5 MB. */
export const SEGMENT_BYTE_COUNT = 1024 * 1024;
const UPLOAD_PATH = '/2/media/upload';

const processingInfoSchema = z.object({
  state: z.enum(['pending', 'in_progress', 'succeeded', 'failed']),
  check_after_secs: z.number().optional(),
  error: z.object({ message: z.string().optional() }).optional(),
});
export type ProcessingInfo = z.infer<typeof processingInfoSchema>;

/** Media without `processing_info` is ready. */
const processingResponseSchema = z
  .object({ data: z.object({ processing_info: processingInfoSchema.default({ state: 'succeeded' }) }) })
  .transform(({ data }) => data.processing_info);

export async function initializeUpload(
  connection: XConnection,
  byteCount: number,
): Promise<{ mediaId: string; mediaKey: string }> {
  const json = { media_type: 'video/mp4', total_bytes: byteCount, media_category: 'tweet_video' };
  const bodySchema = z.object({ data: z.object({ id: remoteIdSchema, media_key: z.string() }) });
  const { data } = await callX(connection, { method: 'POST', path: `${UPLOAD_PATH}/initialize`, json }, bodySchema);
  return { mediaId: data.id, mediaKey: data.media_key };
}

export async function appendSegment(
  connection: XConnection,
  mediaId: string,
  segmentIndex: number,
  bytes: Uint8Array<ArrayBuffer>,
): Promise<void> {
  // Node 24 retains every `Blob` that is sent in a `FormData`, which would keep the whole video in memory.
  const boundary = randomUUID();
  const prefix =
    `--${boundary}\r\nContent-Disposition: form-data; name="segment_index"\r\n\r\n${segmentIndex}\r\n` +
    `--${boundary}\r\nContent-Disposition: form-data; name="media"; filename="blob"\r\n` +
    'Content-Type: application/octet-stream\r\n\r\n';
  const body = [Buffer.from(prefix), bytes, Buffer.from(`\r\n--${boundary}--\r\n`)];
  const headers = { 'Content-Type': `multipart/form-data; boundary=${boundary}` };
  const path = `${UPLOAD_PATH}/${mediaId}/append`;
  await callX(connection, { method: 'POST', path, headers, body, timeoutMs: UPLOAD_TIMEOUT_MS }, z.unknown());
}

export function finalizeUpload(connection: XConnection, mediaId: string): Promise<ProcessingInfo> {
  return callX(connection, { method: 'POST', path: `${UPLOAD_PATH}/${mediaId}/finalize` }, processingResponseSchema);
}

export function fetchProcessingInfo(connection: XConnection, mediaId: string): Promise<ProcessingInfo> {
  const query = { command: 'STATUS', media_id: mediaId };
  return callX(connection, { method: 'GET', path: UPLOAD_PATH, query }, processingResponseSchema);
}

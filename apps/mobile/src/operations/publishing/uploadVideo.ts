import { apiErrorBodySchema } from '@creator/contracts/apiError';
import { MAX_UPLOAD_BYTES } from '@creator/contracts/limits';
import { prepareUploadRoute } from '@creator/contracts/mediaApi';
import type { ApiFailure, ApiResult } from '../../api/createApiClient.ts';
import type { FilePath } from '../../domain/filePath.ts';
import type { AppRuntime } from '../AppRuntime.ts';
import type { RequestAttempt } from '../request-queue/createRequestQueue.ts';

export const MISSING_VIDEO_FAILURE: ApiFailure = {
  status: 'failed',
  error: {
    code: 'notFound',
    message: 'No file exists at videoPath',
    userMessage: 'The exported video is no longer on this iPhone. Export it again from First Cut.',
  },
};

const OVERSIZED_VIDEO_FAILURE: ApiFailure = {
  status: 'failed',
  error: {
    code: 'limitExceeded',
    message: `The file at videoPath exceeds ${MAX_UPLOAD_BYTES} bytes`,
    userMessage: `A video can be up to ${MAX_UPLOAD_BYTES / 1_000_000} MB. Shorten the cut and export it again.`,
  },
};

function parseUploadFailure(responseBody: string): ApiFailure {
  try {
    const error = apiErrorBodySchema.parse(JSON.parse(responseBody));
    // The upload URL has expired, and the next attempt requests a new one.
    if (error.code === 'notFound') return { status: 'unreachable' };
    return { status: 'failed', error };
  } catch {
    // A proxy or captive portal answered instead of the server.
    return { status: 'unreachable' };
  }
}

/**
 * Resolves to the id of the video on the server. A video that the server already holds is not sent again,
 * whether another post uploaded it or a background upload finished while the app was closed.
 */
export async function uploadVideo(
  { api, services: { files, uploader } }: AppRuntime,
  videoPath: FilePath,
  { signal, reportProgress }: Pick<RequestAttempt, 'signal' | 'reportProgress'>,
): Promise<ApiResult<{ mediaId: string }>> {
  const byteCount = files.getByteCount(videoPath);
  if (byteCount === null) return MISSING_VIDEO_FAILURE;
  if (byteCount > MAX_UPLOAD_BYTES) return OVERSIZED_VIDEO_FAILURE;
  const sha256 = await files.calculateSha256(videoPath);
  const preparation = await api.sendRequest(prepareUploadRoute, { body: { byteCount, sha256 }, signal });
  if (preparation.status !== 'succeeded' || preparation.data.status === 'stored') return preparation;

  const upload = await uploader.uploadFile({
    fileUri: files.getUri(videoPath),
    uploadUrl: preparation.data.uploadUrl,
    onProgress: reportProgress,
    signal,
  });
  if (upload.status === 'interrupted') return { status: 'unreachable' };
  return upload.statusCode < 300 ? preparation : parseUploadFailure(upload.body);
}

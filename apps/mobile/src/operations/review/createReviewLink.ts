import { createReviewLinkRoute } from '@creator/contracts/reviewApi';
import { findExportedVideo, type CutExportIds } from '../../domain/exportedVideo.ts';
import type { RequestPayload } from '../../domain/queuedRequest.ts';
import { sanitizeText } from '../../domain/sanitizeText.ts';
import type { AppRuntime } from '../AppRuntime.ts';
import { requestNotificationPermission } from '../notifications/requestNotificationPermission.ts';
import { MISSING_VIDEO_FAILURE, uploadVideo } from '../publishing/uploadVideo.ts';
import type { RequestOutcome } from '../request-queue/createRequestQueue.ts';
import type { AttemptOf } from '../request-queue/RequestHandlers.ts';
import { applyServerReviewLink } from './applyServerReviewLink.ts';

export function isLinkCreation(payload: RequestPayload, cutId: string): boolean {
  return payload.type === 'createReviewLink' && payload.source.cutId === cutId;
}

/** Stops the upload, or dismisses its failure. */
export function cancelLinkCreation({ requestQueue }: AppRuntime, cutId: string): void {
  requestQueue.removeRequests(({ payload }) => isLinkCreation(payload, cutId));
}

/** Replaces the cut's earlier request. The export's posts have the same ordering key, so they share one upload. */
export function enqueueLinkCreation(runtime: AppRuntime, source: CutExportIds): void {
  cancelLinkCreation(runtime, source.cutId);
  runtime.requestQueue.enqueueRequest(source.cutExportId, { type: 'createReviewLink', source });
  requestNotificationPermission(runtime);
}

export async function sendLinkCreation(
  runtime: AppRuntime,
  attempt: AttemptOf<'createReviewLink'>,
): Promise<RequestOutcome> {
  const { source } = attempt.payload;
  const { ideas, brands } = runtime.store.getState();
  const video = findExportedVideo(ideas, source);
  const brand = video && brands.get(video.idea.brandId);
  if (!brand) return MISSING_VIDEO_FAILURE;

  const upload = await uploadVideo(runtime, video.cutExport.videoPath, attempt);
  if (upload.status !== 'succeeded') return upload;
  if (attempt.signal.aborted) return { status: 'unreachable' };
  const body = {
    ...source,
    idempotencyKey: attempt.id,
    mediaId: upload.data.mediaId,
    title: sanitizeText(video.idea.title),
    brandName: sanitizeText(brand.name),
  };
  const result = await runtime.api.sendRequest(createReviewLinkRoute, { body, signal: attempt.signal });
  if (result.status === 'succeeded') applyServerReviewLink(runtime, result.data);
  return result;
}

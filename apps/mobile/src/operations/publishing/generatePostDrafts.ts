import { generatePostDraftsRoute } from '@creator/contracts/generationApi';
import { parseHashtags } from '@creator/contracts/platformRules';
import { findExportedVideo, findFilmedScriptVersion, type CutExportIds } from '../../domain/exportedVideo.ts';
import { getPostText, isSamePostText } from '../../domain/post.ts';
import type { RequestPayload } from '../../domain/queuedRequest.ts';
import { sanitizeBeatText } from '../../domain/sanitizeText.ts';
import type { AppState } from '../../store/storeSchema.ts';
import type { AppRuntime } from '../AppRuntime.ts';
import { buildGenerationContext, GENERATION_TIMEOUT_MS } from '../generation/buildGenerationContext.ts';
import { requireGeneration } from '../generation/requireGeneration.ts';
import { saveGenerationUsage } from '../generation/saveGenerationUsage.ts';
import type { RequestOutcome } from '../request-queue/createRequestQueue.ts';
import type { AttemptOf } from '../request-queue/RequestHandlers.ts';
import { selectUserRequests } from '../request-queue/useRequestStatus.ts';
import { editPostDraft, selectEditableDrafts } from './postDrafts.ts';
import { selectIsEditableDraft } from './selectPostStatus.ts';

type RequestedDrafts = AttemptOf<'generatePostDrafts'>['payload']['drafts'];

export function isDraftGenerationForCut(payload: RequestPayload, cutId: string): boolean {
  return payload.type === 'generatePostDrafts' && payload.cutId === cutId;
}

/** Queues one generation for all of the cut's drafts, unless one is already waiting. */
export async function generatePostDrafts(
  runtime: AppRuntime,
  { ideaId, cutId, cutExportId }: CutExportIds,
): Promise<void> {
  const { store, requestQueue } = runtime;
  if (!(await requireGeneration(runtime))) return;
  const isWaiting = selectUserRequests(store.getState()).some(
    ({ payload, failure }) => failure === null && isDraftGenerationForCut(payload, cutId),
  );
  const drafts = selectEditableDrafts(store.getState(), cutId).map((post) => ({
    postId: post.id,
    platform: post.platform,
    baseText: getPostText(post),
  }));
  if (isWaiting || drafts.length === 0) return;
  requestQueue.removeRequests(({ payload }) => isDraftGenerationForCut(payload, cutId));
  requestQueue.enqueueRequest(ideaId, { type: 'generatePostDrafts', ideaId, cutId, cutExportId, drafts });
}

function selectUnchangedDrafts(state: AppState, drafts: RequestedDrafts): RequestedDrafts {
  return drafts.filter(({ postId, baseText }) => {
    const post = state.posts.get(postId);
    return post !== undefined && selectIsEditableDraft(state, post) && isSamePostText(post, baseText);
  });
}

export async function sendPostDraftsRequest(
  runtime: AppRuntime,
  { id, payload, signal }: AttemptOf<'generatePostDrafts'>,
): Promise<RequestOutcome> {
  const { api, store } = runtime;
  const video = findExportedVideo(store.getState().ideas, payload);
  const scriptVersion = video && findFilmedScriptVersion(video);
  // A generation that has no draft left to fill is not sent, so it is not charged.
  if (!video || !scriptVersion || selectUnchangedDrafts(store.getState(), payload.drafts).length === 0)
    return { status: 'succeeded' };

  const body = {
    ...buildGenerationContext(runtime, video.idea, id),
    tone: scriptVersion.tone,
    beats: scriptVersion.beats.map(sanitizeBeatText),
    platforms: [...new Set(payload.drafts.map(({ platform }) => platform))],
  };
  const result = await api.sendRequest(generatePostDraftsRoute, { body, signal, timeoutMs: GENERATION_TIMEOUT_MS });
  await saveGenerationUsage(runtime, result);
  if (result.status !== 'succeeded' || signal.aborted) return result;

  for (const { postId, platform } of selectUnchangedDrafts(store.getState(), payload.drafts)) {
    const text = result.data.postDrafts.find((postDraft) => postDraft.platform === platform);
    if (text)
      editPostDraft(runtime, postId, { ...getPostText(text), hashtags: parseHashtags(text.hashtags.join(' ')) });
  }
  return result;
}

import { generateVideoHooksRoute } from '@creator/contracts/generationApi';
import { rankBrandVideoHookTypes } from '../../domain/insights/rankBrandVideoHookTypes.ts';
import { sanitizeText } from '../../domain/sanitizeText.ts';
import type { VideoHook } from '../../domain/videoHook.ts';
import type { AppRuntime } from '../AppRuntime.ts';
import type { RequestOutcome } from '../request-queue/createRequestQueue.ts';
import type { AttemptOf } from '../request-queue/RequestHandlers.ts';
import { buildGenerationContext, GENERATION_TIMEOUT_MS } from './buildGenerationContext.ts';
import { saveGenerationUsage } from './saveGenerationUsage.ts';

/** Appends a deck to the idea. Undecided video hooks of earlier decks move to the skipped list, without a voice signal. */
export async function sendVideoHooksRequest(
  runtime: AppRuntime,
  { id: deckId, payload, signal }: AttemptOf<'generateVideoHooks'>,
): Promise<RequestOutcome> {
  const { api, store, services } = runtime;
  const idea = store.getState().ideas.get(payload.ideaId);
  if (!idea || idea.videoHooks.some((videoHook) => videoHook.deckId === deckId)) return { status: 'succeeded' };

  const body = buildGenerationContext(runtime, idea, deckId);
  const result = await api.sendRequest(generateVideoHooksRoute, { body, signal, timeoutMs: GENERATION_TIMEOUT_MS });
  await saveGenerationUsage(runtime, result);
  const { brands, posts } = store.getState();
  const brand = brands.get(idea.brandId);
  if (result.status !== 'succeeded' || signal.aborted || !brand) return result;

  const { rankedTypes, leadingType } = rankBrandVideoHookTypes(brand, posts.values());
  const deck = rankedTypes.flatMap(({ type, medianViewCount, postCount }) => {
    const typeResults = leadingType ? { medianViewCount, postCount } : undefined;
    return result.data.videoHooks
      .filter((videoHook) => videoHook.type === type)
      .map((videoHook): VideoHook => ({
        ...videoHook,
        id: services.generateUuid(),
        deckId,
        state: 'new',
        typeResults,
      }));
  });
  store.updateRecord('ideas', idea.id, (currentIdea) => {
    const { videoHooks, scripts, isTitleEdited } = currentIdea;
    // The server's model writes better titles than the phone's. An idea in progress keeps its familiar one.
    if (result.data.title !== null && !isTitleEdited && videoHooks.length === 0 && scripts.length === 0)
      currentIdea.title = sanitizeText(result.data.title);
    for (const videoHook of videoHooks) {
      if (videoHook.state === 'new') videoHook.state = 'skipped';
    }
    videoHooks.push(...deck);
  });
  return result;
}

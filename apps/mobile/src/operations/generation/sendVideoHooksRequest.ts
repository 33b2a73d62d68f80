import { generateVideoHooksRoute } from '@creator/contracts/generationApi';
import { NICHE_LIBRARY } from '../../domain/niches/nicheLibrary.ts';
import { rankVideoHookTypes } from '../../domain/rankVideoHookTypes.ts';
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
  if (result.status !== 'succeeded' || signal.aborted) return result;

  const rankedTypes = rankVideoHookTypes({
    defaultOrder: NICHE_LIBRARY[body.niche].defaultVideoHookTypeOrder,
    keepRates: body.voiceSummary.keepRates,
    // Posts store no metrics.
    postViewCounts: [],
  });
  const deck = result.data.videoHooks
    .map((videoHook): VideoHook => ({ ...videoHook, id: services.generateUuid(), deckId, state: 'new' }))
    .sort((left, right) => rankedTypes.indexOf(left.type) - rankedTypes.indexOf(right.type));
  store.updateRecord('ideas', idea.id, ({ videoHooks }) => {
    for (const videoHook of videoHooks) {
      if (videoHook.state === 'new') videoHook.state = 'skipped';
    }
    videoHooks.push(...deck);
  });
  return result;
}

import { generateScriptRoute, generateVideoHooksRoute } from '@creator/contracts/generationApi';
import { SAMPLE_VIDEO_HOOKS } from '../../../dev/fakes/records/buildVideoHookDeck.ts';

const generationUsage = { generationCount: 4, generationLimit: 10, resetsAt: null };

export const EXHAUSTED_USAGE = { ...generationUsage, generationCount: 10 };
export const GENERATED_TITLE = 'A generated title';
export const GENERATED_BEAT = { cueText: 'Lean in', spokenText: 'A generated line.', overlayText: '' };

/** Stubs the video hook and script routes. `beforeReply` runs while each request is in flight. */
export function stubGeneration(api, beforeReply = () => undefined) {
  api.stubResponse(generateVideoHooksRoute, async () => {
    await beforeReply();
    return { videoHooks: SAMPLE_VIDEO_HOOKS, title: GENERATED_TITLE, generationUsage };
  });
  api.stubResponse(generateScriptRoute, async () => {
    await beforeReply();
    return { beats: [GENERATED_BEAT], generationUsage };
  });
}

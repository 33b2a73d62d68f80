import type { Script, ScriptReference, ScriptSettings } from '../domain/script.ts';
import { suggestScriptSettings } from '../domain/suggestScriptSettings.ts';
import type { VideoHook } from '../domain/videoHook.ts';
import { selectActiveBrand, selectBrandIdeas } from './selectors.ts';
import type { AppState } from './storeSchema.ts';

export function selectScript({ ideas }: AppState, { ideaId, scriptId }: ScriptReference): Script | undefined {
  return ideas.get(ideaId)?.scripts.find(({ id }) => id === scriptId);
}

export function selectVideoHook(
  { ideas }: AppState,
  { ideaId, videoHookId }: { ideaId: string; videoHookId: string | null },
): VideoHook | undefined {
  return ideas.get(ideaId)?.videoHooks.find(({ id }) => id === videoHookId);
}

export function selectSuggestedScriptSettings(state: AppState, ideaId: string): ScriptSettings {
  return suggestScriptSettings(selectActiveBrand(state), selectBrandIdeas(state), ideaId);
}

import type { Script, ScriptReference, ScriptSettings } from '../domain/script.ts';
import { suggestScriptSettings } from '../domain/suggestScriptSettings.ts';
import type { VideoHook } from '../domain/videoHook.ts';
import { selectActiveBrand } from './selectors.ts';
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
  const brand = state.brands.get(state.ideas.get(ideaId)?.brandId ?? '') ?? selectActiveBrand(state);
  const brandIdeas = [...state.ideas.values()].filter((idea) => idea.brandId === brand.id);
  return suggestScriptSettings(brand, brandIdeas, ideaId);
}

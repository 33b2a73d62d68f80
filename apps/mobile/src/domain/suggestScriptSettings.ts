import type { Brand } from './brand.ts';
import { compareInstants } from './compareInstants.ts';
import type { Idea } from './idea.ts';
import type { ScriptSettings } from './script.ts';

const DEFAULT_SETTINGS: ScriptSettings = { tone: 'straightUp', lengthSeconds: 30 };

/** The settings of the brand's newest script, with the length of the post slot that the idea is planned for. */
export function suggestScriptSettings(brand: Brand, brandIdeas: readonly Idea[], ideaId: string): ScriptSettings {
  const [latestSettings = DEFAULT_SETTINGS] = brandIdeas
    .flatMap((idea) => idea.scripts.map((script) => script.currentVersion))
    .sort((left, right) => compareInstants(right.createdAt, left.createdAt));
  const postSlot = brand.weekPlans.flatMap((plan) => plan.postSlots).findLast((slot) => slot.ideaId === ideaId);
  return { tone: latestSettings.tone, lengthSeconds: postSlot?.lengthSeconds ?? latestSettings.lengthSeconds };
}

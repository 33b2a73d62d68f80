import type { Brand } from '../../domain/brand.ts';
import { rankBrandVideoHookTypes } from '../../domain/insights/rankBrandVideoHookTypes.ts';
import { reviseNextWeekPlan } from '../../domain/insights/reviseNextWeekPlan.ts';
import type { AppState } from '../../store/storeSchema.ts';
import type { AppRuntime } from '../AppRuntime.ts';
import { applyPlanner } from '../planning/updateWeekPlans.ts';

/** Equal for two rankings that give the same plan. */
function getRankingKey(brand: Brand, posts: AppState['posts']): string {
  const { rankedTypes, leadingType } = rankBrandVideoHookTypes(brand, posts.values());
  return [leadingType, ...rankedTypes].map((rankedType) => rankedType?.type).join();
}

/**
 * Next week is planned a week ahead, so new results would otherwise reach only the week after it.
 * A brand's plan changes only when its ranking differs from the one that `previousPosts` gave.
 */
export function applyResultsToPlans(runtime: AppRuntime, previousPosts: AppState['posts']): void {
  const { brands, posts, profile } = runtime.store.getState();
  if (!profile || posts === previousPosts) return;
  for (const brand of brands.values()) {
    const hasRankingChanged = getRankingKey(brand, posts) !== getRankingKey(brand, previousPosts);
    if (hasRankingChanged) applyPlanner(runtime, reviseNextWeekPlan, brand);
  }
}

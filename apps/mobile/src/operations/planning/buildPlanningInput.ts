import type { Brand } from '../../domain/brand.ts';
import { rankBrandVideoHookTypes } from '../../domain/insights/rankBrandVideoHookTypes.ts';
import { NICHE_LIBRARY } from '../../domain/niches/nicheLibrary.ts';
import type { PlanningInput } from '../../domain/planWeeks.ts';
import type { PostingSchedule } from '../../domain/postingSchedule.ts';
import type { AppRuntime } from '../AppRuntime.ts';

/** A whole `brand` is planned from its results. One that does not exist yet gets its niche's default order. */
export function buildPlanningInput(
  { store, services }: Pick<AppRuntime, 'store' | 'services'>,
  brand: Brand | Pick<Brand, 'niche' | 'topics'>,
  schedule: PostingSchedule,
): PlanningInput {
  const { niche, topics } = brand;
  const ranking = 'id' in brand ? rankBrandVideoHookTypes(brand, store.getState().posts.values()) : null;
  return {
    niche,
    topics,
    schedule,
    rankedVideoHookTypes:
      ranking?.rankedTypes.map(({ type }) => type) ?? NICHE_LIBRARY[niche].defaultVideoHookTypeOrder,
    // With one post a week, the leading type would take every slot and no other type would be tried.
    leadingVideoHookType: schedule.postsPerWeek > 1 ? (ranking?.leadingType?.type ?? null) : null,
    now: services.clock.getCurrentTime(),
    generateUuid: services.generateUuid,
  };
}

import type { Brand } from '../../domain/brand.ts';
import { NICHE_LIBRARY } from '../../domain/niches/nicheLibrary.ts';
import type { PlanningInput } from '../../domain/planWeeks.ts';
import type { PostingSchedule } from '../../domain/postingSchedule.ts';
import type { AppRuntime } from '../AppRuntime.ts';

export function buildPlanningInput(
  { services }: Pick<AppRuntime, 'services'>,
  { niche, topics }: Pick<Brand, 'niche' | 'topics'>,
  schedule: PostingSchedule,
): PlanningInput {
  return {
    niche,
    topics,
    schedule,
    rankedVideoHookTypes: NICHE_LIBRARY[niche].defaultVideoHookTypeOrder,
    now: services.clock.getCurrentTime(),
    generateUuid: services.generateUuid,
  };
}

import { createEmptyBrand, type Brand } from '../../domain/brand.ts';
import { replanWeeks } from '../../domain/planWeeks.ts';
import { createPostingSchedule } from '../../domain/postingSchedule.ts';
import type { Profile } from '../../domain/profile.ts';
import { selectBrands } from '../../store/selectors.ts';
import type { AppState } from '../../store/storeSchema.ts';
import type { AppRuntime } from '../AppRuntime.ts';
import { buildPlanningInput } from './buildPlanningInput.ts';

export type OnboardingAnswers = Pick<Brand, 'niche' | 'topics'> &
  Pick<Profile, 'postsPerWeek' | 'platforms' | 'blockedStage'>;

type OnboardingRuntime = Pick<AppRuntime, 'store' | 'services'>;

/** The oldest brand. One exists before onboarding when the stored profile was unreadable. */
export function selectDefaultBrand(state: AppState): Brand | undefined {
  return selectBrands(state)[0];
}

/** The default brand with `answers` applied and its first weeks planned. Saves nothing. */
export function buildOnboardedBrand(runtime: OnboardingRuntime, answers: OnboardingAnswers): Brand {
  const state = runtime.store.getState();
  const brandId = selectReferencedBrandId(state) ?? runtime.services.generateUuid();
  const brand = state.brands.get(brandId) ?? createEmptyBrand(brandId, runtime.services.clock.getCurrentTime());
  const input = buildPlanningInput(runtime, answers, createPostingSchedule(answers.postsPerWeek));
  return { ...brand, niche: answers.niche, topics: answers.topics, weekPlans: replanWeeks(brand.weekPlans, input) };
}

/** Saves the brand and then the profile, which ends onboarding. */
export function completeOnboarding(runtime: OnboardingRuntime, answers: OnboardingAnswers): void {
  const brand = buildOnboardedBrand(runtime, answers);
  runtime.store.saveRecord('brands', brand);
  runtime.store.saveValue('profile', {
    activeBrandId: brand.id,
    ...createPostingSchedule(answers.postsPerWeek),
    platforms: answers.platforms,
    blockedStage: answers.blockedStage,
  });
}

/** Onboarding repeats when the profile or its brand is unreadable. Reusing the id keeps the library reachable. */
function selectReferencedBrandId(state: AppState): string | undefined {
  const [libraryRecord] = [...state.ideas.values(), ...state.posts.values()];
  return state.profile?.activeBrandId ?? selectDefaultBrand(state)?.id ?? libraryRecord?.brandId;
}

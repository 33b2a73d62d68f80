import { changePostsPerWeek } from '../../domain/postingSchedule.ts';
import { selectActiveBrand, selectProfile } from '../../store/selectors.ts';
import type { AppState } from '../../store/storeSchema.ts';
import type { AppRuntime } from '../AppRuntime.ts';
import type { OnboardingAnswers } from '../planning/completeOnboarding.ts';
import { savePostingSchedule } from '../planning/updateWeekPlans.ts';
import { updateBrand } from './saveBrand.ts';

export function selectProfileAnswers(state: AppState): OnboardingAnswers {
  const { niche, topics } = selectActiveBrand(state);
  const { postsPerWeek, platforms, blockedStage } = selectProfile(state);
  return { niche, topics, postsPerWeek, platforms, blockedStage };
}

/** The niche and topics apply to the active brand. Only an answer that the week plan depends on replans it. */
export function saveProfileAnswers(
  runtime: AppRuntime,
  { niche, topics, postsPerWeek, platforms, blockedStage }: OnboardingAnswers,
): void {
  const profile = selectProfile(runtime.store.getState());
  runtime.store.saveValue('profile', { ...profile, platforms, blockedStage });
  updateBrand(runtime, profile.activeBrandId, { niche, topics });
  if (postsPerWeek !== profile.postsPerWeek) savePostingSchedule(runtime, changePostsPerWeek(profile, postsPerWeek));
}

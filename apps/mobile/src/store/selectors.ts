import type { Brand } from '../domain/brand.ts';
import type { Idea } from '../domain/idea.ts';
import type { Post } from '../domain/post.ts';
import type { Profile } from '../domain/profile.ts';
import type { AppState } from './storeSchema.ts';

export function selectIsOnboarded({ profile, brands }: AppState): boolean {
  return profile !== null && brands.has(profile.activeBrandId);
}

/** For code that runs only after onboarding. */
export function selectProfile({ profile }: AppState): Profile {
  if (!profile) throw new Error('profile is null before onboarding is complete');
  return profile;
}

/** For code that runs only after onboarding. */
export function selectActiveBrand(state: AppState): Brand {
  const { activeBrandId } = selectProfile(state);
  const brand = state.brands.get(activeBrandId);
  if (!brand) throw new Error(`profile.activeBrandId (${activeBrandId}) is not a stored brand`);
  return brand;
}

/** The active brand's ideas, in no particular order. */
export function selectBrandIdeas({ ideas, profile }: AppState): Idea[] {
  return [...ideas.values()].filter((idea) => idea.brandId === profile?.activeBrandId);
}

/** The active brand's posts, in no particular order. */
export function selectBrandPosts({ posts, profile }: AppState): Post[] {
  return [...posts.values()].filter((post) => post.brandId === profile?.activeBrandId);
}

/** Oldest first. The first is the default brand. */
export function selectBrands({ brands }: AppState): Brand[] {
  return [...brands.values()].sort((left, right) => Date.parse(left.createdAt) - Date.parse(right.createdAt));
}

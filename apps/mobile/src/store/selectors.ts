import memoizeOne from 'memoize-one';
import type { Brand } from '../domain/brand.ts';
import { compareInstants } from '../domain/compareInstants.ts';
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

function listBrandRecords<Item extends Idea | Post>(records: ReadonlyMap<string, Item>, brandId?: string): Item[] {
  return [...records.values()].filter((record) => record.brandId === brandId);
}

// A selector runs for every subscriber, render and store change, so one that scans a collection is memoized.
const listBrandIdeas = memoizeOne(listBrandRecords<Idea>);
const listBrandPosts = memoizeOne(listBrandRecords<Post>);

/** The active brand's ideas, in no particular order. */
export function selectBrandIdeas({ ideas, profile }: AppState): readonly Idea[] {
  return listBrandIdeas(ideas, profile?.activeBrandId);
}

/** The active brand's posts, in no particular order. */
export function selectBrandPosts({ posts, profile }: AppState): readonly Post[] {
  return listBrandPosts(posts, profile?.activeBrandId);
}

/** Oldest first. The first is the default brand. */
export function selectBrands({ brands }: AppState): Brand[] {
  return [...brands.values()].sort((left, right) => compareInstants(left.createdAt, right.createdAt));
}

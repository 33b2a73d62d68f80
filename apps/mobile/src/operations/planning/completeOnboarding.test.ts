import { buildBrand } from '../../../../../dev/fakes/records/buildBrand.ts';
import { buildIdea } from '../../../../../dev/fakes/records/buildIdea.ts';
import { createTestRuntime } from '../../../test/createTestRuntime.ts';
import { selectActiveBrand, selectBrandIdeas } from '../../store/selectors.ts';
import { completeOnboarding } from './completeOnboarding.ts';

const ANSWERS = { niche: 'food', topics: 'Baking', postsPerWeek: 3, platforms: ['x'], blockedStage: 'filming' };

function onboardWith(seed) {
  const { runtime, store } = createTestRuntime({ seed });
  completeOnboarding(runtime, ANSWERS);
  return store.getState();
}

it.each([
  ['the profile is', { profile: null }],
  ['the brand is', { brands: [] }],
  ['the profile and the brand are', { profile: null, brands: [] }],
])('keeps existing ideas in the active brand when %s missing', (_, seed) => {
  const idea = buildIdea();
  expect(selectBrandIdeas(onboardWith({ ...seed, ideas: [idea] }))).toEqual([idea]);
});

it('applies the answers to an existing brand without replacing its other data', () => {
  const brand = buildBrand({ series: [{ id: crypto.randomUUID(), name: 'Gym myths' }] });
  const state = onboardWith({ profile: null, brands: [brand] });
  expect(selectActiveBrand(state)).toMatchObject({
    name: brand.name,
    series: brand.series,
    niche: 'food',
    topics: 'Baking',
  });
});

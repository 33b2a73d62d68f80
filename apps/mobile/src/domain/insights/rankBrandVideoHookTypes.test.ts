import { buildBrand } from '../../../../../dev/fakes/records/buildBrand.ts';
import { buildPostsByVideoHookType } from '../../../../../dev/fakes/records/buildPostMetrics.ts';
import { buildVoiceSignal } from '../../../../../dev/fakes/records/buildVideoHookDeck.ts';
import { rankBrandVideoHookTypes } from './rankBrandVideoHookTypes.ts';

const VIEW_COUNTS = { story: [900, 1100], mistake: [600] };

const findLeadingType = (posts, brand = buildBrand()) => rankBrandVideoHookTypes(brand, posts).leadingType;

it('leads with the type that has the highest median', () => {
  expect(findLeadingType(buildPostsByVideoHookType(VIEW_COUNTS))).toMatchObject({
    type: 'story',
    medianViewCount: 1000,
    postCount: 2,
  });
});

it('lets the keep rate outweigh a small lead in views', () => {
  const voiceSignals = [
    buildVoiceSignal({ kind: 'keep', videoHookType: 'mistake' }),
    buildVoiceSignal({ kind: 'skip', videoHookType: 'story' }),
  ];
  expect(findLeadingType(buildPostsByVideoHookType(VIEW_COUNTS), buildBrand({ voiceSignals })).type).toBe('mistake');
});

it.each([
  ['two posts', buildPostsByVideoHookType({ story: [900], mistake: [1] })],
  ['posts of one type', buildPostsByVideoHookType({ story: [900, 900, 900] })],
  ['posts without metrics', buildPostsByVideoHookType(VIEW_COUNTS, { metrics: null })],
  ['posts of another brand', buildPostsByVideoHookType(VIEW_COUNTS, { brandId: crypto.randomUUID() })],
])('has no leading type with only %s', (_, posts) => {
  expect(findLeadingType(posts)).toBeNull();
});

import { buildBrand } from '../../../../../dev/fakes/records/buildBrand.ts';
import { buildIdea } from '../../../../../dev/fakes/records/buildIdea.ts';
import { buildScheduledPost } from '../../../../../dev/fakes/records/buildPost.ts';
import { createTestRuntime } from '../../../test/createTestRuntime.ts';
import { deleteBrand } from './deleteBrand.ts';

async function countStateUpdates(recordCount) {
  const brandId = crypto.randomUUID();
  const seed = {
    brands: [buildBrand(), buildBrand({ id: brandId })],
    ideas: Array.from({ length: recordCount }, () => buildIdea({ brandId })),
    posts: Array.from({ length: recordCount }, () => buildScheduledPost({ brandId, state: 'published' })),
  };
  const { runtime, store } = createTestRuntime({ seed });
  const listener = jest.fn();
  store.subscribe(listener);
  await deleteBrand(runtime, brandId);
  return listener.mock.calls.length;
}

it('updates the state as often for a large brand as for a small one', async () => {
  expect(await countStateUpdates(50)).toBe(await countStateUpdates(1));
});

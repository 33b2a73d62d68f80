import { retryPostRoute } from '@creator/contracts/postsApi';
import { buildFailedPost } from '../../../../../dev/fakes/records/buildPost.ts';
import { createPublishingContext } from '../../../test/createPublishingContext.ts';
import { retryPost } from './retryPost.ts';

const post = buildFailedPost({ failureKind: 'rejected', platformMessage: null });

function createRetryContext() {
  const context = createPublishingContext({ posts: [post] });
  context.api.stubResponse(retryPostRoute, { ...post, state: 'scheduled', failure: null, revision: 4 });
  return context;
}

it('sends one request, with the revision that failed, for a double tap', async () => {
  const { runtime, api, drainQueue } = createRetryContext();
  await Promise.all([retryPost(runtime, post), retryPost(runtime, post)]);
  await drainQueue();
  expect(api.listRequests(retryPostRoute)).toMatchObject([{ body: { expectedRevision: 3 } }]);
});

it('leaves the post failed when the retry reaches the network two days later', async () => {
  const { runtime, device, drainQueue, getPostStatus } = createRetryContext();
  await retryPost(runtime, post);
  device.system.clock.advanceTime(48 * 3_600_000);
  await drainQueue();
  expect(getPostStatus(post.id)).toBe('failed');
});

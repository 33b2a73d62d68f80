import { prepareUploadRoute } from '@creator/contracts/mediaApi';
import { confirmPostRoute, listChangedPostsRoute } from '@creator/contracts/postsApi';
import { waitFor } from '@testing-library/react-native';
import { buildAccount } from '../../../dev/fakes/records/buildAccount.ts';
import { buildExportedIdea } from '../../../dev/fakes/records/buildCut.ts';
import { buildLinkedAccount, buildScheduledPost } from '../../../dev/fakes/records/buildPost.ts';
import { buildPostSource } from '../src/domain/exportedVideo.ts';
import { confirmPost } from '../src/operations/publishing/confirmPost.ts';
import { selectPostStatus } from '../src/operations/publishing/selectPostStatus.ts';
import { createTestRuntime } from './createTestRuntime.ts';

export const CURRENT_TIME = '2027-01-21T10:00:00.000Z';
export const VIDEO = buildExportedIdea();
export const SOURCE = buildPostSource(VIDEO);

/**
 * A Pro user with YouTube linked and `VIDEO` exported, and a stub server that stores uploads and schedules
 * confirmations. To simulate a restart, pass an earlier device's `disk`.
 */
export function createPublishingContext({ disk, ...seed } = {}) {
  const account = buildAccount({
    tier: 'pro',
    linkedAccounts: [buildLinkedAccount()],
    availablePlatforms: ['youtube'],
  });
  const context = createTestRuntime({ disk, seed: { account, ideas: [VIDEO.idea], ...seed } });
  const { runtime, store, device, api } = context;
  const { mediaId, options, scheduledAt } = buildScheduledPost();
  device.system.clock.setCurrentTime(CURRENT_TIME);
  device.disk.files.set(VIDEO.cutExport.videoPath, new Uint8Array([1, 2, 3]));

  let isVideoStored = false;
  const uploadFile = jest.spyOn(runtime.services.uploader, 'uploadFile').mockImplementation(async () => {
    isVideoStored = true;
    return { status: 'responded', statusCode: 200, body: '{}' };
  });
  api.stubResponse(prepareUploadRoute, () =>
    isVideoStored
      ? { status: 'stored', mediaId }
      : { status: 'awaitingUpload', mediaId, uploadUrl: 'http://api.test/upload' },
  );
  api.stubResponse(confirmPostRoute, ({ params, body }) =>
    buildScheduledPost({
      ...body,
      id: params.postId,
      platform: body.options.platform,
      revision: body.expectedRevision + 1,
    }),
  );
  const stubChangedPosts = (posts) => api.stubResponse(listChangedPostsRoute, { posts, cursor: '1', hasMore: false });
  stubChangedPosts([]);

  const getPost = (postId) => store.getState().posts.get(postId);
  const listQueuedRequests = () => [...store.getState().queuedRequests.values()];

  return {
    ...context,
    uploadFile,
    stubChangedPosts,
    getPost,
    listQueuedRequests,
    listPosts: () => [...store.getState().posts.values()],
    getPostStatus: (postId) => selectPostStatus(store.getState(), getPost(postId)),
    confirmPost: (post, choices) =>
      confirmPost(runtime, post.id, {
        text: post,
        options,
        linkedAccount: buildLinkedAccount(),
        scheduledAt,
        ...choices,
      }),
    /** Runs the request queue until every request has succeeded or failed. For tests that render no screen. */
    drainQueue: async () => {
      const stopSending = runtime.requestQueue.startSending();
      await waitFor(() => expect(listQueuedRequests().filter(({ failure }) => !failure)).toEqual([])).finally(
        stopSending,
      );
    },
  };
}

import { hash } from 'node:crypto';
import { jest } from '@jest/globals';
import { callPlatform } from '../src/features/linked-accounts/accountTokensService.ts';
import { findPost } from '../src/features/publishing/postsRepository.ts';
import { setUpPublishingServer } from './setUpPublishingServer.ts';

const OPTIONS_BY_PLATFORM = {
  tiktok: {
    platform: 'tiktok',
    privacyLevel: 'PUBLIC_TO_EVERYONE',
    allowsComments: true,
    allowsDuet: false,
    allowsStitch: true,
    promotesOwnBrand: true,
    isBrandedContent: false,
    coverTimeMs: 1500,
  },
  instagram: { platform: 'instagram', coverTimeMs: 1500 },
  youtube: { platform: 'youtube', privacyStatus: 'public', isMadeForKids: false },
  x: { platform: 'x' },
};
export const PLATFORMS = Object.keys(OPTIONS_BY_PLATFORM);

export const calculateChecksum = (video) => hash('sha256', video);

/** `setUpPublishingServer`, with functions for testing any platform's adapter against its fake. */
export async function setUpPlatformServer() {
  const testServer = await setUpPublishingServer();
  const { createCreator, schedulePost, runNextAttempt, listReceivedPosts, platforms, dependencies } = testServer;

  function configureAccount({ platform, username }, settings) {
    platforms[platform].configureAccount(username, settings);
  }

  /** Confirms a post of a new creator, whose account at the platform has `settings`. */
  async function schedulePlatformPost(platform, { video, settings = {}, options, ...fields } = {}) {
    const creator = fields.creator ?? (await createCreator({ platform, video }));
    configureAccount(creator, settings);
    return schedulePost({ creator, options: { ...OPTIONS_BY_PLATFORM[platform], ...options }, ...fields });
  }

  /** Confirms a post, and runs its attempts until `fault` has occurred. */
  async function runUntilFault(platform, fault, postFields) {
    const post = await schedulePlatformPost(platform, postFields);
    platforms.setFaults([fault]);
    while (platforms.listPendingFaults().length > 0) await runNextAttempt(post);
    return post;
  }

  /**
   * Runs attempts until one has begun the request that publishes, and suspends it before it sends. Resolves to a
   * function that resumes the attempt and waits for its end.
   */
  async function suspendBeforeSending(post) {
    const client = dependencies.platformClients[post.creator.platform];
    const { publishPost } = client;
    const suspension = Promise.withResolvers();
    const resumption = Promise.withResolvers();
    const spy = jest.spyOn(client, 'publishPost').mockImplementation((attempt) =>
      publishPost({
        ...attempt,
        beginPublishRequest: async (checkpoint) => {
          await attempt.beginPublishRequest(checkpoint);
          spy.mockRestore();
          suspension.resolve('suspended');
          await resumption.promise;
        },
      }),
    );
    let completion = runNextAttempt(post);
    while ((await Promise.race([suspension.promise, completion])) !== 'suspended') completion = runNextAttempt(post);
    return () => {
      resumption.resolve();
      return completion;
    };
  }

  /** Runs attempts until the adapter reports the post as published, and kills that worker before it stores anything. */
  async function killAfterPublishing(post) {
    const client = dependencies.platformClients[post.creator.platform];
    const { publishPost } = client;
    const termination = Promise.withResolvers();
    const spy = jest.spyOn(client, 'publishPost').mockImplementation(async (attempt) => {
      const stopIfPublished = async () => {
        if (listReceivedPosts(post).length === 0) return;
        spy.mockRestore();
        termination.resolve('killed');
        await Promise.withResolvers().promise;
      };
      const saveCheckpoint = (checkpoint) => stopIfPublished().then(() => attempt.saveCheckpoint(checkpoint));
      return publishPost({ ...attempt, saveCheckpoint }).finally(stopIfPublished);
    });
    while ((await Promise.race([termination.promise, runNextAttempt(post)])) !== 'killed');
  }

  async function getRemotePostId(post) {
    return (await findPost(dependencies.database, post.id)).remotePostId;
  }

  async function fetchMetrics(post) {
    const { remotePostId, publishedAt } = await findPost(dependencies.database, post.id);
    return callPlatform(dependencies, post.creator.linkedAccountId, (client, account) =>
      client.fetchMetrics(account, { remotePostId, publishedAt, now: dependencies.clock.getCurrentTime() }),
    );
  }

  return {
    ...testServer,
    configureAccount,
    schedulePlatformPost,
    runUntilFault,
    suspendBeforeSending,
    killAfterPublishing,
    getRemotePostId,
    fetchMetrics,
    listReceivedChecksums: (post) => listReceivedPosts(post).map(({ sha256 }) => sha256),
  };
}

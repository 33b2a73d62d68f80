import type { Platform } from '@creator/contracts/platforms';
import type { FastifyInstance, FastifyReply } from 'fastify';
import type { PlatformClient } from '../../../../apps/server/src/adapters/platforms/PlatformClient.ts';
import { createFakeTokenIssuer, type FakeTokenIssuer, type Grant } from './createFakeTokenIssuer.ts';
import {
  createStepResponder,
  readBearerToken,
  type ErrorResponses,
  type RespondToStep,
  type StepRequest,
} from './createStepResponder.ts';
import type { FakePlatformContext } from './FakePlatformContext.ts';
import type { ReceivedPost } from './ReceivedPost.ts';

/** Ways in which an account on any platform differs from the usual. */
export type AccountSettings = {
  /** A scope that the user leaves unchecked on the consent page. */
  declinedScope?: string;
  /** How long a new post is absent from the account's list of posts. On TikTok, how long moderation takes. */
  listingDelayMs?: number;
};

export type FakePlatform<Settings> = {
  /** Replaces the account's settings. */
  configureAccount: (username: string, settings: Settings) => void;
  createClient: (outsideServicesUrl: string) => PlatformClient;
  registerRoutes: (server: FastifyInstance) => void;
};

export type FakePlatformState<Settings> = FakePlatformContext & {
  tokenIssuer: FakeTokenIssuer;
  respondToStep: RespondToStep;
  /** `respondToStep`, for a request that an access token in its `Authorization` header authorizes. */
  respondToBearer: (reply: FastifyReply, request: Omit<StepRequest, 'grant'>) => Promise<FastifyReply>;
  configureAccount: FakePlatform<Settings>['configureAccount'];
  getSettings: (username: string) => Partial<Settings>;
  /** What the user grants when the consent page asks for `requestedScopes`. */
  buildGrant: (username: string, requestedScopes: string[]) => Grant;
  createPost: (post: Omit<ReceivedPost, 'platform' | 'receivedAt'>) => ReceivedPost;
  findPost: (username: string, remotePostId: string) => ReceivedPost | undefined;
  /** The account's posts that are past its `listingDelayMs`, newest first. */
  listVisiblePosts: (username: string) => ReceivedPost[];
};

/** The state that every platform's fake has: accounts, tokens and posts. */
export function createFakePlatformState<Settings extends AccountSettings>(
  platform: Platform,
  context: FakePlatformContext,
  errorResponses: ErrorResponses,
): FakePlatformState<Settings> {
  const { clock, consumeFault, receivedPosts } = context;
  const tokenIssuer = createFakeTokenIssuer(platform, clock);
  const respondToStep = createStepResponder({ platform, tokenIssuer, errorResponses, consumeFault });
  const settingsByUsername = new Map<string, Settings>();

  function listPosts(username: string): ReceivedPost[] {
    return receivedPosts.filter((post) => post.platform === platform && post.username === username);
  }

  return {
    ...context,
    tokenIssuer,
    respondToStep,
    respondToBearer: (reply, request) =>
      respondToStep(reply, { ...request, grant: tokenIssuer.verifyToken('access', readBearerToken(reply.request)) }),
    configureAccount: (username, settings) => {
      settingsByUsername.set(username, settings);
    },
    getSettings: (username) => settingsByUsername.get(username) ?? {},
    buildGrant: (username, requestedScopes) => {
      const declinedScope = settingsByUsername.get(username)?.declinedScope;
      return { username, scope: requestedScopes.filter((scope) => scope !== declinedScope).join(' ') };
    },
    createPost: (fields) => {
      const post = { ...fields, platform, receivedAt: clock.getCurrentTime().toISOString() };
      receivedPosts.push(post);
      return post;
    },
    findPost: (username, remotePostId) => listPosts(username).find((post) => post.remotePostId === remotePostId),
    listVisiblePosts: (username) => {
      const latestTimeMs = clock.getCurrentTime().getTime() - (settingsByUsername.get(username)?.listingDelayMs ?? 0);
      return listPosts(username)
        .filter((post) => Date.parse(post.receivedAt) <= latestTimeMs)
        .reverse();
    },
  };
}

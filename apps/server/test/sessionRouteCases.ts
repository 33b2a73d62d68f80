import { randomUUID } from 'node:crypto';
import * as account from '@creator/contracts/accountApi';
import type { ApiRoute, RouteUrlParts } from '@creator/contracts/apiRoute';
import * as auth from '@creator/contracts/authApi';
import * as billing from '@creator/contracts/billingApi';
import * as generation from '@creator/contracts/generationApi';
import * as linkedAccounts from '@creator/contracts/linkedAccountsApi';
import * as media from '@creator/contracts/mediaApi';
import * as metrics from '@creator/contracts/metricsApi';
import * as notifications from '@creator/contracts/notificationsApi';
import * as posts from '@creator/contracts/postsApi';
import * as referrals from '@creator/contracts/referralsApi';
import * as review from '@creator/contracts/reviewApi';
import type { Tier } from '@creator/contracts/tiers';
import * as usage from '@creator/contracts/usageApi';
import { buildPostDraftsRequest, buildScriptRequest, buildVideoHooksRequest } from './generationRequests.ts';

export type ResourceOwner = {
  brandId: string;
  linkedAccountId: string;
  mediaId: string;
  scheduledPost: posts.ServerPost;
  reviewLink: Pick<review.ServerReviewLink, 'id' | 'ideaId' | 'cutId' | 'cutExportId'>;
  generationRequest: { idempotencyKey: string };
  authorization: { state: string; code: string };
};
type BuildInput = (owner: ResourceOwner) => RouteUrlParts & { body?: object };

const buildPostCommand = ({ scheduledPost }: ResourceOwner) => ({
  params: { postId: scheduledPost.id },
  body: { expectedRevision: scheduledPost.revision },
});
const buildAccountInput = ({ linkedAccountId }: ResourceOwner) => ({ params: { linkedAccountId } });
const buildCursorInput = () => ({ query: { cursor: '0' } });

function buildConfirmation({
  brandId,
  linkedAccountId,
  mediaId,
  scheduledPost: { options, scheduledAt },
}: ResourceOwner) {
  const postText = { title: 'Title', caption: 'Caption', hashtags: ['tag'] };
  return {
    params: { postId: randomUUID() },
    body: { ...postText, expectedRevision: 0, brandId, linkedAccountId, mediaId, options, scheduledAt },
  };
}

function buildRepeatedConfirmation(owner: ResourceOwner) {
  const { params, body } = buildPostCommand(owner);
  return { params, body: { ...buildConfirmation(owner).body, ...body } };
}

function buildReviewLinkInput({ mediaId, reviewLink: { ideaId, cutId, cutExportId } }: ResourceOwner) {
  return {
    body: { idempotencyKey: randomUUID(), ideaId, cutId, cutExportId, mediaId, title: 'Title', brandName: 'Brand' },
  };
}

/**
 * Every route that needs a session: the lowest tier that may call it, and a function that builds valid
 * input which names the resources of a user from `createPopulatedUser`. The tiers are written here again,
 * and not read from the contracts, so that a wrong contract fails a test.
 */
const ROUTE_ROWS: [ApiRoute, Tier, BuildInput?][] = [
  [auth.deleteSessionRoute, 'free'],
  [account.exportAccountRoute, 'free'],
  [account.deleteAccountRoute, 'free'],
  [billing.getEntitlementRoute, 'free'],
  [billing.submitTransactionRoute, 'free', () => ({ body: { signedTransaction: 'a.b.c' } })],
  [usage.syncUsageRoute, 'free', () => ({ body: { ideaCount: 9, firstCutCount: 9 } })],
  [referrals.getReferralRoute, 'free'],
  [referrals.enterReferralCodeRoute, 'free', () => ({ body: { code: 'UNKNOWN' } })],
  [notifications.setPushTokenRoute, 'free', () => ({ body: { pushToken: null } })],
  [
    generation.generateVideoHooksRoute,
    'free',
    ({ generationRequest: { idempotencyKey } }) => ({ body: buildVideoHooksRequest({ idempotencyKey }) }),
  ],
  [generation.generateScriptRoute, 'free', () => ({ body: buildScriptRequest() })],
  [generation.generatePostDraftsRoute, 'pro', () => ({ body: buildPostDraftsRequest() })],
  [linkedAccounts.listLinkedAccountsRoute, 'free'],
  [linkedAccounts.startAccountLinkRoute, 'pro', ({ brandId }) => ({ body: { brandId, platform: 'youtube' } })],
  [linkedAccounts.completeAccountLinkRoute, 'pro', ({ authorization }) => ({ body: authorization })],
  [linkedAccounts.unlinkAccountRoute, 'free', buildAccountInput],
  [linkedAccounts.getCreatorInfoRoute, 'pro', buildAccountInput],
  [media.prepareUploadRoute, 'pro', () => ({ body: { byteCount: 1000, sha256: '0'.repeat(64) } })],
  [posts.confirmPostRoute, 'pro', buildConfirmation],
  [posts.confirmPostRoute, 'pro', buildRepeatedConfirmation],
  [
    posts.cancelPostRoute,
    'free',
    (owner) => ({ ...buildPostCommand(owner), body: { isUnconfirmedAcknowledged: true } }),
  ],
  [posts.retryPostRoute, 'free', buildPostCommand],
  [posts.markPostPublishedRoute, 'free', buildPostCommand],
  [posts.listChangedPostsRoute, 'free', buildCursorInput],
  [metrics.listChangedMetricsRoute, 'free', buildCursorInput],
  [review.createReviewLinkRoute, 'studio', buildReviewLinkInput],
  [review.revokeReviewLinkRoute, 'free', ({ reviewLink }) => ({ params: { reviewLinkId: reviewLink.id } })],
  [review.listChangedReviewLinksRoute, 'free', buildCursorInput],
];

export const SESSION_ROUTE_CASES = ROUTE_ROWS.map(([route, lowestTier, buildInput = () => ({})]) => ({
  name: `${route.method} ${route.path}`,
  route,
  lowestTier,
  buildInput,
}));

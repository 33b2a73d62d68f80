import type { LinkedAccount } from '@creator/contracts/linkedAccountsApi';
import type { Platform } from '@creator/contracts/platforms';
import type { Account } from './account.ts';
import type { Post } from './post.ts';

export type LinkTarget = Pick<LinkedAccount, 'brandId' | 'platform'>;

export function findLinkedAccount(account: Account | null, target: LinkTarget): LinkedAccount | undefined {
  return account?.linkedAccounts.find(
    ({ brandId, platform }) => brandId === target.brandId && platform === target.platform,
  );
}

/** True until the server has said which platforms it has credentials for. */
export function isPlatformAvailable(account: Account | null, platform: Platform): boolean {
  return account?.availablePlatforms?.includes(platform) ?? true;
}

export function isLinkValidAt({ status, expiresAt }: LinkedAccount, instant: string): boolean {
  return status === 'active' && (expiresAt === null || expiresAt > instant);
}

/** Earliest first. */
export function listScheduledPosts(linkedAccount: LinkedAccount, posts: Iterable<Post>): Post[] {
  return [...posts]
    .filter((post) => post.state === 'scheduled' && post.linkedAccountId === linkedAccount.id)
    .sort((left, right) => (left.scheduledAt ?? '').localeCompare(right.scheduledAt ?? ''));
}

/** The number of scheduled posts that will fail unless the account is relinked before their time. */
export function countPostsNeedingRelink(linkedAccount: LinkedAccount, posts: Iterable<Post>): number {
  return listScheduledPosts(linkedAccount, posts).filter(
    ({ scheduledAt }) => scheduledAt !== null && !isLinkValidAt(linkedAccount, scheduledAt),
  ).length;
}

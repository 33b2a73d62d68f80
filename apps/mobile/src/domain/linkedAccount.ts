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

/** Whether a scheduled post will fail, because its account was unlinked, has expired or expires before its time. */
export function needsRelink(account: Account | null, post: Post): boolean {
  // `availablePlatforms` is null until the linked accounts have synced once.
  if (!account?.availablePlatforms || post.userId !== account.userId) return false;
  if (post.state !== 'scheduled' || post.scheduledAt === null) return false;
  const linkedAccount = account.linkedAccounts.find(({ id }) => id === post.linkedAccountId);
  return !linkedAccount || !isLinkValidAt(linkedAccount, post.scheduledAt);
}

export function listPostsNeedingRelink(account: Account | null, posts: Iterable<Post>): Post[] {
  return [...posts].filter((post) => needsRelink(account, post));
}

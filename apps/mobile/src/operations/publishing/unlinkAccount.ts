import { unlinkAccountRoute, type LinkedAccount } from '@creator/contracts/linkedAccountsApi';
import { PLATFORM_NAMES } from '@creator/contracts/platforms';
import { formatCount } from '../../domain/formatCount.ts';
import { listScheduledPosts } from '../../domain/linkedAccount.ts';
import { getPostName, type Post } from '../../domain/post.ts';
import { formatPostTime } from '../../domain/postTime.ts';
import { requireSession } from '../account/requireSession.ts';
import type { AppRuntime } from '../AppRuntime.ts';
import { syncPosts } from './syncPublishing.ts';

const MAX_LISTED_POST_COUNT = 3;

function describeAffectedPosts(posts: Post[], now: Date): string {
  if (posts.length === 0) return 'Nothing is scheduled for this account. You can link it again at any time.';
  const lines = posts
    .slice(0, MAX_LISTED_POST_COUNT)
    .map((post) => `${getPostName(post)} (${formatPostTime(post.scheduledAt ?? post.createdAt, now)})`);
  if (posts.length > lines.length) lines.push(`and ${posts.length - lines.length} more`);
  return [`${formatCount(posts.length, 'scheduled post')} won’t go out:`, ...lines].join('\n');
}

/** Asks first, naming the scheduled posts that depend on the link. It needs a connection. */
export async function unlinkAccount(
  runtime: AppRuntime,
  linkedAccount: LinkedAccount,
): Promise<'unlinked' | 'cancelled' | 'failed'> {
  const { api, store, services } = runtime;
  if (!(await requireSession(runtime))) return 'cancelled';
  const scheduledPosts = listScheduledPosts(linkedAccount, store.getState().posts.values());
  const isConfirmed = await services.dialogs.confirmAction({
    title: `Unlink ${linkedAccount.handle} on ${PLATFORM_NAMES[linkedAccount.platform]}?`,
    message: describeAffectedPosts(scheduledPosts, services.clock.getCurrentTime()),
    confirmLabel: 'Unlink',
    isDestructive: true,
  });
  if (!isConfirmed) return 'cancelled';

  const result = await api.sendRequest(unlinkAccountRoute, { params: { linkedAccountId: linkedAccount.id } });
  const isAlreadyUnlinked = result.status === 'failed' && result.error.code === 'notFound';
  if (result.status !== 'succeeded' && !isAlreadyUnlinked) return 'failed';
  store.updateValue('account', (account) => {
    account.linkedAccounts = account.linkedAccounts.filter(({ id }) => id !== linkedAccount.id);
  });
  await syncPosts(runtime);
  return 'unlinked';
}

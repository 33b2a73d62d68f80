import { unlinkAccountRoute, type LinkedAccount } from '@creator/contracts/linkedAccountsApi';
import { PLATFORM_NAMES } from '@creator/contracts/platforms';
import { describeScheduledPosts } from '../../domain/describeScheduledPosts.ts';
import { requireSession } from '../account/requireSession.ts';
import { sendWithSession } from '../account/sendWithSession.ts';
import type { AppRuntime } from '../AppRuntime.ts';

/** Asks first, naming the scheduled posts that depend on the link. It needs a connection. */
export async function unlinkAccount(
  runtime: AppRuntime,
  linkedAccount: LinkedAccount,
): Promise<'unlinked' | 'cancelled' | 'failed'> {
  const { api, store, services } = runtime;
  if (!(await requireSession(runtime))) return 'cancelled';
  const scheduledPosts = [...store.getState().posts.values()].filter(
    (post) => post.state === 'scheduled' && post.linkedAccountId === linkedAccount.id,
  );
  const isConfirmed = await services.dialogs.confirmAction({
    title: `Unlink ${linkedAccount.handle} on ${PLATFORM_NAMES[linkedAccount.platform]}?`,
    message:
      scheduledPosts.length > 0
        ? describeScheduledPosts(scheduledPosts, 'won’t go out', services.clock.getCurrentTime())
        : 'Nothing is scheduled for this account. You can link it again at any time.',
    confirmLabel: 'Unlink',
    isDestructive: true,
  });
  if (!isConfirmed) return 'cancelled';

  const result = await sendWithSession(runtime, () =>
    api.sendRequest(unlinkAccountRoute, { params: { linkedAccountId: linkedAccount.id } }),
  );
  if (result.status === 'cancelled') return 'cancelled';
  const isAlreadyUnlinked = result.status === 'failed' && result.error.code === 'notFound';
  if (result.status !== 'succeeded' && !isAlreadyUnlinked) return 'failed';
  store.updateValue('account', (account) => {
    account.linkedAccounts = account.linkedAccounts.filter(({ id }) => id !== linkedAccount.id);
  });
  return 'unlinked';
}

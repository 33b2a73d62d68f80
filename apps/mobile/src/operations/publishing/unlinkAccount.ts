import { unlinkAccountRoute, type LinkedAccount } from '@creator/contracts/linkedAccountsApi';
import { PLATFORM_NAMES } from '@creator/contracts/platforms';
import { describeScheduledPosts } from '../../domain/describeScheduledPosts.ts';
import { requireSession } from '../account/requireSession.ts';
import { sendWithSession, type SessionResult } from '../account/sendWithSession.ts';
import type { AppRuntime } from '../AppRuntime.ts';

/** Unlinks the account on the server and then in the store. One that the server no longer has counts as unlinked. */
export async function sendUnlinkRequest(
  runtime: AppRuntime,
  linkedAccountId: string,
): Promise<SessionResult<unknown>['status']> {
  const result = await sendWithSession(runtime, () =>
    runtime.api.sendRequest(unlinkAccountRoute, { params: { linkedAccountId } }),
  );
  const isAlreadyUnlinked = result.status === 'failed' && result.error.code === 'notFound';
  if (result.status !== 'succeeded' && !isAlreadyUnlinked) return result.status;
  runtime.store.updateValue('account', (account) => {
    account.linkedAccounts = account.linkedAccounts.filter(({ id }) => id !== linkedAccountId);
  });
  return 'succeeded';
}

/** Asks first, naming the scheduled posts that depend on the link. It needs a connection. */
export async function unlinkAccount(
  runtime: AppRuntime,
  linkedAccount: LinkedAccount,
): Promise<'unlinked' | 'cancelled' | 'failed'> {
  const { store, services } = runtime;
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

  const status = await sendUnlinkRequest(runtime, linkedAccount.id);
  if (status === 'succeeded') return 'unlinked';
  return status === 'cancelled' ? 'cancelled' : 'failed';
}

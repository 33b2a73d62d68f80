import {
  completeAccountLinkRoute,
  OAUTH_APP_REDIRECT_URL,
  startAccountLinkRoute,
  type LinkedAccount,
} from '@creator/contracts/linkedAccountsApi';
import type { ApiFailure } from '../../api/createApiClient.ts';
import type { LinkTarget } from '../../domain/linkedAccount.ts';
import { sendWithSession } from '../account/sendWithSession.ts';
import type { AppRuntime } from '../AppRuntime.ts';
import { requireTier } from '../billing/requireTier.ts';
import { syncLinkedAccounts } from './syncPublishing.ts';

export type LinkOutcome =
  | { status: 'linked'; linkedAccount: LinkedAccount }
  | { status: 'cancelled' }
  /** The platform redirected without an authorization code. */
  | { status: 'denied' }
  | ApiFailure;

/** Links or relinks the brand's account on a platform, through the system browser session. */
export async function linkAccount(runtime: AppRuntime, { brandId, platform }: LinkTarget): Promise<LinkOutcome> {
  const { api, store, services } = runtime;
  if (!(await requireTier(runtime, 'pro', 'publishing'))) return { status: 'cancelled' };

  const authorization = await sendWithSession(runtime, () =>
    api.sendRequest(startAccountLinkRoute, { body: { brandId, platform } }),
  );
  if (authorization.status !== 'succeeded') return authorization;
  const { authorizationUrl } = authorization.data;
  const redirectUrl = await services.oauthBrowser.openAuthorization(authorizationUrl, OAUTH_APP_REDIRECT_URL);
  if (redirectUrl === null) return { status: 'cancelled' };
  const { searchParams } = new URL(redirectUrl);
  const state = searchParams.get('state');
  const code = searchParams.get('code');
  if (!state || !code) return { status: 'denied' };

  const result = await api.sendRequest(completeAccountLinkRoute, { body: { state, code } });
  if (result.status !== 'succeeded') {
    // The link can succeed without its reply.
    await syncLinkedAccounts(runtime);
    return result;
  }
  store.updateValue('account', (account) => {
    const otherAccounts = account.linkedAccounts.filter(
      (linkedAccount) => linkedAccount.brandId !== brandId || linkedAccount.platform !== platform,
    );
    account.linkedAccounts = [...otherAccounts, result.data];
  });
  return { status: 'linked', linkedAccount: result.data };
}

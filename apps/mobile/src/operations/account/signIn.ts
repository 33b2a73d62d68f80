import { createSessionRoute, createSignInChallengeRoute } from '@creator/contracts/authApi';
import { createAccount } from '../../domain/account.ts';
import type { AppRuntime } from '../AppRuntime.ts';
import { syncServerState } from '../syncServerState.ts';
import { SESSION_TOKEN_KEY } from './sessionToken.ts';

export type SignInOutcome = 'signedIn' | 'cancelled' | 'unreachable' | 'failed';

export async function signIn(runtime: AppRuntime): Promise<SignInOutcome> {
  const { api, store, services } = runtime;
  const challenge = await api.sendRequest(createSignInChallengeRoute, {});
  if (challenge.status !== 'succeeded') return challenge.status;
  const { nonce, aiProviderName } = challenge.data;

  const credential = await services.appleSignIn.requestCredential(nonce);
  if (!credential) return 'cancelled';
  const session = await api.sendRequest(createSessionRoute, { body: credential });
  if (session.status !== 'succeeded') return session.status;

  // The account changes first and stays expired until its token is stored. If the app stops in between,
  // one user's queued requests are never sent with another user's token.
  const { userId, sessionToken } = session.data;
  const previousAccount = store.getState().account;
  const account = previousAccount?.userId === userId ? previousAccount : createAccount(userId, aiProviderName);
  store.saveValue('account', { ...account, aiProviderName, isSessionExpired: true });
  await services.secureStorage.writeSecret(SESSION_TOKEN_KEY, sessionToken);
  store.updateValue('account', (draft) => {
    draft.isSessionExpired = false;
  });
  await syncServerState(runtime);
  return 'signedIn';
}

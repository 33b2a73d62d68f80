import { deleteSessionRoute } from '@creator/contracts/authApi';
import { createApiClient } from '../../api/createApiClient.ts';
import type { AppRuntime } from '../AppRuntime.ts';
import { readSessionToken, SESSION_TOKEN_KEY } from './sessionToken.ts';

/** The token of a session that the user has left, until the server has revoked it. */
const SIGNED_OUT_TOKEN_KEY = 'signedOutSessionToken';

export async function clearAccount({ store, services }: AppRuntime): Promise<void> {
  store.saveValue('account', null);
  await services.secureStorage.deleteSecret(SESSION_TOKEN_KEY);
}

/** Revokes the session that the user left, with its push token. Call it again when the phone reconnects. */
export async function revokeSignedOutSession({ services }: AppRuntime): Promise<void> {
  const { configuration, fetch, secureStorage } = services;
  const sessionToken = await secureStorage.readSecret(SIGNED_OUT_TOKEN_KEY);
  if (sessionToken === null) return;
  const api = createApiClient({
    apiUrl: configuration.apiUrl,
    fetch,
    readSessionToken: () => Promise.resolve(sessionToken),
    onSessionExpired: () => undefined,
  });
  const result = await api.sendRequest(deleteSessionRoute, {});
  const isRevoked =
    result.status === 'succeeded' || (result.status === 'failed' && result.error.code === 'unauthorized');
  if (isRevoked) await secureStorage.deleteSecret(SIGNED_OUT_TOKEN_KEY);
}

/** Keeps the library, and takes effect on this phone without a connection. */
export async function signOut(runtime: AppRuntime): Promise<void> {
  const sessionToken = await readSessionToken(runtime);
  if (sessionToken !== null) await runtime.services.secureStorage.writeSecret(SIGNED_OUT_TOKEN_KEY, sessionToken);
  await clearAccount(runtime);
  await revokeSignedOutSession(runtime);
}

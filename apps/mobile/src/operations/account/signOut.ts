import { deleteSessionRoute } from '@creator/contracts/authApi';
import type { AppRuntime } from '../AppRuntime.ts';
import { SESSION_TOKEN_KEY } from './sessionToken.ts';

/** Keeps the library. When the server is unreachable, its session stays valid until it expires, with no token left to use it. */
export async function signOut({ api, store, services }: AppRuntime): Promise<void> {
  await api.sendRequest(deleteSessionRoute, {});
  store.saveValue('account', null);
  await services.secureStorage.deleteSecret(SESSION_TOKEN_KEY);
}

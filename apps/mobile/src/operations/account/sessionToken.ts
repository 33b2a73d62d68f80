import type { AppRuntime } from '../AppRuntime.ts';

export const SESSION_TOKEN_KEY = 'sessionToken';

/** The Keychain survives a reinstall and the store does not, so a token without an account is ignored. */
export async function readSessionToken({ store, services }: AppRuntime): Promise<string | null> {
  return store.getState().account ? services.secureStorage.readSecret(SESSION_TOKEN_KEY) : null;
}

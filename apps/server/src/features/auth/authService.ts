import { randomBytes } from 'node:crypto';
import dayjs from 'dayjs';
import type { AppleIdentityClient } from '../../adapters/apple-identity/AppleIdentityClient.ts';
import type { CoreDependencies } from '../../dependencies.ts';
import { ApiError } from '../../http/ApiError.ts';
import { consumeNonce, insertNonce, upsertUser } from './authRepository.ts';
import { issueSessionToken } from './sessionsService.ts';

export { findUserIdByAppleId, revokeUserSessions, updateUserEmail } from './authRepository.ts';

const NONCE_LIFETIME_MINUTES = 10;

export type AuthDependencies = Pick<CoreDependencies, 'database' | 'clock' | 'secretCipher'> & {
  appleIdentityClient: AppleIdentityClient;
  aiProviderName: string;
};

export async function issueNonce({ database, clock }: AuthDependencies): Promise<string> {
  const nonce = randomBytes(32).toString('base64url');
  await insertNonce(database, nonce, dayjs(clock.getCurrentTime()).add(NONCE_LIFETIME_MINUTES, 'minute').toDate());
  return nonce;
}

export async function signInWithApple(
  { database, clock, secretCipher, appleIdentityClient }: AuthDependencies,
  credential: { identityToken: string; authorizationCode: string },
): Promise<{ sessionToken: string; userId: string }> {
  const now = clock.getCurrentTime();
  const identity = await appleIdentityClient.verifyIdentityToken(credential.identityToken);
  if (!identity) throw new ApiError('unauthorized', 'identityToken failed verification');
  if (!(await consumeNonce(database, identity.nonce, now))) {
    throw new ApiError('unauthorized', 'The nonce of identityToken is unknown, expired or already used');
  }
  const refreshToken = await appleIdentityClient.exchangeAuthorizationCode(credential.authorizationCode);
  if (!refreshToken) throw new ApiError('unauthorized', 'authorizationCode is expired or already used');

  const userId = await upsertUser(database, {
    appleUserId: identity.appleUserId,
    email: identity.email,
    encryptedAppleRefreshToken: secretCipher.encryptSecret(refreshToken),
  });
  return { sessionToken: await issueSessionToken({ database, clock }, userId), userId };
}

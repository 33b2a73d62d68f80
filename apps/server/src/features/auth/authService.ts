import { hash, randomBytes } from 'node:crypto';
import dayjs from 'dayjs';
import type { AppleIdentityClient } from '../../adapters/apple-identity/AppleIdentityClient.ts';
import type { CoreDependencies } from '../../dependencies.ts';
import { ApiError } from '../../http/ApiError.ts';
import type { Session } from '../../http/createRouteRegistrar.ts';
import {
  consumeNonce,
  findStoredSession,
  insertNonce,
  insertSession,
  updateSessionExpiry,
  upsertUser,
} from './authRepository.ts';

export { findUserIdByAppleId, revokeUserSessions, updateUserEmail } from './authRepository.ts';

const DAY_MS = 24 * 3_600_000;
const NONCE_LIFETIME_MINUTES = 10;
/** A session expires after this many days without a request. */
const SESSION_IDLE_TIMEOUT_DAYS = 90;

export type AuthDependencies = Pick<CoreDependencies, 'database' | 'clock' | 'secretCipher'> & {
  appleIdentityClient: AppleIdentityClient;
  aiProviderName: string;
};

function generateToken(): string {
  return randomBytes(32).toString('base64url');
}

function hashToken(sessionToken: string): Buffer {
  return hash('sha256', sessionToken, 'buffer');
}

function calculateSessionExpiry(now: Date): Date {
  return new Date(now.getTime() + SESSION_IDLE_TIMEOUT_DAYS * DAY_MS);
}

export async function issueNonce({ database, clock }: AuthDependencies): Promise<string> {
  const nonce = generateToken();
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
  const sessionToken = generateToken();
  await insertSession(database, { tokenHash: hashToken(sessionToken), userId, expiresAt: calculateSessionExpiry(now) });
  return { sessionToken, userId };
}

/** Also extends the session, at most once a day. */
export async function findSession(
  { database, clock }: AuthDependencies,
  sessionToken: string,
): Promise<Session | null> {
  const now = clock.getCurrentTime();
  const session = await findStoredSession(database, hashToken(sessionToken));
  if (!session || session.expiresAt <= now) return null;
  const expiresAt = calculateSessionExpiry(now);
  const isExtensionDue = expiresAt.getTime() - session.expiresAt.getTime() >= DAY_MS;
  if (isExtensionDue) await updateSessionExpiry(database, session.id, expiresAt);
  return { sessionId: session.id, userId: session.userId };
}

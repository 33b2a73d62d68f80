import { randomBytes } from 'node:crypto';
import type { CreatorInfo, LinkedAccount } from '@creator/contracts/linkedAccountsApi';
import { PLATFORM_NAMES, platformSchema, type Platform } from '@creator/contracts/platforms';
import dayjs from 'dayjs';
import { PlatformError } from '../../adapters/platforms/PlatformError.ts';
import type { Database } from '../../database/Database.ts';
import { runUserTransaction } from '../../database/runUserTransaction.ts';
import { ApiError } from '../../http/ApiError.ts';
import {
  callPlatform,
  encryptTokens,
  getPlatformClient,
  type LinkedAccountsDependencies,
} from './accountTokensService.ts';
import { consumeAuthorization, insertAuthorization } from './linkAuthorizationsRepository.ts';
import { findAccount, listUserAccounts, upsertAccount, type AccountRow } from './linkedAccountsRepository.ts';
import { unlinkAccounts } from './unlinkAccounts.ts';

/** The path of the redirect URI that is registered with every platform. */
export const OAUTH_CALLBACK_PATH = '/v1/oauth/callback';
const AUTHORIZATION_LIFETIME_MINUTES = 15;

function toLinkedAccount(account: AccountRow, now: Date): LinkedAccount {
  const { id, brandId, platform, handle } = account;
  const expiresAt = account.encryptedRefreshToken ? account.expiresAt : account.accessTokenExpiresAt;
  const isActive = account.status === 'active' && (expiresAt === null || expiresAt > now);
  return {
    id,
    brandId,
    platform,
    handle,
    status: isActive ? 'active' : 'expired',
    expiresAt: expiresAt?.toISOString() ?? null,
  };
}

/** Converts a `PlatformError` from `operation` into a refusal that the app can show. */
async function mapPlatformErrors<Result>(
  { logger }: LinkedAccountsDependencies,
  platform: Platform,
  operation: () => Result | Promise<Result>,
): Promise<Result> {
  try {
    return await operation();
  } catch (error) {
    if (!(error instanceof PlatformError)) throw error;
    const { kind, message, platformMessage } = error;
    logger.warn({ platform, kind }, `Platform request failed: ${message}`);
    const name = PLATFORM_NAMES[platform];
    throw kind === 'transient'
      ? new ApiError('unavailable', message, { userMessage: `${name} isn’t available right now. Try again later.` })
      : new ApiError('conflict', message, { userMessage: platformMessage ?? `Link your ${name} account again.` });
  }
}

export function listAvailablePlatforms({ platformClients }: LinkedAccountsDependencies): Platform[] {
  return platformSchema.options.filter((platform) => platformClients[platform] !== undefined);
}

export async function listLinkedAccounts(
  { database, clock }: LinkedAccountsDependencies,
  userId: string,
): Promise<LinkedAccount[]> {
  const accounts = await listUserAccounts(database, { userId });
  return accounts.map((account) => toLinkedAccount(account, clock.getCurrentTime()));
}

/** Returns null for an account that is unlinked or belongs to another user. */
export async function findLinkedAccount(
  database: Database,
  userId: string,
  linkedAccountId: string,
): Promise<Pick<LinkedAccount, 'brandId' | 'platform' | 'handle'> | null> {
  const account = await findAccount(database, linkedAccountId);
  if (account?.userId !== userId) return null;
  return { brandId: account.brandId, platform: account.platform, handle: account.handle };
}

/** Returns the URL of the platform's consent page. */
export async function startAccountLink(
  dependencies: LinkedAccountsDependencies,
  userId: string,
  { brandId, platform }: { brandId: string; platform: Platform },
): Promise<string> {
  const { database, clock, secretCipher, publicUrl } = dependencies;
  const client = await mapPlatformErrors(dependencies, platform, () => getPlatformClient(dependencies, platform));
  const state = randomBytes(32).toString('base64url');
  const codeVerifier = randomBytes(32).toString('base64url');
  await insertAuthorization(database, {
    state,
    userId,
    brandId,
    platform,
    encryptedCodeVerifier: secretCipher.encryptSecret(codeVerifier),
    expiresAt: dayjs(clock.getCurrentTime()).add(AUTHORIZATION_LIFETIME_MINUTES, 'minute').toDate(),
  });
  return client.buildAuthorizationUrl({ redirectUri: publicUrl + OAUTH_CALLBACK_PATH, state, codeVerifier });
}

/** Linking another remote account unlinks the brand's previous one, whose posts stay pinned to it. */
export async function completeAccountLink(
  dependencies: LinkedAccountsDependencies,
  userId: string,
  { state, code }: { state: string; code: string },
): Promise<LinkedAccount> {
  const { database, clock, secretCipher, publicUrl } = dependencies;
  const authorization = await consumeAuthorization(database, { userId, state }, clock.getCurrentTime());
  if (!authorization) {
    throw new ApiError('invalidRequest', "state is unknown, expired, already used or another user's", {
      userMessage: 'That sign-in has expired. Link the account again.',
    });
  }
  const { brandId, platform } = authorization;
  const codeVerifier = secretCipher.decryptSecret(authorization.encryptedCodeVerifier);
  const redirectUri = publicUrl + OAUTH_CALLBACK_PATH;
  const { tokens, remoteAccountId, handle } = await mapPlatformErrors(dependencies, platform, () =>
    getPlatformClient(dependencies, platform).exchangeCode({ redirectUri, code, codeVerifier }),
  );
  const columns = {
    userId,
    brandId,
    platform,
    remoteAccountId,
    handle,
    isRelinkWarningSent: false,
    unlinkedAt: null,
    ...encryptTokens(dependencies, tokens),
  };

  return runUserTransaction(database, userId, async (transaction) => {
    await unlinkAccounts(
      dependencies,
      transaction,
      userId,
      (other) => other.brandId === brandId && other.platform === platform && other.remoteAccountId !== remoteAccountId,
    );
    const account = await upsertAccount(transaction, { ...columns, status: 'active' });
    return toLinkedAccount(account, clock.getCurrentTime());
  });
}

/** Does nothing for an account that is already unlinked, so the request can be repeated. */
export function unlinkAccount(
  dependencies: LinkedAccountsDependencies,
  userId: string,
  linkedAccountId: string,
): Promise<void> {
  return runUserTransaction(dependencies.database, userId, (transaction) =>
    unlinkAccounts(dependencies, transaction, userId, ({ id }) => id === linkedAccountId.toLowerCase()),
  );
}

export async function getCreatorInfo(
  dependencies: LinkedAccountsDependencies,
  userId: string,
  linkedAccountId: string,
): Promise<CreatorInfo> {
  const linkedAccount = await findLinkedAccount(dependencies.database, userId, linkedAccountId);
  if (!linkedAccount) throw new ApiError('notFound', `linkedAccountId (${linkedAccountId}) is not linked`);
  const { platform } = linkedAccount;
  return mapPlatformErrors(dependencies, platform, () =>
    callPlatform(dependencies, linkedAccountId, (client, account) => {
      if (!client.getCreatorInfo) throw new ApiError('notFound', `platform (${platform}) has no creator info`);
      return client.getCreatorInfo(account);
    }),
  );
}

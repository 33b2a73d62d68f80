import { PLATFORM_NAMES, type Platform } from '@creator/contracts/platforms';
import dayjs from 'dayjs';
import type {
  AuthorizedAccount,
  PlatformClient,
  PlatformClients,
  PlatformTokens,
} from '../../adapters/platforms/PlatformClient.ts';
import { isPlatformError, PlatformError } from '../../adapters/platforms/PlatformError.ts';
import type { CoreDependencies } from '../../dependencies.ts';
import {
  findAccount,
  lockAccount,
  markAccountExpired,
  updateAccount,
  type AccountRow,
} from './linkedAccountsRepository.ts';

/** An access token with less time left is refreshed before it is used. */
const MIN_ACCESS_TOKEN_LIFETIME_MINUTES = 5;
/** More than one, because the token that a concurrent refresh supplied can itself expire during a long upload. */
const MAX_REFRESH_COUNT = 3;

export type LinkedAccountsDependencies = Pick<
  CoreDependencies,
  'database' | 'jobQueue' | 'clock' | 'logger' | 'secretCipher' | 'publicUrl'
> & { platformClients: PlatformClients };

type TokenColumns = Pick<AccountRow, 'encryptedAccessToken' | 'accessTokenExpiresAt'> &
  Partial<Pick<AccountRow, 'encryptedRefreshToken' | 'expiresAt'>>;

/** Throws a `transient` error for a platform without credentials, which an operator can restore. */
export function getPlatformClient({ platformClients }: LinkedAccountsDependencies, platform: Platform): PlatformClient {
  const client = platformClients[platform];
  if (client) return client;
  throw new PlatformError('transient', `platform (${platform}) has no credentials`, {
    platformMessage: `Publishing to ${PLATFORM_NAMES[platform]} isn’t available right now.`,
  });
}

/** Without a new refresh token the result omits its columns, so that the stored one is kept. */
export function encryptTokens(
  { clock, secretCipher }: LinkedAccountsDependencies,
  tokens: PlatformTokens,
): TokenColumns {
  const { accessToken, accessTokenLifetimeSeconds, refreshToken, refreshTokenLifetimeSeconds } = tokens;
  const now = dayjs(clock.getCurrentTime());
  const accessTokenColumns = {
    encryptedAccessToken: secretCipher.encryptSecret(accessToken),
    accessTokenExpiresAt: now.add(accessTokenLifetimeSeconds, 'second').toDate(),
  };
  if (!refreshToken) return accessTokenColumns;
  return {
    ...accessTokenColumns,
    encryptedRefreshToken: secretCipher.encryptSecret(refreshToken),
    expiresAt: refreshTokenLifetimeSeconds === null ? null : now.add(refreshTokenLifetimeSeconds, 'second').toDate(),
  };
}

function requireActiveAccount(account: AccountRow | undefined): AccountRow {
  if (account?.status === 'active') return account;
  throw new PlatformError('relinkRequired', `The account's status is ${account?.status ?? 'unlinked'}`);
}

/**
 * Replaces the access token of `staleAccount`, and commits the result before anyone uses it. Refresh tokens can be
 * single-use, so concurrent callers wait for the account's lock and then share the first caller's result.
 */
export function refreshAccount(
  dependencies: LinkedAccountsDependencies,
  staleAccount: AccountRow,
): Promise<AccountRow> {
  return dependencies.database.transaction().execute(async (transaction) => {
    const account = requireActiveAccount(await lockAccount(transaction, staleAccount.id));
    if (account.encryptedAccessToken !== staleAccount.encryptedAccessToken) return account;
    if (!account.encryptedRefreshToken) throw new PlatformError('relinkRequired', 'The account has no refresh token');
    const refreshToken = dependencies.secretCipher.decryptSecret(account.encryptedRefreshToken);
    const tokens = await getPlatformClient(dependencies, account.platform).refreshTokens(refreshToken);
    return updateAccount(transaction, account.id, encryptTokens(dependencies, tokens));
  });
}

export function decryptTokens(
  { secretCipher }: LinkedAccountsDependencies,
  {
    id,
    encryptedAccessToken,
    encryptedRefreshToken,
  }: Pick<AccountRow, 'id' | 'encryptedAccessToken' | 'encryptedRefreshToken'>,
): { accessToken: string; refreshToken: string | null } {
  if (!encryptedAccessToken) throw new Error(`The account with id (${id}) has no access token`);
  return {
    accessToken: secretCipher.decryptSecret(encryptedAccessToken),
    refreshToken: encryptedRefreshToken && secretCipher.decryptSecret(encryptedRefreshToken),
  };
}

/**
 * Runs `sendRequests` with a valid access token, and again with a new one when the platform refuses it.
 * When the authorization is gone, it marks the account expired and rejects with a `relinkRequired` error.
 */
export async function callPlatform<Result>(
  dependencies: LinkedAccountsDependencies,
  linkedAccountId: string,
  sendRequests: (client: PlatformClient, account: AuthorizedAccount) => Promise<Result>,
): Promise<Result> {
  const { database, clock } = dependencies;

  function sendAs(account: AccountRow): Promise<Result> {
    const { platform, remoteAccountId, handle } = account;
    const { accessToken } = decryptTokens(dependencies, account);
    return sendRequests(getPlatformClient(dependencies, platform), { remoteAccountId, handle, accessToken });
  }

  let account = requireActiveAccount(await findAccount(database, linkedAccountId));
  try {
    const lifetimeMinutes = dayjs(account.accessTokenExpiresAt).diff(clock.getCurrentTime(), 'minute');
    if (lifetimeMinutes < MIN_ACCESS_TOKEN_LIFETIME_MINUTES) account = await refreshAccount(dependencies, account);
    for (let refreshCount = 0; refreshCount < MAX_REFRESH_COUNT; refreshCount++) {
      try {
        return await sendAs(account);
      } catch (error) {
        if (!isPlatformError(error, 'accessTokenRefused')) throw error;
      }
      account = await refreshAccount(dependencies, account);
    }
    return await sendAs(account);
  } catch (error) {
    if (!isPlatformError(error, 'accessTokenRefused') && !isPlatformError(error, 'relinkRequired')) throw error;
    await markAccountExpired(database, account);
    const currentAccount = await findAccount(database, linkedAccountId);
    // The account is still active when a concurrent refresh or relink has replaced the refused tokens.
    throw new PlatformError(currentAccount?.status === 'active' ? 'transient' : 'relinkRequired', error.message);
  }
}

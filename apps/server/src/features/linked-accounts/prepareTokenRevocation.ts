import type { Database } from '../../database/Database.ts';
import { revokeAccountTokens, type LinkedAccountsDependencies } from './accountTokensService.ts';
import { listUserAccounts } from './linkedAccountsRepository.ts';

/** Reads the user's platform tokens before their rows are deleted. Call the returned function after the commit. */
export async function prepareTokenRevocation(
  dependencies: LinkedAccountsDependencies,
  transaction: Database,
  userId: string,
): Promise<() => Promise<void>> {
  const accounts = await listUserAccounts(transaction, { userId });
  return async () => {
    await Promise.all(accounts.map((account) => revokeAccountTokens(dependencies, account)));
  };
}

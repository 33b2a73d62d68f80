import type { Referral } from '@creator/contracts/referralsApi';
import { sql } from 'kysely';
import type { Database } from '../../database/Database.ts';
import { precompileQuery, type GetPlaceholder } from '../../database/precompileQuery.ts';

const listReferrals = precompileQuery((database, getPlaceholder: GetPlaceholder<{ userId: string }>) =>
  database
    .selectFrom('referrals')
    .select(['code', 'referredCount', 'hasEnteredCode'])
    .where('userId', '=', getPlaceholder('userId')),
);

export async function findReferral(database: Database, userId: string): Promise<Referral | undefined> {
  const [referral] = await listReferrals(database, { userId });
  return referral;
}

/** Does nothing when the user has a code or `code` is taken. */
export async function insertReferral(database: Database, userId: string, code: string): Promise<void> {
  await database
    .insertInto('referrals')
    .values({ userId, code })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
}

export async function findCodeOwnerId(database: Database, code: string): Promise<string | undefined> {
  return (await database.selectFrom('referrals').select('userId').where('code', '=', code).executeTakeFirst())?.userId;
}

/** Returns false, and counts nothing, when `userId` has already entered a code. */
export async function recordReferral(transaction: Database, userId: string, referrerId: string): Promise<boolean> {
  // Locking in id order prevents a deadlock between two users who enter each other's codes.
  await transaction
    .selectFrom('referrals')
    .select('userId')
    .where('userId', 'in', [userId, referrerId])
    .orderBy('userId')
    .forUpdate()
    .execute();
  if ((await findReferral(transaction, userId))?.hasEnteredCode !== false) return false;
  await transaction.updateTable('referrals').set({ hasEnteredCode: true }).where('userId', '=', userId).execute();
  await transaction
    .updateTable('referrals')
    .set({ referredCount: sql`referred_count + 1` })
    .where('userId', '=', referrerId)
    .execute();
  return true;
}

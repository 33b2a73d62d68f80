import type { LifetimeCounts } from '@creator/contracts/usageApi';
import { sql, type Selectable } from 'kysely';
import type { Database, Tables } from '../../database/Database.ts';

type Generation = Selectable<Tables['generations']>;

export function mergeLifetimeCounts(
  database: Database,
  userId: string,
  counts: LifetimeCounts,
): Promise<LifetimeCounts> {
  return database
    .insertInto('lifetimeCounts')
    .values({ userId, ...counts })
    .onConflict((conflict) =>
      conflict.column('userId').doUpdateSet({
        ideaCount: sql`greatest(lifetime_counts.idea_count, excluded.idea_count)`,
        firstCutCount: sql`greatest(lifetime_counts.first_cut_count, excluded.first_cut_count)`,
      }),
    )
    .returning(['ideaCount', 'firstCutCount'])
    .executeTakeFirstOrThrow();
}

export async function getGenerationCount(database: Database, periodKey: string): Promise<number> {
  const period = await database
    .selectFrom('quotaPeriods')
    .select('generationCount')
    .where('periodKey', '=', periodKey)
    .executeTakeFirst();
  return period?.generationCount ?? 0;
}

/** Creates the period if needed, locks it until the transaction ends, and returns its count. */
export async function lockQuotaPeriod(
  transaction: Database,
  periodKey: string,
  userId: string | null,
): Promise<number> {
  const { generationCount } = await transaction
    .insertInto('quotaPeriods')
    .values({ periodKey, userId })
    .onConflict((conflict) => conflict.column('periodKey').doUpdateSet({ periodKey }))
    .returning('generationCount')
    .executeTakeFirstOrThrow();
  return generationCount;
}

export async function setGenerationCount(
  transaction: Database,
  periodKey: string,
  generationCount: number,
): Promise<void> {
  await transaction.updateTable('quotaPeriods').set({ generationCount }).where('periodKey', '=', periodKey).execute();
}

export function findGeneration(
  database: Database,
  userId: string,
  idempotencyKey: string,
): Promise<Generation | undefined> {
  return database
    .selectFrom('generations')
    .selectAll()
    .where('userId', '=', userId)
    .where('idempotencyKey', '=', idempotencyKey)
    .executeTakeFirst();
}

export async function countReservations(database: Database, periodKey: string, now: Date): Promise<number> {
  const { reservationCount } = await database
    .selectFrom('generations')
    .select(sql<number>`count(*)::integer`.as('reservationCount'))
    .where('periodKey', '=', periodKey)
    .where('completionCount', '=', 0)
    .where('reservedUntil', '>', now)
    .executeTakeFirstOrThrow();
  return reservationCount;
}

export async function upsertReservation(
  database: Database,
  reservation: Omit<Generation, 'completionCount' | 'reply'>,
): Promise<void> {
  await database
    .insertInto('generations')
    .values(reservation)
    .onConflict((conflict) => conflict.columns(['userId', 'idempotencyKey']).doUpdateSet(reservation))
    .execute();
}

/** Returns the new completion count, or undefined when another attempt has replaced this one. */
export async function completeAttempt(
  database: Database,
  attemptId: string,
  reply: string,
): Promise<number | undefined> {
  const generation = await database
    .updateTable('generations')
    .set({ reply, reservedUntil: null, completionCount: sql`completion_count + 1` })
    .where('attemptId', '=', attemptId)
    .returning('completionCount')
    .executeTakeFirst();
  return generation?.completionCount;
}

export async function releaseAttempt(database: Database, attemptId: string): Promise<void> {
  await database.updateTable('generations').set({ reservedUntil: null }).where('attemptId', '=', attemptId).execute();
}

export async function deleteRepliesBefore(database: Database, time: Date): Promise<void> {
  await database
    .updateTable('generations')
    .set({ reply: null })
    .where('updatedAt', '<', time)
    .where('reply', 'is not', null)
    .execute();
}

export async function deleteGenerationsBefore(database: Database, time: Date): Promise<void> {
  await database.deleteFrom('generations').where('updatedAt', '<', time).execute();
}

import { randomUUID } from 'node:crypto';
import { GENERATION_LIMITS } from '@creator/contracts/tiers';
import type { GenerationUsage } from '@creator/contracts/usageApi';
import { runUserTransaction } from '../../database/runUserTransaction.ts';
import type { CoreDependencies } from '../../dependencies.ts';
import { ApiError } from '../../http/ApiError.ts';
import { findActiveSubscription } from '../billing/billingService.ts';
import { calculateBillingMonth } from './calculateBillingMonth.ts';
import {
  completeAttempt,
  countReservations,
  findGeneration,
  getGenerationCount,
  lockQuotaPeriod,
  releaseAttempt,
  setGenerationCount,
  upsertReservation,
} from './usageRepository.ts';

/** Longer than a model call and its retry. */
const RESERVATION_LIFETIME_MS = 75_000;
/** A charged key is served once more for free after its reply has expired. */
const MAX_COMPLETION_COUNT = 2;

export type UsageDependencies = Pick<CoreDependencies, 'database' | 'clock'>;

type QuotaPeriod = Omit<GenerationUsage, 'generationCount'> & { periodKey: string; freeUserId: string | null };
type GenerationKey = { userId: string; idempotencyKey: string };
type Reservation =
  { status: 'reserved'; attemptId: string } | { status: 'completed'; reply: string; generationCount: number };

async function getQuotaPeriod(dependencies: UsageDependencies, userId: string): Promise<QuotaPeriod> {
  const subscription = await findActiveSubscription(dependencies, userId);
  if (!subscription)
    return { periodKey: `free:${userId}`, freeUserId: userId, generationLimit: GENERATION_LIMITS.free, resetsAt: null };
  const { startsAt, endsAt } = calculateBillingMonth(subscription, dependencies.clock.getCurrentTime());
  return {
    periodKey: `${subscription.originalTransactionId}:${startsAt.toISOString()}`,
    freeUserId: null,
    generationLimit: GENERATION_LIMITS[subscription.tier],
    resetsAt: endsAt.toISOString(),
  };
}

function toGenerationUsage({ generationLimit, resetsAt }: QuotaPeriod, generationCount: number): GenerationUsage {
  return { generationCount, generationLimit, resetsAt };
}

export async function getGenerationUsage(dependencies: UsageDependencies, userId: string): Promise<GenerationUsage> {
  const period = await getQuotaPeriod(dependencies, userId);
  return toGenerationUsage(period, await getGenerationCount(dependencies.database, period.periodKey));
}

function reserveGeneration(
  { database, clock }: UsageDependencies,
  period: QuotaPeriod,
  key: GenerationKey,
): Promise<Reservation> {
  const { periodKey, freeUserId, generationLimit } = period;
  return runUserTransaction(database, key.userId, async (transaction) => {
    const generationCount = await lockQuotaPeriod(transaction, periodKey, freeUserId);
    const now = clock.getCurrentTime();
    const {
      reply,
      reservedUntil,
      completionCount = 0,
    } = (await findGeneration(transaction, key.userId, key.idempotencyKey)) ?? {};
    if (reply) return { status: 'completed', reply, generationCount };
    if (reservedUntil && reservedUntil > now)
      throw new ApiError('unavailable', 'A request with this idempotencyKey is in progress');
    if (completionCount >= MAX_COMPLETION_COUNT)
      throw new ApiError('conflict', 'The reply for this idempotencyKey has expired');

    const isCharged = completionCount > 0;
    if (!isCharged && generationCount >= generationLimit)
      throw new ApiError('quotaExceeded', `All ${generationLimit} generations of the period are used`, {
        remainingCount: 0,
      });
    // A reservation can still fail or expire, so the client must retry instead of showing the limit.
    if (!isCharged && generationCount + (await countReservations(transaction, periodKey, now)) >= generationLimit)
      throw new ApiError('rateLimited', 'Requests in progress have reserved the remaining generations');
    const attemptId = randomUUID();
    await upsertReservation(transaction, {
      ...key,
      periodKey,
      attemptId,
      reservedUntil: new Date(now.getTime() + RESERVATION_LIFETIME_MS),
      updatedAt: now,
    });
    return { status: 'reserved', attemptId };
  });
}

/** Stores the reply, charges its first completion, and returns the period's count. */
function completeGeneration(
  { database }: UsageDependencies,
  period: QuotaPeriod,
  { userId, attemptId, reply }: { userId: string; attemptId: string; reply: string },
): Promise<number> {
  return runUserTransaction(database, userId, async (transaction) => {
    const generationCount = await lockQuotaPeriod(transaction, period.periodKey, period.freeUserId);
    if ((await completeAttempt(transaction, attemptId, reply)) !== 1) return generationCount;
    await setGenerationCount(transaction, period.periodKey, generationCount + 1);
    return generationCount + 1;
  });
}

/**
 * Reserves one generation, calls `generateReply` without holding a database connection, and charges
 * only when it succeeds. A repeated `key` returns the stored reply.
 */
export async function runWithinQuota<Reply extends object>(
  dependencies: UsageDependencies,
  key: GenerationKey,
  generateReply: () => Promise<Reply>,
): Promise<Reply & { generationUsage: GenerationUsage }> {
  const period = await getQuotaPeriod(dependencies, key.userId);
  const reservation = await reserveGeneration(dependencies, period, key);
  if (reservation.status === 'completed') {
    return {
      ...(JSON.parse(reservation.reply) as Reply),
      generationUsage: toGenerationUsage(period, reservation.generationCount),
    };
  }
  try {
    const reply = await generateReply();
    const generationCount = await completeGeneration(dependencies, period, {
      userId: key.userId,
      attemptId: reservation.attemptId,
      reply: JSON.stringify(reply),
    });
    return { ...reply, generationUsage: toGenerationUsage(period, generationCount) };
  } catch (error) {
    await releaseAttempt(dependencies.database, reservation.attemptId);
    throw error;
  }
}

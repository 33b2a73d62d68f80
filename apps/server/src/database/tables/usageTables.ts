import type { Generated } from 'kysely';

export type UsageTables = {
  lifetimeCounts: { userId: string; ideaCount: number; firstCutCount: number };
  quotaPeriods: {
    periodKey: string;
    /** Set for the free period only. A paid period belongs to its subscription, and outlives the account. */
    userId: string | null;
    generationCount: Generated<number>;
  };
  /** One row per idempotency key. It never holds the request. */
  generations: {
    userId: string;
    idempotencyKey: string;
    periodKey: string;
    attemptId: string;
    /** Set while a model call runs. It expires, so a killed process leaves no charge. */
    reservedUntil: Date | null;
    /** Only the first completion is charged. */
    completionCount: Generated<number>;
    /** JSON; deleted after 24 hours. */
    reply: string | null;
    updatedAt: Date;
  };
};

import type { Kysely } from 'kysely';
import type { AuthTables } from './tables/authTables.ts';
import type { BillingTables } from './tables/billingTables.ts';
import type { LinkedAccountTables } from './tables/linkedAccountTables.ts';
import type { MediaTables } from './tables/mediaTables.ts';
import type { MetricsTables } from './tables/metricsTables.ts';
import type { NotificationsTables } from './tables/notificationsTables.ts';
import type { PostTables } from './tables/postTables.ts';
import type { ReferralTables } from './tables/referralTables.ts';
import type { ReviewTables } from './tables/reviewTables.ts';
import type { UsageTables } from './tables/usageTables.ts';

/** Tables and columns are camelCase here and snake_case in PostgreSQL. */
export type Tables = AuthTables &
  BillingTables &
  UsageTables &
  LinkedAccountTables &
  MediaTables &
  PostTables &
  ReferralTables &
  NotificationsTables &
  MetricsTables &
  ReviewTables;

/** A connection pool or a transaction. */
export type Database = Kysely<Tables>;

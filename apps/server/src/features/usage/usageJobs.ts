import dayjs from 'dayjs';
import { deleteGenerationsBefore, deleteRepliesBefore } from './usageRepository.ts';
import type { UsageDependencies } from './usageService.ts';

const REPLY_RETENTION_HOURS = 24;
const IDEMPOTENCY_KEY_RETENTION_DAYS = 90;

export async function deleteExpiredGenerations({ database, clock }: UsageDependencies): Promise<void> {
  const now = dayjs(clock.getCurrentTime());
  await deleteRepliesBefore(database, now.subtract(REPLY_RETENTION_HOURS, 'hour').toDate());
  await deleteGenerationsBefore(database, now.subtract(IDEMPOTENCY_KEY_RETENTION_DAYS, 'day').toDate());
}

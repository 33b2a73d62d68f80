import { PgBoss } from 'pg-boss';
import type { Logger } from 'pino';

export async function startJobQueue(databaseUrl: string, logger: Logger): Promise<PgBoss> {
  const jobQueue = new PgBoss({
    connectionString: databaseUrl,
    useListenNotify: true,
    // With the default intervals, a killed worker's job stays active for 15 minutes.
    superviseIntervalSeconds: 2,
    monitorIntervalSeconds: 2,
    // By default finished jobs, which can hold user text, are deleted once a day, whatever their `deleteAfterSeconds`.
    maintenanceIntervalSeconds: 60,
  });
  jobQueue.on('error', (error) => {
    logger.error({ err: error }, 'Job queue operation failed');
  });
  return jobQueue.start();
}

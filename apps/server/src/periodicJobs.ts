import type { ServerDependencies } from './buildServer.ts';
import { deleteExpiredCredentials } from './features/auth/authRepository.ts';
import { deleteExpiredAuthorizations } from './features/linked-accounts/linkAuthorizationsRepository.ts';
import { renewLinks } from './features/linked-accounts/renewLinks.ts';
import { sendRelinkWarnings } from './features/linked-accounts/sendRelinkWarnings.ts';
import { deleteUnusedMedia, runDueFileCleanups } from './features/media/mediaJobs.ts';
import { fetchDueMetrics } from './features/metrics/metricsJobs.ts';
import { sweepDuePosts } from './features/publishing/publishingJobs.ts';
import { purgeDisconnectedAccounts } from './features/publishing/purgeDisconnectedAccounts.ts';
import { deleteOldReviewLinks } from './features/review/reviewJobs.ts';
import { deleteExpiredGenerations } from './features/usage/usageJobs.ts';
import type { PeriodicJob } from './jobs/startPeriodicJob.ts';

export const PERIODIC_JOBS: PeriodicJob<ServerDependencies>[] = [
  { queueName: 'sweep-due-posts', cronExpression: '* * * * *', runJob: sweepDuePosts },
  { queueName: 'delete-unused-media', cronExpression: '* * * * *', runJob: deleteUnusedMedia },
  { queueName: 'send-relink-warnings', cronExpression: '*/5 * * * *', runJob: sendRelinkWarnings },
  { queueName: 'delete-expired-generations', cronExpression: '*/10 * * * *', runJob: deleteExpiredGenerations },
  { queueName: 'fetch-due-metrics', cronExpression: '*/15 * * * *', runJob: fetchDueMetrics },
  {
    queueName: 'delete-expired-credentials',
    cronExpression: '0 * * * *',
    runJob: ({ database, clock }) => deleteExpiredCredentials(database, clock.getCurrentTime()),
  },
  {
    queueName: 'delete-expired-link-authorizations',
    cronExpression: '20 * * * *',
    runJob: ({ database, clock }) => deleteExpiredAuthorizations(database, clock.getCurrentTime()),
  },
  { queueName: 'run-due-file-cleanups', cronExpression: '30 * * * *', runJob: runDueFileCleanups },
  { queueName: 'delete-old-review-links', cronExpression: '45 * * * *', runJob: deleteOldReviewLinks },
  { queueName: 'purge-disconnected-accounts', cronExpression: '50 * * * *', runJob: purgeDisconnectedAccounts },
  { queueName: 'renew-links', cronExpression: '40 3 * * *', runJob: renewLinks },
];

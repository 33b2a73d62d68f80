import { startPeriodicJob, type JobDependencies } from '../../jobs/startPeriodicJob.ts';
import { renewLinks, type LinkedAccountsDependencies } from './accountTokensService.ts';
import { deleteExpiredAuthorizations } from './linkedAccountsRepository.ts';
import { sendRelinkWarnings } from './sendRelinkWarnings.ts';

export async function startLinkedAccountsJobs(
  dependencies: LinkedAccountsDependencies & JobDependencies,
): Promise<void> {
  await startPeriodicJob(dependencies, {
    queueName: 'delete-expired-link-authorizations',
    cronExpression: '20 * * * *',
    runJob: () => deleteExpiredAuthorizations(dependencies.database, dependencies.clock.getCurrentTime()),
  });
  await startPeriodicJob(dependencies, {
    queueName: 'renew-links',
    cronExpression: '40 3 * * *',
    runJob: () => renewLinks(dependencies),
  });
  await startPeriodicJob(dependencies, {
    queueName: 'send-relink-warnings',
    cronExpression: '*/5 * * * *',
    runJob: () => sendRelinkWarnings(dependencies),
  });
}

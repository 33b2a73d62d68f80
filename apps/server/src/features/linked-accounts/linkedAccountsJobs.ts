import { startPeriodicJob, type JobDependencies } from '../../jobs/startPeriodicJob.ts';
import { renewExpiringLinks, type LinkedAccountsDependencies } from './accountTokensService.ts';
import { deleteExpiredAuthorizations } from './linkedAccountsRepository.ts';

export async function startLinkedAccountsJobs(
  dependencies: LinkedAccountsDependencies & JobDependencies,
): Promise<void> {
  await startPeriodicJob(dependencies, {
    queueName: 'delete-expired-link-authorizations',
    cronExpression: '20 * * * *',
    runJob: () => deleteExpiredAuthorizations(dependencies.database, dependencies.clock.getCurrentTime()),
  });
  await startPeriodicJob(dependencies, {
    queueName: 'renew-expiring-links',
    cronExpression: '40 3 * * *',
    runJob: () => renewExpiringLinks(dependencies),
  });
}

import { startPeriodicJob, type JobDependencies } from '../../jobs/startPeriodicJob.ts';
import { deleteExpiredCredentials } from './authRepository.ts';
import type { AuthDependencies } from './authService.ts';

export function startAuthJobs(dependencies: AuthDependencies & JobDependencies): Promise<void> {
  return startPeriodicJob(dependencies, {
    queueName: 'delete-expired-credentials',
    cronExpression: '0 * * * *',
    runJob: () => deleteExpiredCredentials(dependencies.database, dependencies.clock.getCurrentTime()),
  });
}

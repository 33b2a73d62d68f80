import type { GenerationUsage } from '@creator/contracts/usageApi';
import type { ApiResult } from '../../api/createApiClient.ts';
import type { AppRuntime } from '../AppRuntime.ts';
import { syncBilling } from '../billing/syncBilling.ts';
import { syncUsage } from '../billing/syncUsage.ts';

/** Updates `account.generationUsage` from the result of a generation route. */
export async function saveGenerationUsage(
  runtime: AppRuntime,
  result: ApiResult<{ generationUsage: GenerationUsage }>,
): Promise<void> {
  const { store, services } = runtime;
  if (result.status === 'succeeded') {
    store.updateValue('account', (account) => {
      account.generationUsage = result.data.generationUsage;
    });
  } else if (result.status === 'failed' && result.error.code === 'quotaExceeded') {
    store.updateValue('account', ({ generationUsage }) => {
      if (generationUsage) generationUsage.generationCount = generationUsage.generationLimit;
    });
    // The stored tier and limit are outdated too when the refusal comes from a lapsed subscription.
    await syncBilling(runtime).catch(services.errorReporter.reportError);
    await syncUsage(runtime);
  }
}

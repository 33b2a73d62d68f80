import { syncUsageRoute } from '@creator/contracts/usageApi';
import type { AppRuntime } from '../AppRuntime.ts';

export async function syncUsage({ api, store }: AppRuntime): Promise<void> {
  const result = await api.sendRequest(syncUsageRoute, { body: store.getState().lifetimeCounts });
  if (result.status !== 'succeeded') return;
  const { lifetimeCounts, generationUsage } = result.data;
  store.updateValue('lifetimeCounts', (counts) => {
    counts.ideaCount = Math.max(counts.ideaCount, lifetimeCounts.ideaCount);
    counts.firstCutCount = Math.max(counts.firstCutCount, lifetimeCounts.firstCutCount);
  });
  store.updateValue('account', (account) => {
    account.generationUsage = generationUsage;
  });
}

import { listLinkedAccountsRoute } from '@creator/contracts/linkedAccountsApi';
import type { AppRuntime } from '../AppRuntime.ts';

export async function syncPublishing({ api, store }: AppRuntime): Promise<void> {
  const result = await api.sendRequest(listLinkedAccountsRoute, {});
  if (result.status !== 'succeeded') return;
  store.updateValue('account', (account) => {
    Object.assign(account, result.data);
  });
}

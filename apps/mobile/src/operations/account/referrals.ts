import { enterReferralCodeRoute, getReferralRoute, type Referral } from '@creator/contracts/referralsApi';
import type { AppRuntime } from '../AppRuntime.ts';
import { sendWithSession, type SessionResult } from './sendWithSession.ts';

function saveReferral({ store }: AppRuntime, referral: Referral): void {
  store.updateValue('account', (account) => {
    account.referral = referral;
  });
}

/** Needs an active session. */
export async function syncReferral(runtime: AppRuntime): Promise<void> {
  const result = await runtime.api.sendRequest(getReferralRoute, {});
  if (result.status === 'succeeded') saveReferral(runtime, result.data);
}

export async function enterReferralCode(runtime: AppRuntime, code: string): Promise<SessionResult<Referral>> {
  const result = await sendWithSession(runtime, () =>
    runtime.api.sendRequest(enterReferralCodeRoute, { body: { code } }),
  );
  if (result.status === 'succeeded') saveReferral(runtime, result.data);
  return result;
}

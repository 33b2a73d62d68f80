import type { Referral } from '@creator/contracts/referralsApi';
import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { useActionRunner } from '../../../design-system/useActionRunner.ts';
import { hasActiveSession } from '../../../domain/account.ts';
import { syncReferral } from '../../../operations/account/referrals.ts';
import { useRuntime } from '../../../operations/useRuntime.ts';
import { useAppState } from '../../../store/useAppState.ts';

type ReferralState = { referral: Referral | null; isLoading: boolean; loadReferral: () => Promise<void> };

/** The stored referral, loaded again whenever the screen comes into view while the user is signed in and online. */
export function useReferral(): ReferralState {
  const runtime = useRuntime();
  const runAction = useActionRunner();
  const referral = useAppState(({ account }) => account?.referral ?? null);
  const canLoad = useAppState(({ account, isOnline }) => isOnline && hasActiveSession(account));
  const [isLoading, setIsLoading] = useState(canLoad);

  const loadReferral = useCallback(async () => {
    setIsLoading(true);
    await syncReferral(runtime).finally(() => setIsLoading(false));
  }, [runtime]);

  useFocusEffect(
    useCallback(() => {
      if (canLoad) runAction(loadReferral);
    }, [canLoad, runAction, loadReferral]),
  );

  return { referral, isLoading, loadReferral };
}

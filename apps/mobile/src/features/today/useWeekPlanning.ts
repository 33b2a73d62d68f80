import { useEffect } from 'react';
import { useActionRunner } from '../../design-system/useActionRunner.ts';
import { useCurrentTime } from '../../device/system/useCurrentTime.ts';
import { getLocalDate } from '../../domain/localDate.ts';
import { ensureWeekPlans } from '../../operations/planning/updateWeekPlans.ts';
import { useRuntime } from '../../operations/useRuntime.ts';
import { selectProfile } from '../../store/selectors.ts';
import { useAppState } from '../../store/useAppState.ts';

/** Plans missing weeks at launch, on each new day and when the active brand changes. */
export function useWeekPlanning(): void {
  const runtime = useRuntime();
  const runAction = useActionRunner();
  const today = getLocalDate(useCurrentTime());
  const brandId = useAppState((state) => selectProfile(state).activeBrandId);

  useEffect(() => {
    runAction(() => ensureWeekPlans(runtime));
  }, [runtime, runAction, today, brandId]);
}

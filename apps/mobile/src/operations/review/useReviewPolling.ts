import { getReviewLinkStatus } from '@creator/contracts/reviewRules';
import { useEffect } from 'react';
import { useCurrentTime } from '../../device/system/useCurrentTime.ts';
import { hasActiveSession } from '../../domain/account.ts';
import { useAppState } from '../../store/useAppState.ts';
import { useRuntime } from '../useRuntime.ts';
import { selectCutReviewLinks } from './selectCutReviewLinks.ts';
import { syncReviewLinks } from './syncReviewLinks.ts';

const POLLING_INTERVAL_MS = 10_000;

/** Syncs while the cut has an active link, so that comments also arrive when notifications are off. */
export function useReviewPolling(cutId: string): void {
  const runtime = useRuntime();
  const now = useCurrentTime();
  const shouldPoll = useAppState(
    (state) =>
      state.isOnline &&
      hasActiveSession(state.account) &&
      selectCutReviewLinks(state, cutId).some((reviewLink) => getReviewLinkStatus(reviewLink, now) === 'active'),
  );

  useEffect(() => {
    if (!shouldPoll) return undefined;
    const { appState, errorReporter } = runtime.services;
    function pollReviewLinks(): void {
      if (appState.isInForeground()) syncReviewLinks(runtime).catch(errorReporter.reportError);
    }
    pollReviewLinks();
    const timer = setInterval(pollReviewLinks, POLLING_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [runtime, shouldPoll]);
}

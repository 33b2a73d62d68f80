import { getCreatorInfoRoute, type CreatorInfo } from '@creator/contracts/linkedAccountsApi';
import { useEffect, useState } from 'react';
import { syncLinkedAccounts } from '../../../operations/publishing/syncPublishing.ts';
import { useRuntime } from '../../../operations/useRuntime.ts';

export type CreatorInfoQuery = { creatorInfo: CreatorInfo | null; isLoading: boolean; reloadInfo: () => void };

/** Loads TikTok's creator info each time the screen opens, as TikTok requires. A failed load repeats on reconnecting. */
export function useCreatorInfo(linkedAccountId: string | undefined): CreatorInfoQuery {
  const runtime = useRuntime();
  const [attemptCount, setAttemptCount] = useState(0);
  const [reply, setReply] = useState<{ requestKey: string; creatorInfo: CreatorInfo | null } | null>(null);
  const requestKey = `${linkedAccountId ?? ''}/${attemptCount}`;

  useEffect(() => {
    if (linkedAccountId === undefined) return undefined;
    const abortController = new AbortController();
    const { signal } = abortController;
    const loadCreatorInfo = async (): Promise<void> => {
      const result = await runtime.api.sendRequest(getCreatorInfoRoute, { params: { linkedAccountId }, signal });
      if (signal.aborted) return;
      setReply({ requestKey, creatorInfo: result.status === 'succeeded' ? result.data : null });
      // A refusal can mean that the link has expired or is gone.
      if (result.status === 'failed') await syncLinkedAccounts(runtime);
    };
    loadCreatorInfo().catch(runtime.services.errorReporter.reportError);
    return () => abortController.abort();
  }, [runtime, linkedAccountId, requestKey]);

  const hasFailed = reply?.creatorInfo === null;
  useEffect(() => {
    if (!hasFailed) return undefined;
    return runtime.store.subscribe((state, previousState) => {
      if (state.isOnline && !previousState.isOnline) setAttemptCount((count) => count + 1);
    });
  }, [runtime, hasFailed]);

  const isLoading = reply?.requestKey !== requestKey;
  return {
    isLoading,
    creatorInfo: isLoading ? null : reply.creatorInfo,
    reloadInfo: () => setAttemptCount(attemptCount + 1),
  };
}

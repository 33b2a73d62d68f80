import { useState } from 'react';

type PendingAction = { isPending: boolean; startAction: () => Promise<void> };

/** Tracks whether `action` is running, and ignores a second start while it is. */
export function usePendingAction(action: () => Promise<unknown>): PendingAction {
  const [isPending, setIsPending] = useState(false);

  async function startAction(): Promise<void> {
    if (isPending) return;
    setIsPending(true);
    await action().finally(() => setIsPending(false));
  }

  return { isPending, startAction };
}

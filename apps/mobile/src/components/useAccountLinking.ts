import { PLATFORM_NAMES } from '@creator/contracts/platforms';
import { useState } from 'react';
import { toast } from 'sonner-native';
import type { LinkTarget } from '../domain/linkedAccount.ts';
import { linkAccount, type LinkOutcome } from '../operations/publishing/linkAccount.ts';
import { useRuntime } from '../operations/useRuntime.ts';

type AccountLinking = {
  isLinking: boolean;
  startLinking: () => Promise<void>;
};

function describeLinkFailure(outcome: LinkOutcome, platformName: string): string {
  if (outcome.status === 'denied') return `${platformName} wasn’t linked, because access wasn’t allowed.`;
  if (outcome.status === 'failed') return outcome.error.userMessage ?? `Couldn’t link ${platformName}. Try again.`;
  return 'Can’t reach the server. Check your connection and try again.';
}

/** Links an account, and tells the user how that ended. */
export function useAccountLinking(target: LinkTarget): AccountLinking {
  const runtime = useRuntime();
  const [isLinking, setIsLinking] = useState(false);
  const platformName = PLATFORM_NAMES[target.platform];

  async function startLinking(): Promise<void> {
    if (isLinking) return;
    setIsLinking(true);
    const outcome = await linkAccount(runtime, target).finally(() => setIsLinking(false));
    if (outcome.status === 'cancelled') return;
    if (outcome.status !== 'linked') {
      runtime.services.playHaptic('error');
      toast.error(describeLinkFailure(outcome, platformName));
      return;
    }
    runtime.services.playHaptic('success');
    toast.success(`Linked ${outcome.linkedAccount.handle} on ${platformName}`);
  }

  return { isLinking, startLinking };
}

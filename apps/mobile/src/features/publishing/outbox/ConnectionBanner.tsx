import CloudOff from 'lucide-react-native/icons/cloud-off';
import LogIn from 'lucide-react-native/icons/log-in';
import type { ReactNode } from 'react';
import { StatusBanner } from '../../../design-system/StatusBanner.tsx';
import { hasActiveSession } from '../../../domain/account.ts';
import { formatCount } from '../../../domain/formatCount.ts';
import { requireSession } from '../../../operations/account/requireSession.ts';
import { selectUserRequests } from '../../../operations/request-queue/useRequestStatus.ts';
import { useRuntime } from '../../../operations/useRuntime.ts';
import { useAppState } from '../../../store/useAppState.ts';

/** Says why nothing is being sent: there is no session, or no connection to the server. */
export function ConnectionBanner(): ReactNode {
  const runtime = useRuntime();
  const isSignedIn = useAppState((state) => hasActiveSession(state.account));
  const isSending = useAppState((state) => state.isOnline && state.requestProgress.size > 0);
  const pendingCount = useAppState((state) => selectUserRequests(state).filter(({ failure }) => !failure).length);

  if (!isSignedIn) {
    return (
      <StatusBanner
        severity="warning"
        icon={LogIn}
        title="You’re signed out"
        message="Scheduled posts still go out. Sign in to send changes and see results."
        action={{ label: 'Sign in', onPress: () => requireSession(runtime) }}
      />
    );
  }
  if (isSending || pendingCount === 0) return null;
  return (
    <StatusBanner
      severity="warning"
      icon={CloudOff}
      title="Offline — queued"
      message={`${formatCount(pendingCount, 'thing')} will send when you’re back.`}
    />
  );
}

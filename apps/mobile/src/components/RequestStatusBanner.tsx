import CloudOff from 'lucide-react-native/icons/cloud-off';
import LogIn from 'lucide-react-native/icons/log-in';
import type { ReactNode } from 'react';
import { StatusBanner } from '../design-system/StatusBanner.tsx';
import { requireSession } from '../operations/account/requireSession.ts';
import type { RequestStatus } from '../operations/request-queue/useRequestStatus.ts';
import { useRuntime } from '../operations/useRuntime.ts';

type RequestStatusBannerProps = {
  status: RequestStatus | null;
  /** What happens when the connection returns. */
  queuedMessage: string;
};

/** Says why a queued request is waiting. It draws nothing for a request that is sending or has failed. */
export function RequestStatusBanner({ status, queuedMessage }: RequestStatusBannerProps): ReactNode {
  const runtime = useRuntime();
  if (status?.state === 'queued')
    return <StatusBanner severity="warning" icon={CloudOff} title="Offline — queued" message={queuedMessage} />;
  if (status?.state !== 'signInRequired') return null;
  return (
    <StatusBanner
      severity="warning"
      icon={LogIn}
      title="Sign in again to continue"
      action={{ label: 'Sign in', onPress: () => requireSession(runtime) }}
    />
  );
}

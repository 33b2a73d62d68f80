import CircleAlert from 'lucide-react-native/icons/circle-alert';
import PenLine from 'lucide-react-native/icons/pen-line';
import type { ReactNode } from 'react';
import { RequestStatusBanner } from '../../../components/RequestStatusBanner.tsx';
import { StatusBanner } from '../../../design-system/StatusBanner.tsx';
import type { Action } from '../../../design-system/useActionRunner.ts';
import { cancelGeneration } from '../../../operations/generation/requestGeneration.ts';
import type { RequestStatus } from '../../../operations/request-queue/useRequestStatus.ts';
import { useRuntime } from '../../../operations/useRuntime.ts';

export function DraftGenerationBanner({ status, onRetry }: { status: RequestStatus; onRetry: Action }): ReactNode {
  const runtime = useRuntime();
  switch (status.state) {
    case 'sending':
      return (
        <StatusBanner
          severity="neutral"
          icon={PenLine}
          title="Writing your posts…"
          action={{ label: 'Stop', onPress: () => cancelGeneration(runtime, status.requestId) }}
        />
      );
    case 'failed':
      return (
        <StatusBanner
          severity="danger"
          icon={CircleAlert}
          title={status.error.code === 'quotaExceeded' ? 'You’re out of generations' : 'No drafts came through'}
          message="That didn’t use a generation."
          action={{ label: 'Try again', onPress: onRetry }}
        />
      );
    default:
      return <RequestStatusBanner status={status} queuedMessage="Anything you write meanwhile is kept." />;
  }
}

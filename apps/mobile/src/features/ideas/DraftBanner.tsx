import PencilLine from 'lucide-react-native/icons/pencil-line';
import type { ReactNode } from 'react';
import { StatusBanner } from '../../design-system/StatusBanner.tsx';
import { hasPendingRecording } from '../../domain/captureDraft.ts';
import { startCapture } from '../../operations/capture/startCapture.ts';
import { useRuntime } from '../../operations/useRuntime.ts';
import { useAppState } from '../../store/useAppState.ts';

/** Leads back to a memo or typed idea that was not saved. */
export function DraftBanner(): ReactNode {
  const runtime = useRuntime();
  const hasDraft = useAppState(({ captureDraft }) => captureDraft !== null && !hasPendingRecording(captureDraft));
  if (!hasDraft) return null;
  return (
    <StatusBanner
      severity="warning"
      icon={PencilLine}
      title="You have an unsaved idea"
      action={{ label: 'Finish it', onPress: () => startCapture(runtime, { mode: 'text' }) }}
    />
  );
}

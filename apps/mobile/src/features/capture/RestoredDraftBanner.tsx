import PencilLine from 'lucide-react-native/icons/pencil-line';
import type { ReactNode } from 'react';
import { StatusBanner } from '../../design-system/StatusBanner.tsx';
import { discardDraft } from '../../operations/capture/captureDraft.ts';
import { requireIdeaQuota } from '../../operations/capture/startCapture.ts';
import { useRuntime } from '../../operations/useRuntime.ts';
import type { CaptureSession } from './useCaptureSession.ts';

export function RestoredDraftBanner({ session }: { session: CaptureSession }): ReactNode {
  const runtime = useRuntime();

  async function startNewIdea(): Promise<void> {
    if (!(await requireIdeaQuota(runtime))) return;
    const isConfirmed = await runtime.services.dialogs.confirmAction({
      title: 'Start a new idea?',
      message: 'This unsaved one will be deleted.',
      confirmLabel: 'Delete and start',
      isDestructive: true,
    });
    if (!isConfirmed) return;
    discardDraft(runtime);
    await session.restartCapture();
  }

  return (
    <StatusBanner
      severity="neutral"
      icon={PencilLine}
      title="Your unsaved idea"
      message="It’s just as you left it."
      action={{ label: 'Start new', onPress: startNewIdea }}
    />
  );
}

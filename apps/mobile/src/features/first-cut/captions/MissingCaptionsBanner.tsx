import CaptionsOff from 'lucide-react-native/icons/captions-off';
import type { ReactNode } from 'react';
import { StatusBanner } from '../../../design-system/StatusBanner.tsx';
import { usePermission } from '../../../device/system/usePermission.ts';
import type { TranscriptStatus } from '../../../domain/cut.ts';
import { useRuntime } from '../../../operations/useRuntime.ts';
import { rebuildCut } from '../editor/rebuildCut.ts';
import { useCutEditor } from '../editor/useCutEditor.ts';

const MESSAGES: Record<Exclude<TranscriptStatus, 'transcribed'>, string> = {
  noWords: 'We couldn’t hear any words in this take.',
  modelNotInstalled: 'Go online once so your iPhone can download this language.',
  unsupportedLocale: 'Your iPhone can’t transcribe this language yet.',
  permissionDenied: 'Speech recognition was off when this cut was made.',
  failed: 'Transcribing this take didn’t work.',
};

/** Says why a cut has no captions, and offers the remedy where there is one. */
export function MissingCaptionsBanner(): ReactNode {
  const runtime = useRuntime();
  const editor = useCutEditor();
  const permission = usePermission('speechRecognition');
  const status = editor.cut.takeAnalyses
    .map((analysis) => analysis.transcriptStatus)
    .find((candidate) => candidate !== 'transcribed');
  if (!status) return null;

  const needsSettings = status === 'permissionDenied' && permission.status === 'denied';
  const action = needsSettings
    ? { label: 'Settings', onPress: runtime.services.permissions.openSettings }
    : { label: 'Try again', onPress: () => rebuildCut(runtime, editor) };
  const hasRemedy = status !== 'noWords' && status !== 'unsupportedLocale';
  return (
    <StatusBanner
      severity="warning"
      icon={CaptionsOff}
      title="No captions"
      message={MESSAGES[status]}
      action={hasRemedy ? action : undefined}
    />
  );
}

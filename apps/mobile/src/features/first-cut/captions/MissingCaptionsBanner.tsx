import CaptionsOff from 'lucide-react-native/icons/captions-off';
import type { ReactNode } from 'react';
import { StatusBanner } from '../../../design-system/StatusBanner.tsx';
import { usePermission } from '../../../device/system/usePermission.ts';
import { listPlayedAnalyses, type TranscriptStatus } from '../../../domain/cut.ts';
import { runIdeaEdit } from '../../../operations/brands/runIdeaEdit.ts';
import { getTake } from '../../../operations/first-cut/findCut.ts';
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
  const analysis = listPlayedAnalyses(editor.cut).find(({ transcriptStatus }) => transcriptStatus !== 'transcribed');
  if (!analysis || analysis.transcriptStatus === 'transcribed') return null;
  const { transcriptStatus: status, takeId } = analysis;
  const { reshootTarget } = getTake(editor.idea, takeId);

  async function processAgain(): Promise<void> {
    if (reshootTarget) runtime.navigation.navigate('FirstCutProcessing', { ideaId: editor.idea.id, takeId });
    else await rebuildCut(runtime, editor);
  }

  const needsSettings = status === 'permissionDenied' && permission.status === 'denied';
  const action = needsSettings
    ? { label: 'Settings', onPress: runtime.services.permissions.openSettings }
    : { label: 'Try again', onPress: () => runIdeaEdit(runtime, editor.idea.id, processAgain) };
  const hasRemedy = status !== 'noWords' && status !== 'unsupportedLocale';
  return (
    <StatusBanner
      severity="warning"
      icon={CaptionsOff}
      title={reshootTarget ? `No captions in beat ${reshootTarget.beatIndex + 1}` : 'No captions'}
      message={MESSAGES[status]}
      action={hasRemedy ? action : undefined}
    />
  );
}

import AudioLines from 'lucide-react-native/icons/audio-lines';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactNode } from 'react';
import { StatusBanner } from '../../../design-system/StatusBanner.tsx';
import { listPlayedAnalyses } from '../../../domain/cut.ts';
import { useCutEditor } from '../editor/useCutEditor.ts';

/** Says why a cut still has its pauses, or why it has no removals at all. */
export function RemovalBanner({ hasRemovals }: { hasRemovals: boolean }): ReactNode {
  const analyses = listPlayedAnalyses(useCutEditor().cut);
  const noisyTakeCount = analyses.filter(({ isTooNoisy }) => isTooNoisy).length;
  if (noisyTakeCount === 0) {
    return !hasRemovals && <StatusBanner severity="success" icon={CircleCheck} title="There was nothing to cut" />;
  }
  return (
    <StatusBanner
      severity="warning"
      icon={AudioLines}
      title={noisyTakeCount === analyses.length ? 'No pauses cut' : 'Some pauses kept'}
      message="The background is nearly as loud as you."
    />
  );
}

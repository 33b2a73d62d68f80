import AudioLines from 'lucide-react-native/icons/audio-lines';
import type { ReactNode } from 'react';
import { StatusBanner } from '../../design-system/StatusBanner.tsx';
import { listPlayedAnalyses } from '../../domain/cut.ts';
import { MissingCaptionsBanner } from './captions/MissingCaptionsBanner.tsx';
import { useCutEditor } from './editor/useCutEditor.ts';

/** Says why a cut has no captions, and why it still has its pauses. */
export function CutBanners(): ReactNode {
  const analyses = listPlayedAnalyses(useCutEditor().cut);
  const noisyTakeCount = analyses.filter(({ isTooNoisy }) => isTooNoisy).length;
  return (
    <>
      <MissingCaptionsBanner />
      {noisyTakeCount > 0 && (
        <StatusBanner
          severity="warning"
          icon={AudioLines}
          title={noisyTakeCount === analyses.length ? 'No pauses cut' : 'Some pauses kept'}
          message="The background is nearly as loud as your voice. Film closer, or somewhere quieter."
        />
      )}
    </>
  );
}

import type { SkTypefaceFontProvider } from '@shopify/react-native-skia';
import { useEffect, useState } from 'react';
import { useServices } from '../../../device/useServices.ts';
import type { TakeAnalysis } from '../../../domain/cut.ts';
import { loadOverlayFonts } from '../../../operations/first-cut/overlays/overlayFonts.ts';
import { readCutAnalysis, type CutAnalysis } from '../../../operations/first-cut/readCutAnalysis.ts';

export type EditorResources = CutAnalysis & { fonts: SkTypefaceFontProvider };

/** Loads a cut's words and waveforms, and the caption fonts. */
export function useEditorResources(takeAnalyses: TakeAnalysis[] | undefined): EditorResources | 'loading' | 'failed' {
  const { files, errorReporter } = useServices();
  const [resources, setResources] = useState<EditorResources | 'loading' | 'failed'>('loading');

  useEffect(() => {
    if (!takeAnalyses) return;
    Promise.all([readCutAnalysis(files, takeAnalyses), loadOverlayFonts()]).then(
      ([analysis, fonts]) => setResources({ ...analysis, fonts }),
      (error: unknown) => {
        errorReporter.reportError(error);
        setResources('failed');
      },
    );
  }, [files, errorReporter, takeAnalyses]);

  return resources;
}

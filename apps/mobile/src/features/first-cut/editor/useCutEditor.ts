import type { Clip, CutSegment } from '@creator/video-editing';
import type { SkTypefaceFontProvider } from '@shopify/react-native-skia';
import { createContext, use } from 'react';
import type { CutTimeline } from '../../../domain/buildCutTimeline.ts';
import type { CutEdit, CutReference } from '../../../domain/cut.ts';
import type { IdeaCut } from '../../../operations/first-cut/findCut.ts';
import type { CutAnalysis } from '../../../operations/first-cut/readCutAnalysis.ts';

export type CutEditor = IdeaCut &
  CutAnalysis & {
    reference: CutReference;
    fonts: SkTypefaceFontProvider;
    timeline: CutTimeline;
    /** The clips with nothing removed. The timeline view is drawn in their output time. */
    originalSegments: CutSegment[];
    /** Shows the paywall first when the idea's brand is read-only, as `replaceClip` does. */
    applyEdit: (changes: Partial<CutEdit>) => void;
    replaceClip: (clipIndex: number, clip: Clip) => void;
  };

export const CutEditorContext = createContext<CutEditor | null>(null);

export function useCutEditor(): CutEditor {
  const editor = use(CutEditorContext);
  if (!editor) throw new Error('useCutEditor requires a CutEditorProvider');
  return editor;
}

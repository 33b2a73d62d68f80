import type { WordsByTakeId } from '@creator/video-editing';
import { useEffect, useMemo, useState } from 'react';
import { useServices } from '../../../device/useServices.ts';
import type { CutExport } from '../../../domain/cut.ts';
import { findExportedVideo, type ExportedVideo } from '../../../domain/exportedVideo.ts';
import { buildSpeechTimeline, type SpeechTimeline } from '../../../domain/insights/buildSpeechTimeline.ts';
import type { Post } from '../../../domain/post.ts';
import { readCutAnalysis } from '../../../operations/first-cut/readCutAnalysis.ts';
import { useAppState } from '../../../store/useAppState.ts';

/** `timeline` is empty for a video whose words are missing or were never transcribed. */
export type PublishedVideo = ExportedVideo & { wordsByTakeId: WordsByTakeId; timeline: SpeechTimeline };

type LoadedWords = { cutExportId: CutExport['id']; wordsByTakeId: WordsByTakeId };

/** The export that the post published, with what is said in it. Null when this phone does not have that export. */
export function usePublishedVideo(post: Post): PublishedVideo | 'loading' | null {
  const { files, errorReporter } = useServices();
  const video = useAppState(({ ideas }) => findExportedVideo(ideas, post.source));
  const [loadedWords, setLoadedWords] = useState<LoadedWords | null>(null);
  const cutExport = video?.cutExport;

  useEffect(() => {
    if (!cutExport) return undefined;
    let isCurrent = true;
    void readCutAnalysis(files, cutExport.edit.takeAnalyses)
      .catch((error: unknown): Pick<LoadedWords, 'wordsByTakeId'> => {
        errorReporter.reportError(error);
        return { wordsByTakeId: new Map() };
      })
      .then(({ wordsByTakeId }) => {
        if (isCurrent) setLoadedWords({ cutExportId: cutExport.id, wordsByTakeId });
      });
    return () => {
      isCurrent = false;
    };
  }, [cutExport, files, errorReporter]);

  return useMemo(() => {
    if (!video) return null;
    if (loadedWords?.cutExportId !== video.cutExport.id) return 'loading';
    const { wordsByTakeId } = loadedWords;
    return { ...video, wordsByTakeId, timeline: buildSpeechTimeline(video.cutExport, wordsByTakeId) };
  }, [video, loadedWords]);
}

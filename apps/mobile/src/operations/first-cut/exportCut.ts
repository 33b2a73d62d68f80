import {
  buildRenderPlan,
  buildSegments,
  calculateOutputDurationMs,
  convertFrameToMs,
  OUTPUT_CHANNEL_COUNT,
  OUTPUT_SAMPLE_RATE,
} from '@creator/video-editing';
import type { Services } from '../../device/Services.ts';
import { buildCutTimeline, type CutTimeline } from '../../domain/buildCutTimeline.ts';
import { areCutEditsEqual, copyCutEdit, type Cut, type CutExport } from '../../domain/cut.ts';
import { getIdeaDirectory, type FilePath } from '../../domain/filePath.ts';
import type { AppRuntime } from '../AppRuntime.ts';
import { createThumbnail } from '../takes/createThumbnail.ts';
import { isVideoMissing } from '../takes/isVideoMissing.ts';
import { listCutTakes, type IdeaCut } from './findCut.ts';
import { writeOverlayImages } from './overlays/writeOverlayImages.ts';
import { readCutAnalysis } from './readCutAnalysis.ts';
import { renderVerifiedVideo } from './renderVerifiedVideo.ts';
import { resolveRenderSegments } from './resolveRenderSegments.ts';
import { runMediaTask, type MediaTask, type MediaTaskResult } from './runMediaTask.ts';
import { writeCutAudio } from './writeCutAudio.ts';

/** About 16 Mbit/s, which 1080p H.264 from an iPhone stays under. */
const VIDEO_BYTES_PER_MS = 2000;
/** Of one 16-bit channel. */
const AUDIO_BYTES_PER_MS = (2 * OUTPUT_SAMPLE_RATE) / 1000;

export type ExportStep = 'audio' | 'overlays' | 'video';

/** `progress` runs from 0 to 1 over all steps. */
export type ExportProgress = { step: ExportStep; progress: number };

const STEP_PROGRESS_RANGES: Record<ExportStep, [number, number]> = {
  audio: [0, 0.15],
  overlays: [0.15, 0.35],
  video: [0.35, 1],
};

type ExportOptions = { signal: AbortSignal; onProgress: (progress: ExportProgress) => void };

/** The export that shows the cut as it is now, when its file still exists. */
export function findCurrentExport({ files }: Services, cut: Cut): CutExport | undefined {
  return cut.exports.find((cutExport) => areCutEditsEqual(cutExport.edit, cut) && !isVideoMissing(files, cutExport));
}

function estimateRequiredByteCount(ideaCut: IdeaCut): number {
  const sourceDurationMs = listCutTakes(ideaCut).reduce((sum, { durationMs }) => sum + durationMs, 0);
  const outputDurationMs = calculateOutputDurationMs(buildSegments(ideaCut.cut.clips));
  const outputBytesPerMs = OUTPUT_CHANNEL_COUNT * AUDIO_BYTES_PER_MS + VIDEO_BYTES_PER_MS;
  return sourceDurationMs * AUDIO_BYTES_PER_MS + outputDurationMs * outputBytesPerMs;
}

/** The time of a frame with the first caption on it. */
function getThumbnailTimeMs({ captionCues: [cue] }: CutTimeline): number {
  return cue ? Math.round(convertFrameToMs((cue.startFrame + cue.endFrame) / 2)) : 0;
}

/** Moves a rendered video into the library and records it. A failure leaves no file behind. */
async function saveExport(
  { services, store }: AppRuntime,
  { idea, cut }: IdeaCut,
  timeline: CutTimeline,
  renderedPath: FilePath,
  signal: AbortSignal,
): Promise<CutExport> {
  const { files } = services;
  const id = services.generateUuid();
  const directory: FilePath = `${getIdeaDirectory(idea.id)}/exports/${id}`;
  const videoPath: FilePath = `${directory}/first-cut.mp4`;
  const timeMs = getThumbnailTimeMs(timeline);
  try {
    await files.moveFile(files.getUri(renderedPath), videoPath);
    const cutExport: CutExport = {
      id,
      createdAt: services.clock.getCurrentTime().toISOString(),
      videoPath,
      thumbnailPath: await createThumbnail(services, { videoPath, timeMs }, `${directory}/thumbnail.jpg`),
      durationMs: calculateOutputDurationMs(timeline.segments),
      byteCount: files.getByteCount(videoPath) ?? 0,
      edit: copyCutEdit(cut),
    };
    signal.throwIfAborted();
    store.updateRecord('ideas', idea.id, (draft) => {
      draft.cuts.find((candidate) => candidate.id === cut.id)?.exports.push(cutExport);
    });
    return cutExport;
  } catch (error) {
    files.deletePath(directory);
    throw error;
  }
}

/** Renders the cut to an MP4 file, unless it is unchanged since an earlier export. A cut's first export counts as one First Cut. */
export async function exportCut(
  runtime: AppRuntime,
  ideaCut: IdeaCut,
  { signal, onProgress }: ExportOptions,
): Promise<MediaTaskResult<CutExport>> {
  const { services, store } = runtime;
  const { files } = services;
  const { idea, cut } = ideaCut;
  const currentExport = findCurrentExport(services, cut);
  if (currentExport) return { status: 'succeeded', value: currentExport };

  const takes = listCutTakes(ideaCut);
  return runMediaTask(
    services,
    { signal, takes, requiredByteCount: estimateRequiredByteCount(ideaCut) },
    async (temporaryDirectory) => {
      function startStep(step: ExportStep): MediaTask {
        const [startProgress, endProgress] = STEP_PROGRESS_RANGES[step];
        const reportProgress = (progress: number): void =>
          onProgress({ step, progress: startProgress + progress * (endProgress - startProgress) });
        reportProgress(0);
        return { services, temporaryDirectory, signal, onProgress: reportProgress };
      }

      const { wordsByTakeId } = await readCutAnalysis(files, cut.takeAnalyses);
      const timeline = buildCutTimeline(idea, cut, wordsByTakeId);
      const audioPath = await writeCutAudio(startStep('audio'), takes, timeline.segments);
      const overlayImages = await writeOverlayImages(startStep('overlays'), timeline, cut.captionSettings);
      const renderedPath: FilePath = `${temporaryDirectory}/output.mp4`;
      const plan = buildRenderPlan({
        segments: resolveRenderSegments(files, takes, timeline.segments, cut.isZoomEnabled),
        overlayImages,
        audioUri: files.getUri(audioPath),
        outputUri: files.prepareOutputUri(renderedPath),
      });
      await renderVerifiedVideo(startStep('video'), plan, renderedPath);

      const cutExport = await saveExport(runtime, ideaCut, timeline, renderedPath, signal);
      if (cut.exports.length === 0) {
        store.updateValue('lifetimeCounts', (counts) => {
          counts.firstCutCount += 1;
        });
      }
      return cutExport;
    },
  );
}

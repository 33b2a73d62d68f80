import {
  calculateWaveformLevels,
  decodePcm16,
  planFirstCut,
  WAV_HEADER_BYTES,
  type Clip,
} from '@creator/video-editing';
import { DEFAULT_CAPTION_SETTINGS } from '../../domain/captionSettings.ts';
import type { Cut, TakeAnalysis } from '../../domain/cut.ts';
import { getIdeaDirectory, type FilePath } from '../../domain/filePath.ts';
import type { Idea } from '../../domain/idea.ts';
import { listTakeBeats } from '../../domain/listTakeBeats.ts';
import type { Take } from '../../domain/take.ts';
import type { AppRuntime } from '../AppRuntime.ts';
import { findCutOfTake } from './findCut.ts';
import { runMediaTask, throwIfAborted, type MediaTaskResult } from './runMediaTask.ts';
import { transcribeTake } from './transcribeTake.ts';

const ANALYSIS_SAMPLE_RATE = 16_000;
const ANALYSIS_BYTES_PER_MS = (2 * ANALYSIS_SAMPLE_RATE) / 1000;
const WAVEFORM_LEVEL_DURATION_MS = 25;

export type ProcessingStep = 'reading' | 'transcribing' | 'planning';

/** `progress` runs from 0 to 1 over all steps. */
export type ProcessingProgress = { step: ProcessingStep; progress: number };

type ProcessingOptions = { signal: AbortSignal; onProgress: (progress: ProcessingProgress) => void };

/** Processing a take again replaces the edits of its cut, and keeps the cut's id, settings and exports. */
function saveCut({ store, services }: AppRuntime, idea: Idea, take: Take, clip: Clip, analysis: TakeAnalysis): Cut {
  const previousCut = findCutOfTake(idea, take.id);
  const cut: Cut = {
    id: services.generateUuid(),
    scriptId: take.scriptId,
    createdAt: services.clock.getCurrentTime().toISOString(),
    captionSettings: store.getState().brands.get(idea.brandId)?.captionSettings ?? DEFAULT_CAPTION_SETTINGS,
    isZoomEnabled: true,
    isOverlayTextEnabled: true,
    exports: [],
    ...previousCut,
    clips: [clip],
    captionEdits: [],
    takeAnalyses: [analysis],
  };
  store.updateRecord('ideas', idea.id, (draft) => {
    draft.cuts = [...draft.cuts.filter(({ id }) => id !== cut.id), cut];
  });
  const exportedWordsPaths = cut.exports.flatMap(({ edit }) => edit.takeAnalyses.map(({ wordsPath }) => wordsPath));
  for (const { wordsPath, waveformPath } of previousCut?.takeAnalyses ?? []) {
    if (exportedWordsPaths.includes(wordsPath)) continue;
    services.files.deletePath(wordsPath);
    services.files.deletePath(waveformPath);
  }
  return cut;
}

/** Transcribes a take, plans its First Cut and saves it. Nothing is saved unless it succeeds. */
export function processTake(
  runtime: AppRuntime,
  idea: Idea,
  take: Take,
  { signal, onProgress }: ProcessingOptions,
): Promise<MediaTaskResult<Cut>> {
  const { files, mediaReader, generateUuid } = runtime.services;
  const { locale } = idea;
  const beats = listTakeBeats(idea, take.id);
  const requiredByteCount = take.durationMs * ANALYSIS_BYTES_PER_MS;

  return runMediaTask(runtime.services, { signal, requiredByteCount }, async (temporaryDirectory) => {
    onProgress({ step: 'reading', progress: 0.05 });
    const audioPath: FilePath = `${temporaryDirectory}/audio.wav`;
    await mediaReader.extractAudio(
      files.getUri(take.videoPath),
      files.prepareOutputUri(audioPath),
      ANALYSIS_SAMPLE_RATE,
    );
    const pcmBytes = await files.readBytes(audioPath, WAV_HEADER_BYTES, files.getByteCount(audioPath) ?? 0);
    const samples = await decodePcm16(pcmBytes, { signal });

    onProgress({ step: 'transcribing', progress: 0.25 });
    const { transcriptStatus, words } = await transcribeTake(runtime, {
      audioUri: files.getUri(audioPath),
      locale,
      beats,
    });

    const plan = await planFirstCut(
      { samples, sampleRate: ANALYSIS_SAMPLE_RATE, words, beats, locale },
      { signal, onProgress: (progress) => onProgress({ step: 'planning', progress: 0.7 + 0.3 * progress }) },
    );
    const levels = calculateWaveformLevels(samples, Math.ceil(take.durationMs / WAVEFORM_LEVEL_DURATION_MS));
    const removedRanges = plan.removedRanges
      .filter(({ startMs }) => startMs < take.durationMs)
      .map(({ startMs, endMs, reason }) => ({
        startMs,
        endMs: Math.min(endMs, take.durationMs),
        reason,
        isRestored: false,
      }));
    const clip = { takeId: take.id, sourceRange: { startMs: 0, endMs: take.durationMs }, removedRanges };

    const directory: FilePath = `${getIdeaDirectory(idea.id)}/analyses/${generateUuid()}`;
    const analysis: TakeAnalysis = {
      takeId: take.id,
      transcriptStatus,
      wordsPath: `${directory}/words.json`,
      waveformPath: `${directory}/waveform.json`,
    };
    try {
      await files.writeText(analysis.wordsPath, JSON.stringify(plan.words));
      await files.writeText(analysis.waveformPath, JSON.stringify(levels.map((level) => Number(level.toFixed(2)))));
      throwIfAborted(signal);
      return saveCut(runtime, idea, take, clip, analysis);
    } catch (error) {
      files.deletePath(directory);
      throw error;
    }
  });
}

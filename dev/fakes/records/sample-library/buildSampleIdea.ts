import { buildSegments, calculateOutputDurationMs, type RemovedRange } from '@creator/video-editing';
import { copyCutEdit, type Cut } from '../../../../apps/mobile/src/domain/cut.ts';
import type { Idea } from '../../../../apps/mobile/src/domain/idea.ts';
import { IDEA_STATUSES, type IdeaStatus } from '../../../../apps/mobile/src/domain/ideaStatus.ts';
import type { Take } from '../../../../apps/mobile/src/domain/take.ts';
import { buildCut } from '../buildCut.ts';
import { buildIdea } from '../buildIdea.ts';
import { buildScript, buildScriptVersion, buildVideoHook } from '../buildScript.ts';
import { buildTake } from '../buildTake.ts';
import { SAMPLE_PATHS } from '../samplePaths.ts';
import type { SampleTopic } from './sampleTopics.ts';

const TAKE_DURATION_MS = 30_570;
const THUMBNAIL_PATHS = [SAMPLE_PATHS.portrait1, SAMPLE_PATHS.portrait2, SAMPLE_PATHS.portrait3];

/** What First Cut removes from the sample take, as `dev/scripts/generateSampleAnalysis.ts` prints it. */
const REMOVED_RANGES: RemovedRange[] = [
  { startMs: 0, endMs: 1420, reason: 'pause' },
  { startMs: 3434, endMs: 3680, reason: 'pause' },
  { startMs: 3680, endMs: 4420, reason: 'filler' },
  { startMs: 8876, endMs: 11_176, reason: 'pause' },
  { startMs: 12_798, endMs: 16_048, reason: 'retake' },
  { startMs: 16_048, endMs: 16_740, reason: 'pause' },
  { startMs: 20_560, endMs: 20_850, reason: 'pause' },
  { startMs: 20_850, endMs: 21_490, reason: 'filler' },
  { startMs: 25_899, endMs: 27_899, reason: 'pause' },
  { startMs: 29_472, endMs: 30_570, reason: 'pause' },
];

function buildExportedCut(take: Take): Cut {
  const { id: takeId, createdAt, videoPath, thumbnailPath } = take;
  const removedRanges = REMOVED_RANGES.map((range) => ({ ...range, isRestored: false }));
  const cut = buildCut(take, {
    createdAt,
    clips: [{ takeId, sourceRange: { startMs: 0, endMs: take.durationMs }, removedRanges }],
    takeAnalyses: [
      {
        takeId,
        transcriptStatus: 'transcribed',
        isTooNoisy: false,
        wordsPath: SAMPLE_PATHS.takeWords,
        waveformPath: SAMPLE_PATHS.takeWaveform,
      },
    ],
  });
  const durationMs = calculateOutputDurationMs(buildSegments(cut.clips));
  const exportedFile = { videoPath, thumbnailPath, durationMs, byteCount: 2_000_000 };
  return { ...cut, exports: [{ id: crypto.randomUUID(), createdAt, ...exportedFile, edit: copyCutEdit(cut) }] };
}

/** An idea that has reached `status`. The preview has one take, so every script, take and cut is of that take. */
export function buildSampleIdea(
  [title, type, summary, series]: SampleTopic,
  status: IdeaStatus,
  createdAt: string,
): Idea {
  const hasReached = (stage: IdeaStatus): boolean => IDEA_STATUSES.indexOf(status) >= IDEA_STATUSES.indexOf(stage);
  const videoHook = buildVideoHook({ type, text: title.endsWith('?') ? title : `${title}.` });
  const script = buildScript({ videoHookId: videoHook.id, currentVersion: buildScriptVersion({ createdAt }) });
  const thumbnailPath = THUMBNAIL_PATHS[new Date(createdAt).getDate() % THUMBNAIL_PATHS.length] ?? null;
  const take = buildTake(script, { createdAt, thumbnailPath, durationMs: TAKE_DURATION_MS });
  return buildIdea({
    createdAt,
    title,
    summary,
    transcript: `${videoHook.text} ${summary}`,
    seriesId: series?.id ?? null,
    videoHooks: hasReached('hooked') ? [videoHook] : [],
    scripts: hasReached('scripted') ? [{ ...script, selectedTakeId: hasReached('filmed') ? take.id : null }] : [],
    takes: hasReached('filmed') ? [take] : [],
    cuts: hasReached('cut') ? [buildExportedCut(take)] : [],
  });
}

import { MIN_SYLLABLE_MS } from '../speech-detection/detectSpeech.ts';
import {
  findGaps,
  findOverlappingRanges,
  intersectRanges,
  mergeRanges,
  sumDurationsMs,
} from '../speech-detection/timeRanges.ts';
import type { RemovedRange, TimeRange } from '../types.ts';
import type { TakeAnalysis } from './TakeAnalysis.ts';

const PADDING_AFTER_SPEECH_MS = 120;
const PADDING_BEFORE_SPEECH_MS = 80;
const JOIN_PAUSE_MS = PADDING_AFTER_SPEECH_MS + PADDING_BEFORE_SPEECH_MS;
/** A shorter saving is not worth a jump in the picture. */
const MIN_PAUSE_CUT_MS = 200;

/** Returns the part of `gap` to cut. Padding that a disfluency denies one side is left on the other side. */
function padGap(gap: TimeRange, disfluencies: RemovedRange[], takeRange: TimeRange): TimeRange {
  const leadingSilenceMs = (disfluencies[0]?.startMs ?? gap.endMs) - gap.startMs;
  const trailingSilenceMs = gap.endMs - (disfluencies.at(-1)?.endMs ?? gap.startMs);
  const leadingPaddingMs = Math.min(
    leadingSilenceMs,
    Math.max(PADDING_AFTER_SPEECH_MS, JOIN_PAUSE_MS - trailingSilenceMs),
  );
  const trailingPaddingMs = Math.min(trailingSilenceMs, JOIN_PAUSE_MS - leadingPaddingMs);
  return {
    startMs: gap.startMs === takeRange.startMs ? gap.startMs : gap.startMs + leadingPaddingMs,
    endMs: gap.endMs === takeRange.endMs ? gap.endMs : gap.endMs - trailingPaddingMs,
  };
}

/** Divides `cut` by reason. A disfluency includes some silence on both sides, so that it sounds whole when restored. */
function splitCutByReason(cut: TimeRange, disfluencies: RemovedRange[]): RemovedRange[] {
  const ranges: RemovedRange[] = [];
  let positionMs = cut.startMs;
  const appendRange = (endMs: number, reason: RemovedRange['reason']): void => {
    ranges.push({ startMs: positionMs, endMs, reason });
    positionMs = endMs;
  };
  const appendPause = (endMs: number): void => {
    if (endMs - positionMs >= MIN_PAUSE_CUT_MS) appendRange(endMs, 'pause');
  };
  for (const [index, { startMs, endMs, reason }] of disfluencies.entries()) {
    appendPause(startMs - PADDING_BEFORE_SPEECH_MS);
    const next = disfluencies[index + 1];
    const silenceEndMs = next ? Math.max(endMs, next.startMs - PADDING_BEFORE_SPEECH_MS) : cut.endMs;
    const paddedEndMs = endMs + PADDING_AFTER_SPEECH_MS;
    appendRange(silenceEndMs - paddedEndMs >= MIN_PAUSE_CUT_MS ? paddedEndMs : silenceEndMs, reason);
  }
  appendPause(cut.endMs);
  return ranges;
}

/** A filler inside a retake is part of that retake. */
function listDisfluencies(fillers: TimeRange[], retakes: TimeRange[]): RemovedRange[] {
  return [
    ...fillers
      .flatMap((filler) => findGaps(retakes, filler))
      .map((range): RemovedRange => ({ ...range, reason: 'filler' })),
    ...retakes.map((range): RemovedRange => ({ ...range, reason: 'retake' })),
  ].sort((left, right) => left.startMs - right.startMs);
}

/** Removes `fillers`, `retakes` and the pauses between the remaining speech. A take with no other speech is not cut. */
export function buildRemovedRanges(
  { activity, transcript, takeRange }: TakeAnalysis,
  fillers: TimeRange[],
  retakes: TimeRange[],
): RemovedRange[] {
  const disfluencies = listDisfluencies(fillers, retakes);
  const speechRanges = activity.isReliable ? mergeRanges([...activity.speechRanges, ...transcript.words]) : [takeRange];
  const keptRanges = speechRanges.flatMap((range) => findGaps(disfluencies, range));
  if (sumDurationsMs(intersectRanges(keptRanges, takeRange)) < MIN_SYLLABLE_MS) return [];
  return findGaps(keptRanges, takeRange).flatMap((gap) => {
    const gapDisfluencies = findOverlappingRanges(disfluencies, gap);
    return splitCutByReason(padGap(gap, gapDisfluencies, takeRange), gapDisfluencies);
  });
}

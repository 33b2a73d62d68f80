import { findGaps, mergeRanges } from '../speech-detection/timeRanges.ts';
import type { TimeRange } from '../types.ts';
import { findFalseStarts } from './findFalseStarts.ts';
import { findScriptRetakes } from './findScriptRetakes.ts';
import type { WordSpan } from './parseTranscript.ts';
import type { TakeAnalysis } from './TakeAnalysis.ts';

/** Enough for imprecise word times, and for a cut-off word that the recognizer left out. */
const MAX_EXTENSION_MS = 600;

/** Returns the time of the span, with each edge moved out to the nearest silence before the neighboring word. */
function locateSpan({ startIndex, endIndex }: WordSpan, { transcript, activity, takeRange }: TakeAnalysis): TimeRange {
  const { words } = transcript;
  const startMs = words[startIndex]?.startMs ?? takeRange.endMs;
  const endMs = words[endIndex - 1]?.endMs ?? startMs;
  const minStartMs = Math.max(startMs - MAX_EXTENSION_MS, words[startIndex - 1]?.endMs ?? takeRange.startMs);
  const maxEndMs = Math.min(endMs + MAX_EXTENSION_MS, words[endIndex]?.startMs ?? takeRange.endMs);
  return {
    startMs: findGaps(activity.speechRanges, { startMs: minStartMs, endMs: startMs }).at(-1)?.endMs ?? startMs,
    endMs: findGaps(activity.speechRanges, { startMs: endMs, endMs: maxEndMs }).at(0)?.startMs ?? endMs,
  };
}

/** Returns the discarded attempts, ordered and disjoint. */
export function findRetakes(take: TakeAnalysis): TimeRange[] {
  const { transcript, alignment } = take;
  const spans = [...findScriptRetakes(transcript, alignment), ...findFalseStarts(transcript, alignment)];
  return mergeRanges(spans.map((span) => locateSpan(span, take)));
}

import type { RemovedRange, TimedWord, TimeRange } from '../types.ts';

/** A restored range plays in the cut. It is retained so that it can be removed again. */
export type ClipRange = RemovedRange & { isRestored: boolean };

/** `removedRanges` are ordered, do not overlap, and lie inside `sourceRange`. */
export type Clip = { takeId: string; sourceRange: TimeRange; removedRanges: ClipRange[] };

/** `beatIndex` is null for a word that is not in the script. */
export type TakeWord = TimedWord & { beatIndex: number | null };

/** Each take's words, in spoken order. */
export type WordsByTakeId = ReadonlyMap<string, readonly TakeWord[]>;

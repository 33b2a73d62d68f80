import type { AlignedWord, RemovedRange, TimeRange } from '../types.ts';

/** A restored range plays in the cut. It is retained so that it can be removed again. */
export type ClipRange = RemovedRange & { isRestored: boolean };

/** `removedRanges` are ordered, do not overlap, and lie inside `sourceRange`. */
export type Clip = { takeId: string; sourceRange: TimeRange; removedRanges: ClipRange[] };

/** Each take's words, in spoken order. */
export type WordsByTakeId = ReadonlyMap<string, readonly AlignedWord[]>;

/** Integer milliseconds; `startMs` is inclusive and `endMs` exclusive. */
export type TimeRange = { startMs: number; endMs: number };

/** One spoken word, in the source time of its recording. */
export type TimedWord = TimeRange & { text: string };

/** `manual` is a removal by the user; the planner makes the others. */
export type RemovalReason = 'pause' | 'filler' | 'retake' | 'manual';

/** In source time. */
export type RemovedRange = TimeRange & { reason: RemovalReason };

/** `beatIndex` is the script beat that the word belongs to, or null for a filler or an ad-lib between beats. */
export type AlignedWord = TimedWord & { beatIndex: number | null };

/** `samples` run from -1 to 1. */
export type MonoAudio = { samples: Float32Array; sampleRate: number };

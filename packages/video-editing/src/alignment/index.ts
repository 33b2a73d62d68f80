export { calculateBeatCoverage, type BeatCoverage, type BeatStatus } from './calculateBeatCoverage.ts';
export { createSpeechTracker, type SpeechTracker } from './createSpeechTracker.ts';
export type { NumberMismatch } from './findNumberMismatches.ts';
export { parseScript } from './parseScript.ts';

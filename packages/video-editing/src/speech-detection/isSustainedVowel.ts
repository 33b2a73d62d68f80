import type { MonoAudio, TimeRange } from '../types.ts';
import { isVoicedAt } from './isVoicedAt.ts';
import { DIGITAL_SILENCE_DB, findPeakDb, FRAME_MS, sliceLevels, type FrameLevels } from './measureFrameLevels.ts';
import { getDurationMs } from './timeRanges.ts';

const CORE_BELOW_PEAK_DB = 10;
/** A deeper dip in level separates two syllables. */
const MAX_DIP_DB = 6;
/** Limits on the standard deviation of the spectral tilt. The second half may move, since "um" closes to a nasal. */
const MAX_FIRST_HALF_TILT_DEVIATION_DB = 1.5;
const MAX_TILT_DEVIATION_DB = 3.5;
const VOICING_PROBE_POSITIONS = [0.25, 0.5, 0.75];
const MIN_VOICED_PROBE_COUNT = 2;

/** Returns `sound` without its quiet start and end. */
function findCore(sound: TimeRange, levelsDb: Float32Array): TimeRange {
  const soundLevelsDb = sliceLevels(levelsDb, sound);
  const thresholdDb = findPeakDb(soundLevelsDb) - CORE_BELOW_PEAK_DB;
  const isLoud = (levelDb: number): boolean => levelDb > thresholdDb;
  return {
    startMs: sound.startMs + Math.max(0, soundLevelsDb.findIndex(isLoud)) * FRAME_MS,
    endMs: sound.startMs + (soundLevelsDb.findLastIndex(isLoud) + 1) * FRAME_MS,
  };
}

/** Returns the largest fall in level that an equal rise follows. */
function measureDeepestDipDb(levelsDb: Float32Array): number {
  let peakDb = DIGITAL_SILENCE_DB;
  let valleyDb = DIGITAL_SILENCE_DB;
  let deepestDipDb = 0;
  for (const levelDb of levelsDb) {
    deepestDipDb = Math.max(deepestDipDb, Math.min(peakDb, levelDb) - valleyDb);
    valleyDb = levelDb > peakDb ? levelDb : Math.min(valleyDb, levelDb);
    peakDb = Math.max(peakDb, levelDb);
  }
  return deepestDipDb;
}

function calculateStandardDeviation(values: Float32Array): number {
  const mean = values.reduce((sum, value) => sum + value, 0) / values.length;
  return Math.sqrt(values.reduce((sum, value) => sum + (value - mean) ** 2, 0) / values.length);
}

/** Tells whether `sound` is one voiced syllable of at least `minDurationMs` whose spectrum barely changes. */
export function isSustainedVowel(
  sound: TimeRange,
  minDurationMs: number,
  audio: MonoAudio,
  { levelsDb, trebleLevelsDb }: FrameLevels,
): boolean {
  const core = findCore(sound, levelsDb);
  const durationMs = getDurationMs(core);
  if (durationMs < minDurationMs) return false;
  const coreLevelsDb = sliceLevels(levelsDb, core);
  const tiltsDb = sliceLevels(trebleLevelsDb, core).map((trebleDb, index) => trebleDb - (coreLevelsDb[index] ?? 0));
  const isVoicedAtPosition = (position: number): boolean => isVoicedAt(audio, core.startMs + position * durationMs);
  return (
    measureDeepestDipDb(coreLevelsDb) <= MAX_DIP_DB &&
    calculateStandardDeviation(tiltsDb.subarray(0, tiltsDb.length / 2)) <= MAX_FIRST_HALF_TILT_DEVIATION_DB &&
    calculateStandardDeviation(tiltsDb) <= MAX_TILT_DEVIATION_DB &&
    VOICING_PROBE_POSITIONS.filter(isVoicedAtPosition).length >= MIN_VOICED_PROBE_COUNT
  );
}

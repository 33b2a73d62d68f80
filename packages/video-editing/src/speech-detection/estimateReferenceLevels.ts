import { DIGITAL_SILENCE_DB } from './measureFrameLevels.ts';

/** Every threshold is relative to these two, so the recording gain does not matter. */
export type ReferenceLevels = { noiseDb: number; speechDb: number };

const NOISE_PERCENTILE = 0.05;
const SPEECH_PERCENTILE = 0.9;
const MIN_SPEECH_ABOVE_NOISE_DB = 6;
/** Longer takes are subsampled, because a sort cannot yield to the UI. */
const MAX_SORTED_FRAME_COUNT = 6000;

function getPercentile(sortedValues: number[], percentile: number): number | undefined {
  return sortedValues[Math.floor(percentile * sortedValues.length)];
}

/** The speech level ignores frames near the noise floor, so it also holds for a take that is mostly silence. */
export function estimateReferenceLevels(levelsDb: Float32Array): ReferenceLevels {
  const stride = Math.ceil(levelsDb.length / MAX_SORTED_FRAME_COUNT);
  const sampledLevelsDb: number[] = [];
  for (let index = 0; index < levelsDb.length; index += stride) {
    sampledLevelsDb.push(levelsDb[index] ?? DIGITAL_SILENCE_DB);
  }
  sampledLevelsDb.sort((left, right) => left - right);
  const noiseDb = getPercentile(sampledLevelsDb, NOISE_PERCENTILE) ?? DIGITAL_SILENCE_DB;
  const minSpeechDb = noiseDb + MIN_SPEECH_ABOVE_NOISE_DB;
  const loudLevelsDb = sampledLevelsDb.filter((levelDb) => levelDb > minSpeechDb);
  return { noiseDb, speechDb: getPercentile(loudLevelsDb, SPEECH_PERCENTILE) ?? minSpeechDb };
}

import type { Checkpoint } from '../scheduling/createCheckpoint.ts';
import type { MonoAudio, TimeRange } from '../types.ts';

export const FRAME_MS = 10;

/** In dBFS. Frame `i` is centered on `i * FRAME_MS` and spans 20 ms, more than the pitch period of a low voice. */
export type FrameLevels = {
  /** Above about 250 Hz, which leaves out rumble and most mains hum. */
  levelsDb: Float32Array;
  /** Weighted toward high frequencies, where a quiet "s" stands out from room noise. */
  trebleLevelsDb: Float32Array;
};

export const DIGITAL_SILENCE_DB = -150;
const HIGH_PASS_CUTOFF_HZ = 250;
const CHUNK_FRAME_COUNT = 100;

const convertToDecibels = (power: number): number => Math.max(DIGITAL_SILENCE_DB, 10 * Math.log10(power));

export async function measureFrameLevels(audio: MonoAudio, checkpoint: Checkpoint): Promise<FrameLevels> {
  const { samples, sampleRate } = audio;
  const samplesPerFrame = (sampleRate * FRAME_MS) / 1000;
  const frameCount = Math.floor(samples.length / samplesPerFrame);
  const levelsDb = new Float32Array(frameCount);
  const trebleLevelsDb = new Float32Array(frameCount);
  const pole = Math.exp((-2 * Math.PI * HIGH_PASS_CUTOFF_HZ) / sampleRate);
  let previousSample = samples[0] ?? 0;
  let filteredSample = 0;
  let previousEnergy = 0;
  let previousTrebleEnergy = 0;
  let index = 0;
  for (let frameIndex = 0; frameIndex < frameCount; frameIndex++) {
    if (frameIndex % CHUNK_FRAME_COUNT === 0) await checkpoint(frameIndex / frameCount);
    const endIndex = Math.floor((frameIndex + 1) * samplesPerFrame);
    let energy = 0;
    let trebleEnergy = 0;
    for (; index < endIndex; index++) {
      const sample = samples[index] ?? 0;
      const difference = sample - previousSample;
      previousSample = sample;
      filteredSample = pole * (filteredSample + difference);
      energy += filteredSample * filteredSample;
      trebleEnergy += difference * difference;
    }
    levelsDb[frameIndex] = convertToDecibels((previousEnergy + energy) / (2 * samplesPerFrame));
    trebleLevelsDb[frameIndex] = convertToDecibels((previousTrebleEnergy + trebleEnergy) / (2 * samplesPerFrame));
    previousEnergy = energy;
    previousTrebleEnergy = trebleEnergy;
  }
  return { levelsDb, trebleLevelsDb };
}

/** Returns a view of the frames in `range`. */
export function sliceLevels(levelsDb: Float32Array, { startMs, endMs }: TimeRange): Float32Array {
  return levelsDb.subarray(Math.round(startMs / FRAME_MS), Math.round(endMs / FRAME_MS));
}

export function findPeakDb(levelsDb: Float32Array): number {
  return levelsDb.reduce((peakDb, levelDb) => Math.max(peakDb, levelDb), DIGITAL_SILENCE_DB);
}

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

type Energies = { energy: number; trebleEnergy: number };

/** Returns a function that filters the samples from where it last stopped up to `endIndex`, and sums their squares. */
function createEnergyMeter(audio: MonoAudio): (endIndex: number) => Energies {
  const pole = Math.exp((-2 * Math.PI * HIGH_PASS_CUTOFF_HZ) / audio.sampleRate);
  let state = { index: 0, previousSample: audio.samples[0] ?? 0, filteredSample: 0 };
  return (endIndex) => {
    const { samples } = audio;
    let { index, previousSample, filteredSample } = state;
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
    state = { index, previousSample, filteredSample };
    return { energy, trebleEnergy };
  };
}

export async function measureFrameLevels(audio: MonoAudio, checkpoint: Checkpoint): Promise<FrameLevels> {
  const samplesPerFrame = (audio.sampleRate * FRAME_MS) / 1000;
  const frameCount = Math.floor(audio.samples.length / samplesPerFrame);
  const levelsDb = new Float32Array(frameCount);
  const trebleLevelsDb = new Float32Array(frameCount);
  const measureEnergies = createEnergyMeter(audio);
  let previous: Energies = { energy: 0, trebleEnergy: 0 };
  for (let frameIndex = 0; frameIndex < frameCount; frameIndex++) {
    if (frameIndex % CHUNK_FRAME_COUNT === 0) await checkpoint(frameIndex / frameCount);
    const current = measureEnergies(Math.floor((frameIndex + 1) * samplesPerFrame));
    levelsDb[frameIndex] = convertToDecibels((previous.energy + current.energy) / (2 * samplesPerFrame));
    trebleLevelsDb[frameIndex] = convertToDecibels(
      (previous.trebleEnergy + current.trebleEnergy) / (2 * samplesPerFrame),
    );
    previous = current;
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

import { OUTPUT_CHANNEL_COUNT, OUTPUT_SAMPLE_RATE } from '../RenderPlan.ts';
import { createBiquadFilter, type BiquadCoefficients } from './biquadFilter.ts';
import { PCM16_FULL_SCALE } from './wav.ts';

/** Loudness is measured, and gain is planned, in blocks of 10 ms. */
export const BLOCK_SAMPLE_COUNT = OUTPUT_SAMPLE_RATE / 100;

/**
 * One value per block, relative to full scale: the largest magnitude, and the K-weighted mean square summed over the
 * output's channels.
 */
export type Envelope = { peaks: number[]; powers: number[] };

// The constants below are those of ITU-R BS.1770 at 48 kHz.
const K_WEIGHTING_STAGES: BiquadCoefficients[] = [
  { b0: 1.53512485958697, b1: -2.69169618940638, b2: 1.19839281085285, a1: -1.69065929318241, a2: 0.73248077421585 },
  { b0: 1, b1: -2, b2: 1, a1: -1.99004745483398, a2: 0.99007225036621 },
];
const WINDOW_BLOCK_COUNT = 40;
const HOP_BLOCK_COUNT = 10;
const LOUDNESS_OFFSET_DB = -0.691;
const ABSOLUTE_GATE_LUFS = -70;
const RELATIVE_GATE_LU = -10;

const convertToLufs = (power: number): number => LOUDNESS_OFFSET_DB + 10 * Math.log10(power);
const calculateMean = (values: number[]): number => values.reduce((sum, value) => sum + value, 0) / values.length;

/** Returns a function that appends the blocks of consecutive chunks, on the 16-bit scale, to `envelope`. */
export function createEnvelopeMeter(envelope: Envelope): (chunk: Float32Array) => void {
  const filters = K_WEIGHTING_STAGES.map(createBiquadFilter);
  return (chunk) => {
    const weightedChunk = chunk.slice();
    for (const applyFilter of filters) applyFilter(weightedChunk);
    for (let startIndex = 0; startIndex < chunk.length; startIndex += BLOCK_SAMPLE_COUNT) {
      const endIndex = Math.min(chunk.length, startIndex + BLOCK_SAMPLE_COUNT);
      let maxSample = 0;
      let minSample = 0;
      let energy = 0;
      for (let index = startIndex; index < endIndex; index++) {
        const sample = chunk[index] ?? 0;
        if (sample > maxSample) maxSample = sample;
        else if (sample < minSample) minSample = sample;
        const weightedSample = weightedChunk[index] ?? 0;
        energy += weightedSample * weightedSample;
      }
      envelope.peaks.push(Math.max(maxSample, -minSample) / PCM16_FULL_SCALE);
      envelope.powers.push((OUTPUT_CHANNEL_COUNT * energy) / BLOCK_SAMPLE_COUNT / PCM16_FULL_SCALE ** 2);
    }
  };
}

/** Audio shorter than one window is measured as a single window. */
function calculateWindowPowers(blockPowers: readonly number[]): number[] {
  const blockCount = Math.min(WINDOW_BLOCK_COUNT, blockPowers.length);
  const windowPowers: number[] = [];
  let windowSum = 0;
  for (let index = 0; index < blockPowers.length; index++) {
    windowSum += blockPowers[index] ?? 0;
    const startIndex = index + 1 - blockCount;
    if (startIndex < 0) continue;
    if (startIndex % HOP_BLOCK_COUNT === 0) windowPowers.push(windowSum / blockCount);
    windowSum -= blockPowers[startIndex] ?? 0;
  }
  return windowPowers;
}

/** Returns the gated, integrated loudness in LUFS, or null for silence. */
export function calculateLoudness(blockPowers: readonly number[]): number | null {
  const audiblePowers = calculateWindowPowers(blockPowers).filter((power) => convertToLufs(power) > ABSOLUTE_GATE_LUFS);
  if (audiblePowers.length === 0) return null;
  const gateLufs = convertToLufs(calculateMean(audiblePowers)) + RELATIVE_GATE_LU;
  return convertToLufs(calculateMean(audiblePowers.filter((power) => convertToLufs(power) > gateLufs)));
}

import { OUTPUT_CHANNEL_COUNT } from '../RenderPlan.ts';
import { BLOCK_SAMPLE_COUNT, calculateLoudness, type Envelope } from './loudness.ts';

const convertToGain = (decibels: number): number => 10 ** (decibels / 20);

const TARGET_LOUDNESS_LUFS = -14;
const LOUDNESS_TOLERANCE_LU = 0.1;
/** Half a decibel below -1 dBFS, for peaks between samples and for the AAC encoder's overshoot. */
const PEAK_CEILING = convertToGain(-1.5);
const RELEASE_GAIN_PER_BLOCK = convertToGain(1);
/** More gain than this would mostly amplify noise. */
const MAX_GAIN_DB = 36;
/** The most gain that may be added to replace the loudness lost to limiting. */
const MAX_MAKEUP_GAIN_DB = 9;
const MAX_ITERATION_COUNT = 8;

/**
 * Returns the gain at each block boundary: `gain`, lowered around peaks. Both boundaries of a block respect its peak,
 * so a linear ramp between them does too.
 */
function limitGain(peaks: readonly number[], gain: number): Float32Array {
  const gainCurve = new Float32Array(peaks.length + 1);
  let previousPeak = 0;
  let boundaryGain = gain;
  for (let index = 0; index < gainCurve.length; index++) {
    const peak = peaks[index] ?? 0;
    boundaryGain = Math.min(gain, boundaryGain * RELEASE_GAIN_PER_BLOCK, PEAK_CEILING / Math.max(previousPeak, peak));
    gainCurve[index] = boundaryGain;
    previousPeak = peak;
  }
  return gainCurve;
}

function predictLoudness(powers: readonly number[], gainCurve: Float32Array): number | null {
  return calculateLoudness(powers.map((power, index) => power * (gainCurve[index] ?? 0) * (gainCurve[index + 1] ?? 0)));
}

/**
 * Returns the gain at each block boundary that brings `envelope` to the target loudness. Limiting lowers loudness, so
 * the gain is raised in steps until the limited result is loud enough; the steps read only the envelope.
 */
export async function planGainCurve(
  { peaks, powers }: Envelope,
  checkpoint: () => Promise<void>,
): Promise<Float32Array> {
  const initialGainDb = TARGET_LOUDNESS_LUFS - (calculateLoudness(powers) ?? TARGET_LOUDNESS_LUFS);
  const maxGainDb = Math.min(MAX_GAIN_DB, initialGainDb + MAX_MAKEUP_GAIN_DB);
  let gainDb = Math.min(maxGainDb, initialGainDb);
  for (let iteration = 0; iteration < MAX_ITERATION_COUNT && gainDb < maxGainDb; iteration++) {
    await checkpoint();
    const gainCurve = limitGain(peaks, convertToGain(gainDb));
    await checkpoint();
    const shortfallLu = TARGET_LOUDNESS_LUFS - (predictLoudness(powers, gainCurve) ?? TARGET_LOUDNESS_LUFS);
    if (shortfallLu < LOUDNESS_TOLERANCE_LU) break;
    gainDb = Math.min(maxGainDb, gainDb + shortfallLu);
  }
  await checkpoint();
  return limitGain(peaks, convertToGain(gainDb));
}

/**
 * Returns interleaved stereo samples. It must receive the same chunks, in the same order, that the envelope of its
 * gain curve measured.
 */
export type Amplifier = (chunk: Float32Array) => Int16Array<ArrayBuffer>;

export function createAmplifier(gainCurve: Float32Array): Amplifier {
  let blockIndex = 0;
  return (chunk) => {
    const pcm = new Int16Array(OUTPUT_CHANNEL_COUNT * chunk.length);
    let pcmIndex = 0;
    for (let startIndex = 0; startIndex < chunk.length; startIndex += BLOCK_SAMPLE_COUNT) {
      const endIndex = Math.min(chunk.length, startIndex + BLOCK_SAMPLE_COUNT);
      let gain = gainCurve[blockIndex] ?? 0;
      blockIndex++;
      const gainStep = ((gainCurve[blockIndex] ?? 0) - gain) / (endIndex - startIndex);
      for (let index = startIndex; index < endIndex; index++) {
        const sample = (chunk[index] ?? 0) * gain;
        pcm[pcmIndex++] = sample;
        pcm[pcmIndex++] = sample;
        gain += gainStep;
      }
    }
    return pcm;
  };
}

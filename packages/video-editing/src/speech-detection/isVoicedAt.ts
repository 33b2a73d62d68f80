import type { MonoAudio } from '../types.ts';

const ANALYSIS_SAMPLE_RATE = 4000;
const MIN_PITCH_HZ = 70;
/** A higher voice is found at a multiple of its period. */
const MAX_PITCH_HZ = 300;
const HIGH_PASS_POLE = 0.7;
const WINDOW_MS = 40;
const MIN_VOICED_CORRELATION = 0.6;

/** Averages groups of `factor` samples, and filters out rumble and hum. */
function decimateSamples(samples: Float32Array, startIndex: number, outputCount: number, factor: number): Float32Array {
  const output = new Float32Array(outputCount);
  let previousSum = factor * (samples[startIndex] ?? 0);
  let filteredSum = 0;
  let index = startIndex;
  for (let outputIndex = 0; outputIndex < outputCount; outputIndex++) {
    let sum = 0;
    for (const endIndex = index + factor; index < endIndex; index++) sum += samples[index] ?? 0;
    filteredSum = HIGH_PASS_POLE * (filteredSum + sum - previousSum);
    output[outputIndex] = filteredSum;
    previousSum = sum;
  }
  return output;
}

function calculateDotProduct(signal: Float32Array, lag: number, length: number): number {
  let sum = 0;
  for (let index = 0; index < length; index++) sum += (signal[index] ?? 0) * (signal[index + lag] ?? 0);
  return sum;
}

/** Tells whether the sound around `timeMs` repeats at a speaking pitch, by normalized autocorrelation. */
export function isVoicedAt({ samples, sampleRate }: MonoAudio, timeMs: number): boolean {
  const factor = Math.max(1, Math.round(sampleRate / ANALYSIS_SAMPLE_RATE));
  const decimatedRate = sampleRate / factor;
  const maxLag = Math.round(decimatedRate / MIN_PITCH_HZ);
  const minLag = Math.round(decimatedRate / MAX_PITCH_HZ);
  const windowLength = Math.round((decimatedRate * WINDOW_MS) / 1000);
  const signalLength = windowLength + maxLag;
  const startIndex = Math.max(0, Math.round((timeMs * sampleRate) / 1000 - (signalLength * factor) / 2));
  const signal = decimateSamples(samples, startIndex, signalLength, factor);

  const energy = calculateDotProduct(signal, 0, windowLength);
  let laggedEnergy = energy;
  for (let lag = 1; lag <= maxLag; lag++) {
    laggedEnergy += (signal[lag + windowLength - 1] ?? 0) ** 2 - (signal[lag - 1] ?? 0) ** 2;
    if (lag < minLag) continue;
    const correlation = calculateDotProduct(signal, lag, windowLength) / Math.sqrt(energy * laggedEnergy);
    if (correlation >= MIN_VOICED_CORRELATION) return true;
  }
  return false;
}

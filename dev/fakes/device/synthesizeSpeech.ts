import type { TimeRange } from '@creator/video-editing';

const AMPLITUDE = 0.2;
const SYLLABLES_PER_SECOND = 4;
const PHRASE_INTERVAL_MS = 4000;

/** Phrases of 2.5 s with pauses of 1.5 s between them. */
export function listDefaultSpeechRanges(durationMs: number): TimeRange[] {
  return Array.from({ length: Math.ceil(durationMs / PHRASE_INTERVAL_MS) }, (_, index) => ({
    startMs: index * PHRASE_INTERVAL_MS,
    endMs: index * PHRASE_INTERVAL_MS + 2500,
  }));
}

/** Noise, and in `speechRanges` a voice whose pitch and loudness change with each syllable. */
export function synthesizeSpeech(
  durationMs: number,
  speechRanges: TimeRange[],
  sampleRate: number,
  noiseAmplitude: number,
): Float32Array {
  const { sin, abs, round, min, PI } = Math;
  const convertToIndex = (timeMs: number): number => round((timeMs * sampleRate) / 1000);
  const samples = new Float32Array(convertToIndex(durationMs)).map((_, index) => noiseAmplitude * sin(index * index));
  for (const { startMs, endMs } of speechRanges) {
    const endIndex = min(samples.length, convertToIndex(endMs));
    let phase = 0;
    for (let index = convertToIndex(startMs); index < endIndex; index++) {
      const seconds = index / sampleRate;
      const pitchHz = 150 + 40 * sin(2 * PI * 3 * seconds);
      const envelope = 0.25 + 0.75 * abs(sin(PI * SYLLABLES_PER_SECOND * seconds));
      phase += (2 * PI * pitchHz) / sampleRate;
      samples[index] = AMPLITUDE * envelope * (sin(phase) + 0.5 * sin(3 * phase));
    }
  }
  return samples;
}

import { OUTPUT_SAMPLE_RATE } from '../RenderPlan.ts';
import { createBiquadFilter, designHighPass } from './biquadFilter.ts';
import { BLOCK_SAMPLE_COUNT } from './loudness.ts';

export type AudioSegment = {
  /** Reads the mono 48 kHz source, counting from its start. A short read is padded with silence. */
  readSamples: (startSample: number, sampleCount: number) => Promise<Int16Array>;
  /** Segments with the same `sourceId` receive the same gain. */
  sourceId: string;
  startSample: number;
  sampleCount: number;
};

const CHUNK_SAMPLE_COUNT = 25 * BLOCK_SAMPLE_COUNT;
const FADE_SAMPLE_COUNT = OUTPUT_SAMPLE_RATE / 100;
const RUMBLE_FILTER = designHighPass(80, OUTPUT_SAMPLE_RATE);

function fadeIn(chunk: Float32Array, precedingSampleCount: number): void {
  const endIndex = Math.min(chunk.length, FADE_SAMPLE_COUNT - precedingSampleCount);
  for (let index = 0; index < endIndex; index++) {
    chunk[index] = ((chunk[index] ?? 0) * (precedingSampleCount + index)) / FADE_SAMPLE_COUNT;
  }
}

function fadeOut(chunk: Float32Array, followingSampleCount: number): void {
  const lastIndex = chunk.length + followingSampleCount - 1;
  for (let index = Math.max(0, lastIndex - FADE_SAMPLE_COUNT); index < chunk.length; index++) {
    chunk[index] = ((chunk[index] ?? 0) * (lastIndex - index)) / FADE_SAMPLE_COUNT;
  }
}

/**
 * Passes `segment` to `consumeChunk`, high-pass filtered and faded at both ends, on the 16-bit scale.
 * Every chunk but the last holds a whole number of blocks.
 */
export async function readSegment(
  segment: AudioSegment,
  consumeChunk: (chunk: Float32Array) => Promise<void>,
): Promise<void> {
  const removeRumble = createBiquadFilter(RUMBLE_FILTER);
  for (let offset = 0; offset < segment.sampleCount; offset += CHUNK_SAMPLE_COUNT) {
    const chunk = new Float32Array(Math.min(CHUNK_SAMPLE_COUNT, segment.sampleCount - offset));
    const pcm = await segment.readSamples(segment.startSample + offset, chunk.length);
    chunk.set(pcm.subarray(0, chunk.length));
    // In this order, the filter sees no step at the start and leaves no residue at the end.
    fadeIn(chunk, offset);
    removeRumble(chunk);
    fadeOut(chunk, segment.sampleCount - offset - chunk.length);
    await consumeChunk(chunk);
  }
}

import { createCheckpoint, type TaskOptions } from '../scheduling/createCheckpoint.ts';

/** The size of a canonical header: RIFF, `fmt ` and `data`, with no other chunk. */
export const WAV_HEADER_BYTES = 44;
export const PCM16_FULL_SCALE = 32_768;
const BYTES_PER_SAMPLE = 2;
const CHUNK_SAMPLE_COUNT = 16_384;

/** Returns the header of a 16-bit PCM file with `sampleCount` samples in each channel. */
export function encodeWavHeader(
  sampleCount: number,
  sampleRate: number,
  channelCount: number,
): Uint8Array<ArrayBuffer> {
  const header = new Uint8Array(WAV_HEADER_BYTES);
  const view = new DataView(header.buffer);
  const textEncoder = new TextEncoder();
  const frameByteCount = channelCount * BYTES_PER_SAMPLE;
  const dataByteCount = sampleCount * frameByteCount;
  header.set(textEncoder.encode('RIFF'), 0);
  view.setUint32(4, WAV_HEADER_BYTES - 8 + dataByteCount, true);
  header.set(textEncoder.encode('WAVEfmt '), 8);
  view.setUint32(16, 16, true); // Size of the format chunk.
  view.setUint16(20, 1, true); // Format: linear PCM.
  view.setUint16(22, channelCount, true);
  view.setUint32(24, sampleRate, true);
  view.setUint32(28, sampleRate * frameByteCount, true);
  view.setUint16(32, frameByteCount, true);
  view.setUint16(34, 8 * BYTES_PER_SAMPLE, true);
  header.set(textEncoder.encode('data'), 36);
  view.setUint32(40, dataByteCount, true);
  return header;
}

/** Returns a mono 16-bit WAV file, clamping `samples` to -1 to 1. It is synchronous, so it suits short recordings. */
export function encodeWav(samples: Float32Array, sampleRate: number): Uint8Array<ArrayBuffer> {
  const bytes = new Uint8Array(WAV_HEADER_BYTES + samples.length * BYTES_PER_SAMPLE);
  bytes.set(encodeWavHeader(samples.length, sampleRate, 1));
  const pcm = new Int16Array(bytes.buffer, WAV_HEADER_BYTES);
  for (let index = 0; index < samples.length; index++) {
    const value = Math.round((samples[index] ?? 0) * PCM16_FULL_SCALE);
    pcm[index] = Math.max(-PCM16_FULL_SCALE, Math.min(PCM16_FULL_SCALE - 1, value));
  }
  return bytes;
}

/** Converts little-endian 16-bit PCM, without its WAV header, to samples from -1 to 1. Ignores an odd last byte. */
export async function decodePcm16(bytes: Uint8Array, options: TaskOptions = {}): Promise<Float32Array<ArrayBuffer>> {
  const checkpoint = createCheckpoint(options);
  const alignedBytes = bytes.byteOffset % BYTES_PER_SAMPLE === 0 ? bytes : new Uint8Array(bytes);
  const sampleCount = Math.floor(bytes.length / BYTES_PER_SAMPLE);
  const pcm = new Int16Array(alignedBytes.buffer, alignedBytes.byteOffset, sampleCount);
  const samples = new Float32Array(sampleCount);
  for (let startIndex = 0; startIndex < sampleCount; startIndex += CHUNK_SAMPLE_COUNT) {
    await checkpoint(startIndex / sampleCount);
    const endIndex = Math.min(sampleCount, startIndex + CHUNK_SAMPLE_COUNT);
    for (let index = startIndex; index < endIndex; index++) samples[index] = (pcm[index] ?? 0) / PCM16_FULL_SCALE;
  }
  await checkpoint(1);
  return samples;
}

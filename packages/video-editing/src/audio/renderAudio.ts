import { OUTPUT_SAMPLE_RATE } from '../RenderPlan.ts';
import { createCheckpoint, type TaskOptions } from '../scheduling/createCheckpoint.ts';
import { encodeWavHeader } from './wav.ts';

export type AudioSegment = {
  /** Reads the mono 48 kHz source. `startSample` counts from the start of the source; a short read is padded with silence. */
  readSamples: (startSample: number, sampleCount: number) => Promise<Int16Array>;
  /** Segments with the same `sourceId` receive the same gain. */
  sourceId: string;
  startSample: number;
  sampleCount: number;
};

export type RenderAudioInput = TaskOptions & {
  segments: AudioSegment[];
  /** Appends to the output file. */
  writeBytes: (bytes: Uint8Array<ArrayBuffer>) => Promise<void>;
};

/** Streams a mono 48 kHz 16-bit WAV file exactly as long as `segments`. */
export async function renderAudio({ segments, writeBytes, ...options }: RenderAudioInput): Promise<void> {
  const checkpoint = createCheckpoint(options);
  await writeBytes(
    encodeWavHeader(
      segments.reduce((sum, { sampleCount }) => sum + sampleCount, 0),
      OUTPUT_SAMPLE_RATE,
    ),
  );
  for (const [index, segment] of segments.entries()) {
    const pcm = new Int16Array(segment.sampleCount);
    pcm.set(await segment.readSamples(segment.startSample, segment.sampleCount));
    await writeBytes(new Uint8Array(pcm.buffer));
    await checkpoint((index + 1) / segments.length);
  }
}

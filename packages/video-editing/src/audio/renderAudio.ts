import { OUTPUT_CHANNEL_COUNT, OUTPUT_SAMPLE_RATE } from '../RenderPlan.ts';
import {
  createCheckpoint,
  scaleCheckpoint,
  type Checkpoint,
  type TaskOptions,
} from '../scheduling/createCheckpoint.ts';
import { createAmplifier, planGainCurve, type Amplifier } from './gainCurve.ts';
import { createEnvelopeMeter, type Envelope } from './loudness.ts';
import { readSegment, type AudioSegment } from './readSegment.ts';
import { encodeWavHeader } from './wav.ts';

type RenderAudioInput = TaskOptions & {
  segments: readonly AudioSegment[];
  /** Appends to the output file. */
  writeBytes: (bytes: Uint8Array<ArrayBuffer>) => Promise<void>;
};

/** The share of the work that the first pass takes. */
const MEASURING_PROGRESS = 0.7;

const countSamples = (segments: readonly AudioSegment[]): number =>
  segments.reduce((sum, { sampleCount }) => sum + sampleCount, 0);

function validateSegment({ startSample, sampleCount }: AudioSegment): void {
  if (!Number.isInteger(startSample) || !Number.isInteger(sampleCount) || sampleCount < 0) {
    throw new RangeError(
      `startSample (${startSample}) must be an integer and sampleCount (${sampleCount}) a non-negative integer`,
    );
  }
}

/** A segment that continues the previous one is not a join, and must not be faded. */
function mergeContiguousSegments(segments: readonly AudioSegment[]): AudioSegment[] {
  const mergedSegments: AudioSegment[] = [];
  for (const segment of segments) {
    const previous = mergedSegments.at(-1);
    if (
      previous?.sourceId === segment.sourceId &&
      previous.startSample + previous.sampleCount === segment.startSample
    ) {
      previous.sampleCount += segment.sampleCount;
    } else {
      mergedSegments.push({ ...segment });
    }
  }
  return mergedSegments;
}

/** Returns a function that counts a processed chunk toward `totalSampleCount` and awaits `checkpoint`. */
function createChunkCounter(totalSampleCount: number, checkpoint: Checkpoint): (chunk: Float32Array) => Promise<void> {
  let sampleCount = 0;
  return (chunk) => {
    sampleCount += chunk.length;
    return checkpoint(sampleCount / totalSampleCount);
  };
}

/** Returns one amplifier for each `sourceId`. */
async function measureSources(segments: AudioSegment[], checkpoint: Checkpoint): Promise<Map<string, Amplifier>> {
  const countChunk = createChunkCounter(countSamples(segments), checkpoint);
  const envelopes = new Map<string, Envelope>();
  for (const segment of segments) {
    const envelope = envelopes.get(segment.sourceId) ?? { peaks: [], powers: [] };
    envelopes.set(segment.sourceId, envelope);
    const measureChunk = createEnvelopeMeter(envelope);
    await readSegment(segment, async (chunk) => {
      measureChunk(chunk);
      await countChunk(chunk);
    });
  }
  const amplifiers = new Map<string, Amplifier>();
  for (const [sourceId, envelope] of envelopes) {
    amplifiers.set(sourceId, createAmplifier(await planGainCurve(envelope, () => checkpoint(1))));
  }
  return amplifiers;
}

/**
 * Streams a stereo 48 kHz 16-bit WAV file exactly as long as `segments`: high-pass filtered, faded at joins, and with
 * each source normalized to -14 LUFS. It reads the segments twice, to measure and to write, one chunk at a time.
 */
export async function renderAudio({ segments, writeBytes, ...options }: RenderAudioInput): Promise<void> {
  segments.forEach(validateSegment);
  const checkpoint = createCheckpoint(options);
  const mergedSegments = mergeContiguousSegments(segments);
  const amplifiers = await measureSources(mergedSegments, scaleCheckpoint(checkpoint, 0, MEASURING_PROGRESS));

  const sampleCount = countSamples(segments);
  const countChunk = createChunkCounter(sampleCount, scaleCheckpoint(checkpoint, MEASURING_PROGRESS, 1));
  await writeBytes(encodeWavHeader(sampleCount, OUTPUT_SAMPLE_RATE, OUTPUT_CHANNEL_COUNT));
  for (const segment of mergedSegments) {
    const amplifyChunk = amplifiers.get(segment.sourceId);
    if (!amplifyChunk) throw new Error(`sourceId (${segment.sourceId}) was not measured`);
    await readSegment(segment, async (chunk) => {
      await writeBytes(new Uint8Array(amplifyChunk(chunk).buffer));
      await countChunk(chunk);
    });
  }
  await checkpoint(1);
}

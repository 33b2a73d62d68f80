import {
  buildAudioSegments,
  OUTPUT_SAMPLE_RATE,
  renderAudio,
  WAV_HEADER_BYTES,
  type CutSegment,
} from '@creator/video-editing';
import type { FilePath } from '../../domain/filePath.ts';
import type { Take } from '../../domain/take.ts';
import type { MediaTask } from './runMediaTask.ts';

const BYTES_PER_SAMPLE = Int16Array.BYTES_PER_ELEMENT;

/** Streams the finished sound track from file to file, and resolves to its path. */
export async function writeCutAudio(task: MediaTask, takes: Take[], segments: CutSegment[]): Promise<FilePath> {
  const { services, temporaryDirectory, signal, onProgress } = task;
  const { files, mediaReader } = services;
  const getSourcePath = (takeId: string): FilePath => `${temporaryDirectory}/${takeId}.wav`;
  const outputPath: FilePath = `${temporaryDirectory}/output.wav`;

  async function readSamples(takeId: string, startSample: number, sampleCount: number): Promise<Int16Array> {
    const byteOffset = WAV_HEADER_BYTES + startSample * BYTES_PER_SAMPLE;
    // The copy starts at offset 0 of its own buffer, so the 16-bit view is aligned.
    const bytes = new Uint8Array(
      await files.readBytes(getSourcePath(takeId), byteOffset, sampleCount * BYTES_PER_SAMPLE),
    );
    return new Int16Array(bytes.buffer, 0, Math.floor(bytes.length / BYTES_PER_SAMPLE));
  }

  for (const { id, videoPath } of takes) {
    await mediaReader.extractAudio(
      files.getUri(videoPath),
      files.prepareOutputUri(getSourcePath(id)),
      OUTPUT_SAMPLE_RATE,
    );
    signal.throwIfAborted();
  }
  await files.writeBytes(outputPath, new Uint8Array());
  await renderAudio({
    segments: buildAudioSegments(segments, readSamples),
    writeBytes: (bytes) => files.appendBytes(outputPath, bytes),
    signal,
    onProgress,
  });
  return outputPath;
}

import { decodePcm16, WAV_HEADER_BYTES } from '@creator/video-editing';
import type { Services } from '../../device/Services.ts';
import type { FilePath } from '../../domain/filePath.ts';

const SAMPLE_RATE = 8000;
/** Four seconds of 16-bit samples. */
const CHUNK_BYTES = 4 * SAMPLE_RATE * 2;
/** -50 dBFS. */
const SILENCE_PEAK = 0.003;

/** Whether the video's audio track holds anything but silence. It stops reading at the first sound. */
export async function detectSound(
  { files, mediaReader, generateUuid }: Services,
  videoPath: FilePath,
): Promise<boolean> {
  const audioPath: FilePath = `cache/sound-checks/${generateUuid()}.wav`;
  try {
    await mediaReader.extractAudio(files.getUri(videoPath), files.prepareOutputUri(audioPath), SAMPLE_RATE);
    const byteCount = files.getByteCount(audioPath) ?? 0;
    for (let byteOffset = WAV_HEADER_BYTES; byteOffset < byteCount; byteOffset += CHUNK_BYTES) {
      const samples = await decodePcm16(await files.readBytes(audioPath, byteOffset, CHUNK_BYTES));
      if (samples.some((sample) => Math.abs(sample) > SILENCE_PEAK)) return true;
    }
    return false;
  } finally {
    files.deletePath(audioPath);
  }
}

import { CustomSource, Input, MP4 } from 'mediabunny';
import type { MediaStorage } from '../../adapters/media-storage/MediaStorage.ts';

/** Far above every platform's limit; a longer duration means a corrupt header. */
const MAX_DURATION_MS = 24 * 3_600_000;
/** How far the frames of an intact file can end before the duration in its header. */
const DURATION_TOLERANCE_MS = 1000;

/** Returns null unless the file is an MP4 container with a complete video track. */
export async function readVideoDurationMs(
  mediaStorage: MediaStorage,
  fileName: string,
  byteCount: number,
): Promise<number | null> {
  const source = new CustomSource({
    getSize: () => byteCount,
    read: (start, end) => mediaStorage.readBytes(fileName, start, end - start),
  });
  const input = new Input({ source, formats: [MP4] });
  try {
    const videoTrack = await input.getPrimaryVideoTrack();
    if (!videoTrack) return null;
    const durationMs = Math.round((await videoTrack.computeDuration()) * 1000);
    const headerDurationMs = ((await videoTrack.getDurationFromMetadata()) ?? 0) * 1000;
    const isTruncated = headerDurationMs - durationMs > DURATION_TOLERANCE_MS;
    return !isTruncated && durationMs > 0 && durationMs <= MAX_DURATION_MS ? durationMs : null;
  } catch (error) {
    // The parser reports a malformed container with plain errors, so only a system error is a fault of the server.
    if (typeof error === 'object' && error !== null && 'syscall' in error) throw error;
    return null;
  } finally {
    input.dispose();
  }
}
